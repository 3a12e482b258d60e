import { MINUTE } from '@asara/contract/rules/time';
import { boxHolds, coin } from '../support/boxScreen';
import { expect, test as base } from '../support/browserTest';
import { coinsUpTo, fillBox } from '../support/coins';
import { button, enterByCode, openTab, passTime, sheet, text } from '../support/gestures';
import {
  leaveApp,
  lockSwitch,
  ownerPrompt,
  passPrompt,
  returnToApp,
  stayAway,
  turnLockOn,
  watchForWords,
  wordsSeen,
} from '../support/lockGestures';

const EMAIL = 'david@example.org';

/** `page` is a phone in Settings, with the lock just turned on. */
const test = base.extend({
  page: async ({ server, community, phone }, provide) => {
    const page = await phone({ as: await server.addPerson(community, { email: EMAIL }) });
    await turnLockOn(page);
    await provide(page);
  },
});

const setUpOnPhone = async (server, check) => {
  server.bus.publish('setOwnerCheck', { check });
  await expect.poll(() => server.bus.latest('ownerCheck')).toEqual({ check });
};

test('at launch nothing is drawn until the prompt is passed, and a link then arrives', async ({
  server,
  community,
  page,
}) => {
  const service = await server.addService(community, { note: 'Bring a siddur' });
  await page.addInitScript(watchForWords, ['Beth Shalom', 'Mincha', 'Bring a siddur', EMAIL]);
  await page.goto(`/service/${service.id}`);

  await button(ownerPrompt(page), 'Cancel').click();
  await expect(page.getByRole('heading')).toHaveText('Asara is locked');
  await button(page, 'Unlock').click();
  expect(await wordsSeen(page)).toEqual([]);

  await passPrompt(page);
  await expect(text(page, 'Bring a siddur')).toBeVisible();
});

test('the app is covered while away, and is back without a prompt within five minutes', async ({
  server,
  page,
}) => {
  await leaveApp(page);
  await expect(page.getByRole('heading')).toHaveText('Asara');
  expect(await page.content()).not.toContain(EMAIL);

  await passTime(4 * MINUTE, server, page);
  await returnToApp(page);
  await expect(text(page, EMAIL)).toBeVisible();
  await expect(ownerPrompt(page)).toBeHidden();
});

test('setting the clock back does not skip the lock', async ({ server, page }) => {
  const leftAt = await page.evaluate(() => Date.now());
  await leaveApp(page);
  await passTime(6 * MINUTE, server, page);
  await page.clock.setSystemTime(leftAt + MINUTE);
  await returnToApp(page);

  await expect(ownerPrompt(page)).toBeVisible();
});

test('what was typed is still there after the lock', async ({ server, page }) => {
  await button(page, 'Add community').click();
  await page.getByRole('textbox').fill('half.typed@exam');
  await stayAway(6 * MINUTE, server, page);
  await expect(page.locator('input')).toHaveCount(0);

  await passPrompt(page);
  await expect(page.getByRole('textbox')).toHaveValue('half.typed@exam');
});

test('an open sheet waits behind the lock', async ({ server, page }) => {
  await button(page, 'Sign out').click();
  await expect(sheet(page)).toBeVisible();
  await stayAway(6 * MINUTE, server, page);
  await expect(page.locator('[role="dialog"]')).toHaveCount(0);

  await passPrompt(page);
  await expect(button(sheet(page), 'Not now')).toBeVisible();
});

for (const [when, lockUp] of Object.entries({
  'at launch': (_server, page) =>
    Promise.all([page.waitForResponse(/bus\?after=$/), page.reload()]),
  'after time away': (server, page) => stayAway(6 * MINUTE, server, page),
})) {
  test(`a link that comes while it is locked ${when} arrives afterwards`, async ({
    server,
    page,
  }) => {
    await lockUp(server, page);
    await expect(ownerPrompt(page)).toBeVisible();
    await page.evaluate(watchForWords, ['Beth Shalom', EMAIL]);
    const heard = page.waitForResponse(
      async (reply) => reply.url().includes('/bus?') && (await reply.text()).includes('openLink'),
    );
    server.bus.publish('openLink', { path: '/minyan' });
    await heard;
    expect(await wordsSeen(page)).toEqual([]);

    await passPrompt(page);
    await expect(page.getByRole('tab', { name: 'Minyan', selected: true })).toBeVisible();
  });

  test(`with no passcode left ${when}, email lets the owner in with the box kept`, async ({
    server,
    page,
  }) => {
    await fillBox(await server.signIn(EMAIL), coinsUpTo('2027-01-11', 2));
    await page.route('**/box/entries', (route) => route.abort());
    await openTab(page, 'Box');
    await coin(page).click();
    await expect(text(page, "Today's coin is in the box")).toBeVisible();
    await setUpOnPhone(server, 'none');
    await lockUp(server, page);

    await page.evaluate(watchForWords, ['Beth Shalom', '€', EMAIL]);
    await button(page, 'Sign in by email').click();
    await expect(button(page, 'Send me a code')).toBeVisible();
    expect(await wordsSeen(page)).toEqual([]);

    await page.unroute('**/box/entries');
    await enterByCode(page, server, EMAIL);
    await openTab(page, 'Box');
    await boxHolds(page, '€2.20', 3);
  });
}

test('only the owner can turn the lock off', async ({ page }) => {
  await lockSwitch(page).click();
  await button(ownerPrompt(page), 'Cancel').click();
  await expect(lockSwitch(page)).toBeChecked();

  await lockSwitch(page).click();
  await passPrompt(page);
  await expect(lockSwitch(page)).not.toBeChecked();
  await page.reload();
  await expect(text(page, EMAIL)).toBeVisible();
});

test('with biometrics removed the passcode opens it, and once off the switch says why it is disabled', async ({
  server,
  page,
}) => {
  await setUpOnPhone(server, 'passcode');
  await page.reload();
  await button(ownerPrompt(page), 'Enter the passcode').click();

  await lockSwitch(page).click();
  await button(ownerPrompt(page), 'Enter the passcode').click();
  await expect(lockSwitch(page)).toBeDisabled();
  await expect(text(page, 'No face or fingerprint is available to Asara.')).toBeVisible();
});
