import { expect, test } from '../../support/browserTest';
import { button, text } from '../../support/gestures';
import { notification, reachablePhone } from '../../support/notices';

test('check 5: on my way from notification', async ({ server, community, phone }) => {
  const service = await server.addService(community, { confirmed: 7 });
  const caller = await server.addUser(community, { roles: ['official'] });
  const member = await reachablePhone(phone, {
    as: await server.addPerson(community, { name: 'Noam Arbel' }),
  });
  const official = await phone({ as: caller, path: `/service/${service.id}` });
  await expect(text(official, '3 more needed')).toBeVisible();

  await caller.post(`/services/${service.id}/callout`);
  await expect(notification(member)).toContainText('3 more for Mincha at 16:45');
  await button(notification(member), 'On my way').click();

  await expect(text(official, 'Noam Arbel')).toBeVisible();
  await expect(text(official, '1 on the way')).toBeVisible();
  await expect(text(official, '3 more needed')).toBeVisible();
  expect(await server.rows('select confirmed_count, on_the_way_count from services')).toEqual([
    { confirmed_count: 7, on_the_way_count: 1 },
  ]);
});
