import { DAY, HOUR, MINUTE, shiftDate } from '@asara/contract/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { instantIn, wallClockIn } from '../../communities/zones';
import { calendarDayOf, calendarDaysOf } from '../days';
import { sunTimesOf } from '../sunTimes';
import { HELSINKI, placeAt, TROMSO } from './places';

const RADIAN = Math.PI / 180;
const sin = (degrees) => Math.sin(degrees * RADIAN);
const cos = (degrees) => Math.cos(degrees * RADIAN);

/** The sun's height in degrees, by way of sidereal time. It shares nothing with the code under test. */
function sunHeight({ latitude, longitude }, instant) {
  const days = (instant - Date.UTC(2000, 0, 1, 12)) / DAY;
  const anomaly = 357.528 + 0.9856003 * days;
  const ecliptic = 280.46 + 0.9856474 * days + 1.915 * sin(anomaly) + 0.02 * sin(2 * anomaly);
  const tilt = 23.439 - 4e-7 * days;
  const sidereal = 280.46062 + 360.98564737 * days + longitude;
  const toMeridian = cos(sidereal) * cos(ecliptic) + sin(sidereal) * cos(tilt) * sin(ecliptic);
  return Math.asin(sin(latitude) * sin(tilt) * sin(ecliptic) + cos(latitude) * toMeridian) / RADIAN;
}

function expectRightTimes(place, date) {
  const sun = sunTimesOf(place, date);
  const { times } = calendarDayOf(place, date);
  const noon = instantIn(place.timezone, date, '12:00').getTime();
  const heights = Array.from({ length: 97 }, (_, step) =>
    sunHeight(place, noon + (step / 4 - 12) * HOUR),
  );
  const events = [
    [sun.tefillin, -11, times.tefillinTime, Math.ceil],
    [sun.sunrise, -0.833, times.sunrise, Math.round],
    [sun.sunset, -0.833, times.sunset, Math.floor],
    [sun.nightfall, -8.5, times.nightfall, Math.ceil],
  ];
  for (const [instant, height, shown, round] of events) {
    const what = `${date} at ${height}°`;
    if (instant) {
      expect(Math.abs(sunHeight(place, instant) - height), what).toBeLessThan(0.1);
      expect(shown, what).toBe(
        wallClockIn(place.timezone, new Date(round(instant / MINUTE) * MINUTE)).time,
      );
    } else {
      // The sun at most grazes that height. Its course shifts by up to 0.4° in a day.
      expect(
        Math.min(Math.max(...heights) - height, height - Math.min(...heights)),
        what,
      ).toBeLessThan(0.5);
      expect(shown, what).toBeNull();
    }
  }
  const inOrder = [sun.tefillin, sun.sunrise, sun.latestShema, sun.sunset, sun.restEnds].filter(
    Boolean,
  );
  expect(inOrder, date).toEqual(inOrder.toSorted((a, b) => a - b));
  if (sun.sunrise && sun.sunset) {
    const midday = new Date((sun.sunrise.getTime() + sun.sunset.getTime()) / 2);
    expect(wallClockIn(place.timezone, midday).date).toBe(date);
  }
}

test.each([
  placeAt(1.87, -157.43, 'Pacific/Kiritimati'),
  placeAt(-13.83, -171.77, 'Pacific/Apia'),
  placeAt(-14.28, -170.7, 'Pacific/Pago_Pago'),
  placeAt(-36.85, 174.76, 'Pacific/Auckland'),
  placeAt(-43.95, -176.56, 'Pacific/Chatham'),
  placeAt(-31.55, 159.08, 'Australia/Lord_Howe'),
  placeAt(51.88, -176.66, 'America/Adak'),
  placeAt(39.47, 75.99, 'Asia/Shanghai'),
  placeAt(27.72, 85.32, 'Asia/Kathmandu'),
  placeAt(67.5, 64.05, 'Europe/Moscow'),
  placeAt(64.18, -51.72, 'America/Nuuk'),
  placeAt(-54.8, -68.3, 'America/Argentina/Ushuaia'),
  placeAt(78.22, 15.63, 'Arctic/Longyearbyen'),
  placeAt(-77.85, 166.67, 'Antarctica/McMurdo'),
  placeAt(0, 0, 'UTC'),
])('every day of a year is right in $timezone', (place) => {
  for (let day = 0; day < 365; day++) expectRightTimes(place, shiftDate('2027-01-01', day));
});

test('any point on earth is right on any day of the century', () => {
  const hundredths = (limit) =>
    fc.integer({ min: -limit * 100, max: limit * 100 }).map((number) => number / 100);
  fc.assert(
    fc.property(
      // At the poles themselves the sun rises once a year, and has no daily times.
      hundredths(89),
      hundredths(180),
      fc.integer({ min: -2, max: 2 }),
      fc.nat(36_524),
      (latitude, longitude, hoursAhead, day) => {
        const hours = Math.round(longitude / 15) + hoursAhead;
        const east = hours < -12 ? hours + 24 : hours;
        const zone = `Etc/GMT${east > 0 ? '-' : '+'}${Math.abs(east)}`;
        expectRightTimes(placeAt(latitude, longitude, zone), shiftDate('2000-01-01', day));
      },
    ),
    { seed: 5787, numRuns: 3000 },
  );
});

test('Helsinki has no tefillin time from mid-May until the sun sinks to 11° again', () => {
  const without = calendarDaysOf(HELSINKI, { from: '2027-01-01', to: '2027-12-31' })
    .filter(({ times }) => times.tefillinTime === null)
    .map(({ date }) => date);
  expect([without[0], without.at(-1), without.length]).toEqual(['2027-05-15', '2027-07-29', 76]);

  const heightAtSolarMidnightBefore = (date) =>
    sunHeight(HELSINKI, instantIn(HELSINKI.timezone, date, '01:27'));
  expect(heightAtSolarMidnightBefore('2027-07-29')).toBeGreaterThan(-11);
  expect(heightAtSolarMidnightBefore('2027-07-30')).toBeLessThan(-11);
});

test('the polar night has a dawn and a nightfall, but no sunrise', () => {
  expect(calendarDayOf(TROMSO, '2027-12-22').times).toMatchObject({
    tefillinTime: expect.stringMatching(/^08:/),
    sunrise: null,
    latestShema: null,
    sunset: null,
    nightfall: expect.stringMatching(/^14:/),
  });
});
