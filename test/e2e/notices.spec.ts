import { MINUTE } from '@asara/contract/rules/time';
import { expect, test } from '../support/browserTest';
import { button, chip, goOffline, goOnline, openTab, text } from '../support/gestures';
import { ownerPrompt, passPrompt, stayAway, turnLockOn } from '../support/lockGestures';
import { callOut, denyNotifications, notification, reachablePhone } from '../support/notices';

const answers = (server) => server.rows('select state from attendance');

test('a button tapped with no signal survives a restart, and counts once', async ({
  server,
  community,
  phone,
}) => {
  const page = await reachablePhone(phone, { as: await server.addPerson(community) });
  await callOut(server, community);
  await notification(page).waitFor();
  const [before] = await server.rows('select revision from services');

  await goOffline(page);
  await button(notification(page), "I'll be there").click();
  await expect(text(page, 'Waiting to be sent')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Waiting to be sent')).toBeVisible();
  await goOnline(page);

  await expect(text(page, 'Waiting to be sent')).toBeHidden();
  expect(await answers(server)).toEqual([{ state: 'confirmed' }]);
  expect(await server.rows('select revision from services')).toEqual([
    { revision: before.revision + 1 },
  ]);
});

test('a tap that starts the app answers, and opens the service in its community', async ({
  server,
  community,
  phone,
}) => {
  const { email } = await server.addPerson(community);
  const second = await server.addCommunity({ name: 'Ohel Sarah' });
  await server.addPerson(second, { email });
  const page = await reachablePhone(phone, { as: email });
  const { service } = await callOut(server, second);
  await notification(page).waitFor();

  server.bus.publish('coldStartTap', { answer: 'onTheWay' });
  await expect(page).toHaveURL(`/service/${service.id}`);
  await expect.poll(() => answers(server)).toEqual([{ state: 'onTheWay' }]);
  await button(page, 'Back').click();
  await expect(chip(page, 'Ohel Sarah')).toBeChecked();
});

test('a tap waits behind the lock, and then arrives', async ({ server, community, phone }) => {
  const page = await reachablePhone(phone, { as: await server.addPerson(community) });
  await turnLockOn(page);
  const { service } = await callOut(server, community);
  await notification(page).waitFor();

  await stayAway(6 * MINUTE, server, page);
  await ownerPrompt(page).waitFor();
  await button(notification(page), /Mincha/).click();
  await expect(notification(page)).toBeHidden();
  await expect(page).toHaveURL('/settings');
  await passPrompt(page);
  await expect(page).toHaveURL(`/service/${service.id}`);

  const { service: later } = await callOut(server, community, { type: 'maariv' });
  await notification(page).waitFor();
  server.bus.publish('coldStartTap', {});
  await passPrompt(page);
  await expect(page).toHaveURL(`/service/${later.id}`);
});

test('"On my way" from a notification does not cost a minyan its tenth', async ({
  server,
  community,
  phone,
}) => {
  const page = await reachablePhone(phone, { as: await server.addPerson(community) });
  await callOut(server, community, { confirmed: 9 });
  await notification(page).waitFor();
  await button(page.getByRole('main'), "I'll be there").click();
  await expect(text(page, '10/10')).toBeVisible();

  await button(notification(page), 'On my way').click();
  await expect(notification(page)).toContainText('You are still counted');
  await expect(text(page, '10/10')).toBeVisible();
});

test('with notifications denied, a banner says so and call-outs come by email and in the app', async ({
  server,
  community,
  phone,
}) => {
  const person = await server.addPerson(community);
  const page = await reachablePhone(phone, { as: person, before: denyNotifications });
  await expect(text(page, 'call-outs will not arrive')).toBeVisible();

  const { service } = await callOut(server, community, { confirmed: 7 });
  expect((await server.mail.take(person.email)).subject).toBe('3 more for Mincha at 16:45');
  await button(page, /^Open$/).click();
  await expect(page).toHaveURL(`/service/${service.id}`);

  await button(page, 'Back').click();
  await button(page, 'Turn on').click();
  await expect(text(page, 'call-outs will not arrive')).toBeHidden();
  await expect.poll(() => server.rows('select from devices')).toHaveLength(1);

  server.bus.publish('noticePermission', { permission: 'denied' });
  await expect.poll(() => server.rows('select from devices')).toHaveLength(0);
});

test("a community's switch is saved, and moves back when it cannot be", async ({
  server,
  community,
  phone,
}) => {
  const { id, email } = await server.addPerson(community);
  await server.addPerson(await server.addCommunity({ name: 'Ohel Sarah' }), { email });
  const page = await phone({ as: email });
  await openTab(page, 'Settings');
  const notify = page.getByRole('switch', { name: 'Beth Shalom' });

  const saved = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await notify.click();
  await (await saved).finished();
  expect(await server.rows('select id from people where not notify')).toEqual([{ id }]);

  await goOffline(page);
  await notify.click();
  await expect(text(page, 'Your choice was not saved')).toBeVisible();
  await expect(notify).not.toBeChecked();
});

test('an email is answered in a browser, which records nothing by loading the page', async ({
  server,
  community,
  page,
}) => {
  const { email } = await server.addPerson(community);
  await callOut(server, community);
  await page.goto((await server.mail.take(email)).links[1], { waitUntil: 'networkidle' });
  expect(await answers(server)).toEqual([]);

  await page.getByRole('button').first().click();
  await expect(page.getByRole('heading', { name: "You're on your way" })).toBeVisible();
  expect(await answers(server)).toEqual([{ state: 'onTheWay' }]);
});

test.describe('with no push handed in', () => {
  test.use({ serverOptions: { parts: { push: undefined } } });

  test('an open app still gets its notification', async ({ server, community, phone }) => {
    const page = await reachablePhone(phone, { as: await server.addPerson(community) });
    const { service } = await callOut(server, community);
    await button(notification(page), /Mincha/).click();
    await expect(page).toHaveURL(`/service/${service.id}`);
  });
});
