import { festivalsOf, isRestDay } from '@asara/contract/rules/festivals';
import { hebrewDateOf } from '@asara/contract/rules/hebrewDate';
import { datesOf } from '@/lib/calendar/months';
import { useFormat } from '../useFormat';
import { useDayNames } from './useDayNames';
import { useHebrewDate } from './useHebrewDate';

/** What the phone knows of a month's days without the server. */
export function useMonthDays(month: string, inIsrael: boolean) {
  const format = useFormat();
  const hebrewDate = useHebrewDate();
  const namesOf = useDayNames(inIsrael);
  return datesOf(month).map((date) => ({
    date,
    hebrewDay: hebrewDateOf(date).day,
    rests: isRestDay(date, inIsrael),
    isFestival: festivalsOf(date, inIsrael).length > 0,
    inWords: [format.date(date, 'weekdayDayMonth'), hebrewDate(date), ...namesOf(date)],
  }));
}
