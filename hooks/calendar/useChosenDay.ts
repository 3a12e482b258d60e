import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { firstDayOf, monthOf, shiftMonth } from '@/lib/calendar/months';
import { haptics } from '@/lib/haptics';

/** The server takes the dates of this century. */
const [FIRST_MONTH, LAST_MONTH] = ['2000-02', '2099-11'];

/** The day that the calendar shows: today until another is chosen, and again on each new `visit`. */
export function useChosenDay(today: string) {
  const { visit } = useLocalSearchParams<{ visit?: string }>();
  const [choice, setChoice] = useState<{ date: string; visit?: string }>();
  const date = choice && choice.visit === visit ? choice.date : today;

  function choose(chosen: string) {
    haptics.choose();
    setChoice(chosen === today ? undefined : { date: chosen, visit });
  }

  function turn(months: number) {
    const month = shiftMonth(monthOf(date), months);
    if (month < FIRST_MONTH || month > LAST_MONTH) return;
    choose(month === monthOf(today) ? today : firstDayOf(month));
  }

  return { date, choose, turn };
}
