import { dayKindOf, festivalsOf, type Festival } from '@asara/contract/rules/festivals';
import {
  HORIZON_DAYS,
  isShabbatLine,
  type RoundingMode,
  type SunEvent,
} from '@asara/contract/rules/schedule';
import { daysBetween, MINUTE, shiftDate, weekdayOf } from '@asara/contract/rules/time';
import type { LineTime, Recurrence } from '@asara/contract/schemas/schedule';
import type { DateRange } from '@asara/contract/schemas/zmanim';
import { instantIn, wallClockIn } from '../communities/zones';
import { sunTimesOf, type Place } from '../zmanim/sunTimes';

interface Occurrence {
  /** The date that the line's weekday refers to. A sun-relative start can fall after its midnight. */
  date: string;
  /** Null if the date is skipped. */
  startsAt: Date | null;
  skippedFestival: Festival | null;
}

/** Each event is rounded to the minute that the calendar displays, before the offset is added. */
const SUN_EVENT_SOURCES = {
  sunrise: { field: 'sunrise', round: Math.round },
  candleLighting: { field: 'restBegins', round: Math.floor },
  sunset: { field: 'sunset', round: Math.floor },
  nightfall: { field: 'nightfall', round: Math.ceil },
} as const satisfies Record<SunEvent, unknown>;

/** Every UTC offset is a multiple of 15 minutes, so rounding epoch minutes rounds local time. */
const ROUNDING_STEPS = {
  none: { stepMinutes: 1, round: Math.floor },
  down5: { stepMinutes: 5, round: Math.floor },
  up5: { stepMinutes: 5, round: Math.ceil },
  down15: { stepMinutes: 15, round: Math.floor },
  up15: { stepMinutes: 15, round: Math.ceil },
} satisfies Record<RoundingMode, unknown>;

export const isLocationMissing = (time: LineTime, place: Place) =>
  time.kind === 'sun' && (place.latitude === null || place.longitude === null);

function computeStart(time: LineTime, place: Place, date: string): Date | null {
  if (time.kind === 'fixed') return instantIn(place.timezone, date, time.localTime);

  const source = SUN_EVENT_SOURCES[time.event];
  const eventAt = sunTimesOf(place, date)?.[source.field];
  if (!eventAt) return null;
  const epochMinutes = source.round(eventAt.getTime() / MINUTE) + time.offsetMinutes;
  const { stepMinutes, round } = ROUNDING_STEPS[time.rounding];
  return new Date(round(epochMinutes / stepMinutes) * stepMinutes * MINUTE);
}

function findYomTov(date: string, { inIsrael }: Place): Festival | undefined {
  return dayKindOf(date, inIsrael) === 'yomTov' ? festivalsOf(date, inIsrael)[0] : undefined;
}

/** A festival runs from sunset on its eve to nightfall, and includes an early Maariv on the eve. */
function findFestivalAt({ type }: Recurrence, place: Place, date: string, startsAt: Date) {
  const currentFestival = findYomTov(date, place);
  const nextFestival = findYomTov(shiftDate(date, 1), place);
  if (!currentFestival && !nextFestival) return null;

  const sun = sunTimesOf(place, date);
  const isAfterSunset = !!sun?.sunset && startsAt >= sun.sunset;
  // A Maariv before noon belongs to the previous night.
  const isEveningMaariv = type === 'maariv' && startsAt >= instantIn(place.timezone, date, '12:00');
  if (nextFestival && (isEveningMaariv || isAfterSunset)) return nextFestival;
  const isAfterNightfall = !!sun && startsAt >= sun.restEnds;
  return currentFestival && !isAfterNightfall ? currentFestival : null;
}

/** Returns null if `date` is not one of the recurrence's dates. */
export function getOccurrence(
  recurrence: Recurrence,
  place: Place,
  date: string,
): Occurrence | null {
  const { weekdays, time, startsOn, includesFestivals = isShabbatLine(recurrence) } = recurrence;
  if (!weekdays.includes(weekdayOf(date)) || (startsOn && date < startsOn)) return null;

  const startsAt = computeStart(time, place, date);
  const skippedFestival =
    startsAt && !includesFestivals ? findFestivalAt(recurrence, place, date, startsAt) : null;
  return { date, startsAt: skippedFestival ? null : startsAt, skippedFestival };
}

export const listDates = ({ from, to }: DateRange) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => shiftDate(from, index));

export const listOccurrences = (recurrence: Recurrence, place: Place, range: DateRange) =>
  listDates(range).flatMap((date) => getOccurrence(recurrence, place, date) ?? []);

/** The dates to keep filled. Includes yesterday, whose sun-relative start can be after midnight. */
export function getFillRange({ timezone }: Place, now: Date): DateRange {
  const today = wallClockIn(timezone, now).date;
  return { from: shiftDate(today, -1), to: shiftDate(today, HORIZON_DAYS) };
}
