import { expect } from 'vitest';
import { test } from '@/test/support/serverTest';

async function proofFor(server, { email }) {
  await server.stranger.post('/auth/request', { email });
  return { email, code: (await server.mail.take(email)).code };
}

test('a second address brings its communities into the account', async ({ server, community }) => {
  const user = await server.addUser(community);
  const elsewhere = await server.addPerson(await server.addCommunity({ name: 'Ohel Sarah' }));

  expect((await user.post('/me/addresses', await proofFor(server, elsewhere))).body.emails).toEqual(
    [user.email, elsewhere.email],
  );
  expect(
    (await user.get('/me/memberships')).body.map((membership) => membership.community.name),
  ).toEqual(['Beth Shalom', 'Ohel Sarah']);
  expect((await server.signIn(elsewhere.email)).user.id).toBe(user.user.id);
});

test('adding an address can be repeated after its code was consumed', async ({
  server,
  community,
}) => {
  const user = await server.addUser(community);
  const proof = await proofFor(server, await server.addPerson(await server.addCommunity()));
  await user.post('/me/addresses', proof);

  expect((await user.post('/me/addresses', proof)).body.emails).toEqual([user.email, proof.email]);
});

test('two accounts are joined only after agreeing, with the same code', async ({
  server,
  community,
}) => {
  const user = await server.addUser(community);
  const other = await server.addUser(await server.addCommunity());
  const proof = await proofFor(server, other);

  expect((await user.post('/me/addresses', proof)).body.error).toBe('join_required');
  expect((await user.get('/me/memberships')).body).toHaveLength(1);
  await user.post('/me/addresses', { ...proof, join: true });
  expect((await other.get('/me')).body).toMatchObject({
    id: user.user.id,
    formerIds: [other.user.id],
  });
});

test('two rows in one community give the roles of both and count once', async ({
  server,
  community,
}) => {
  const older = await server.addUser(community, { name: 'Noam Arbel' });
  const newer = await server.addUser(community, { name: 'N. Arbel', roles: ['official'] });
  const { id } = await server.addService(community, { confirmed: 8 });
  for (const user of [older, newer])
    await user.put(`/services/${id}/attendance`, { state: 'confirmed' });

  await newer.post('/me/addresses', { ...(await proofFor(server, older)), join: true });
  expect((await newer.get('/me/memberships')).body).toMatchObject([
    { roles: ['member', 'official'] },
  ]);
  await newer.put(`/services/${id}/attendance`, { state: 'confirmed' });
  const { body } = await newer.get(`/services/${id}`);
  expect(body).toMatchObject({ confirmedCount: 9, status: 'scheduled', myState: 'confirmed' });
  expect(body.attendees.filter(({ name }) => name.includes('Arbel'))).toMatchObject([
    { name: 'Noam Arbel' },
  ]);
});
