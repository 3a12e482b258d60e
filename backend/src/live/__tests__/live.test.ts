import { MINUTE } from '@asara/contract/rules/time';
import { expect } from 'vitest';
import { openStream } from '@/test/support/liveStream';
import { callOut } from '@/test/support/notices';
import { test } from '@/test/support/serverTest';
import { announceRefetch } from '../announce';

const confirm = (user, service) =>
  user.put(`/services/${service.id}/attendance`, { state: 'confirmed' });

async function remove(server, person) {
  await server.rows('update people set removed_at = created_at where id = $1', [person.id]);
  await announceRefetch(server.context.db, { personIds: [person.id] });
}

test('a count reaches its community, and only its cause learns whose answer it was', async ({
  server,
  community,
}) => {
  const service = await server.addService(community, { confirmed: 3 });
  const [tapper, watcher] = [await server.addUser(community), await server.addUser(community)];
  const outsider = await server.addUser(await server.addCommunity());
  const [own, other, outside] = await Promise.all(
    [tapper, watcher, outsider].map(({ token }) => openStream(server.url, token)),
  );

  const { revision } = (await confirm(tapper, service)).body;
  expect(await own.next()).toMatchObject({
    revision,
    change: { confirmedCount: 4, myState: 'confirmed' },
  });
  const seen = await other.next();
  expect(seen).toMatchObject({ serviceId: service.id, revision, change: { confirmedCount: 4 } });
  expect(JSON.stringify(seen)).not.toMatch(new RegExp(`myState|${tapper.person.id}`));

  await announceRefetch(server.context.db, { userIds: [outsider.user.id] });
  expect(await outside.next()).toEqual({ type: 'refetch', scope: 'all' });
});

test('a stream follows its memberships, and ends with the last', async ({ server, community }) => {
  const second = await server.addCommunity();
  const [here, there] = [await server.addService(community), await server.addService(second)];
  const member = await server.addUser(community);
  const stream = await openStream(server.url, member.token);

  const newRow = await server.addPerson(second, { email: member.email });
  await announceRefetch(server.context.db, { personIds: [newRow.id] });
  expect(await stream.next()).toEqual({ type: 'refetch', scope: 'all' });
  await remove(server, member.person);
  expect(await stream.next()).toEqual({ type: 'refetch', scope: 'all' });

  await confirm(await server.addUser(community), here);
  await confirm(await server.addUser(second), there);
  expect(await stream.next()).toMatchObject({ serviceId: there.id });

  await remove(server, newRow);
  await stream.ended;
  expect(stream.unread).toEqual([{ type: 'refetch', scope: 'all' }]);
});

test('a sign-in has one stream, which ends with it', async ({ server, community }) => {
  const service = await server.addService(community);
  const member = await server.addUser(community);
  const tablet = await server.signIn(member.email);
  const onTablet = await openStream(server.url, tablet.token);
  const first = await openStream(server.url, member.token);
  const second = await openStream(server.url, member.token);
  expect(await first.ended).toBe(true);

  await member.post('/auth/sign-out', { refreshToken: member.refreshToken });
  expect(await second.ended).toBe(true);
  await confirm(tablet, service);
  expect((await onTablet.next('counts')).change.confirmedCount).toBe(1);
});

test('a cut database connection ends the streams, and new ones work', async ({
  server,
  community,
}) => {
  const service = await server.addService(community);
  const member = await server.addUser(community);
  const before = await openStream(server.url, member.token);
  await server.rows(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen asara_live'`);
  expect(await before.ended).toBe(true);

  const after = await openStream(server.url, member.token);
  await confirm(member, service);
  expect((await after.next()).change.confirmedCount).toBe(1);
});

test('a stream that comes back gets the notices it missed, if they are still true', async ({
  server,
  community,
}) => {
  const member = await server.addUser(community);
  const mailedCallOut = async () =>
    (await Promise.all([callOut(server, community), server.mail.take(member.email)]))[0];
  await mailedCallOut();
  server.clock.advance(MINUTE);
  const since = server.clock.now().toISOString();
  const stale = await mailedCallOut();
  await stale.official.post(`/services/${stale.service.id}/cancel`);
  server.clock.advance(MINUTE);
  const missed = await mailedCallOut();

  const stream = await openStream(server.url, member.token, { since });
  expect((await stream.next('notice')).notice.answerServiceId).toBe(missed.service.id);
});

test('a reconnected stream skips a call-out that its user has answered', async ({
  server,
  community,
}) => {
  const member = await server.addUser(community);
  const since = server.clock.now().toISOString();
  const answered = await callOut(server, community);
  await server.mail.take(member.email);
  server.clock.advance(MINUTE);
  await confirm(member, answered.service);
  const unanswered = await callOut(server, community);
  await server.mail.take(member.email);

  const stream = await openStream(server.url, member.token, { since });
  expect((await stream.next('notice')).notice.answerServiceId).toBe(unanswered.service.id);
});

test('a notice takes the stream only to its own people, where push does not reach', async ({
  server,
  community,
}) => {
  const [member, pushed] = [await server.addUser(community), await server.addUser(community)];
  const donor = await server.addUser(community, { roles: ['donor'] });
  await pushed.post('/devices', { token: 'one', platform: 'ios' });
  const [told, ...untold] = await Promise.all(
    [member, pushed, donor].map(({ token }) => openStream(server.url, token)),
  );

  await callOut(server, community);
  expect((await told.next('notice')).notice.userId).toBe(member.user.id);
  await announceRefetch(server.context.db, { communityId: community.id });
  for (const stream of untold) {
    await expect.poll(() => stream.unread).toContainEqual({ type: 'refetch', scope: 'all' });
    expect(stream.unread.map(({ type }) => type)).not.toContain('notice');
  }
});
