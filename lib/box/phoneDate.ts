import { lightFormat } from 'date-fns/lightFormat';
import { getCalendars } from 'expo-localization';

const phoneZone = () => getCalendars()[0].timeZone;
const zoneAtLaunch = phoneZone();

function dateInZone(timeZone: string, instant: number) {
  try {
    const [month, day, year] = new Date(instant)
      .toLocaleDateString('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' })
      .split('/');
    return `${year}-${month}-${day}`.match(/^2\d{3}-\d\d-\d\d$/)?.[0];
  } catch {
    // Hermes throws for a zone that it does not know.
    return undefined;
  }
}

/** The date where the phone is. After a journey, Hermes's `Date` stays in the zone of the launch. */
export function phoneDate(instant: number): string {
  const zone = phoneZone();
  const afterTravel = zone && zone !== zoneAtLaunch && dateInZone(zone, instant);
  return afterTravel || lightFormat(instant, 'yyyy-MM-dd');
}
