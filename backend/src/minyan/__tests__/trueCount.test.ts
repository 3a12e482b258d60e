import { expect } from 'vitest';
import { answerAsPerson } from '../answers';
import { countUserOnce } from '../rosterChanges';
import { addAnswer, addSecondRow, answer, queuedNotices, test } from './officialTest';

const answerFor = (official, service, person, state) =>
  official.put(`/services/${service.id}/attendance/${person.id}`, { state });
const setGuests = (official, service, count) =>
  official.put(`/services/${service.id}/guests`, { count });

test('a member without a phone and guests count toward the ten', async ({
  server,
  community,
  official,
}) => {
  const service = await server.addService(community, { confirmed: 7 });
  const elder = await server.addPerson(community, { name: 'Élie Tamir', email: null });

  const { body } = await answerFor(official, service, elder, 'confirmed');
  expect(body).toMatchObject({ confirmedCount: 8, myState: null });
  expect(body.attendees[0]).toMatchObject({ name: 'Élie Tamir', byOfficial: true });

  await setGuests(official, service, 2);
  expect((await setGuests(official, service, 2)).body).toMatchObject({
    confirmedCount: 10,
    guestCount: 2,
    status: 'secured',
  });
  for (const count of [-1, 1.5, 100])
    expect((await setGuests(official, service, count)).body.field).toBe('count');
});

test('an official answers only for people on the roster', async ({
  server,
  community,
  official,
}) => {
  const service = await server.addService(community);
  const removed = await server.addPerson(community, { removedAt: server.clock.now() });
  const outsider = await server.addPerson(await server.addCommunity());
  for (const person of [removed, outsider])
    expect((await answerFor(official, service, person, 'confirmed')).status).toBe(404);
  expect((await official.get(`/communities/${community.id}/congregation`)).body).toHaveLength(1);
});

test('a user with two rows counts once, however the answer comes', async ({
  server,
  community,
  official,
}) => {
  const service = await server.addService(community);
  const member = await addAnswer(server, service, 'confirmed');
  const newer = await addSecondRow(server, member);

  await answerFor(official, service, newer, 'confirmed');
  await answerAsPerson(server.context, service.id, newer.id, { state: 'onTheWay' });
  expect((await member.get(`/services/${service.id}`)).body).toMatchObject({
    confirmedCount: 0,
    onTheWayCount: 1,
    myState: 'onTheWay',
  });
  const { body } = await official.get(`/communities/${community.id}/congregation`);
  expect(body.map(({ personId }) => personId)).toEqual([member.person.id, official.person.id]);
});

test("a second row's answer to a cancelled service moves to the older row", async ({
  server,
  community,
  official,
}) => {
  const service = await server.addService(community);
  const member = await addAnswer(server, service, 'confirmed');
  const newerRow = await addSecondRow(server, member);
  const now = server.clock.now();
  await server.rows(
    `insert into attendance (service_id, person_id, state, tapped_at) values ($1, $2, 'confirmed', $3)`,
    [service.id, newerRow.id, now],
  );
  await official.post(`/services/${service.id}/cancel`);

  await server.context.transaction((tx) => countUserOnce(tx, member.user.id, now));

  expect(await server.rows('select person_id from attendance')).toEqual([
    { person_id: member.person.id },
  ]);
});

test('people who do not count toward the ten are counted apart', async ({ server, community }) => {
  const service = await server.addService(community, { confirmed: 9 });
  const child = await server.addUser(community, { countsTowardMinyan: false });
  expect((await answer(child, service, 'confirmed')).body).toMatchObject({
    confirmedCount: 9,
    uncountedCount: 1,
    status: 'scheduled',
    myState: 'confirmed',
  });
});

test('everyone sees that Kaddish is said, and only officials by whom', async ({
  server,
  community,
  official,
}) => {
  const service = await server.addService(community);
  const mourner = await server.addUser(community, { name: 'Noam Arbel' });
  await answer(mourner, service, 'confirmed', { kaddish: true });
  expect((await answer(mourner, service, 'onTheWay')).body.myKaddish).toBe(true);

  const { body } = await (await server.addUser(community)).get(`/services/${service.id}`);
  expect(body).toMatchObject({ kaddishCount: 1, myKaddish: false });
  expect(JSON.stringify(body)).not.toMatch(new RegExp(`Noam|${mourner.person.id}`));
  expect((await official.get(`/services/${service.id}`)).body.attendees).toMatchObject([
    { name: 'Noam Arbel', kaddish: true },
  ]);
  expect((await answer(mourner, service, 'declined')).body.kaddishCount).toBe(0);
});

test('undo clears the Kaddish mark', async ({ server, community }) => {
  const service = await server.addService(community);
  const member = await server.addUser(community);
  await answer(member, service, 'confirmed', { kaddish: true });
  await member.delete(`/services/${service.id}/attendance`);
  expect((await answer(member, service, 'confirmed')).body.kaddishCount).toBe(0);
});

test('officials are told when a secured service falls below ten', async ({ server, community }) => {
  await server.addPerson(community, { name: 'Admin', roles: ['admin'] });
  await server.addPerson(community, { name: 'Gabbai', roles: ['official'], notify: false });
  const service = await server.addService(community, { confirmed: 8 });
  const [ninth, tenth, eleventh] = await Promise.all(
    [1, 2, 3].map(() => addAnswer(server, service, 'confirmed')),
  );

  await answer(eleventh, service, 'declined');
  expect(await queuedNotices(server, community)).toEqual([]);
  for (const member of [tenth, ninth]) await answer(member, service, 'declined');
  expect(await queuedNotices(server, community)).toMatchObject([
    {
      names: ['Admin', 'Gabbai'],
      title: 'No longer ten for Mincha at 16:45',
      body: 'Beth Shalom, Main hall. 8 of 10 confirmed.',
    },
  ]);

  for (const member of [tenth, ninth]) await answer(member, service, 'confirmed');
  expect(await queuedNotices(server, community)).toMatchObject([{ title: undefined }]);
});

test('nobody is told of a fall below ten on Shabbat', async ({ server, community }) => {
  server.clock.set('2027-01-16T08:00:00Z');
  await server.addPerson(community, { roles: ['official'] });
  const service = await server.addService(community, { confirmed: 9 });
  const tenth = await addAnswer(server, service, 'confirmed');
  expect((await answer(tenth, service, 'declined')).body.status).toBe('scheduled');
  expect(await queuedNotices(server, community)).toEqual([]);
});
