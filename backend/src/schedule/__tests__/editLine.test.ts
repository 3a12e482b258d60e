import { DAY } from '@asara/contract/rules/time';
import { expect } from 'vitest';
import { runJob } from '@/test/support/notices';
import {
  addLine,
  createFixedTime,
  getServiceOn,
  listServices,
  putStandingAnswer,
} from '@/test/support/schedule';
import { answer } from '../../minyan/__tests__/officialTest';
import {
  patchLine,
  renderNotices,
  test as scheduleTest,
  THURSDAY,
  WEDNESDAY,
} from './scheduleTest';

const test = scheduleTest.extend({
  line: async ({ official }, provide) => provide(await addLine(official, { weekdays: [3, 4] })),
  service: async ({ official, line: _line }, provide) =>
    provide(await getServiceOn(official, WEDNESDAY)),
});

const LATER_TIME = { time: createFixedTime('07:30') };
const listStatuses = async (user) => (await listServices(user)).map(({ status }) => status);

test('a new time and location move the services and keep their answers', async ({
  official,
  member,
  line,
  service,
}) => {
  await answer(member, service, 'confirmed');
  await patchLine(official, line, { ...LATER_TIME, location: 'Courtyard' });
  expect(await getServiceOn(member, WEDNESDAY)).toMatchObject({
    id: service.id,
    localTime: '07:30',
    location: 'Courtyard',
    myState: 'confirmed',
  });
});

test('a service that has started is neither moved nor repeated', async ({
  server,
  official,
  line,
}) => {
  server.clock.set('2027-01-13T06:10Z');
  await patchLine(official, line, LATER_TIME);
  const todayServices = (await listServices(official)).filter(
    ({ localDate }) => localDate === WEDNESDAY,
  );
  expect(todayServices).toMatchObject([{ localTime: '07:00' }]);
});

test('a service is not moved into the past', async ({ server, official, line }) => {
  server.clock.set('2027-01-13T05:30Z');
  await patchLine(official, line, { time: createFixedTime('06:00') });
  expect(await getServiceOn(official, WEDNESDAY)).toMatchObject({
    localTime: '07:00',
    status: 'scheduled',
  });
});

test('a line edit changes only the fields that were not set on the service', async ({
  official,
  line,
  service,
}) => {
  await official.patch(`/services/${service.id}`, { localTime: '08:15' });
  await patchLine(official, line, { ...LATER_TIME, location: 'Courtyard' });
  expect(await getServiceOn(official, WEDNESDAY)).toMatchObject({
    localTime: '08:15',
    location: 'Courtyard',
  });
});

test('the fill job does not refill the date of a moved service', async ({
  server,
  official,
  service,
}) => {
  await official.patch(`/services/${service.id}`, { localDate: '2027-01-15' });
  server.clock.set('2027-01-13T00:00Z');
  await runJob(server, 'fill_schedules');
  expect(await getServiceOn(official, WEDNESDAY)).toBeUndefined();
});

test('a service moved to another date outlives its dropped weekday', async ({
  official,
  line,
  service,
}) => {
  await official.patch(`/services/${service.id}`, { localDate: '2027-01-15' });
  await patchLine(official, line, { weekdays: [4] });
  expect((await getServiceOn(official, '2027-01-15')).status).toBe('scheduled');
});

test('an individually cancelled service stays cancelled', async ({ official, line, service }) => {
  await official.post(`/services/${service.id}/cancel`);
  await patchLine(official, line, LATER_TIME);
  expect(await listStatuses(official)).toEqual([
    'cancelled',
    'scheduled',
    'scheduled',
    'scheduled',
  ]);
});

test('dropping a weekday cancels its services', async ({ official, line }) => {
  await patchLine(official, line, { weekdays: [4] });
  expect(await listStatuses(official)).toEqual([
    'cancelled',
    'scheduled',
    'cancelled',
    'scheduled',
  ]);
});

test('re-adding a weekday restores its services with their counts', async ({
  official,
  line,
  service,
}) => {
  await official.put(`/services/${service.id}/guests`, { count: 10 });
  await patchLine(official, line, { weekdays: [4] });
  await patchLine(official, line, { weekdays: [3, 4] });
  expect(await listStatuses(official)).toEqual(['secured', 'scheduled', 'scheduled', 'scheduled']);
});

