import { randomUUID } from 'node:crypto';
import { boxHolds, coin, openBox } from '../support/boxScreen';
import { expect } from '../support/browserTest';
import { coinOn, fillBox } from '../support/coins';
import { button, goOffline, openTab, sheet, text } from '../support/gestures';
import { openGive, payInSheet, submit, test, typeAmount } from '../support/giveScreen';
import { ACCOUNT, addBankAccount, addPledge } from '../support/giving';
import { notification, reachablePhone } from '../support/notices';

test('a double tap gives part of the box once, and the rest can be kept', async ({
  donor,
  phone,
}) => {
  const page = await openGive(phone, donor);
  await typeAmount(page, '0,99');
  await expect(page.getByRole('alert')).toHaveText('Enter an amount from €1 to €10,000.');
  await expect(button(page, 'Choose an amount')).toBeDisabled();
  await typeAmount(page, '3,4 €');
  await expect(text(page, 'Your box goes back to €0')).toBeVisible();
  await page.getByRole('switch', { name: 'Keep the other €2.00' }).check();

  await submit(page).evaluate((target) => [target.click(), target.click()]);
  await payInSheet(page);
  await button(page, 'Done').click();
  await boxHolds(page, '€2.00', 9);
  expect(await donor.gifts()).toMatchObject([{ status: 'paid', amountCents: 3_40 }]);
});

for (const [answer, expectedTotal] of [
  ['Empty the box', '€0.00'],
  ['Keep €2.40 in my box', '€2.40'],
]) {
  test(`a partial gift asks about the rest: ${answer}`, async ({ donor, phone }) => {
    const page = await openGive(phone, donor);
    await typeAmount(page, '3');
    await submit(page).evaluate((target) => [target.click(), target.click()]);

    await button(sheet(page), answer).click();
    await payInSheet(page);
    await button(page, 'Done').click();

    await boxHolds(page, expectedTotal, 9);
  });
}

test('a pledge row deducts a pending payment', async ({ server, donor, phone }) => {
  const pledge = await addPledge(server, donor.person, { occasion: 'Aliyah', amountCents: 180_00 });
  await donor.give({ pledgeId: pledge.id, amountCents: 52_00 });
  const page = await phone({ as: donor, path: '/giving' });
  await expect(button(page, 'Aliyah')).toContainText('€52.00 on its way €128.00 left');
});

test('a box under €1 explains the minimum gift', async ({ server, community, phone }) => {
  const user = await server.addUser(community);
  await fillBox(user, [coinOn('2027-01-12', 60)]);
  const page = await openGive(phone, user);
  await expect(text(page, 'Your box holds €0.60. The smallest donation is €1.')).toBeVisible();
});

test('a coin that is not sent yet goes first', async ({ server, community, phone }) => {
  const user = await server.addUser(community);
  const page = await openBox(phone, user);
  let letThrough;
  const isLetThrough = new Promise((resolve) => (letThrough = resolve));
  await page.route('**/box/entries', (route) => isLetThrough.then(() => route.continue()));
  await coin(page).click();
  await button(page, 'Give the box').click();
  await submit(page).click();
  letThrough();
  await payInSheet(page);
  await button(page, 'Done').click();
  await boxHolds(page, '€0.00', 1);
});

for (const [moment, isPaid, told, total] of [
  ['before paying', false, 'Nothing was taken', '€5.40'],
  ['after paying', true, 'went through', '€0.00'],
]) {
  test(`an app killed ${moment} settles at the next launch`, async ({ server, donor, phone }) => {
    const page = await openGive(phone, donor);
    await submit(page).click();
    await sheet(page).waitFor();
    await page.goto('about:blank');
    const [{ paymentRef }] = await donor.gifts();
    if (isPaid) await server.payments.pay(server.context, paymentRef, { confirmed: false });

    await page.goto('/box');
    await expect(text(page, told)).toBeVisible();
    await boxHolds(page, total, 9);
    expect((await donor.box()).reserved).toBe(0);
  });
}

for (const means of ['Card', 'Bank transfer']) {
  test(`a retry after a lost reply makes one gift: ${means}`, async ({
    server,
    community,
    donor,
    phone,
  }) => {
    await addBankAccount(server, community);
    const page = await phone({ as: donor, path: '/giving' });
    await button(page, 'Make a donation').click();
    await page.getByRole('radio', { name: means }).click();
    const loseReply = (route) => route.fetch().then(() => route.abort());
    await page.route(`${server.url}/donations`, loseReply, { times: 1 });
    await submit(page).click();
    await expect(text(page, 'Asara cannot be reached')).toBeVisible();

    await submit(page).click();
    if (means === 'Card') await payInSheet(page);
    await button(page, 'Done').click();
    await expect(button(page, means)).toContainText('€18.00');
    expect((await donor.gifts()).filter(({ status }) => status !== 'failed')).toHaveLength(1);
    expect(await donor.box()).toEqual({ total: 5_40, reserved: 0 });
  });
}

