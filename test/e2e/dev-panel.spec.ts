import { expect, test } from '../support/browserTest';
import { askForCode, button, chip, text } from '../support/gestures';

test.use({ viewport: { width: 1280, height: 860 } });

test('a test login in the panel signs the framed app in', async ({ server, community, phone }) => {
  await server.addPerson(community, { email: 'member@example.org' });
  const page = await phone();
  await expect(button(page, 'Send me a code')).toBeVisible();
  await button(page.getByTitle('Dev panel').contentFrame(), 'Sign in').first().click();
  await expect(chip(page, 'Beth Shalom')).toBeVisible();
});

test('a sign-in email opened from the mailbox signs the app in', async ({
  server,
  community,
  phone,
}) => {
  const page = await phone();
  await askForCode(page, (await server.addPerson(community)).email);
  const [mailPage] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByTitle('Dev panel').contentFrame().getByRole('link', { name: 'Asara code' }).click(),
  ]);
  await button(mailPage, 'Open in the app').click();
  await expect(chip(page, 'Beth Shalom')).toBeVisible();
});

test('a second tab waits, and starts when the first closes', async ({ phone }) => {
  const firstTab = await phone();
  await expect(button(firstTab, 'Send me a code')).toBeVisible();
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/');
  await expect(text(secondTab, 'Asara is open in another tab')).toBeVisible();

  await firstTab.close();
  await expect(button(secondTab, 'Send me a code')).toBeVisible();
});
