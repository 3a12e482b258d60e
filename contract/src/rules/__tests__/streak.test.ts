import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isRestDay } from '../festivals';
import { boxDays, getStreakRuns } from '../streak';
import { shiftDate } from '../time';

const never = () => false;
const outsideIsrael = (date) => isRestDay(date, false);
const inIsrael = (date) => isRestDay(date, true);

test('a streak lasts through the next day, and is 0 once that day has been missed', () => {
  const on = boxDays(['2026-12-28', '2026-12-30', '2026-12-31', '2027-01-01'], never);
  expect(['2027-01-01', '2027-01-02', '2027-01-03'].map((day) => on(day).streak)).toEqual([
    3, 3, 0,
  ]);
});

test.for([
  ['outside Israel', outsideIsrael, 2],
  ['in Israel, where the Friday is a working day', inIsrael, 1],
  ['with rest days off', never, 1],
])('case 6: coins on either side of the first days of Pesach, %s', ([, restDays, streak]) => {
  expect(boxDays(['2027-04-21', '2027-04-25'], restDays)('2027-04-25').streak).toBe(streak);
});

test('a coin from a clock that ran ahead does not hide the streak', () => {
  expect(boxDays(['2027-01-11', '2027-01-12', '2028-06-01'], never)('2027-01-12').streak).toBe(2);
});

test('the week runs from Sunday to Shabbat', () => {
  const { week } = boxDays(['2027-04-19'], outsideIsrael)('2027-04-20');
  expect(week[0].date).toBe('2027-04-18');
  expect(week.map(({ mark }) => mark).join(' ')).toBe('missed coin open ahead rest rest rest');
});

test('the streak is what counting back day by day gives, and an earlier date never has less', () => {
  const dateOf = (day) => shiftDate('2027-09-25', day);
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.nat(30), { maxLength: 31, size: 'max' }),
      fc.integer({ min: 30, max: 33 }),
      fc.nat(40),
      fc.constantFrom(never, outsideIsrael, inIsrael),
      (days, today, daysBack, restDays) => {
        let counted = 0;
        for (let day = today; day === today || days.includes(day) || restDays(dateOf(day)); day--)
          counted += Number(days.includes(day));

        const on = boxDays(days.map(dateOf).sort(), restDays);
        expect(on(dateOf(today)).streak).toBe(counted);
        expect(on(dateOf(today - daysBack)).streak).toBeGreaterThanOrEqual(counted);
      },
    ),
    { seed: 5787, numRuns: 500 },
  );
});

test('adding dates to known runs gives the runs of all the dates', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(30), { size: 'medium' }), fc.nat(30), (days, split) => {
      const dates = days.map((day) => shiftDate('2027-09-25', day));
      const known = getStreakRuns(dates.slice(0, split).sort(), outsideIsrael);
      expect(getStreakRuns(dates.slice(split).sort(), outsideIsrael, known)).toEqual(
        getStreakRuns(dates.sort(), outsideIsrael),
      );
    }),
    { seed: 5787, numRuns: 300 },
  );
});
