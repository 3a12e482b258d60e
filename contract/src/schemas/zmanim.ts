import { z } from 'zod';
import { DAY_KINDS, FESTIVALS } from '../rules/festivals';
import { HEBREW_MONTHS } from '../rules/hebrewDate';
import { PORTIONS } from '../rules/portions';
import { daysBetween } from '../rules/time';
import { calendarDate, timeOfDay } from './fields';

const LONGEST_RANGE = 92;

const jewishDay = z.object({
  date: calendarDate,
  hebrewDate: z.object({ year: z.int(), month: z.enum(HEBREW_MONTHS), day: z.int() }),
  kind: z.enum(DAY_KINDS),
  festivals: z.array(z.enum(FESTIVALS)),
  portions: z
    .array(z.enum(PORTIONS))
    .describe("Read on this week's Shabbat: one, two, or none when a festival takes their place"),
});

const sunTime = timeOfDay.nullable();

const dayTimes = z.object({
  tefillinTime: sunTime.describe("In the community's zone. Null when the sun gives no such time"),
  tefillinDegrees: z.number().describe('How far below the horizon the sun is then'),
  sunrise: sunTime,
  latestShema: sunTime,
  candleLighting: sunTime.describe('Only on the eve of Shabbat or a festival'),
  sunset: sunTime,
  nightfall: sunTime,
  restEnds: sunTime.describe('Only on Shabbat or a festival that no other follows'),
});
export type DayTimes = z.infer<typeof dayTimes>;

export const zmanimOfDay = jewishDay.extend(dayTimes.shape);
export type ZmanimOfDay = z.infer<typeof zmanimOfDay>;

export const calendarDay = jewishDay.extend({
  times: dayTimes.nullable().describe('Null when the community has no coordinates'),
});
export type CalendarDay = z.infer<typeof calendarDay>;

export const oneDate = z.object({
  date: calendarDate.optional().describe("By default, today in the community's zone"),
});

export const dateRange = z
  .object({ from: calendarDate, to: calendarDate.describe('Included') })
  .refine(({ from, to }) => from <= to && daysBetween(from, to) < LONGEST_RANGE, {
    path: ['to'],
    message: `The range must hold 1 to ${LONGEST_RANGE} days`,
  });
export type DateRange = z.infer<typeof dateRange>;
