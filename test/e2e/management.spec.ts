import { readFileSync } from 'node:fs';
import { expect, test } from '../support/browserTest';
import {
  button,
  chip,
  enterByCode,
  goOffline,
  goOnline,
  openTab,
  sheet,
  text,
} from '../support/gestures';
import { browseAs } from '../support/management';
import { runNpm } from '../support/serverProcess';

const heading = (scope, name) => scope.getByRole('heading', { name, exact: true });
const link = (scope, name) => scope.getByRole('link', { name });

test('from community:create to an imported roster and a member signed in on the app', async ({
  server,
  phone,
}) => {
  const flags = ['--name', 'Ohel Moshé', '--city', 'Nice', '--timezone', 'Europe/Paris'];
  await runNpm(['admin', '--', 'community:create', ...flags, '--admin-email', 'rina@example.org'], {
    DATABASE_URL: server.databaseUrl,
  });

  const laptop = await phone({
    path: `${server.url}/manage`,
    viewport: { width: 1280, height: 800 },
  });
  await laptop.getByLabel('The email your community knows').fill('rina@example.org');
  await button(laptop, 'Send me a code').click();
  await laptop.getByLabel('Six-digit code').fill((await server.mail.take('rina@example.org')).code);
  await button(laptop, 'Sign in').click();

  await link(laptop, 'Add your members').click();
  const buffer = Buffer.from(
    'Nom;Prénom;Contact\r\nBénard;Léa;lea@example.org\r\nTamir;Elie;\r\n',
    'latin1',
  );
  await laptop
    .getByLabel('Your list')
    .setInputFiles({ name: 'fidèles.csv', mimeType: 'text/csv', buffer });
  await button(laptop, 'Show the preview').click();
  await laptop.getByText('Correct the columns').click();
  await laptop.getByLabel('Contact').selectOption({ label: 'Email' });
  await button(laptop, 'Update the preview').click();
  await expect(laptop.getByRole('row', { name: 'Léa Bénard' })).toContainText('lea@example.org');
  await button(laptop, 'Confirm the import').click();
  await expect(laptop.getByRole('status')).toContainText('Imported fidèles.csv: 2 added');

  const [download] = await Promise.all([
    laptop.waitForEvent('download'),
    link(laptop, 'Export').click(),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toContain('Léa Bénard;lea@example.org');

  const member = await phone();
  await enterByCode(member, server, 'lea@example.org');
  await expect(chip(member, 'Ohel Moshé')).toContainText('Member');
});

test('the app opens the area signed in, outlasts a lost connection, and ends it by signing out', async ({
  server,
  community,
  phone,
}) => {
  const page = await phone({ as: await server.addPerson(community, { roles: ['admin'] }) });
  const area = page.frameLocator('iframe');
  await openTab(page, 'Admin');
  await goOffline(page);
  await button(page, 'Management area').click();
  await expect(text(page, 'The management area needs a connection')).toBeVisible();
  await goOnline(page);
  await expect(heading(area, 'Overview')).toBeVisible();

  await area.getByRole('link', { name: 'People', exact: true }).click();
  await link(area, 'Add a person').click();
  await area.getByLabel('First and last name').fill('Noam Arbel');
  await goOffline(page);
  await expect(text(page, 'Wait for the connection')).toBeVisible();
  await goOnline(page);
  await expect(text(page, 'Wait for the connection')).toBeHidden();
  await area.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(heading(area, 'Noam Arbel')).toBeVisible();

  await button(page, 'Close').click();
  await button(page, 'Management area').click();
  await expect(heading(area, 'Overview')).toBeVisible();
  await button(page, 'Close').click();

  const statusOfArea = async () =>
    (await page.request.get(`${server.url}/manage/${community.id}`)).status();
  expect(await statusOfArea()).toBe(200);
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await button(sheet(page), 'Sign out').click();
  await expect.poll(statusOfArea).toBe(401);
});

async function openAsAdmin({ server, community, phone }, path) {
  const { email } = await server.addPerson(community, { roles: ['admin'] });
  const page = await phone({ path: `${server.url}/manage` });
  return browseAs(page, server, email, `/manage/${community.id}${path}`);
}

test('an import cannot be confirmed while a column change is not previewed', async ({
  server,
  community,
  phone,
}) => {
  const page = await openAsAdmin({ server, community, phone }, '/people/import');
  const buffer = Buffer.from('Name;Contact\nNoam Arbel;noam@example.org');
  await page
    .getByLabel('Your list')
    .setInputFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
  await button(page, 'Show the preview').click();
  await page.getByText('Correct the columns').click();
  await expect(button(page, 'Confirm the import')).toBeVisible();
  await page.getByLabel('Contact').selectOption({ label: 'Email' });
  await expect(button(page, 'Confirm the import')).toBeHidden();
});

test('every menu entry is on screen on a phone', async ({ server, community, phone }) => {
  const page = await openAsAdmin({ server, community, phone }, '');
  await expect(page.locator('.menu a').last()).toBeInViewport({ ratio: 0.99 });
});

test('the selected filter is scrolled into view on a phone', async ({
  server,
  community,
  phone,
}) => {
  const page = await openAsAdmin({ server, community, phone }, '/people?show=removed');
  await expect(link(page, 'Removed')).toBeInViewport({ ratio: 0.9 });
});

test('a pasted coordinate pair fills both fields', async ({ server, community, phone }) => {
  const page = await openAsAdmin({ server, community, phone }, '/community');
  await page.getByLabel('Latitude').fill('47,21840° N, 1,55360° O');
  for (const key of ['a', 'x', 'v']) await page.keyboard.press(`ControlOrMeta+${key}`);
  await expect(page.getByLabel('Longitude')).toHaveValue('1,55360° O');
});
