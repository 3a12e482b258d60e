import { boxHolds } from '../../support/boxScreen';
import { expect } from '../../support/browserTest';
import { button, openTab, sheet, text } from '../../support/gestures';
import { openGive, payInSheet, submit, test } from '../../support/giveScreen';

test('check 9: give the box', async ({ server, donor, phone }) => {
  const second = await server.addCommunity({ name: 'Ohel Sarah' });
  await server.addPerson(second, { email: donor.email, roles: ['donor'] });
  const page = await openGive(phone, donor);
  await page.getByRole('radio', { name: 'Ohel Sarah' }).click();
  await button(page, 'Give €5.40 to Ohel Sarah').click();
  await payInSheet(page);
  await expect(text(page, 'Receipt pending')).toBeVisible();

  await button(page, 'Done').click();
  await boxHolds(page, '€0.00', 9);
  await openTab(page, 'Giving');
  await expect(
    button(page.getByRole('group', { name: 'Ohel Sarah' }), 'Charity box'),
  ).toHaveAccessibleName('Charity box 12 January 2027 €5.40');
  await expect(page.getByRole('group', { name: 'Beth Shalom' })).toContainText('No donations yet.');
  expect(await donor.gifts()).toMatchObject([
    { status: 'paid', method: 'box', communityId: second.id },
  ]);
});

test('check 9: a failed payment leaves the box, and can be tried again', async ({
  server,
  donor,
  phone,
}) => {
  server.payments.choose('failed');
  const page = await openGive(phone, donor);
  await submit(page).click();
  await payInSheet(page);
  await expect(page.getByRole('alert')).toContainText('did not go through');
  expect(await donor.box()).toEqual({ total: 5_40, reserved: 0 });

  server.payments.choose('paid');
  await button(page, 'Give €5.40').click();
  await payInSheet(page);
  await expect(text(page, 'Receipt pending')).toBeVisible();
  expect(await donor.gifts()).toMatchObject([{ status: 'paid' }, { status: 'failed' }]);
});

test('check 9: a slow payment is thanked only once it is confirmed', async ({
  server,
  donor,
  phone,
}) => {
  server.payments.choose('slow');
  const page = await openGive(phone, donor);
  await submit(page).click();
  await payInSheet(page);
  await expect(text(page, 'Waiting for your bank')).toBeVisible();
  expect(await donor.box()).toEqual({ total: 5_40, reserved: 5_40 });

  const [{ paymentRef }] = await donor.gifts();
  await server.payments.pay(server.context, paymentRef, { outcome: 'paid', confirmed: false });
  await expect(text(page, 'Receipt pending')).toBeVisible();
  await button(page, 'Done').click();
  await boxHolds(page, '€0.00', 9);
});

test('check 9: a dismissed sheet leaves the box', async ({ donor, phone }) => {
  const page = await openGive(phone, donor);
  await submit(page).click();
  await button(sheet(page), 'Dismiss').click();
  await expect(button(page, 'Give €5.40')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await donor.gifts()).toMatchObject([{ status: 'failed', failure: 'withdrawn' }]);

  await button(page, 'Cancel').click();
  await boxHolds(page, '€5.40', 9);
});
