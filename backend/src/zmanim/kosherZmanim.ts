// All use of kosher-zmanim. It misreads time zones, so it is handed none, and no JS date.
import { PORTIONS, type Portion } from '@asara/contract/rules/portions';
import { DAY, HOUR } from '@asara/contract/rules/time';
import { DateTime, GeoLocation, JewishCalendar, NOAACalculator, Parsha } from 'kosher-zmanim';

const calculator = new NOAACalculator();
const HORIZON = 90;
/** The calculator takes any earlier date for the day after it. */
const COUNTED_RIGHT_FROM = Date.parse('2000-03-01');
const inUtc = (instant: number) => DateTime.fromMillis(instant, { zone: 'utc' });

/**
 * The sun's course at sea level around the solar noon nearest to `civilNoon`. Degrees are below the
 * horizon, and 0 is where the sun's upper edge is seen to touch it.
 */
export function computeSunPath(latitude: number, longitude: number, civilNoon: number) {
  const noonInUtcDay = (12 - longitude / 15) * HOUR;
  // Where a zone lies across the date line, as in Samoa, this is not the civil date.
  const solarDate = Math.round((civilNoon - noonInUtcDay) / DAY) * DAY;
  const day = inUtc(solarDate < COUNTED_RIGHT_FROM ? solarDate - DAY : solarDate);
  const place = new GeoLocation(null, latitude, longitude, 'UTC');

  /** The calculator gives an hour in UTC without its date, or NaN when there is no such event. */
  function nearest(hoursFromNoon: number, utcHour: number) {
    const days = Math.round((noonInUtcDay + (hoursFromNoon - utcHour) * HOUR) / DAY);
    return new Date(solarDate + days * DAY + utcHour * HOUR);
  }
  const ifAny = (instant: Date) => (Number.isNaN(instant.getTime()) ? null : instant);

  return {
    risesThrough: (degrees: number) =>
      ifAny(nearest(-6, calculator.getUTCSunrise(day, place, HORIZON + degrees, false))),
    sinksThrough: (degrees: number) =>
      ifAny(nearest(6, calculator.getUTCSunset(day, place, HORIZON + degrees, false))),
    midnight: () => nearest(12, calculator.getUTCMidnight(day, place)),
  };
}

const READ_TOGETHER: Partial<Record<Parsha, Portion[]>> = {
  [Parsha.VAYAKHEL_PEKUDEI]: ['vayakhel', 'pekudei'],
  [Parsha.TAZRIA_METZORA]: ['tazria', 'metzora'],
  [Parsha.ACHREI_MOS_KEDOSHIM]: ['achareiMot', 'kedoshim'],
  [Parsha.BEHAR_BECHUKOSAI]: ['behar', 'bechukotai'],
  [Parsha.CHUKAS_BALAK]: ['chukat', 'balak'],
  [Parsha.MATOS_MASEI]: ['matot', 'masei'],
  [Parsha.NITZAVIM_VAYEILECH]: ['nitzavim', 'vayelech'],
};

export function portionsReadOn(shabbat: string, inIsrael: boolean): Portion[] {
  const calendar = new JewishCalendar(inUtc(Date.parse(shabbat)));
  calendar.setInIsrael(inIsrael);
  const parsha = calendar.getParsha();
  const single = PORTIONS[parsha - Parsha.BERESHIS];
  return single ? [single] : (READ_TOGETHER[parsha] ?? []);
}
