import { DAY } from './time';

/** From the new year on. A leap year has `adarI` and `adarII` in place of `adar`. */
export const HEBREW_MONTHS = [
  'tishrei',
  'cheshvan',
  'kislev',
  'tevet',
  'shevat',
  'adar',
  'adarI',
  'adarII',
  'nisan',
  'iyar',
  'sivan',
  'tammuz',
  'av',
  'elul',
] as const;
export type HebrewMonth = (typeof HEBREW_MONTHS)[number];

export interface HebrewDate {
  year: number;
  month: HebrewMonth;
  day: number;
}

// The calendar counts time in parts, 1,080 to the hour. Days here are counted from 1970-01-01.
const PARTS_IN_DAY = 24 * 1080;
const LUNATION = 29 * PARTS_IN_DAY + 12 * 1080 + 793;
const FIRST_NEW_MOON = 5 * 1080 + 204;
const FIRST_DAY = -2092590;
const FIRST_WEEKDAY = 1;
const MEAN_YEAR = ((235 / 19) * LUNATION) / PARTS_IN_DAY;

/** The day of Tishrei's new moon, put off from noon on, and from Sunday, Wednesday and Friday. */
function earliestNewYear(year: number): number {
  const lunations = Math.floor((235 * year - 234) / 19);
  const day = Math.floor((FIRST_NEW_MOON + lunations * LUNATION + PARTS_IN_DAY / 4) / PARTS_IN_DAY);
  return FIRST_DAY + day + ([0, 3, 5].includes((FIRST_WEEKDAY + day) % 7) ? 1 : 0);
}

/** Put off further where a year would otherwise have 356 or 382 days. */
function newYear(year: number): number {
  const day = earliestNewYear(year);
  if (earliestNewYear(year + 1) - day === 356) return day + 2;
  return day - earliestNewYear(year - 1) === 382 ? day + 1 : day;
}

function monthLengths(daysInYear: number): Record<HebrewMonth, number> {
  const isLeap = daysInYear > 355;
  return {
    tishrei: 30,
    cheshvan: daysInYear % 10 === 5 ? 30 : 29,
    kislev: daysInYear % 10 === 3 ? 29 : 30,
    tevet: 29,
    shevat: 30,
    adar: isLeap ? 0 : 29,
    adarI: isLeap ? 30 : 0,
    adarII: isLeap ? 29 : 0,
    nisan: 30,
    iyar: 29,
    sivan: 30,
    tammuz: 29,
    av: 30,
    elul: 29,
  };
}

/** The Hebrew date during the daylight of a YYYY-MM-DD date. */
export function hebrewDateOf(date: string): HebrewDate {
  const dayNumber = Date.parse(date) / DAY;
  let year = Math.floor((dayNumber - FIRST_DAY) / MEAN_YEAR);
  while (newYear(year + 1) <= dayNumber) year++;

  const start = newYear(year);
  const lengths = monthLengths(newYear(year + 1) - start);
  let day = dayNumber - start + 1;
  for (const month of HEBREW_MONTHS) {
    if (day <= lengths[month]) return { year, month, day };
    day -= lengths[month];
  }
  throw new RangeError(`Not a date: ${date}`);
}
