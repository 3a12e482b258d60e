import { expect, test } from '../../support/browserTest';
import { askForCode, button, chip, enterByCode, openTab, text } from '../../support/gestures';

test('check 1: unknown email', async ({ server, community, phone }) => {
  await server.addPerson(community);
  const page = await phone();
  await askForCode(page, 'nobody@example.org');

  await expect(page.getByRole('alert')).toHaveText(
    "This address isn't registered with any community yet",
  );
  expect(
    await server.rows('select id::text from users union select email from sign_in_codes'),
  ).toEqual([]);
  expect(server.mail.messages).toEqual([]);
});

test('check 2: code sign-in', async ({ server, community, phone }) => {
  const { email } = await server.addPerson(community, { roles: ['member', 'official'] });
  const page = await phone();
  await enterByCode(page, server, email);

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(chip(page, 'Beth Shalom')).toContainText('Official');
});

test('check 3: community switch', async ({ server, community, phone }) => {
  const second = await server.addCommunity({ name: 'Ohel Sarah' });
  const { email } = await server.addPerson(community);
  await server.addPerson(second, { email, roles: ['donor'] });
  await server.addService(community, { location: 'Main hall' });
  await server.addService(second, { location: 'Courtyard' });
  const page = await phone({ as: email });
  await openTab(page, 'Minyan');
  await expect(text(page, 'Main hall')).toBeVisible();

  await chip(page, 'Ohel Sarah').click();
  await expect(text(page, 'Courtyard')).toBeVisible();
  await expect(text(page, 'Main hall')).toBeHidden();
});

test('check 4: minyan secured', async ({ server, community, phone }) => {
  await server.addService(community, { confirmed: 9 });
  const page = await phone({ as: await server.addPerson(community) });
  await expect(text(page, '9/10')).toBeVisible();

  await button(page, "I'll be there").click();
  await expect(text(page, '10/10')).toBeVisible();
  await expect(text(page, 'Secured')).toBeVisible();
  await expect
    .poll(() => server.rows('select status, confirmed_count from services'))
    .toEqual([{ status: 'secured', confirmed_count: 10 }]);
});
