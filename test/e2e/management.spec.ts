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
