import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Card } from '@/components/ui/Card';
import { size, space } from '@/constants/theme';
import { useMonthDays } from '@/hooks/calendar/useMonthDays';
import type { MonthServices } from '@/hooks/calendar/useMonthServices';
import { firstDayOf, monthOf } from '@/lib/calendar/months';
import { DayCell, type DayMarks } from './DayCell';
import { WeekdayLetters } from './WeekdayLetters';

const SWIPE = 24;
const NARROWEST_CARD = 7 * size.target + 2;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const NoHeader = () => null;

interface MonthGridProps {
  chosen: string;
  today: string;
  inIsrael: boolean;
  servicesByDate: MonthServices['byDate'];
  onChoose(date: string): void;
  onTurn(months: number): void;
}

export const MonthGrid = ({
  chosen,
  today,
  inIsrael,
  servicesByDate,
  onChoose,
  onTurn,
}: MonthGridProps) => {
  const { t } = useTranslation();
  const month = monthOf(chosen);
  const days = useMonthDays(month, inIsrael);
  const { width } = useWindowDimensions();

  const marks = days.map(({ date, inWords, ...day }): [string, DayMarks] => {
    const marked = servicesByDate[date]?.some(({ status }) => status !== 'cancelled');
    const spoken = [
      ...inWords,
      marked && t('calendar.hasServices'),
      date === today && t('common.today'),
    ];
    const accessibilityLabel = spoken.filter(Boolean).join(', ');
    return [
      date,
      { ...day, marked, selected: date === chosen, today: date === today, accessibilityLabel },
    ];
  });

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE, SWIPE])
    .failOffsetY([-SWIPE, SWIPE])
    .onEnd(({ translationX }, isComplete) => {
      if (isComplete) onTurn(translationX < 0 ? 1 : -1);
    });

  // On a narrow phone the card reaches into the gutters, so that each day stays a thumb wide.
  const spare = (width - NARROWEST_CARD) / 2 - space.gutter;
  const fit = spare < 0 ? { marginHorizontal: spare } : { paddingHorizontal: Math.min(spare, 6) };

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Card style={[styles.card, fit]}>
        <WeekdayLetters />
        {/* Turned by its own props, the library would announce each month in English. */}
        <Calendar
          key={month}
          current={firstDayOf(month)}
          markedDates={Object.fromEntries(marks)}
          onDayPress={({ dateString }) => onChoose(dateString)}
          dayComponent={DayCell}
          customHeader={NoHeader}
          hideExtraDays
          disableMonthChange
          theme={THEME}
          style={styles.days}
          testID="month"
        />
      </Card>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
  days: { paddingLeft: 0, paddingRight: 0 },
});
