import { json } from 'node:stream/consumers';
import { expect, test } from '../support/browserTest';
import {
  button,
  enterByCode,
  goOffline,
  goOnline,
  openTab,
  sheet,
  text,
} from '../support/gestures';

test('the privacy statement opens from Welcome, before sign-in', async ({ phone }) => {
  const page = await phone();
  await page.getByRole('link', { name: 'No password. No ads.' }).click();
  await expect(text(page, 'What the server keeps')).toBeVisible();
});

test('"Download my data" gives a file', async ({ server, community, phone }) => {
  const page = await phone({
    as: await server.addPerson(community, { name: 'Léa Bénard' }),
    path: '/settings',
  });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download my data').click(),
  ]);
  expect((await json(await download.createReadStream())).rosterEntries).toMatchObject([
    { name: 'Léa Bénard' },
  ]);
});

test('"Delete local data" warns about what is unsent, then erases it', async ({
  server,
  community,
  phone,
}) => {
  await server.addService(community);
  const { email } = await server.addPerson(community);
  const page = await phone({ as: email });
  await expect(text(page, '0/10')).toBeVisible();
  await goOffline(page);
  await button(page, "I'll be there").click();
  await openTab(page, 'Settings');
  await button(page, 'Delete local data').click();
  await expect(sheet(page)).toContainText('Not sent yet: 1 answer.');
  await button(sheet(page), 'Delete local data').click();
  await expect(button(page, 'Send me a code')).toBeVisible();

  await goOnline(page);
  await enterByCode(page, server, email);
  await expect(text(page, '0/10')).toBeVisible();
  expect(await server.rows('select from attendance')).toEqual([]);
});

test('"Delete my account" says what each community keeps', async ({ server, community, phone }) => {
  const page = await phone({ as: await server.addPerson(community), path: '/settings' });
  await button(page, 'Delete my account').click();
  await expect(text(page, 'Kept by each community')).toBeVisible();
  await expect(text(page, 'Beth Shalom')).toBeVisible();
  await button(page, 'Delete my account').click();
  await button(sheet(page), 'Delete my account').click();

  await expect(text(page, 'Your account was deleted.')).toBeVisible();
  await expect(text(page, 'No password. No ads.')).toBeVisible();
  expect(await server.rows('select from users')).toEqual([]);
});