test('an edit that moves and cancels several services sends one notice', async ({
  server,
  community,
  official,
  member,
  line,
}) => {
  await putStandingAnswer(member, line, [3, 4]);
  await patchLine(official, line, { ...LATER_TIME, weekdays: [3] });
  expect(await renderNotices(server, community)).toMatchObject([
    {
      to: 'Noam',
      title: 'Shacharit: the schedule has changed',
      body:
        'Beth Shalom. Now: Shacharit tomorrow at 07:30, Main hall, and 1 later date. ' +
        'Cancelled: Shacharit on Thursday 14 January at 07:00, and 1 later date. ' +
        'Your answer stands. If you can no longer come, please change it.',
    },
  ]);
});

test("the notice names only the recipient's own services", async ({
  server,
  community,
  official,
  member,
  line,
}) => {
  await answer(member, await getServiceOn(member, THURSDAY), 'onTheWay');
  await patchLine(official, line, { weekdays: [1] });
  expect(await renderNotices(server, community, 'fr')).toMatchObject([
    { body: 'Beth Shalom. Annulation\u00a0: Chaharit le jeudi 14 janvier à 07:00.' },
  ]);
});

test('a member who declined is not notified', async ({
  server,
  community,
  official,
  member,
  line,
  service,
}) => {
  await answer(member, service, 'declined');
  await patchLine(official, line, LATER_TIME);
  expect(await renderNotices(server, community)).toEqual([]);
});

test('a retried edit sends no second notice', async ({
  server,
  community,
  official,
  member,
  line,
}) => {
  await putStandingAnswer(member, line, [3]);
  await Promise.all([patchLine(official, line, LATER_TIME), patchLine(official, line, LATER_TIME)]);
  expect(await renderNotices(server, community)).toHaveLength(1);
});

test('a new note reaches the services without a notice', async ({
  server,
  community,
  official,
  member,
  line,
}) => {
  await putStandingAnswer(member, line, [3]);
  await patchLine(official, line, { note: 'Coffee after' });
  expect((await getServiceOn(member, WEDNESDAY)).note).toBe('Coffee after');
  expect(await renderNotices(server, community)).toEqual([]);
});

test('a cancellation reversed before delivery is announced as restored only', async ({
  server,
  community,
  official,
  member,
  line,
  service,
}) => {
  await answer(member, service, 'confirmed');
  await patchLine(official, line, { weekdays: [4] });
  await patchLine(official, line, { weekdays: [3, 4] });
  expect(await renderNotices(server, community)).toMatchObject([
    { body: expect.stringContaining('Held after all: Shacharit tomorrow at 07:00') },
  ]);
});

test('deleting a line cancels answered services and deletes the rest', async ({
  official,
  member,
  line,
  service,
}) => {
  await answer(member, service, 'confirmed');
  await official.delete(`/schedule-lines/${line.id}`);
  expect(await listServices(member)).toMatchObject([{ id: service.id, status: 'cancelled' }]);
});

test('a retried deletion notifies a regular once', async ({
  server,
  community,
  official,
  member,
  line,
}) => {
  await putStandingAnswer(member, line, [3, 4]);
  await official.delete(`/schedule-lines/${line.id}`);
  expect((await official.delete(`/schedule-lines/${line.id}`)).status).toBe(204);
  expect(await renderNotices(server, community)).toMatchObject([
    { body: 'Beth Shalom. Cancelled: Shacharit tomorrow at 07:00, and 3 later dates.' },
  ]);
});

test('the fill job ignores a deleted line', async ({ server, official, line }) => {
  await official.delete(`/schedule-lines/${line.id}`);
  server.clock.advance(7 * DAY);
  await runJob(server, 'fill_schedules');
  expect(await listServices(official)).toEqual([]);
});

test('a deleted line cannot be edited', async ({ official, line }) => {
  await official.delete(`/schedule-lines/${line.id}`);
  expect((await patchLine(official, line, LATER_TIME)).status).toBe(404);
});
