import { DAY, MINUTE } from '@asara/contract/rules/time';
import { expect } from 'vitest';
import { addMembers, callOut, deliveryStates, runJob } from '@/test/support/notices';
import { test } from '@/test/support/serverTest';
import { features } from '../../features';
import { queueNotice } from '../queueNotice';

const statement = {
  name: 'statement',
  alwaysMailed: true,
  prepare: async () => () => ({
    title: 'Your statement',
    body: 'It is ready.',
    path: '/giving',
    mail: {
      figure: '€52.00',
      attachments: [
        { filename: 'a.pdf', content: Buffer.from('%PDF'), contentType: 'application/pdf' },
      ],
    },
  }),
};
features.push({ notices: [statement] });

const queueStatement = (server, tx, community, people) =>
  queueNotice(tx, statement, {
    communityId: community.id,
    to: people.map(({ id }) => id),
    payload: {},
    now: server.clock.now(),
  });
const mailed = (server) => server.mail.messages.map(({ to }) => to).sort();
const jobsDone = (server) =>
  expect.poll(() => server.rows('select id from graphile_worker.jobs')).toEqual([]);

async function retryAfter(server, milliseconds) {
  await jobsDone(server);
  server.clock.advance(milliseconds);
  await runJob(server, 'resume_notices');
  await jobsDone(server);
}

test('whoever has a phone gets a push, and the others an email', async ({ server, community }) => {
  const withPhone = await server.addUser(community);
  const withoutPhone = await server.addUser(community);
  const withoutAccount = await server.addPerson(community);
  await withPhone.post('/devices', { token: 'one', platform: 'ios' });
  await withoutPhone.patch('/me', { language: 'fr' });

  const { service } = await callOut(server, community);
  await jobsDone(server);

  expect(server.push.sent).toMatchObject([
    {
      token: 'one',
      notice: {
        userId: withPhone.user.id,
        path: `/service/${service.id}`,
        answerServiceId: service.id,
      },
    },
  ]);
  expect(mailed(server)).toEqual([withoutPhone.email, withoutAccount.email].sort());
  expect((await server.mail.take(withoutPhone.email)).text).toContain('Je serai là');
  expect((await server.mail.take(withoutAccount.email)).text).toContain("I'll be there");
});

test('a push that fails becomes an email, and a dead token is deleted', async ({
  server,
  community,
}) => {
  const members = [];
  for (const token of ['gone', 'down']) {
    members.push(await server.addUser(community));
    await members.at(-1).post('/devices', { token, platform: 'android' });
    server.push.troubles.set(token, token);
  }
  await callOut(server, community);
  await jobsDone(server);

  expect(mailed(server)).toEqual(members.map(({ email }) => email).sort());
  expect(await server.rows('select token from devices')).toEqual([{ token: 'down' }]);
});

test('a token belongs to one sign-in, and goes with it', async ({ server, community }) => {
  const [first, second] = [await server.addUser(community), await server.addUser(community)];
  const owners = () =>
    server.rows('select token, user_id from devices join sessions on sessions.id = session_id');
  await first.post('/devices', { token: 'old', platform: 'ios' });
  await first.post('/devices', { token: 'phone', platform: 'ios' });
  await second.post('/devices', { token: 'phone', platform: 'ios' });
  expect(await owners()).toEqual([{ token: 'phone', user_id: second.user.id }]);

  await second.post('/auth/sign-out', { refreshToken: second.refreshToken });
  expect(await owners()).toEqual([]);
});

test('a bad address stops nobody, and a full mailbox is tried again', async ({
  server,
  community,
}) => {
  const [bad, full, ...others] = await addMembers(server, community, 230);
  server.mail.refusals.set(bad.email, 550).set(full.email, 452);
  await callOut(server, community);
  await jobsDone(server);
  expect(await deliveryStates(server)).toEqual({ sent: 228, failed: 1, waiting: 1 });

  server.mail.refusals.clear();
  await retryAfter(server, MINUTE);
  expect(mailed(server)).toEqual([full, ...others].map(({ email }) => email).sort());
  expect(await server.rows('select due_at from notices')).toEqual([{ due_at: null }]);
  expect(server.logs.join()).not.toContain('@example.org');
});

test.for(['cancelled', 'locked', 'turned off', 'removed'])(
  'what is unsent is dropped once %s',
  async (change, { server, community }) => {
    const member = await server.addUser(community);
    server.mail.refusals.set('*', 451);
    const { official, service } = await callOut(server, community);
    await jobsDone(server);

    await {
      cancelled: () => official.post(`/services/${service.id}/cancel`),
      locked: () => server.clock.advance(72 * MINUTE),
      'turned off': () => member.patch(`/me/memberships/${community.id}`, { notify: false }),
      removed: () => server.rows('update people set removed_at = created_at'),
    }[change]();
    server.mail.refusals.clear();
    await retryAfter(server, MINUTE);

    expect(await deliveryStates(server)).toEqual({ dropped: 1 });
    expect(mailed(server)).toEqual([]);
  },
);

test('a document is mailed to everyone once, and its push holds no amount', async ({
  server,
  community,
}) => {
  const member = await server.addUser(community);
  const secondRow = await server.addPerson(community);
  await server.rows('insert into addresses values ($1, $2, $3)', [
    secondRow.email,
    member.user.id,
    server.clock.now(),
  ]);
  const former = await server.addPerson(community, { removedAt: server.clock.now() });
  await member.post('/devices', { token: 'one', platform: 'ios' });

  await queueStatement(server, server.context.db, community, [secondRow, member.person, former]);
  await jobsDone(server);

  expect(mailed(server)).toEqual([member.email, former.email].sort());
  expect(await server.mail.take(former.email)).toMatchObject({
    attachments: [{ filename: 'a.pdf' }],
    links: [],
  });
  expect(server.push.sent).toHaveLength(1);
  expect(JSON.stringify(server.push.sent)).not.toContain('€');
  const [openLink] = (await server.mail.take(member.email)).links;
  expect((await server.stranger.get(openLink)).body).toContain('href="asara://giving"');
});

test('a notice goes only if its transaction commits', async ({ server, community }) => {
  const person = await server.addPerson(community);
  const undone = server.context.transaction(async (tx) => {
    await queueStatement(server, tx, community, [person]);
    throw new Error('Undone');
  });
  await expect(undone).rejects.toThrow('Undone');
  await jobsDone(server);
  expect(mailed(server)).toEqual([]);
});

test('a notice is given up after three days, and cleared out after thirty', async ({
  server,
  community,
}) => {
  server.mail.refusals.set('*', 451);
  await queueStatement(server, server.context.db, community, [await server.addPerson(community)]);
  await retryAfter(server, 4 * DAY);
  await runJob(server, 'clear_old_notices');
  expect(await deliveryStates(server)).toEqual({ failed: 1 });

  server.clock.advance(27 * DAY);
  await runJob(server, 'clear_old_notices');
  expect(await server.rows('select id from notices')).toEqual([]);
});
