import { expect, test } from '../support/browserTest';
import { button, holdReplies, text } from '../support/gestures';
import { reachablePhone } from '../support/notices';

async function someoneConfirms(server, community, service) {
  const member = await server.addUser(community);
  await member.put(`/services/${service.id}/attendance`, { state: 'confirmed' });
}

test('counts change live, and catch up after the database connection is cut', async ({
  server,
  community,
  phone,
}) => {
  const service = await server.addService(community, { confirmed: 3 });
  const page = await reachablePhone(phone, { as: await server.addPerson(community) });
  await someoneConfirms(server, community, service);
  await expect(text(page, '4/10')).toBeVisible();

  await server.rows(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen asara_live'`);
  await someoneConfirms(server, community, service);
  await expect(text(page, '5/10')).toBeVisible();
  await someoneConfirms(server, community, service);
  await expect(text(page, '6/10')).toBeVisible();
});

test('a live count that overtakes the reply does not count the waiting tap twice', async ({
  server,
  community,
  phone,
}) => {
  const service = await server.addService(community, { confirmed: 3 });
  const page = await reachablePhone(phone, { as: await server.addPerson(community) });
  const release = await holdReplies(page, '**/attendance');
  await button(page, "I'll be there").click();
  await expect.poll(() => server.rows('select from attendance')).toHaveLength(4);

  // Events keep their order, so this one shows that the tap's own has arrived.
  const other = await server.addUser(community);
  await other.put(`/services/${service.id}/attendance`, { state: 'onTheWay' });
  await expect(text(page, '1 on the way')).toBeVisible();
  await expect(text(page, 'Waiting to be sent')).toBeVisible();
  expect(await text(page, '4/10').count()).toBe(1);
  release();
});
