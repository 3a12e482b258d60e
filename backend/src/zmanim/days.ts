import { dayKindOf, eveningOf, festivalsOf, shabbatOf } from '@asara/contract/rules/festivals';
import { hebrewDateOf } from '@asara/contract/rules/hebrewDate';
import { shiftDate, weekdayOf } from '@asara/contract/rules/time';
import type { CalendarDay, DateRange, DayTimes } from '@asara/contract/schemas/zmanim';
import { portionsReadOn } from './kosherZmanim';
import { sunTimesOf, type Place } from './sunTimes';
import { zoneClock, type ZoneClock } from './zoneClock';

/** Rounded to the safe side: earliest times up, latest times down. Sunrise is neither. */
function clockTimesOf(place: Place, date: string, clock: ZoneClock): DayTimes | null {
  const sun = sunTimesOf(place, date, clock);
  if (!sun) return null;
  const evening = eveningOf(date, place.inIsrael);
  const restEnds = clock.timeOf(sun.restEnds, Math.ceil);
  const lateCandles = evening === 'candlesAfterNightfall' ? restEnds : null;
  return {
    tefillinTime: clock.timeOf(sun.tefillin, Math.ceil),
    tefillinDegrees: place.tefillinDegrees,
    sunrise: clock.timeOf(sun.sunrise, Math.round),
    latestShema: clock.timeOf(sun.latestShema, Math.floor),
    candleLighting:
      evening === 'candlesBeforeSunset' ? clock.timeOf(sun.restBegins, Math.floor) : lateCandles,
    sunset: clock.timeOf(sun.sunset, Math.floor),
    nightfall: clock.timeOf(sun.nightfall, Math.ceil),
    restEnds: evening === 'restEnds' ? restEnds : null,
  };
}

const portionsOfWeek = ({ inIsrael }: Place, date: string) =>
  portionsReadOn(shabbatOf(date), inIsrael);

export function calendarDayOf(
  place: Place,
  date: string,
  clock = zoneClock(place.timezone),
  portions = portionsOfWeek(place, date),
): CalendarDay {
  return {
    date,
    hebrewDate: hebrewDateOf(date),
    kind: dayKindOf(date, place.inIsrael),
    festivals: festivalsOf(date, place.inIsrael),
    portions,
    times: clockTimesOf(place, date, clock),
  };
}

export function calendarDaysOf(place: Place, { from, to }: DateRange): CalendarDay[] {
  const clock = zoneClock(place.timezone);
  const days: CalendarDay[] = [];
  for (let date = from; date <= to; date = shiftDate(date, 1)) {
    const earlierThisWeek = weekdayOf(date) > 0 ? days.at(-1) : undefined;
    days.push(calendarDayOf(place, date, clock, earlierThisWeek?.portions));
  }
  return days;
}
