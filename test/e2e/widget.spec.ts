import { DAY } from '@asara/contract/rules/time';
import { coin, openBox } from '../support/boxScreen';
import { expect, test as base } from '../support/browserTest';
import { coinsUpTo, fillBox } from '../support/coins';
import { button, openTab, sheet } from '../support/gestures';

/** `page` is the Box on a Friday, with coins on the two days before. `panel` previews the widget. */
const test = base.extend({
  now: '2027-01-15T09:00:00Z',
  page: async ({ server, community, phone }, provide) => {
    const user = await server.addUser(community);
    await fillBox(user, coinsUpTo('2027-01-14', 2));
    await provide(await openBox(phone, user));
  },
  panel: async ({ server, phone }, provide) => provide(await phone({ path: server.panelUrl })),
});

const widget = (panel) => panel.getByRole('region', { name: 'Widget' }).getByRole('img').first();
const marks = (panel) =>
  widget(panel)
    .locator('img')
    .evaluateAll((images) => images.map(({ alt }) => alt).join(' '));

test('the widget follows a coin, and the days that pass with the app closed', async ({
  server,
  page,
  panel,
}) => {
  await expect(widget(panel)).toHaveAccessibleName(
    'Charity box: 2 days in a row. No coin yet today.',
  );

  await coin(page).click();
  await expect(widget(panel)).toHaveAccessibleName(/3 days in a row. Today's coin is set aside/);
  expect(await marks(panel)).toBe('missed missed missed coin coin coin ahead');

  await page.close();
  for (const streak of [3, 0]) {
    server.clock.advance(DAY);
    await panel.reload();
    await expect(widget(panel)).toHaveAccessibleName(
      `Charity box: ${streak} days in a row. No coin yet today.`,
    );
  }
});

test('with rest days on, the widget keeps the streak over Shabbat', async ({ page, panel }) => {
  await coin(page).click();
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Shabbat and festivals' }).click();
  await expect.poll(() => marks(panel)).toBe('missed missed missed coin coin coin rest');

  await button(panel, 'In 2 days').click();
  await expect(widget(panel)).toHaveAccessibleName(/3 days in a row. No coin yet today/);
});

test('the widget takes the app’s language, and clears at sign-out', async ({
  server,
  page,
  panel,
}) => {
  await openTab(page, 'Settings');
  await button(page, 'Language').click();
  await sheet(page).getByRole('radio', { name: 'Français' }).click();
  await expect(widget(panel)).toHaveAccessibleName(/2 jours de suite/);

  await button(page, 'Se déconnecter').click();
  await button(sheet(page), 'Se déconnecter').click();
  await expect(widget(panel)).toHaveAccessibleName('Ouvrez Asara pour mettre une pièce de côté.');
  expect(server.bus.latest('widget').content.days).toEqual([]);
});
