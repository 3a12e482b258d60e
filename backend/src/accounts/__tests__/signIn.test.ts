import { DAY, MINUTE, SECOND } from '@asara/contract/rules/time';
import { expect } from 'vitest';
import { test as base } from '@/test/support/serverTest';

const email = 'noam@example.org';

const test = base.extend({
  door: async ({ server, community }, provide) => {
    await server.addPerson(community, { email, name: 'Noam Arbel' });
    const request = (address = email, more = {}) =>
      server.stranger.post('/auth/request', { email: address, ...more });
    await provide({
      request,
      verify: (code, address = email) =>
        server.stranger.post('/auth/verify', { email: address, code }),
      async mailed() {
        await request();
        const mail = await server.mail.take(email);
        return {
          ...mail,
          secret: new URL(mail.links[0]).searchParams.get('code'),
          wrong: mail.code === '000000' ? '111111' : '000000',
        };
      },
    });
  },
});

const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const tally = (replies) =>
  replies.reduce(
    (sum, { body: { error = 'ok' } }) => ({ ...sum, [error]: (sum[error] ?? 0) + 1 }),
    {},
  );

test('the first verified code makes the user, whatever the case and spaces', async ({
  server,
  door,
}) => {
  await door.request('  Noam@Example.ORG ');
  expect(await server.rows('select * from users')).toEqual([]);
  const { body } = await door.verify((await server.mail.take(email)).code, 'NOAM@example.org');
  expect(body.user).toMatchObject({ email, displayName: 'Noam Arbel' });
  expect(
    (await server.stranger.get('/me/memberships', { authorization: `Bearer ${body.token}` })).body,
  ).toMatchObject([{ community: { name: 'Beth Shalom' }, roles: ['member'], notify: true }]);
});

test('no code, link or token is stored as it was sent', async ({ server, door }) => {
  const { code, secret } = await door.mailed();
  const codes = JSON.stringify(await server.rows('select * from sign_in_codes'));
  const { token, refreshToken } = (await door.verify(code)).body;
  const stored =
    codes + JSON.stringify(await server.rows('select token_hash, refresh_hash from sessions'));
  expect([code, secret, token, refreshToken].filter((value) => stored.includes(value))).toEqual([]);
});

test('a code works once, even when sent ten times at once', async ({ door }) => {
  const { code, secret } = await door.mailed();
  expect(tally(await times(10, () => door.verify(code)))).toEqual({ ok: 1, no_live_code: 9 });
  expect((await door.verify(secret)).body.error).toBe('no_live_code');
});

test('code and link expire after ten minutes', async ({ server, door }) => {
  const { code, secret } = await door.mailed();
  server.clock.advance(10 * MINUTE);
  expect(tally([await door.verify(code), await door.verify(secret)])).toEqual({ code_expired: 2 });
  server.clock.advance(-1);
  expect((await door.verify(code)).status).toBe(200);
});

test('a new code waits 60 s, and replaces the old one', async ({ server, door }) => {
  expect(tally(await times(5, () => door.request()))).toEqual({ ok: 1, resend_too_soon: 4 });
  const old = await server.mail.take(email);
  server.clock.advance(45 * SECOND);
  expect((await door.request()).body.retryAfterSeconds).toBe(15);

  server.clock.advance(15 * SECOND);
  const { code } = await door.mailed();
  expect((await door.verify(new URL(old.links[0]).searchParams.get('code'))).body.error).toBe(
    'wrong_link',
  );
  expect((await door.verify(code)).status).toBe(200);
});

test('five wrong tries lock the digits, however they race, and the link still works', async ({
  door,
}) => {
  const { code, secret, wrong } = await door.mailed();
  expect(tally(await times(20, () => door.verify(wrong)))).toEqual({
    wrong_code: 4,
    code_locked: 16,
  });
  expect((await door.verify(code)).body.error).toBe('code_locked');
  expect((await door.verify(secret)).status).toBe(200);
});

test('resending buys no more than twenty guesses a day', async ({ server, door }) => {
  for (let round = 0; round < 4; round++) {
    const { wrong } = await door.mailed();
    await times(5, () => door.verify(wrong));
    server.clock.advance(MINUTE);
  }
  expect((await door.verify((await door.mailed()).code)).body.error).toBe('too_many_tries_today');
  server.clock.advance(DAY);
  expect((await door.verify((await door.mailed()).code)).status).toBe(200);
});

test('thirty unknown addresses close the door to every address', async ({ door }) => {
  expect(tally(await times(35, (index) => door.request(`guess${index}@example.org`)))).toEqual({
    unknown_email: 30,
    too_many_requests: 5,
  });
  expect((await door.request()).body.error).toBe('too_many_requests');
});

test('200 members on one network trip no limit', async ({ server, community, door }) => {
  const members = await times(200, () => server.addPerson(community));
  const replies = [];
  while (members.length > 0)
    replies.push(
      ...(await Promise.all(members.splice(0, 40).map((member) => door.request(member.email)))),
    );
  expect(tally(replies)).toEqual({ ok: 200 });
});

test('when SMTP refuses, the user is told, keeps the last code, and can retry at once', async ({
  server,
  door,
}) => {
  const { code } = await door.mailed();
  server.clock.advance(MINUTE);
  server.mail.refusals.set('*', 451);
  expect(tally([await door.request(), await door.request()])).toEqual({ mail_unavailable: 2 });
  expect((await door.verify(code)).status).toBe(200);
  expect(server.logs.join()).not.toContain(email);
});

test('a mail scanner spends nothing', async ({ server, door }) => {
  const { links, secret } = await door.mailed();
  await server.stranger.call('HEAD', links[0]);
  expect((await server.stranger.get(links[0])).body).toContain(
    'href="asara://sign-in?email=noam%40example.org',
  );
  expect((await door.verify(secret)).status).toBe(200);
});

test('the mail is in the language asked for, in both its parts', async ({ server, door }) => {
  await door.request(email, { language: 'fr' });
  const { text, html, code } = await server.mail.take(email);
  for (const part of [text, html])
    expect(part).toMatch(new RegExp(`Votre code de connexion.*${code}.*Ouvrir Asara`, 's'));
});

test('someone removed after the code was sent gets no account', async ({ server, door }) => {
  const { code } = await door.mailed();
  await server.rows('update people set removed_at = now()');
  expect((await door.verify(code)).body.error).toBe('unknown_email');
  expect(await server.rows('select * from users')).toEqual([]);
});
