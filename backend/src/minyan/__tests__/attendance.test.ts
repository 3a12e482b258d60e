import { MINUTE } from '@asara/contract/rules/time';
import { expect } from 'vitest';
import { test } from '@/test/support/serverTest';

const answer = (user, service, state, tappedAt?) =>
  user.put(`/services/${service.id}/attendance`, { state, tappedAt });
const minutesFromNow = (server, minutes) =>
  new Date(server.clock.now().getTime() + minutes * MINUTE).toISOString();

test('the tenth secures a service, and an undo reopens it', async ({ server, community }) => {
  const service = await server.addService(community, { confirmed: 9 });
  const member = await server.addUser(community);

  expect((await answer(member, service, 'confirmed')).body).toMatchObject({
    confirmedCount: 10,
    status: 'secured',
    myState: 'confirmed',
  });
  expect(await server.rows('select status from services')).toEqual([{ status: 'secured' }]);
  expect((await member.delete(`/services/${service.id}/attendance`)).body).toMatchObject({
    confirmedCount: 9,
    status: 'scheduled',
    myState: null,
  });
});

test('"on my way" replaces a confirmation and does not count', async ({ server, community }) => {
  const service = await server.addService(community, { confirmed: 9 });
  const member = await server.addUser(community);
  await answer(member, service, 'confirmed');
  expect((await answer(member, service, 'onTheWay')).body).toMatchObject({
    confirmedCount: 9,
    onTheWayCount: 1,
    status: 'scheduled',
  });
});

test('thirty people confirming at once give a count of exactly 30', async ({
  server,
  community,
}) => {
  const service = await server.addService(community);
  const members = await Promise.all(Array.from({ length: 30 }, () => server.addUser(community)));
  const replies = await Promise.all(members.map((member) => answer(member, service, 'confirmed')));

  expect(new Set(replies.map((reply) => reply.body.confirmedCount)).size).toBe(30);
  expect((await members[0].get(`/services/${service.id}`)).body).toMatchObject({
    confirmedCount: 30,
    status: 'secured',
  });
});

test('the latest tap wins, whenever it arrives', async ({ server, community }) => {
  const service = await server.addService(community);
  const member = await server.addUser(community);

  await answer(member, service, 'declined', minutesFromNow(server, -5));
  expect(
    (await answer(member, service, 'confirmed', minutesFromNow(server, -9))).body.myState,
  ).toBe('declined');
  await member.delete(`/services/${service.id}/attendance?tappedAt=${minutesFromNow(server, -2)}`);
  expect(
    (await answer(member, service, 'confirmed', minutesFromNow(server, -3))).body,
  ).toMatchObject({ myState: null, confirmedCount: 0 });
});

test('a tap dated in the future does not outrank the next one', async ({ server, community }) => {
  const service = await server.addService(community);
  const member = await server.addUser(community);
  await answer(member, service, 'confirmed', minutesFromNow(server, 600));
  server.clock.advance(1);
  expect((await answer(member, service, 'declined')).body.myState).toBe('declined');
});

test('answers lock 30 minutes after the start', async ({ server, community }) => {
  const service = await server.addService(community, { inMinutes: 1 });
  const member = await server.addUser(community);

  server.clock.advance(31 * MINUTE - 1);
  expect((await answer(member, service, 'confirmed')).status).toBe(200);
  server.clock.advance(1);
  expect(await answer(member, service, 'declined')).toMatchObject({
    status: 409,
    body: { error: 'attendance_locked' },
  });
  expect((await member.get(`/services/${service.id}`)).body).toMatchObject({
    status: 'past',
    myState: 'confirmed',
  });
  expect((await member.get(`/communities/${community.id}/services`)).body).toEqual([]);
});

test('only officials are sent names', async ({ server, community }) => {
  const service = await server.addService(community);
  const member = await server.addUser(community, { name: 'Élie Cohen' });
  const official = await server.addUser(community, { roles: ['official'] });
  await answer(member, service, 'confirmed');

  expect((await member.get(`/services/${service.id}`)).body).not.toHaveProperty('attendees');
  expect((await official.get(`/services/${service.id}`)).body.attendees).toMatchObject([
    { name: 'Élie Cohen', state: 'confirmed' },
  ]);
});

test('a bad request names its field and changes nothing', async ({ server, community }) => {
  const service = await server.addService(community);
  const member = await server.addUser(community);

  expect(await answer(member, service, 'maybe')).toMatchObject({
    status: 400,
    body: { field: 'state' },
  });
  expect((await answer(member, service, 'confirmed', '2027-02-30T10:00:00Z')).body.field).toBe(
    'tappedAt',
  );
  expect((await answer(member, { id: 'seven' }, 'confirmed')).body.field).toBe('id');
  expect(await server.rows('select * from attendance')).toEqual([]);
});

test("the list gives times in the community's zone, soonest first", async ({ server }) => {
  const community = await server.addCommunity({ timezone: 'Pacific/Auckland' });
  await server.addService(community, { inMinutes: 120 });
  await server.addService(community, { inMinutes: 42 });
  const { body } = await (
    await server.addUser(community)
  ).get(`/communities/${community.id}/services`);
  expect(body).toMatchObject([
    { startsAt: '2027-01-12T15:45:00.000Z', localDate: '2027-01-13', localTime: '04:45' },
    { localTime: '06:03' },
  ]);
});
