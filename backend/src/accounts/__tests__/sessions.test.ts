import { DAY, HOUR } from '@asara/contract/rules/time';
import { expect } from 'vitest';
import { createClient } from '@/test/support/client';
import { test } from '@/test/support/serverTest';
import { clearExpiredSignIns } from '../clearExpired';

const refresh = (server, { refreshToken }) =>
  server.stranger.post('/auth/refresh', { refreshToken });

test('a refresh can be repeated until its successor is used', async ({ server, community }) => {
  const user = await server.addUser(community);
  server.clock.advance(HOUR);
  expect((await user.get('/me')).status).toBe(401);

  const { body: renewed } = await refresh(server, user);
  expect((await refresh(server, user)).body).toEqual(renewed);
  expect((await createClient(server.url, renewed.token).get('/me')).status).toBe(200);
  await refresh(server, renewed);
  expect((await refresh(server, user)).status).toBe(401);
});

test('signing out revokes that phone and no other', async ({ server, community }) => {
  const first = await server.addUser(community);
  const second = await server.signIn(first.email);
  await first.post('/auth/sign-out', { refreshToken: first.refreshToken });

  const replies = [await first.get('/me'), await refresh(server, first), await second.get('/me')];
  expect(replies.map((reply) => reply.status)).toEqual([401, 401, 200]);
});

test('a sign-in unused for 180 days ends, and is cleared out with old codes', async ({
  server,
  community,
}) => {
  const idle = await server.addUser(community);
  await server.stranger.post('/auth/request', { email: idle.email });
  server.clock.advance(180 * DAY);
  const active = await server.addUser(community);
  expect((await refresh(server, idle)).status).toBe(401);

  await clearExpiredSignIns.run(server.context);
  expect(await server.rows('select user_id from sessions')).toEqual([{ user_id: active.user.id }]);
  expect(await server.rows('select * from sign_in_codes')).toEqual([]);
});
