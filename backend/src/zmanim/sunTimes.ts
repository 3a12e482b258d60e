import { MINUTE } from '@asara/contract/rules/time';
import { NIGHTFALL_DEGREES } from '@asara/contract/rules/zmanim';
import type { CommunityRow } from '../communities/tables';
import { computeSunPath } from './kosherZmanim';
import { zoneClock } from './zoneClock';

/** All that a community's times depend on. */
export type Place = Pick<
  CommunityRow,
  'latitude' | 'longitude' | 'timezone' | 'inIsrael' | 'tefillinDegrees' | 'candleLightingMinutes'
>;

/**
 * The exact instants of a date in the community's zone, or null without coordinates. Each is null
 * when the sun gives no such time. In the far north, those of the evening can fall after midnight.
 */
export function sunTimesOf(place: Place, date: string, clock = zoneClock(place.timezone)) {
  if (place.latitude === null || place.longitude === null) return null;
  const sun = computeSunPath(place.latitude, place.longitude, clock.aboutNoon(date));
  const sunrise = sun.risesThrough(0);
  const sunset = sun.sinksThrough(0);
  const nightfall = sun.sinksThrough(NIGHTFALL_DEGREES);
  return {
    tefillin: sun.risesThrough(place.tefillinDegrees),
    sunrise,
    /** A quarter of the way from sunrise to sunset, as the Vilna Gaon has it. */
    latestShema: sunrise && sunset && new Date((3 * sunrise.getTime() + sunset.getTime()) / 4),
    sunset,
    nightfall,
    /** When rest would begin and end this evening, whatever the day is. */
    restBegins: sunset && new Date(sunset.getTime() - place.candleLightingMinutes * MINUTE),
    restEnds: nightfall ?? sun.midnight(),
  };
}
