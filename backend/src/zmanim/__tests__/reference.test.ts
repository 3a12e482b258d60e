import { SECOND } from '@asara/contract/rules/time';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { calendarDayOf, calendarDaysOf } from '../days';
import { sunTimesOf } from '../sunTimes';
import { PARIS } from './places';
import reference from './reference.json';

const SERVER_ZONES = {
  UTC: 0,
  'Pacific/Kiritimati': -840,
  'Pacific/Pago_Pago': 660,
  'America/Santiago': 180,
  'Australia/Lord_Howe': -660,
};
const YEAR = { from: '2027-01-01', to: '2027-12-31' };
const yearInParis = calendarDaysOf(PARIS, YEAR);

afterEach(() => vi.unstubAllEnvs());

describe.each(Object.entries(SERVER_ZONES))('on a server in %s', (zone, minutesBehindUtc) => {
  test('a year of days is the same', () => {
    vi.stubEnv('TZ', zone);
    expect(new Date('2027-01-15').getTimezoneOffset()).toBe(minutesBehindUtc);
    expect(calendarDaysOf(PARIS, YEAR)).toEqual(yearInParis);
  });

  test.each(reference.places)('$city matches the reference within 30 s', ({ days, ...where }) => {
    vi.stubEnv('TZ', zone);
    const place = { ...PARIS, ...where };
    for (const [date, hebrew, kind, ...seconds] of days) {
      const day = calendarDayOf(place, date);
      expect(`${day.hebrewDate.day} ${day.hebrewDate.month} ${day.hebrewDate.year}`).toBe(hebrew);
      expect(day.kind, date).toBe(kind);

      const { sunrise, sunset, nightfall } = sunTimesOf(place, date);
      const dawns = [11.5, 11, 10.2].map(
        (tefillinDegrees) => sunTimesOf({ ...place, tefillinDegrees }, date).tefillin,
      );
      [...dawns, sunrise, sunset, nightfall].forEach((instant, column) => {
        const what = `${date} ${reference.columns[column + 3]}`;
        if (seconds[column] === null) expect(instant, what).toBeNull();
        else
          expect(
            Math.abs((instant - Date.parse(date)) / SECOND - seconds[column]),
            what,
          ).toBeLessThan(30);
      });
    }
  });
});
