import { test as base, expect } from '../support/browserTest';
import { addPledge } from '../support/giving';
import { browseAs } from '../support/management';
import { addMembers } from '../support/notices';

const test = base.extend({
  donor: async ({ server, community }, provide) =>
    provide(await server.addPerson(community, { name: 'Léa Bénard' })),
  async openPage({ server, community, page }, provide) {
    const admin = await server.addPerson(community, { roles: ['admin'] });
    await provide((path) => browseAs(page, server, admin.email, `/manage/${community.id}${path}`));
  },
});

const getRow = (page, rowNumber) =>
  page.getByRole('group', { name: `Pledge ${rowNumber}`, exact: true });

const submitPledges = (page) => page.getByRole('button', { name: 'Record pledges' }).click();

test('records fifteen pledges by keyboard from a roster of 5,000', async ({
  server,
  community,
  page,
  openPage,
}) => {
  await addMembers(server, community, 5000);
  await openPage('/money/pledges/new');
  await getRow(page, 1).getByLabel('Person').focus();
  for (let serial = 4901; serial <= 4915; serial++) {
    await page.keyboard.insertText(`member${serial}.`);
    await page.getByRole('option', { name: `Member ${serial}`, selected: true }).waitFor();
    await page.keyboard.type('\n18\nAliyah\n');
  }
  await page.keyboard.press('Enter');

  await expect(page.getByRole('status')).toHaveText('15 pledges recorded, €270.00 in all.');
  expect(await server.rows('select distinct person_id from pledges')).toHaveLength(15);
});

test('arrow keys select between people with the same name', async ({
  server,
  community,
  donor,
  page,
  openPage,
}) => {
  const duplicate = await server.addPerson(community, { name: donor.name });
  await openPage('/money/payment');
  await page.getByLabel('Person').fill(donor.name);
  await page.getByRole('option', { name: duplicate.email }).waitFor();
  for (const key of ['ArrowDown', 'ArrowDown', 'Enter', 'Enter']) await page.keyboard.press(key);
  await expect(page).toHaveURL(new RegExp(`/people/${duplicate.id}/payment$`));
});

test('asks before leaving a form with unsaved pledges', async ({ page, openPage }) => {
  await openPage('/money/pledges/new');
  await getRow(page, 1).getByLabel('Amount').fill('18');
  const dismissed = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await page.getByRole('link', { name: 'Overview' }).click({ noWaitAfter: true });
  await dismissed;
  await expect(getRow(page, 1).getByLabel('Amount')).toHaveValue('18');
});

test('settles a pledge with the prefilled payment form', async ({
  server,
  donor,
  page,
  openPage,
}) => {
  const { id } = await addPledge(server, donor);
  await openPage(`/money/pledges/${id}`);
  await page.getByRole('link', { name: 'Record a payment' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('status')).toHaveText('€180.00 from Léa Bénard recorded.');
  await expect(page.getByRole('table', { name: 'Pledges' })).toContainText('Paid');
});

test.describe('on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 }, hasTouch: true });

  test('shows one blank row after the filled ones', async ({ page, openPage }) => {
    await openPage('/money/pledges/new');
    await getRow(page, 1).getByLabel('Amount').fill('18');
    await expect(page.getByRole('group', { name: /^Pledge \d+$/ })).toHaveCount(2);
  });

  test('adds a visitor, who is emailed the pledge', async ({ server, page, openPage }) => {
    await openPage('/money/pledges/new');
    const row = getRow(page, 1);
    await row.getByLabel('Person').fill('Noam Arbel');
    await page.getByRole('option', { name: 'Add as a new visitor' }).tap();
    await row.getByLabel("New visitor's email").fill('noam@example.org');
    await row.getByLabel('Amount').fill('26');
    await submitPledges(page);
    expect((await server.mail.take('noam@example.org')).text).toContain('€26.00');
  });
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('resolves a partial name with radio buttons', async ({ server, donor, page, openPage }) => {
    await openPage('/money/pledges/new');
    await getRow(page, 1).getByLabel('Person').fill('benard');
    await getRow(page, 1).getByLabel('Amount').fill('52');
    await submitPledges(page);
    await page.getByRole('radio', { name: donor.name }).check();
    await submitPledges(page);
    await page.getByRole('status').waitFor();
    expect(await server.rows('select person_id from pledges')).toEqual([{ person_id: donor.id }]);
  });
});
