import { daysBetween, shiftDate } from '@asara/contract/rules/time';

// A month is written YYYY-MM.
export const monthOf = (date: string) => date.slice(0, 7);
export const firstDayOf = (month: string) => `${month}-01`;

export function shiftMonth(month: string, months: number): string {
  const first = new Date(firstDayOf(month));
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

export const lastDayOf = (month: string) => shiftDate(firstDayOf(shiftMonth(month, 1)), -1);

export function datesOf(month: string): string[] {
  const first = firstDayOf(month);
  const length = daysBetween(first, lastDayOf(month)) + 1;
  return Array.from({ length }, (_, index) => shiftDate(first, index));
}

const DAYS_KEPT = 60;

/** The months whose times the phone keeps for use offline. */
export function getCachedMonths(today: string): string[] {
  const last = monthOf(shiftDate(today, DAYS_KEPT));
  const months = [];
  for (let month = monthOf(today); month <= last; month = shiftMonth(month, 1)) months.push(month);
  return months;
}
