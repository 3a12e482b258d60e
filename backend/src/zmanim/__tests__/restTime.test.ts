import { MINUTE } from '@asara/contract/rules/time';
import { expect, test } from 'vitest';
import { instantIn, wallClockIn } from '../../communities/zones';
import { calendarDayOf } from '../days';
import { isRestTime } from '../restTime';
import { HELSINKI, JERUSALEM, PARIS, placeAt, TROMSO } from './places';

/** The local minutes at which rest begins or ends, in the five days from a date. */
function changesFrom(place, date) {
  const start = instantIn(place.timezone, date, '00:00').getTime();
  const changes = [];
  for (let minute = 0; minute < 5 * 24 * 60; minute++) {
    const instant = new Date(start + minute * MINUTE);
    if (isRestTime(place, instant) !== (changes.length % 2 === 1))
      changes.push(Object.values(wallClockIn(place.timezone, instant)).join(' '));
  }
  return changes;
}

const shown = (place, date, name) => `${date} ${calendarDayOf(place, date).times[name]}`;

test('two days of Pesach and Shabbat are one rest', () => {
  expect(changesFrom(PARIS, '2027-04-21')).toEqual(['2027-04-21 20:32', '2027-04-24 21:48']);
});

test('in Israel a working day lies between them, and the community sets the candle time', () => {
  const place = { ...JERUSALEM, candleLightingMinutes: 40 };
  expect(changesFrom(place, '2027-04-21')).toEqual([
    '2027-04-21 18:32',
    shown(place, '2027-04-22', 'restEnds'),
    shown(place, '2027-04-23', 'candleLighting'),
    shown(place, '2027-04-24', 'restEnds'),
  ]);
});

test('without coordinates, rest runs from noon on the eve to the end of the day', () => {
  const place = placeAt(null, null, 'Pacific/Auckland');
  expect(changesFrom(place, '2027-01-14')).toEqual(['2027-01-15 12:00', '2027-01-17 00:00']);
});

test('where night never falls, Shabbat ends at solar midnight', () => {
  expect(changesFrom(HELSINKI, '2027-06-17')).toEqual([
    shown(HELSINKI, '2027-06-18', 'candleLighting'),
    '2027-06-20 01:22',
  ]);
});

test('under the midnight sun, it also begins at noon', () => {
  expect(changesFrom(TROMSO, '2027-06-17')).toEqual(['2027-06-18 12:00', '2027-06-20 00:46']);
});
