import { expect, test } from '../../support/browserTest';
import { button, text } from '../../support/gestures';
import { browseAs } from '../../support/management';
import { notification, reachablePhone } from '../../support/notices';

test('check 10: pledge notice', async ({ server, community, phone, page }) => {
  const admin = await server.addPerson(community, { roles: ['admin'] });
  const donor = await server.addPerson(community, { name: 'Léa Bénard' });
  const donorPhone = await reachablePhone(phone, { as: donor });

  await browseAs(page, server, admin.email, `/manage/${community.id}/money`);
  await page.getByRole('link', { name: 'Record pledges' }).click();
  const row = page.getByRole('group', { name: 'Pledge 1', exact: true });
  await row.getByLabel('Person').fill('Léa Bénard');
  await row.getByLabel('Amount').fill('180');
  await row.getByLabel('Occasion').fill('Maftir');
  await page.getByRole('button', { name: 'Record pledges' }).click();

  await text(notification(donorPhone), 'A pledge was recorded').click();
  const [{ id }] = await server.rows('select id from pledges');
  await expect(donorPhone).toHaveURL(`/pledge/${id}`);
  await expect(text(donorPhone, 'Maftir')).toBeVisible();
  await expect(button(donorPhone, 'Pay this pledge')).toBeVisible();
});
