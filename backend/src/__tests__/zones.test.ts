import { wallClock } from '@asara/contract/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { instantIn, utcOffsetsOf, wallClockIn } from '../communities/zones';

const now = new Date('2027-01-12T00:00:00Z');

test("the offsets sent to phones give each zone's own wall clock, to the minute of a change", () => {
  for (const zone of Intl.supportedValuesOf('timeZone')) {
    const offsets = utcOffsetsOf(zone, now);
    const instants = offsets
      .slice(1)
      .flatMap(({ from }) => [Date.parse(from) - 60_000, Date.parse(from)]);
    for (const instant of [now.getTime(), Date.UTC(2028, 6), ...instants]) {
      const { date, time } = wallClock(offsets, instant);
      expect(`${date} ${time}:00`, zone).toBe(
        new Date(instant).toLocaleString('sv', { timeZone: zone }),
      );
    }
  }
});

test('a wall clock time leads to an instant that shows it', () => {
  const instants = fc.date({ min: now, max: new Date('2029-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      instants,
      (zone, instant) => {
        const shown = wallClockIn(zone, instant);
        expect(wallClockIn(zone, instantIn(zone, shown.date, shown.time))).toEqual(shown);
      },
    ),
    { seed: 10 },
  );
});

test.each([
  ['a skipped hour moves on', '2027-03-28', '2027-03-28T01:30:00.000Z'],
  ['a repeated hour is its first', '2027-10-31', '2027-10-31T00:30:00.000Z'],
])('%s', (_title, date, expected) => {
  expect(instantIn('Europe/Paris', date, '02:30').toISOString()).toBe(expected);
});
