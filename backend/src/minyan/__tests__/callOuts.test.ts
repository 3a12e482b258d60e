import { MINUTE } from '@asara/contract/rules/time';
import { describe, expect } from 'vitest';
import { OPERATOR } from '../../accounts/caller';
import { sendCallOut } from '../callOuts';
import { addAnswer, addSecondRow, answer, queuedNotices, test } from './officialTest';

const callOut = (user, service, body?) => user.post(`/services/${service.id}/callout`, body);

test('a call-out goes to members with notify on who have not confirmed, once each', async ({
  server,
  community,
  official,
}) => {
  const service = await server.addService(community);
  for (const state of ['confirmed', 'onTheWay', 'declined'])
    await addAnswer(server, service, state);
  await server.addPerson(community, { name: 'silent' });
  await server.addPerson(community, { name: 'donor', roles: ['donor'] });
  await server.addPerson(community, { name: 'muted', notify: false });
  await server.addPerson(community, { name: 'removed', removedAt: server.clock.now() });
  await server.addPerson(await server.addCommunity(), { name: 'elsewhere' });
  await addSecondRow(server, await server.addUser(community, { name: 'twice', roles: ['donor'] }));
  await addSecondRow(server, await addAnswer(server, service, 'confirmed'));

  expect((await official.get(`/services/${service.id}/callout`)).body).toEqual({
    recipientsCount: 4,
  });
  expect(await callOut(official, service)).toMatchObject({
    status: 201,
    body: { serviceId: service.id, sentBy: official.user.id, recipientsCount: 4 },
  });
  expect(await queuedNotices(server, community)).toMatchObject([
    { names: ['declined', 'onTheWay', 'silent', 'twice'] },
  ]);
});

test("the message gives the present need in the reader's language", async ({
  server,
  community,
  official,
}) => {
  const service = await server.addService(community, {
    type: 'shacharit',
    inMinutes: 942,
    confirmed: 6,
  });
  await callOut(official, service, { words: ' <b>Side</b>\ndoor ' });
  await answer(await server.addUser(community), service, 'confirmed', { kaddish: true });

  expect(await queuedNotices(server, community)).toMatchObject([
    {
      title: '3 more for Shacharit tomorrow at 07:45',
      body: 'Beth Shalom, Main hall. Someone is saying Kaddish. Can you come? <b>Side</b> door',
      answerServiceId: service.id,
    },
  ]);
  expect((await queuedNotices(server, community, 'fr'))[0].title).toBe(
    'Il en manque 3 pour Chaharit demain à 07:45',
  );

  await official.post(`/services/${service.id}/cancel`);
  expect((await queuedNotices(server, community)).map(({ title }) => title)).toContain(undefined);
});

test('two officials sending at once make one call-out', async ({ server, community, official }) => {
  const service = await server.addService(community);
  const second = await server.addUser(community, { roles: ['admin'] });
  const replies = await Promise.all([official, second].map((user) => callOut(user, service)));

  expect(replies.sort((a, b) => a.status - b.status)).toMatchObject([
    { status: 201 },
    { status: 409, body: { error: 'call_out_too_soon', retryAfterSeconds: 900 } },
  ]);
  expect(
    await server.rows('select id from call_outs union all select id from notices'),
  ).toHaveLength(2);
});

test("the next call-out waits 15 minutes, also after the server's own", async ({
  server,
  community,
  official,
}) => {
  const service = await server.addService(community);
  expect((await sendCallOut(server.context, OPERATOR, service.id)).sentBy).toBeNull();
  server.clock.advance(15 * MINUTE - 1);
  expect((await callOut(official, service)).headers.get('retry-after')).toBe('1');
  server.clock.advance(1);
  expect((await callOut(official, service)).status).toBe(201);
});

test('only a scheduled service within 24 hours can be called out for', async ({
  server,
  community,
  official,
}) => {
  for (const [fields, error] of [
    [{ inMinutes: 24 * 60 }, undefined],
    [{ inMinutes: 24 * 60 + 1 }, 'call_out_too_early'],
    [{ inMinutes: -29 }, undefined],
    [{ inMinutes: -30 }, 'attendance_locked'],
    [{ confirmed: 10 }, 'service_secured'],
    [{ status: 'cancelled' }, 'service_cancelled'],
  ]) {
    const { status, body } = await callOut(official, await server.addService(community, fields));
    expect([status, body.error]).toEqual([error ? 409 : 201, error]);
  }
  const service = await server.addService(community);
  expect((await callOut(official, service, { words: 'x'.repeat(141) })).body.field).toBe('words');
});

test("a shared call-out's link opens the app and tells nothing of the service", async ({
  server,
  community,
}) => {
  const { id } = await server.addService(community);
  const { body } = await server.stranger.get(`/open/service/${id}`);
  expect(body).toContain(`href="asara://service/${id}"`);
  expect(body).not.toMatch(/Beth Shalom|Main hall|16:45/);
});

describe('once delivered', () => {
  test.override({ serverOptions: { jobs: true } });

  test('the report counts who was reached and who has answered since', async ({
    server,
    community,
    official,
  }) => {
    const service = await server.addService(community, { confirmed: 2 });
    await addAnswer(server, service, 'declined');
    await server.addPerson(community, { email: null });
    const members = await Promise.all([1, 2, 3].map(() => server.addUser(community)));
    server.clock.advance(MINUTE);
    await callOut(official, service);
    const reports = async () => (await official.get(`/communities/${community.id}/callouts`)).body;
    await expect
      .poll(reports)
      .toMatchObject([{ recipientsCount: 5, reachedCount: 4, waitingCount: 0, answeredCount: 0 }]);

    for (const [index, state] of ['confirmed', 'onTheWay', 'declined'].entries())
      await answer(members[index], service, state);
    await answer(official, service, 'confirmed');
    expect(await reports()).toMatchObject([{ answeredCount: 3, comingCount: 2 }]);

    server.clock.advance(15 * MINUTE);
    await callOut(official, service);
    expect(await reports()).toMatchObject([{ recipientsCount: 4, answeredCount: 0 }]);
  });
});
