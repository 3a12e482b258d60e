import { hebrewDateOf, type HebrewMonth } from './hebrewDate';
import { shiftDate, weekdayOf } from './time';

const [SUNDAY, MONDAY, THURSDAY, FRIDAY, SATURDAY] = [0, 1, 4, 5, 6];

/** A festival that falls on Shabbat is `yomTov`, and the Shabbat within Chol HaMoed is `shabbat`. */
export const DAY_KINDS = ['weekday', 'shabbat', 'yomTov', 'cholHamoed', 'tishaBeAv'] as const;
export type DayKind = (typeof DAY_KINDS)[number];

interface Dates {
  /** In a leap year, `adar` stands for the second one. */
  month: HebrewMonth;
  days: number[];
  daysInIsrael?: number[];
  kind?: DayKind;
  /** By how many days it moves when it would fall on a given weekday. */
  moves?: Record<number, number>;
}

const FIXED = {
  roshHashanah: { month: 'tishrei', days: [1, 2], kind: 'yomTov' },
  fastOfGedaliah: { month: 'tishrei', days: [3], moves: { [SATURDAY]: 1 } },
  yomKippur: { month: 'tishrei', days: [10], kind: 'yomTov' },
  sukkot: { month: 'tishrei', days: [15, 16], daysInIsrael: [15], kind: 'yomTov' },
  cholHamoedSukkot: {
    month: 'tishrei',
    days: [17, 18, 19, 20],
    daysInIsrael: [16, 17, 18, 19, 20],
    kind: 'cholHamoed',
  },
  hoshanaRabbah: { month: 'tishrei', days: [21], kind: 'cholHamoed' },
  sheminiAtzeret: { month: 'tishrei', days: [22], kind: 'yomTov' },
  simchatTorah: { month: 'tishrei', days: [23], daysInIsrael: [22], kind: 'yomTov' },
  fastOfTevet: { month: 'tevet', days: [10] },
  tuBishvat: { month: 'shevat', days: [15] },
  purimKatan: { month: 'adarI', days: [14] },
  fastOfEsther: { month: 'adar', days: [13], moves: { [SATURDAY]: -2 } },
  purim: { month: 'adar', days: [14] },
  shushanPurim: { month: 'adar', days: [15] },
  pesach: { month: 'nisan', days: [15, 16, 21, 22], daysInIsrael: [15, 21], kind: 'yomTov' },
  cholHamoedPesach: {
    month: 'nisan',
    days: [17, 18, 19, 20],
    daysInIsrael: [16, 17, 18, 19, 20],
    kind: 'cholHamoed',
  },
  yomHashoah: { month: 'nisan', days: [27], moves: { [FRIDAY]: -1, [SUNDAY]: 1 } },
  yomHazikaron: { month: 'iyar', days: [4], moves: { [THURSDAY]: -1, [FRIDAY]: -2, [SUNDAY]: 1 } },
  yomHaatzmaut: { month: 'iyar', days: [5], moves: { [FRIDAY]: -1, [SATURDAY]: -2, [MONDAY]: 1 } },
  pesachSheni: { month: 'iyar', days: [14] },
  lagBaomer: { month: 'iyar', days: [18] },
  yomYerushalayim: { month: 'iyar', days: [28] },
  shavuot: { month: 'sivan', days: [6, 7], daysInIsrael: [6], kind: 'yomTov' },
  fastOfTammuz: { month: 'tammuz', days: [17], moves: { [SATURDAY]: 1 } },
  tishaBeAv: { month: 'av', days: [9], moves: { [SATURDAY]: 1 }, kind: 'tishaBeAv' },
  tuBeAv: { month: 'av', days: [15] },
} satisfies Record<string, Dates>;

type FixedFestival = keyof typeof FIXED;
const FIXED_DATES = Object.entries(FIXED) as [FixedFestival, Dates][];

/** Every named day: festivals, fasts and days of remembrance. */
export const FESTIVALS = ['chanukah', 'roshChodesh', ...FIXED_DATES.map(([name]) => name)] as const;
export type Festival = (typeof FESTIVALS)[number];

function fixedOn(date: string, inIsrael: boolean) {
  const today = hebrewDateOf(date);
  const thisMonth = today.month === 'adarII' ? 'adar' : today.month;
  const weekdayOfDayZero = weekdayOf(date) + 35 - today.day;
  return FIXED_DATES.filter(
    ([, { month, days, daysInIsrael = days, moves }]) =>
      month === thisMonth &&
      (inIsrael ? daysInIsrael : days).some(
        (day) => day + (moves?.[(weekdayOfDayZero + day) % 7] ?? 0) === today.day,
      ),
  );
}

export function festivalsOf(date: string, inIsrael: boolean): Festival[] {
  const { month, day } = hebrewDateOf(date);
  const festivals: Festival[] = fixedOn(date, inIsrael).map(([name]) => name);
  // Chanukah's eight days run over the end of Kislev, whose length varies.
  const isEndOfChanukah =
    month === 'tevet' && day <= 3 && hebrewDateOf(shiftDate(date, -7)).day <= 25;
  if ((month === 'kislev' && day >= 25) || isEndOfChanukah) festivals.push('chanukah');
  if (day === 30 || (day === 1 && month !== 'tishrei')) festivals.push('roshChodesh');
  return festivals;
}

export function dayKindOf(date: string, inIsrael: boolean): DayKind {
  const kind = fixedOn(date, inIsrael)[0]?.[1].kind ?? 'weekday';
  return kind !== 'yomTov' && isShabbat(date) ? 'shabbat' : kind;
}

/** Shabbat, or a festival on which no work is done. */
export function isRestDay(date: string, inIsrael: boolean): boolean {
  const kind = dayKindOf(date, inIsrael);
  return kind === 'shabbat' || kind === 'yomTov';
}

/** What the evening of a date brings. A festival's candles wait for the rest day before it to end. */
export function eveningOf(date: string, inIsrael: boolean) {
  const restsToday = isRestDay(date, inIsrael);
  if (!isRestDay(shiftDate(date, 1), inIsrael)) return restsToday ? 'restEnds' : 'ordinary';
  return restsToday && weekdayOf(date) !== FRIDAY ? 'candlesAfterNightfall' : 'candlesBeforeSunset';
}

export const isShabbat = (date: string) => weekdayOf(date) === SATURDAY;
export const shabbatOf = (date: string) => shiftDate(date, SATURDAY - weekdayOf(date));
