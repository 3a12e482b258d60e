import { DAY, HOUR, MINUTE } from '@asara/contract/rules/time';
import { tzOffset } from '@date-fns/tz';

const twoDigits = (number: number) => String(number).padStart(2, '0');

export type ZoneClock = ReturnType<typeof zoneClock>;

/** Reads many instants in one zone. Intl costs more than the sun does, so it is asked once a day. */
export function zoneClock(timezone: string) {
  const byDay = new Map<number, number>();
  function offsetAtStartOf(day: number) {
    const offset = byDay.get(day) ?? tzOffset(timezone, new Date(day * DAY));
    byDay.set(day, offset);
    return offset;
  }

  function offsetAt(instant: number) {
    const day = Math.floor(instant / DAY);
    const offset = offsetAtStartOf(day);
    const clocksChange = offset !== offsetAtStartOf(day + 1);
    return (clocksChange ? tzOffset(timezone, new Date(instant)) : offset) * MINUTE;
  }

  return {
    /** Within an hour, which is enough to tell one solar day from the next. */
    aboutNoon(date: string) {
      const noonInUtc = Date.parse(date) + 12 * HOUR;
      return noonInUtc - offsetAt(noonInUtc);
    },
    timeOf(instant: Date | null, round: (minutes: number) => number) {
      if (!instant) return null;
      const rounded = round(instant.getTime() / MINUTE) * MINUTE;
      const minutes = Math.floor(((rounded + offsetAt(rounded)) % DAY) / MINUTE);
      return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
    },
  };
}
