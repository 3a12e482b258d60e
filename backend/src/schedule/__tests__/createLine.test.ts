import { DAY } from '@asara/contract/rules/time';
import { expect } from 'vitest';
import { runJob } from '@/test/support/notices';
import {
  addLine,
  BEFORE_SUNSET,
  buildLine,
  createFixedTime,
  getServiceOn,
  listServices,
  postLine,
} from '@/test/support/schedule';
import { NEXT_WEDNESDAY, test, updateCommunity, WEDNESDAY } from './scheduleTest';

const listDates = async (user) => (await listServices(user)).map(({ localDate }) => localDate);
const runFillJob = (server) => runJob(server, 'fill_schedules');

test('a new line creates two weeks of services', async ({ official }) => {
  const line = await addLine(official, { weekdays: [3], note: 'Coffee after' });
  const expected = {
    lineId: line.id,
    localTime: '07:00',
    location: 'Main hall',
    note: 'Coffee after',
  };
  expect(await listServices(official)).toMatchObject([
    { ...expected, localDate: WEDNESDAY },
    { ...expected, localDate: NEXT_WEDNESDAY },
  ]);
});

test('a new line creates no service in the past', async ({ official }) => {
  await addLine(official, { weekdays: [2], time: createFixedTime('16:00') });
  expect(await listDates(official)).toEqual(['2027-01-19', '2027-01-26']);
});

test('no service is created before startsOn', async ({ official }) => {
  await addLine(official, { weekdays: [3], startsOn: NEXT_WEDNESDAY });
  expect(await listDates(official)).toEqual([NEXT_WEDNESDAY]);
});

test('a retried request creates one line', async ({ official }) => {
  const fields = { id: crypto.randomUUID(), weekdays: [3], refuseDuplicate: true };
  await Promise.all([addLine(official, fields), addLine(official, fields)]);
  expect(await listDates(official)).toEqual([WEDNESDAY, NEXT_WEDNESDAY]);
});

test("the id of another community's line is rejected", async ({ server, official }) => {
  const { id } = await addLine(official);
  const outsider = await server.addUser(await server.addCommunity(), { roles: ['official'] });
  expect((await postLine(outsider, { id })).body.error).toBe('id_taken');
});

test('refuseDuplicate rejects a line that duplicates another', async ({ official }) => {
  await addLine(official);
  const { body } = await postLine(official, {
    time: createFixedTime('07:30'),
    refuseDuplicate: true,
  });
  expect(body).toMatchObject({ error: 'duplicate_service', duplicate: { localTime: '07:00' } });
});

test('refuseDuplicate rejects a duplicate that starts beyond the fill range', async ({
  official,
}) => {
  await addLine(official);
  const { body } = await postLine(official, { startsOn: '2027-03-01', refuseDuplicate: true });
  expect(body).toMatchObject({
    error: 'duplicate_service',
    duplicate: { localDate: '2027-03-01', localTime: '07:00' },
  });
});

test('refuseDuplicate rejects a duplicate of a line that has not started', async ({ official }) => {
  await addLine(official, { startsOn: '2027-03-01' });
  expect((await postLine(official, { refuseDuplicate: true })).body.error).toBe(
    'duplicate_service',
  );
});

test('refuseDuplicate accepts a future line on other weekdays', async ({ official }) => {
  await addLine(official, { weekdays: [1, 2] });
  const fields = { weekdays: [3], startsOn: '2027-03-01', refuseDuplicate: true };
  expect((await postLine(official, fields)).status).toBe(201);
});

test('a matching one-off service is linked instead of duplicated', async ({
  server,
  community,
  official,
}) => {
  const startsAt = new Date('2027-01-13T06:15Z');
  const { id } = await server.addService(community, { type: 'shacharit', startsAt, confirmed: 2 });
  const line = await addLine(official, { weekdays: [3], refuseDuplicate: true });
  expect(await listServices(official)).toMatchObject([
    { id, lineId: line.id, localTime: '07:15', confirmedCount: 2 },
    { localDate: NEXT_WEDNESDAY },
  ]);
});

test('the 31st line is rejected', async ({ official }) => {
  for (let index = 0; index < 30; index++) await addLine(official, { weekdays: [3] });
  expect((await postLine(official)).body.error).toBe('too_many_lines');
});

test('a sun-relative line is rejected without coordinates', async ({
  server,
  community,
  official,
}) => {
  await updateCommunity(server, community, { latitude: null, longitude: null });
  expect(await postLine(official, { time: BEFORE_SUNSET })).toMatchObject({
    status: 422,
    body: { message: 'Location not set.' },
  });
});

test('a line warns of dates without a sunset', async ({ server, community, official }) => {
  await updateCommunity(server, community, { latitude: 69.65, longitude: 18.96 });
  expect((await addLine(official, { time: BEFORE_SUNSET })).warning).toBe('noSunEvent');
});

test('the preview lists the next dates and names skipped festivals', async ({
  server,
  community,
}) => {
  server.clock.set('2027-04-20T10:00Z');
  const official = await server.addUser(community, { roles: ['official'] });
  const { body } = await official.post(
    `/communities/${community.id}/schedule/preview`,
    buildLine(community.id, { weekdays: [1, 2, 3, 4, 5] }),
  );
  expect(body.map(Object.values)).toEqual([
    ['2027-04-21', '07:00', null],
    ['2027-04-22', null, 'pesach'],
    ['2027-04-23', null, 'pesach'],
    ['2027-04-26', '07:00', null],
    ['2027-04-27', '07:00', null],
    ['2027-04-28', null, 'pesach'],
  ]);
});

test('the fill job extends the schedule at local midnight', async ({ server, official }) => {
  await addLine(official);
  server.clock.set('2027-01-12T23:00Z');
  await runFillJob(server);
  expect((await listDates(official)).at(-1)).toBe('2027-01-27');
});

test('concurrent fill jobs create each service once', async ({ server, official }) => {
  await addLine(official, { weekdays: [3] });
  server.clock.advance(7 * DAY);
  await Promise.all([runFillJob(server), runFillJob(server), runFillJob(server)]);
  expect(await listDates(official)).toEqual([NEXT_WEDNESDAY, '2027-01-27']);
});

test('the fill job keeps the local time across daylight saving', async ({
  server,
  community,
  official,
}) => {
  await addLine(official);
  server.clock.set('2027-03-20T10:00Z');
  await runFillJob(server);
  const member = await server.addUser(community);
  expect((await getServiceOn(member, '2027-03-26')).startsAt).toBe('2027-03-26T06:00:00.000Z');
  expect((await getServiceOn(member, '2027-03-28')).startsAt).toBe('2027-03-28T05:00:00.000Z');
});

test('a failing community does not block the fill of another', async ({ server, official }) => {
  const otherOfficial = await server.addUser(await server.addCommunity(), { roles: ['official'] });
  const corruptLine = await addLine(otherOfficial);
  await addLine(official, { weekdays: [3] });
  await server.rows(`update schedule_lines set time = '{}' where id = $1`, [corruptLine.id]);
  server.clock.advance(DAY);

  await expect(runFillJob(server)).rejects.toThrow('1 of 2 rows failed');
  expect(await listDates(official)).toContain('2027-01-27');
});
