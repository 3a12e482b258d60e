export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A zone's offset from UTC, in force from an instant until the next entry's. */
export interface UtcOffset {
  from: string;
  minutes: number;
}

export function offsetMinutesAt(offsets: readonly UtcOffset[], instant: number): number {
  const begun = offsets.filter((offset) => Date.parse(offset.from) <= instant);
  return (begun[begun.length - 1] ?? offsets[0])?.minutes ?? 0;
}

/** What a clock on the wall shows. Phones lack reliable zone data, so the server sends offsets. */
export function wallClock(offsets: readonly UtcOffset[], instant: number) {
  const shifted = new Date(instant + offsetMinutesAt(offsets, instant) * MINUTE).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

/** Calendar arithmetic on YYYY-MM-DD, which belongs to no zone. */
export function shiftDate(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / DAY);
}

/** 0 is Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay();
}
