import type { ServiceType } from './minyan';

/** 0 is Sunday, as in `weekdayOf`. */
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const FRIDAY = 5;
const SATURDAY = 6;

export const SUN_EVENTS = ['sunrise', 'candleLighting', 'sunset', 'nightfall'] as const;
export type SunEvent = (typeof SUN_EVENTS)[number];

export const ROUNDING_MODES = ['none', 'down5', 'up5', 'down15', 'up15'] as const;
export type RoundingMode = (typeof ROUNDING_MODES)[number];

export const MAX_OFFSET_MINUTES = 240;

/** How many days ahead the services of a line are created. */
export const HORIZON_DAYS = 14;

/** The default of `includesFestivals`: true only if every service of the line is on Shabbat. */
export function isShabbatLine({ type, weekdays }: { type: ServiceType; weekdays: number[] }) {
  const isShabbatService = (weekday: number) =>
    weekday === SATURDAY || (weekday === FRIDAY && type === 'maariv');
  return weekdays.length > 0 && weekdays.every(isShabbatService);
}
