import { HOUR, MINUTE, SECOND } from '@asara/contract/rules/time';
import { expect, test as base } from '../support/browserTest';
import {
  askForCode,
  button,
  chip,
  enterByCode,
  goOffline,
  goOnline,
  passTime,
  text,
  typeCode,
} from '../support/gestures';

const email = 'noam@example.org';
const test = base.extend({
  person: [
    ({ server, community }, provide) => server.addPerson(community, { email }).then(provide),
    { auto: true },
  ],
});

/** Loads the mail's link in a browser, and gives the app path behind "Open Asara". */
async function followLink(browser, mail) {
  const tab = await browser.newPage();
  await tab.request.head(mail.links[0]);
  await tab.goto(mail.links[0]);
  const deepLink = await tab.getByRole('link', { name: 'Open Asara' }).getAttribute('href');
  await tab.close();
  return deepLink.replace('asara:/', '');
}

test('a malformed address is caught on the phone', async ({ phone }) => {
  const page = await phone();
  await askForCode(page, 'noam@example');
  await expect(page.getByRole('alert')).toContainText('Enter a full email address');
});

test('a pasted code fills the boxes', async ({ server, phone }) => {
  const page = await phone();
  await askForCode(page, email);
  const { code } = await server.mail.take(email);
  await typeCode(page, ` ${code.slice(0, 3)} ${code.slice(3)} is your code`);
  await expect(chip(page, 'Beth Shalom')).toBeVisible();
});

test('the link signs in from a cold start, and is harmless afterwards', async ({
  server,
  phone,
  browser,
}) => {
  await server.stranger.post('/auth/request', { email });
  const path = await followLink(browser, await server.mail.take(email));
  const page = await phone({ path });
  await expect(chip(page, 'Beth Shalom')).toBeVisible();
  await page.goto(path);
  await expect(chip(page, 'Beth Shalom')).toBeVisible();

  const another = await phone({ path });
  await expect(text(another, 'already used')).toBeVisible();
  await button(another, 'Continue').click();
  await expect(button(another, 'Send me a code')).toBeVisible();
});

test('the link signs in while the app waits for the code', async ({ server, phone }) => {
  const page = await phone({ viewport: { width: 1200, height: 900 } });
  await askForCode(page, email);
  await button(page.frameLocator('[title="Dev panel"]'), 'Open in the app').click();
  await expect(chip(page, 'Beth Shalom')).toBeVisible();
});

test('five wrong codes need a new one, which can be sent after 60 s', async ({ server, phone }) => {
  const page = await phone();
  await askForCode(page, email);
  const wrong = (await server.mail.take(email)).code === '000000' ? '111111' : '000000';
  await expect(button(page, /Send a new code in \d+ s/)).toBeDisabled();
  for (const message of [
    '4 tries left',
    '3 tries left',
    '2 tries left',
    '1 try left',
    'locked this code',
  ]) {
    await typeCode(page, wrong);
    await expect(page.getByRole('alert')).toContainText(message);
  }

  await passTime(61 * SECOND, server, page);
  await button(page, /Send a new code$/).click();
  await expect(text(page, 'A new code is on its way.')).toBeVisible();
  await typeCode(page, (await server.mail.take(email)).code);
  await expect(chip(page, 'Beth Shalom')).toBeVisible();
});

test('the countdown runs on after a restart, and ends in expiry', async ({ server, phone }) => {
  const page = await phone();
  await askForCode(page, email);
  await expect(page.getByRole('timer')).toHaveText(/(10:00|9:\d\d)$/);
  await passTime(4.1 * MINUTE, server, page);
  await page.goto('/');
  await button(page, 'I already have a code').click();
  await expect(page.getByRole('timer')).toHaveText(/5:\d\d$/);
  await passTime(6 * MINUTE, server, page);
  await expect(page.getByRole('alert')).toContainText('This code has expired');
});

test('a mail that cannot be sent is told, and can be tried again at once', async ({
  server,
  phone,
}) => {
  const page = await phone();
  server.mail.refusals.set('*', 451);
  await askForCode(page, email);
  await expect(page.getByRole('alert')).toContainText('We could not send the email');
  server.mail.refusals.clear();
  await enterByCode(page, server, email);
  await expect(chip(page, 'Beth Shalom')).toBeVisible();
});

test('each limit has its own message', async ({ server, phone }) => {
  const page = await phone();
  await askForCode(page, email);
  const { code } = await server.mail.take(email);
  await server.rows('update sign_in_codes set wrong_tries_today = 20');
  await typeCode(page, code);
  await expect(page.getByRole('alert')).toContainText('Tap the button in the email instead');

  for (let guess = 0; guess < 30; guess++)
    await server.stranger.post('/auth/request', { email: `${guess}@example.org` });
  await button(page, 'Back').click();
  await askForCode(page, email);
  await expect(page.getByRole('alert')).toContainText('Try again in 60 min');
});

test('a French phone gets French screens and a French mail', async ({ server, phone }) => {
  const page = await phone({ locale: 'fr-FR' });
  await page.getByRole('textbox').fill(email);
  await button(page, 'Recevoir un code').click();
  await expect(text(page, 'Saisissez votre code')).toBeVisible();
  expect((await server.mail.take(email)).subject).toContain('est votre code Asara');
});

test('an expired token is renewed unseen, even if the first reply is lost', async ({
  server,
  community,
  phone,
}) => {
  await server.addService(community, { inMinutes: 300 });
  const page = await phone({ as: email });
  await expect(text(page, '0/10')).toBeVisible();
  await page.route('**/auth/refresh', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  const lost = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/auth/refresh'),
  );

  await passTime(2 * HOUR, server, page);
  await lost;
  await page.reload();
  await button(page, "I'll be there").click();
  await expect
    .poll(() => server.rows('select state from attendance'))
    .toEqual([{ state: 'confirmed' }]);
});

test('an ended sign-in asks for the email again and keeps the unsent answer', async ({
  server,
  community,
  phone,
}) => {
  await server.addService(community);
  const page = await phone({ as: email });
  await expect(text(page, '0/10')).toBeVisible();
  await goOffline(page);
  await button(page, "I'll be there").click();
  await server.rows('delete from sessions');
  await goOnline(page);

  await expect(page.getByRole('textbox')).toHaveValue(email);
  await enterByCode(page, server, email);
  await expect(text(page, "You're coming")).toBeVisible();
  await expect
    .poll(() => server.rows('select state from attendance'))
    .toEqual([{ state: 'confirmed' }]);
});
