import { isRestDay } from '@asara/contract/rules/festivals';
import { MINUTE, shiftDate } from '@asara/contract/rules/time';
import { instantIn, wallClockIn } from '../communities/zones';
import { sunTimesOf, type Place } from './sunTimes';

/** In whole minutes, as the calendar shows them. */
function isWithinRestOf(place: Place, date: string, instant: Date): boolean {
  const eve = shiftDate(date, -1);
  const begins = sunTimesOf(place, eve)?.restBegins ?? instantIn(place.timezone, eve, '12:00');
  const ends =
    sunTimesOf(place, date)?.restEnds ?? instantIn(place.timezone, shiftDate(date, 1), '00:00');
  const minute = instant.getTime() / MINUTE;
  return (
    Math.floor(begins.getTime() / MINUTE) <= minute && minute < Math.ceil(ends.getTime() / MINUTE)
  );
}

/**
 * From candle lighting to nightfall on Shabbat and festivals. With no sunset to go by it begins at
 * noon on the eve, and with no coordinates it lasts to the end of the day.
 */
export function isRestTime(place: Place, instant: Date): boolean {
  const today = wallClockIn(place.timezone, instant).date;
  return [shiftDate(today, -1), today, shiftDate(today, 1)].some(
    (date) => isRestDay(date, place.inIsrael) && isWithinRestOf(place, date, instant),
  );
}