test('coins that another phone is giving cannot be given', async ({ donor, phone }) => {
  const page = await reachablePhone(phone, { as: donor, path: '/give' });
  await submit(page).waitFor();
  await donor.give();
  await expect(text(page, 'No coins to give')).toBeVisible();
});

test('offline, the record can be read and Give says why it is off', async ({
  server,
  donor,
  phone,
}) => {
  await addPledge(server, donor.person, { occasion: 'Aliyah', dueDate: '2027-01-31' });
  await server.payments.pay(server.context, (await donor.begin({ method: 'card' })).paymentRef);
  const page = await phone({ as: donor, path: '/giving' });
  for (const words of ['Aliyah', 'No receipts yet.']) await text(page, words).waitFor();
  await openTab(page, 'Box');
  await boxHolds(page, '€5.40', 9);
  await goOffline(page);
  await page.goto('/giving');

  await expect(text(page, '€5.40 given in 2027')).toBeVisible();
  await button(page, 'Aliyah Due 31 January').click();
  await button(page, 'Pay this pledge').click();
  await expect(text(page, 'Giving needs a connection.')).toBeVisible();
  await expect(submit(page)).toBeDisabled();
});

test('a pledge opens from its notice at a cold start, and is paid in two parts', async ({
  server,
  community,
  donor,
  phone,
}) => {
  const admin = await server.addUser(community, { roles: ['admin'] });
  const page = await reachablePhone(phone, { as: donor });
  const pledge = {
    id: randomUUID(),
    personId: donor.person.id,
    amountCents: 180_00,
    occasion: 'Maftir',
  };
  await admin.post(`/communities/${community.id}/pledges`, [pledge]);
  await expect(notification(page)).toContainText('A pledge was recorded');
  server.bus.publish('coldStartTap', {});
  await expect(page).toHaveURL(`/pledge/${pledge.id}`);

  for (const amount of ['€52.00', '€128.00']) {
    await button(page, 'Pay this pledge').click();
    if (amount === '€52.00') await typeAmount(page, '52');
    await button(page, `Give ${amount}`).click();
    await payInSheet(page);
    await button(page, 'Done').click();
  }
  await expect(text(page, 'Paid', { exact: true })).toBeVisible();
  await expect(button(page, 'Pay this pledge')).toBeHidden();
  await button(page, 'Back').click();
  await expect(button(page, 'Maftir')).toContainText('Paid');
  expect(await donor.box()).toEqual({ total: 5_40, reserved: 0 });
});

test.describe('with no payment provider', () => {
  test.use({
    serverOptions: { parts: { payments: undefined } },
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  test('a community with no account cannot be given to', async ({ donor, phone }) => {
    const page = await openGive(phone, donor);
    await expect(text(page, 'does not take donations in the app yet')).toBeVisible();
    await expect(submit(page)).toBeDisabled();
  });

  test('a transfer holds the coins until it is withdrawn or received', async ({
    server,
    community,
    donor,
    phone,
  }) => {
    await addBankAccount(server, community);
    const page = await openGive(phone, donor);
    await expect(text(page, 'Bank transfer')).toBeVisible();
    await expect(text(page, 'Card')).toBeHidden();
    await submit(page).click();
    for (const [name, copied] of [
      ['IBAN', ACCOUNT.iban],
      ['Amount', '5.40'],
    ]) {
      await button(page, name).click();
      await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(copied);
    }
    await button(page, 'Close').first().click();
    await button(page, '€5.40 is on its way').click();
    await button(page, 'Withdraw this donation').click();
    await button(sheet(page), 'Withdraw').click();
    await expect(text(page, '€5.40 went back to your box.')).toBeVisible();

    await button(page, 'Back').click();
    await button(page, 'Give the box').click();
    await submit(page).click();
    await page.getByRole('img', { name: 'QR code' }).waitFor();
    const admin = await server.addUser(community, { roles: ['admin'] });
    await admin.post(`/donations/${(await donor.gifts())[0].id}/received`, {});
    await expect(text(page, 'Receipt pending')).toBeVisible();
    await button(page, 'Done').click();
    await boxHolds(page, '€0.00', 9);
  });
});
