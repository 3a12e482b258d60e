import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished } from 'vitest';
import { urlOfDatabase } from '@/dev/server/postgres';
import { openStream } from '@/test/support/liveStream';
import { addMembers, callOut, deliveryStates, runJob } from '@/test/support/notices';
import { testPort } from '@/test/support/ports';
import { startServerProcess } from '@/test/support/serverProcess';
import { test as serverTest } from '@/test/support/serverTest';
import { systemClock } from '../../context';
import { openDatabase } from '../../db/database';

// The test's own server only sets the scene. Release servers, in processes of their own, deliver.
const test = serverTest.extend({ serverOptions: { jobs: false, clock: systemClock } });

/** Takes `room` mails to members, and leaves the others hanging until it is opened. */
async function startSmtp({ room = Infinity, port = 0 } = {}) {
  const received = [];
  const held = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, done) =>
      address.startsWith('member') && room-- <= 0 ? held.push(done) : done(),
    onData(stream, { envelope }, done) {
      stream.resume().on('end', () => done(void received.push(envelope.rcptTo[0].address)));
    },
  }).on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    received,
    isJammed: () => expect.poll(() => held.length).toBe(5),
    open() {
      room = Infinity;
      held.splice(0).forEach((done) => done());
    },
  };
}

async function startRelease(server, smtp) {
  const release = await startServerProcess({
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: smtp.url,
  });
  onTestFinished(() => release.stop('SIGKILL'));
  return release;
}

test('a call-out goes on from where a killed server left it', async ({ server, community }) => {
  const members = await addMembers(server, community, 60);
  const smtp = await startSmtp({ room: 20 });
  const first = await startRelease(server, smtp);
  await callOut(server, community);
  await expect.poll(() => deliveryStates(server)).toEqual({ sent: 20, waiting: 40 });

  await first.stop('SIGKILL');
  smtp.open();
  await startRelease(server, smtp);

  await expect.poll(() => deliveryStates(server)).toEqual({ sent: 60 });
  expect(smtp.received.sort()).toEqual(members.map(({ email }) => email).sort());
});

test('two servers send each email once, and a sign-in code overtakes them', async ({
  server,
  community,
}) => {
  await addMembers(server, community, 250);
  const { email } = await server.addPerson(community, { roles: ['donor'] });
  const smtp = await startSmtp({ room: 0 });
  const releases = await Promise.all([startRelease(server, smtp), startRelease(server, smtp)]);
  const { official } = await callOut(server, community);
  await smtp.isJammed();

  await runJob(server, 'resume_notices');
  await server.stranger.post(`${releases[0].url}/auth/request`, { email });
  await server.stranger.post(`${releases[1].url}/auth/request`, { email: official.email });
  expect(smtp.received).toEqual([email, official.email]);

  smtp.open();
  await expect.poll(() => deliveryStates(server)).toEqual({ sent: 250 });
  expect(smtp.received).toHaveLength(252);
});

test('a server outlives its database going away during a call-out, and finishes it', async ({
  server,
  community,
}) => {
  await addMembers(server, community, 40);
  const smtp = await startSmtp({ room: 0 });
  const release = await startRelease(server, smtp);
  await callOut(server, community);
  await smtp.isJammed();

  const { pool } = openDatabase(urlOfDatabase('postgres'));
  onTestFinished(() => pool.end());
  const name = new URL(server.databaseUrl).pathname.slice(1);
  await pool.query(`alter database ${name} allow_connections false`);
  await pool.query('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
    name,
  ]);
  smtp.open();
  await expect.poll(release.output).toContain('unhandled rejection');
  await pool.query(`alter database ${name} allow_connections true`);

  await runJob(server, 'resume_notices');
  await expect.poll(() => deliveryStates(server)).toEqual({ sent: 40 });
  expect(new Set(smtp.received).size).toBe(40);
  expect(await release.stop()).toBe(0);
});

test('mail leaves once the mail server is back, with no restart', async ({ server, community }) => {
  await addMembers(server, community, 3);
  const port = await testPort();
  const release = await startRelease(server, { url: `smtp://127.0.0.1:${port}` });
  await callOut(server, community);
  await expect
    .poll(() => server.rows('select from notices where due_at > spread_at'))
    .toHaveLength(1);
  expect(release.output()).toContain('mail cannot leave');

  const smtp = await startSmtp({ port });
  await server.rows(`update deliveries set due_at = 'epoch'; update notices set due_at = 'epoch'`);
  await runJob(server, 'resume_notices');
  await expect.poll(() => smtp.received).toHaveLength(3);
});

test('with no push handed in, a notice comes by stream and email, and SIGTERM ends the stream', async ({
  server,
  community,
}) => {
  const member = await server.addUser(community);
  await member.post('/devices', { token: 'one', platform: 'ios' });
  const release = await startRelease(server, server.mail);
  const stream = await openStream(release.url, member.token);

  const { service, official } = await callOut(server, community);
  expect((await stream.next('notice')).notice.answerServiceId).toBe(service.id);
  expect((await server.mail.take(member.email)).text).toContain('On my way');
  await official.put(`/services/${service.id}/attendance`, { state: 'confirmed' });
  expect((await stream.next('counts')).change.confirmedCount).toBe(1);

  expect(await release.stop()).toBe(0);
  expect(await stream.ended).toBe(true);
});
