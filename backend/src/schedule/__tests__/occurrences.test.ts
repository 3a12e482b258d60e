import { afterEach, describe, expect, test, vi } from 'vitest';
import { BEFORE_SUNSET, buildLine, createFixedTime } from '@/test/support/schedule';
import { wallClockIn } from '../../communities/zones';
import { calendarDayOf } from '../../zmanim/days';
import { getOccurrence, listOccurrences } from '../occurrences';

const PARIS = {
  latitude: 48.8566,
  longitude: 2.3522,
  timezone: 'Europe/Paris',
  inIsrael: false,
  tefillinDegrees: 11,
  candleLightingMinutes: 18,
};
const TROMSO = { ...PARIS, latitude: 69.65, longitude: 18.96, timezone: 'Europe/Oslo' };
const KATHMANDU = { ...PARIS, latitude: 27.72, longitude: 85.32, timezone: 'Asia/Kathmandu' };
/** Pesach starts on Wednesday evening. Thursday and Friday are festival days outside Israel. */
const PESACH_WEEK = { from: '2027-04-20', to: '2027-04-26' };

const getStart = (fields, date, place = PARIS) =>
  getOccurrence(buildLine(null, fields), place, date).startsAt;
const getLocalTime = (time, date, place = PARIS) =>
  wallClockIn(place.timezone, getStart({ time }, date, place)).time;
const listSkippedDates = (fields, range, place = PARIS) =>
  listOccurrences(buildLine(null, fields), place, range)
    .filter(({ skippedFestival }) => skippedFestival)
    .map(({ date }) => date);

describe.for(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])('with TZ=%s', (serverZone) => {
  afterEach(() => vi.unstubAllEnvs());

  test.for([
    ['2027-03-26', '06:00'],
    ['2027-03-28', '05:00'],
    ['2027-10-29', '05:00'],
    ['2027-10-31', '06:00'],
  ])('07:00 in Paris on %s is %s UTC', ([date, expected]) => {
    vi.stubEnv('TZ', serverZone);
    expect(getStart({}, date)).toEqual(new Date(`${date}T${expected}Z`));
  });
});

test('a time skipped by daylight saving starts an hour later', () => {
  expect(getLocalTime(createFixedTime('02:30'), '2027-03-28')).toBe('03:30');
});

test.for(['sunrise', 'candleLighting', 'sunset', 'nightfall'])(
  'a zero offset from %s equals the time in the calendar',
  (event) => {
    const time = { kind: 'sun', event, offsetMinutes: 0, rounding: 'none' };
    expect(getLocalTime(time, '2027-01-15')).toBe(calendarDayOf(PARIS, '2027-01-15').times[event]);
  },
);

test.for([
  ['none', '16:54'],
  ['down5', '16:50'],
  ['up5', '16:55'],
  ['down15', '16:45'],
  ['up15', '17:00'],
])('20 minutes before a 17:14 sunset with rounding %s is %s', ([rounding, expected]) => {
  expect(getLocalTime({ ...BEFORE_SUNSET, rounding }, '2027-01-10')).toBe(expected);
});

test('rounding applies to local time in a zone with a 45-minute offset', () => {
  const time = { ...BEFORE_SUNSET, rounding: 'down15' };
  expect(getLocalTime(time, '2027-01-10', KATHMANDU)).toBe('17:00');
});

test('a date without a sunset has no start', () => {
  expect(getStart({ time: BEFORE_SUNSET }, '2027-06-21', TROMSO)).toBeNull();
});

test('a line skips festival days but not Chol HaMoed', () => {
  expect(listSkippedDates({}, PESACH_WEEK)).toEqual(['2027-04-22', '2027-04-23']);
});

test('a line in Israel does not skip the second day', () => {
  expect(listSkippedDates({}, PESACH_WEEK, { ...PARIS, inIsrael: true })).toEqual(['2027-04-22']);
});

test('includesFestivals disables skipping', () => {
  expect(listSkippedDates({ includesFestivals: true }, PESACH_WEEK)).toEqual([]);
});

test('Maariv is skipped on the eve of a festival and held after its nightfall', () => {
  const maariv = { type: 'maariv', time: createFixedTime('22:30') };
  expect(listSkippedDates(maariv, PESACH_WEEK)).toEqual(['2027-04-21', '2027-04-22']);
});

test('Maariv after midnight is held on the eve of a festival', () => {
  const maariv = { type: 'maariv', time: createFixedTime('00:15') };
  expect(listSkippedDates(maariv, PESACH_WEEK)).toEqual(['2027-04-22', '2027-04-23']);
});

test('Mincha before sunset is held on the eve of a festival', () => {
  const mincha = { type: 'mincha', time: BEFORE_SUNSET };
  expect(listSkippedDates(mincha, PESACH_WEEK)).toEqual(['2027-04-22', '2027-04-23']);
});

test('a Shabbat-only line is held when Rosh Hashanah falls on Shabbat', () => {
  expect(getStart({ weekdays: [6] }, '2027-10-02')).toEqual(new Date('2027-10-02T05:00Z'));
});
