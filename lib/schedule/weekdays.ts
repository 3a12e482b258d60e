import type { Language } from '@asara/contract/rules/language';
import { ALL_WEEKDAYS } from '@asara/contract/rules/schedule';
import { shiftDate, weekdayOf } from '@asara/contract/rules/time';
import { formatDate, type DateStyle } from '../dates';

const REFERENCE_SUNDAY = '2000-01-02';
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export const REPEAT_MODES = [
  'never',
  'weekly',
  'mondayToFriday',
  'sundayToThursday',
  'daily',
] as const;
export type RepeatMode = (typeof REPEAT_MODES)[number];

export function getRepeatWeekdays(mode: RepeatMode, firstDate: string): number[] {
  const weekdaysByMode = {
    never: [],
    weekly: [weekdayOf(firstDate)],
    mondayToFriday: MONDAY_TO_FRIDAY,
    sundayToThursday: [0, 1, 2, 3, 4],
    daily: ALL_WEEKDAYS,
  };
  return weekdaysByMode[mode];
}

export const formatWeekday = (weekday: number, style: DateStyle, language: Language) =>
  formatDate(shiftDate(REFERENCE_SUNDAY, weekday), style, language);

/** Returns a sorted copy of `weekdays` with `weekday` added or removed. */
export function toggleWeekday(weekdays: number[], weekday: number): number[] {
  return weekdays.includes(weekday)
    ? weekdays.filter((other) => other !== weekday)
    : [...weekdays, weekday].sort((a, b) => a - b);
}
