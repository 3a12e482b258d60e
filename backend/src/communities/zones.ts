import { DAY, MINUTE, type UtcOffset } from '@asara/contract/rules/time';
import { tzOffset, tzScan } from '@date-fns/tz';

const scanned = new Map<string, UtcOffset[]>();

/** The zone's offsets through this year and the next. */
export function utcOffsetsOf(timezone: string, now: Date): UtcOffset[] {
  const year = now.getUTCFullYear();
  const key = `${timezone} ${year}`;
  let offsets = scanned.get(key);
  if (!offsets) {
    const start = new Date(Date.UTC(year, 0));
    const changes = tzScan(timezone, { start, end: new Date(Date.UTC(year + 2, 0)) }).map(
      ({ date, offset }) => {
        // The scan goes by whole hours, and Adelaide or St John's change on the half hour.
        const earlier = new Date(date.getTime() - 30 * MINUTE);
        return { date: tzOffset(timezone, earlier) === offset ? earlier : date, offset };
      },
    );
    offsets = [{ date: start, offset: tzOffset(timezone, start) }, ...changes].map(
      ({ date, offset }) => ({ from: date.toISOString(), minutes: offset }),
    );
    scanned.set(key, offsets);
  }
  return offsets;
}

/** The date and the time of day in a zone. */
export function wallClockIn(timezone: string, instant: Date) {
  const shifted = new Date(instant.getTime() + tzOffset(timezone, instant) * MINUTE).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

/** When a zone's clocks show a date and time: the first of a repeated hour, later for a skipped one. */
export function instantIn(timezone: string, date: string, time: string): Date {
  const asIfUtc = Date.parse(`${date}T${time}Z`);
  const byOffsetAt = (instant: number) =>
    new Date(asIfUtc - tzOffset(timezone, new Date(instant)) * MINUTE);
  const byEarlierOffset = byOffsetAt(asIfUtc - DAY);
  const candidates = [byEarlierOffset, byOffsetAt(asIfUtc + DAY)];
  return (
    candidates.find((instant) => wallClockIn(timezone, instant).time === time) ?? byEarlierOffset
  );
}
