import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@asara/contract/rules/time';
import { expect } from 'vitest';
import { addAnswer, answer, queuedNotices, test } from './officialTest';

const maariv = (community, fields = {}) => ({
  communityId: community.id,
  type: 'maariv',
  startsAt: '2027-01-12T18:30:00Z',
  location: 'Main hall',
  ...fields,
});
const refusal = (status, error) => ({ status, body: { error } });

test("a local date and time are read in the community's zone", async ({ community, official }) => {
  const startOf = async (localDate, localTime) =>
    (
      await official.post(
        '/services',
        maariv(community, { startsAt: undefined, localDate, localTime }),
      )
    ).body.startsAt;

  expect(await startOf('2027-03-27', '07:00')).toBe('2027-03-27T06:00:00.000Z');
  expect(await startOf('2027-03-28', '07:00')).toBe('2027-03-28T05:00:00.000Z');
  expect(await startOf('2027-10-31', '02:30')).toBe('2027-10-31T00:30:00.000Z');
});

test('a bad service is refused with its field, and nothing is stored', async ({
  server,
  community,
  official,
}) => {
  for (const [fields, field, error = 'invalid_request'] of [
    [{ startsAt: '2027-01-12T15:03:00Z' }, 'startsAt', 'starts_in_past'],
    [{ startsAt: undefined }, 'startsAt'],
    [{ startsAt: undefined, localDate: '2027-02-01' }, 'startsAt'],
    [{ localDate: '2027-02-01', localTime: '19:00' }, 'startsAt'],
    [{ startsAt: undefined, localDate: '2027-02-30', localTime: '19:00' }, 'localDate'],
    [{ location: '  ' }, 'location'],
    [{ note: 'x'.repeat(501) }, 'note'],
    [{ type: 'musaf' }, 'type'],
  ]) {
    expect(await official.post('/services', maariv(community, fields))).toMatchObject({
      status: 400,
      body: { field, error },
    });
  }
  expect(await server.rows('select id from services')).toEqual([]);
});

test('retries make one service, even once its time has passed', async ({
  server,
  community,
  official,
}) => {
  const request = maariv(community, {
    id: randomUUID(),
    startsAt: '2027-01-12T15:04:00Z',
    refuseDuplicate: true,
  });
  const replies = await Promise.all([1, 2, 3].map(() => official.post('/services', request)));
  server.clock.advance(2 * MINUTE);
  replies.push(await official.post('/services', request));

  expect(replies.map(({ status }) => status)).toEqual([201, 201, 201, 201]);
  expect(await server.rows('select id from services')).toEqual([{ id: request.id }]);
});

test("an id in use neither reveals nor alters another's service", async ({
  server,
  community,
  official,
}) => {
  for (const owner of [community, await server.addCommunity()]) {
    const { id } = await server.addService(owner, { location: 'Private home' });
    const reply = await official.post('/services', maariv(community, { id }));
    expect(reply.body).toEqual({ error: 'id_taken', message: expect.any(String) });
    expect(await server.rows('select location from services where id = $1', [id])).toEqual([
      { location: 'Private home' },
    ]);
  }
});

test('of two officials who add the same prayer at once, one is questioned', async ({
  server,
  community,
  official,
}) => {
  const second = await server.addUser(community, { roles: ['admin'] });
  const careful = (fields = {}) => maariv(community, { refuseDuplicate: true, ...fields });
  const replies = await Promise.all(
    [official, second].map((user) => user.post('/services', careful())),
  );

  expect(replies.sort((a, b) => a.status - b.status)).toMatchObject([
    { status: 201 },
    { status: 409, body: { error: 'duplicate_service', duplicate: { localTime: '19:30' } } },
  ]);
  for (const request of [
    careful({ type: 'mincha' }),
    careful({ startsAt: '2027-01-12T19:30:00Z' }),
    maariv(community),
  ])
    expect((await official.post('/services', request)).status).toBe(201);
});

test('a new time or place keeps the answers and tells those who are coming', async ({
  server,
  community,
  official,
}) => {
  const service = await server.addService(community);
  for (const state of ['confirmed', 'onTheWay', 'declined'])
    await addAnswer(server, service, state);
  const edit = (fields) => official.patch(`/services/${service.id}`, fields);

  await edit({ note: 'Side door', location: 'Main hall', localTime: '16:45' });
  expect(await queuedNotices(server, community)).toEqual([]);

  const move = { localDate: '2027-02-01', location: 'Courtyard' };
  await edit(move);
  expect((await edit(move)).body).toMatchObject({
    ...move,
    localTime: '16:45',
    note: 'Side door',
    confirmedCount: 1,
  });
  expect(await queuedNotices(server, community)).toMatchObject([
    {
      names: ['confirmed', 'onTheWay'],
      title: 'Mincha is now on Monday 1 February at 16:45',
      body: expect.stringContaining('Beth Shalom, Courtyard. Before: at 16:45, Main hall.'),
    },
  ]);
  expect((await queuedNotices(server, community, 'fr'))[0].title).toBe(
    'Minha aura lieu le lundi 1er février à 16:45',
  );
});

test('a service that has begun can change place until it locks, but not move to the past', async ({
  server,
  community,
  official,
}) => {
  const path = `/services/${(await server.addService(community, { inMinutes: -29 })).id}`;
  expect((await official.patch(path, { location: 'Courtyard' })).status).toBe(200);
  expect(await official.patch(path, { localTime: '16:00' })).toMatchObject(
    refusal(400, 'starts_in_past'),
  );

  server.clock.advance(MINUTE);
  expect(await official.patch(path, { localTime: '20:00' })).toMatchObject(
    refusal(409, 'attendance_locked'),
  );
  expect(await official.post(`${path}/cancel`)).toMatchObject(refusal(409, 'attendance_locked'));
});

test('cancelling tells those who are coming once, and closes the answers', async ({
  server,
  community,
  official,
}) => {
  const service = await server.addService(community);
  const member = await addAnswer(server, service, 'confirmed', { notify: false });
  for (const state of ['onTheWay', 'declined']) await addAnswer(server, service, state);

  const replies = await Promise.all(
    [1, 2].map(() => official.post(`/services/${service.id}/cancel`)),
  );
  expect(replies.map(({ body }) => body.status)).toEqual(['cancelled', 'cancelled']);
  expect(await queuedNotices(server, community)).toMatchObject([
    { names: ['confirmed', 'onTheWay'], title: 'Cancelled: Mincha at 16:45' },
  ]);
  expect(await answer(member, service, 'declined')).toMatchObject(
    refusal(409, 'service_cancelled'),
  );
});

test('recent services are the ones that were held, latest first', async ({
  server,
  community,
  official,
}) => {
  await server.addService(community, { inMinutes: -DAY / MINUTE, location: 'Study room' });
  await server.addService(community, { inMinutes: -60, location: 'Courtyard' });
  await server.addService(community, { inMinutes: -90, status: 'cancelled' });
  await server.addService(community);
  const { body } = await official.get(`/communities/${community.id}/services/recent`);
  expect(body.map(({ location }) => location)).toEqual(['Courtyard', 'Study room']);
});
