import { expect, test } from 'vitest';
import { getChangedFields, completeDraft, recentPlaces } from '../serviceDraft';

const TUESDAY = { date: '2027-01-12', time: '16:03' };
const held = (type, day, localTime, location = 'Main hall') => ({
  type,
  localDate: `2027-01-${day}`,
  localTime,
  location,
});
const KNOWN = [
  held('shacharit', '10', '08:30', 'Courtyard'),
  held('shacharit', '12', '07:00', 'Study room'),
  held('maariv', '11', '19:15'),
  held('mincha', '12', '16:45'),
];

test('the default is the next prayer that has no service yet', () => {
  expect(completeDraft({}, KNOWN, TUESDAY)).toMatchObject(held('maariv', '12', '19:15'));
  expect(completeDraft({}, KNOWN, { ...TUESDAY, time: '19:15' })).toMatchObject(
    held('shacharit', '13', '07:00', 'Study room'),
  );
});

test('a prayer that the community never holds is not proposed', () => {
  expect(completeDraft({}, [held('mincha', '12', '13:00')], TUESDAY)).toMatchObject(
    held('mincha', '13', '13:00'),
  );
});

const createScheduled = (days) =>
  days.map((day) => ({ ...held('mincha', day, '16:45'), lineId: 'line' }));

test('the default skips a weekday that the schedule will generate later', () => {
  const known = [...createScheduled([12, 13, 14, 15, 17, 18]), held('mincha', 16, '16:45')];
  expect(completeDraft({}, known, TUESDAY).localDate).toBe('2027-01-23');
});

test('the default is the next occurrence if the schedule covers every weekday', () => {
  const known = createScheduled([12, 13, 14, 15, 16, 17, 18]);
  expect(completeDraft({}, known, TUESDAY).localDate).toBe('2027-01-12');
});

test('a new community gets a time to come and no place', () => {
  expect(completeDraft({}, [], TUESDAY)).toMatchObject(held('maariv', '12', '20:00', ''));
});

test('time and place follow the chosen prayer and weekday, unless they were chosen too', () => {
  const sunday = { type: 'shacharit', localDate: '2027-01-17' };
  expect(completeDraft(sunday, KNOWN, TUESDAY)).toMatchObject(
    held('shacharit', '17', '08:30', 'Courtyard'),
  );
  expect(completeDraft({ ...sunday, localTime: '09:00' }, KNOWN, TUESDAY).localTime).toBe('09:00');
});

test('each recent place is offered once, the latest first', () => {
  expect(recentPlaces(KNOWN, TUESDAY.date)).toEqual(['Study room', 'Main hall', 'Courtyard']);
});

test('only what differs is a change', () => {
  const saved = completeDraft({}, KNOWN, TUESDAY);
  expect(getChangedFields(saved, { ...saved, location: 'Main hall ' })).toBeNull();
  expect(getChangedFields(saved, { ...saved, note: 'Side door' })).toEqual({ note: 'Side door' });
});
