import { expect } from 'vitest';
import { callOut, deliveryStates } from '@/test/support/notices';
import { ADDRESS, setUpReceipts } from '@/test/support/receipts';
import { test } from '@/test/support/serverTest';

async function addActiveUser(server, community, name) {
  const user = await server.addUser(community, { name });
  await user.put(`/services/${(await server.addService(community)).id}/attendance`, {
    state: 'confirmed',
  });
  await user.post('/box/entries', [{ id: 'coin', date: '2027-01-12', amountCents: 180 }]);
  await user.post('/donations', { communityId: community.id, amountCents: 180 });
  await user.post('/devices', {
    token: `push token of ${name}`.replaceAll(' ', '-'),
    platform: 'ios',
  });
  return user;
}

test("the download holds the user's data, with no token and nobody else's", async ({
  server,
  community,
}) => {
  const noam = await addActiveUser(server, community, 'Noam');
  await addActiveUser(server, community, 'Elie');
  const { body } = await noam.get('/me/data');

  expect(body).toMatchObject({
    account: { emails: [noam.email] },
    signIns: [{ pushPlatform: 'ios' }],
    rosterEntries: [{ community: 'Beth Shalom', name: 'Noam' }],
    answers: [{ type: 'mincha', state: 'confirmed' }],
    box: { entries: [{ date: '2027-01-12', amountCents: 180 }] },
    donations: [{ amountCents: 180 }],
  });
  expect(JSON.stringify(body)).not.toMatch(/Elie|push-token/);
});

test("the download lists only the user's receipts", async ({ server, community }) => {
  const books = await setUpReceipts(server, community);
  const user = await server.addUser(community, ADDRESS);
  await books.addGift(user.person, 3600);
  await books.addDonors(1);
  await books.issue();

  expect((await user.get('/me/data')).body.receipts).toMatchObject([
    { year: 2026, totalCents: 3600 },
  ]);
});

test("the download lists only the user's notices", async ({ server, community }) => {
  const user = await server.addUser(community);
  await server.addUser(community);
  await callOut(server, community);
  await expect.poll(() => deliveryStates(server)).toEqual({ sent: 2 });

  expect((await user.get('/me/data')).body.notices).toMatchObject([
    { communityId: community.id, kind: 'call_out', state: 'sent' },
  ]);
});

test('deleting an account removes what the user owns and leaves what the community keeps', async ({
  server,
  community,
}) => {
  const noam = await addActiveUser(server, community, 'Noam');
  await addActiveUser(server, community, 'Elie');
  await noam.delete('/me');

  for (const table of ['users', 'addresses', 'sessions', 'devices', 'box_entries'])
    expect(await server.rows(`select from ${table}`), table).toHaveLength(1);
  for (const table of ['people', 'attendance', 'donations'])
    expect(await server.rows(`select from ${table}`), table).toHaveLength(2);
  expect((await noam.get('/me')).status).toBe(401);
  expect((await (await server.signIn(noam.email)).get('/box')).body).toMatchObject({
    entries: [],
    totalCents: 0,
  });
});
