import { DAY, MINUTE } from '@asara/contract/rules/time';
import { boxHolds, coin, openBox } from '../support/boxScreen';
import { test as base, expect } from '../support/browserTest';
import { addBoxGift, coinOn, coinsUpTo, fillBox } from '../support/coins';
import { button, goOffline, openTab, passTime, sheet, text } from '../support/gestures';

const test = base.extend({
  user: async ({ server, community }, provide) => provide(await server.addUser(community)),
});

test('all but giving works from a cold start with no network', async ({ server, user, phone }) => {
  await fillBox(user, coinsUpTo('2027-01-11', 14));
  await addBoxGift(server, user, 300);
  const page = await openBox(phone, user);
  await goOffline(page);
  await page.reload();
  await boxHolds(page, '€5.40', 14);
  await expect(button(page, 'Give the box')).toBeDisabled();
  await expect(text(page, 'Giving needs a connection.')).toBeVisible();

  await button(page, 'Daily coin').click();
  await sheet(page).getByRole('radio', { name: 'Other' }).click();
  for (const outOfRange of ['0.09', '10,01']) {
    await sheet(page).getByRole('textbox').fill(outOfRange);
    await expect(button(page, 'Save')).toBeDisabled();
  }
  await sheet(page).getByRole('textbox').fill('0,26');
  await button(page, 'Save').click();
  await button(page, 'Set aside €0.26').click();
  await boxHolds(page, '€5.66', 15);

  await page.reload();
  await boxHolds(page, '€5.66', 15);
  await button(page, 'History').click();
  await expect(text(page, '€8.66 set aside · €3.00 given')).toBeVisible();
  await expect(text(page, '11 × €0.60 · 1 × €0.26 · 1 not sent yet')).toBeVisible();
  await expect(button(page, 'Given to Beth Shalom')).toContainText('−€3.00');
  await expect(text(page, 'December 2026')).toBeVisible();

  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await expect(page.getByRole('link', { name: 'Charity box' })).toContainText('€5.66');
});

test('the box takes coins after the sign-in has expired', async ({ server, user, phone }) => {
  await fillBox(user, coinsUpTo('2027-01-11', 2));
  const page = await openBox(phone, user);
  await server.rows('delete from sessions');
  await page.reload();
  await button(page, 'Close').click();

  await coin(page).click();
  await boxHolds(page, '€2.20', 3);
  await expect(text(page, 'Confirm your email to give.')).toBeVisible();
});

test('a double tap drops one coin, with full motion too', async ({ user, phone }) => {
  const page = await openBox(phone, user, { reducedMotion: 'no-preference' });
  await coin(page).evaluate((element) => [element.click(), element.click()]);

  await expect(text(page, 'Already set aside today.')).toBeVisible();
  await boxHolds(page, '€1.00', 1);
  await expect.poll(async () => (await user.get('/box')).body.totalCents).toBe(100);
});

test('coins that a pending gift holds show as on their way', async ({ server, user, phone }) => {
  await fillBox(user, coinsUpTo('2027-01-11', 9));
  await addBoxGift(server, user, 500, 'pending');
  const page = await openBox(phone, user);

  await boxHolds(page, '€5.40', 9);
  await expect(button(page, '€5.00 is on its way')).toContainText(
    'Beth Shalom is waiting for your bank transfer.',
  );
});

test('a French total has a visible thousands separator', async ({ user, phone }) => {
  await fillBox(user, coinsUpTo('2027-01-11', 123, 10_00));
  const page = await phone({ as: user, path: '/box', locale: 'fr' });
  const total = page.getByRole('status', { name: /230,00/ });

  const thousands = await total.getByText('1', { exact: true }).boundingBox();
  const hundreds = await total.getByText('2', { exact: true }).boundingBox();

  expect(hundreds.x - (thousands.x + thousands.width)).toBeGreaterThan(5);
});

test.describe('at ten to midnight in New York', () => {
  test.use({ now: '2027-01-13T04:50:00Z' });

  test('the open screen turns over, and a missed day ends the streak', async ({
    server,
    user,
    phone,
  }) => {
    await fillBox(user, coinsUpTo('2027-01-12', 2));
    const page = await openBox(phone, user, { timezoneId: 'America/New_York' });
    await expect(text(page, "Today's coin is in the box")).toBeVisible();

    await passTime(11 * MINUTE, server, page);
    await expect(page.getByRole('img', { name: 'Wednesday: no coin yet' })).toBeVisible();
    await coin(page).click();
    await boxHolds(page, '€2.20', 3);

    await passTime(2 * DAY, server, page);
    await boxHolds(page, '€2.20', 0);
  });
});

test.describe('on the Sunday after the first days of Pesach', () => {
  test.use({ now: '2027-04-25T10:00:00Z' });

  test('case 6: rest days are offered once, and keep the streak offline', async ({
    user,
    phone,
  }) => {
    await fillBox(user, [coinOn('2027-04-21')]);
    const page = await openBox(phone, user);
    await goOffline(page);
    await coin(page).click();
    await boxHolds(page, '€1.60', 1);

    await button(page, 'Yes, rest').click();
    await boxHolds(page, '€1.60', 2);
    await expect(page.getByRole('img', { name: 'day of rest' })).toHaveCount(3);

    await openTab(page, 'Settings');
    await page.getByRole('switch', { name: 'Shabbat and festivals' }).click();
    await openTab(page, 'Box');
    await boxHolds(page, '€1.60', 1);
    await expect(button(page, 'Yes, rest')).toBeHidden();
  });
});
