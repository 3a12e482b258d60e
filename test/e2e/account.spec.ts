import { expect, test } from '../support/browserTest';
import {
  askForCode,
  button,
  chip,
  enterByCode,
  goOffline,
  goOnline,
  holdReplies,
  openTab,
  sheet,
  text,
  typeCode,
} from '../support/gestures';

async function askToSignOut(page) {
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
}

async function addCommunity(page, server, { email }) {
  await openTab(page, 'Settings');
  await button(page, 'Add community').click();
  await enterByCode(page, server, email);
}

test('signing out revokes the sign-in on the server', async ({ server, community, phone }) => {
  const page = await phone({ as: await server.addPerson(community) });
  await askToSignOut(page);
  await button(sheet(page), 'Sign out').click();
  await expect(button(page, 'Send me a code')).toBeVisible();
  await expect.poll(() => server.rows('select * from sessions')).toEqual([]);
});

test("the next user sees and sends nothing of the last one's", async ({
  server,
  community,
  phone,
}) => {
  await server.addService(community);
  const first = await server.addPerson(community);
  await server.addPerson(await server.addCommunity({ name: 'Ohel Sarah' }), { email: first.email });
  const second = await server.addPerson(community);
  const page = await phone({ as: first });
  await expect(text(page, '0/10')).toBeVisible();
  await goOffline(page);
  await button(page, "I'll be there").click();
  await askToSignOut(page);
  await expect(sheet(page)).toContainText('Not sent yet: 1 answer.');
  await button(sheet(page), 'Sign out').click();
  await expect(button(page, 'Send me a code')).toBeVisible();

  await goOnline(page);
  await enterByCode(page, server, second.email);
  await expect(text(page, '0/10')).toBeVisible();
  await expect(chip(page, 'Ohel Sarah')).toBeHidden();
  await expect.poll(() => server.rows('select id from sessions')).toHaveLength(1);
  await askToSignOut(page);
  await button(sheet(page), 'Sign out').click();
  expect(await server.rows('select * from attendance')).toEqual([]);

  await enterByCode(page, server, first.email);
  await expect
    .poll(() => server.rows('select person_id from attendance'))
    .toEqual([{ person_id: first.id }]);
});

test('a second address adds its community and switches to it', async ({
  server,
  community,
  phone,
}) => {
  const page = await phone({ as: await server.addPerson(community) });
  await addCommunity(
    page,
    server,
    await server.addPerson(await server.addCommunity({ name: 'Ohel Sarah' })),
  );
  await expect(chip(page, 'Ohel Sarah')).toBeChecked();
  await expect(chip(page, 'Beth Shalom')).toBeVisible();
});

test('the added community becomes active when its live event precedes the response', async ({
  server,
  community,
  phone,
}) => {
  const page = await phone({ as: await server.addPerson(community) });
  const added = await server.addCommunity({ name: 'Ohel Sarah' });
  const releaseResponse = await holdReplies(page, '**/me/addresses');
  const prefetch = page.waitForRequest(`**/communities/${added.id}/services`);
  await addCommunity(page, server, await server.addPerson(added));
  await prefetch;

  releaseResponse();
  await expect(chip(page, 'Ohel Sarah')).toBeChecked();
});

test('the code for a second address can be entered after a restart', async ({
  server,
  community,
  phone,
}) => {
  const { email } = await server.addPerson(await server.addCommunity({ name: 'Ohel Sarah' }));
  const page = await phone({ as: await server.addPerson(community), path: '/add-community' });
  await askForCode(page, email);
  await expect(text(page, 'Enter your code')).toBeVisible();

  await page.goto('/settings');
  await button(page, 'Add community').click();
  await button(page, 'I already have a code').click();
  await typeCode(page, (await server.mail.take(email)).code);
  await expect(chip(page, 'Ohel Sarah')).toBeChecked();
});

test('an address with its own account is joined after a question', async ({
  server,
  community,
  phone,
}) => {
  const elsewhere = await server.addCommunity({ name: 'Ohel Sarah' });
  await server.addService(elsewhere);
  const other = await server.addPerson(elsewhere);
  const otherPhone = await phone({ as: other });
  await expect(text(otherPhone, '0/10')).toBeVisible();
  await goOffline(otherPhone);
  await button(otherPhone, "I'll be there").click();

  const page = await phone({ as: await server.addPerson(community) });
  await addCommunity(page, server, other);
  await button(sheet(page), 'Join the accounts').click();
  await expect(chip(page, 'Ohel Sarah')).toBeChecked();

  await goOnline(otherPhone);
  await expect(chip(otherPhone, 'Beth Shalom')).toBeVisible();
  await expect
    .poll(() => server.rows('select person_id from attendance'))
    .toEqual([{ person_id: other.id }]);
  expect(await server.rows('select id from users')).toHaveLength(1);
});

test("someone else's link neither joins nor replaces the account", async ({
  server,
  community,
  phone,
}) => {
  const { email } = await server.addPerson(await server.addCommunity({ name: 'Ohel Sarah' }));
  await server.stranger.post('/auth/request', { email });
  const { search } = new URL((await server.mail.take(email)).links[0]);
  const page = await phone({ as: await server.addPerson(community), path: `/sign-in${search}` });

  await expect(text(page, 'This link is for another address')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(chip(page, 'Beth Shalom')).toBeVisible();
  expect(await server.rows('select * from addresses where email = $1', [email])).toEqual([]);
});

test('language and theme can be chosen, and survive a restart', async ({
  server,
  community,
  phone,
}) => {
  const page = await phone({ as: await server.addPerson(community), path: '/settings' });
  await button(page, 'Theme').click();
  await sheet(page).getByRole('radio', { name: 'Dark' }).click();
  await button(page, 'Language').click();
  await sheet(page).getByRole('radio', { name: 'Français' }).click();
  await expect.poll(() => server.rows('select language from users')).toEqual([{ language: 'fr' }]);

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Réglages' })).toHaveCSS(
    'color',
    'rgb(243, 241, 234)',
  );
});
