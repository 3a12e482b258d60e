import { boxHolds } from '../support/boxScreen';
import { expect } from '../support/browserTest';
import { button, goOffline, holdReplies, openTab, sheet, text } from '../support/gestures';
import { openGive, payInSheet, submit, test, typeAmount } from '../support/giveScreen';
import { addBankAccount } from '../support/giving';

const dropResponse = (route) => route.fetch().then(() => route.abort());
const selectTransfer = (page) => page.getByRole('radio', { name: 'Bank transfer' }).click();

test.beforeEach(({ server, community }) => addBankAccount(server, community));

test('cancelling Give during a slow request withdraws the gift', async ({
  server,
  donor,
  phone,
}) => {
  const page = await openGive(phone, donor);
  const releaseResponse = await holdReplies(page, `${server.url}/donations`);
  await submit(page).click();
  await expect.poll(donor.gifts).toHaveLength(1);

  await button(page, 'Cancel').click();
  await button(page, 'Give the box').waitFor();
  releaseResponse();

  await expect(text(page, 'Nothing was taken')).toBeVisible();
  await expect(sheet(page)).toBeHidden();
  expect(await donor.box()).toEqual({ total: 5_40, reserved: 0 });
});

test('cancelling Give after paying still reports the payment', async ({ server, donor, phone }) => {
  const page = await openGive(phone, donor);
  const releaseResponse = await holdReplies(page, `${server.url}/donations/*`);
  await submit(page).click();
  await payInSheet(page);

  await button(page, 'Cancel').click();
  await button(page, 'Give the box').waitFor();
  releaseResponse();

  await expect(text(page, 'Your donation of €5.40 went through')).toBeVisible();
});

test('a transfer whose response is lost leaves the box as it was', async ({
  server,
  donor,
  phone,
}) => {
  const page = await openGive(phone, donor);
  await selectTransfer(page);
  await page.route(`${server.url}/donations`, dropResponse);

  await submit(page).click();

  await expect(text(page, 'Nothing was taken')).toBeVisible();
  expect(await donor.box()).toEqual({ total: 5_40, reserved: 0 });
});

test('the form keeps its amount while a lost gift reserves the coins', async ({
  server,
  donor,
  phone,
}) => {
  const page = await openGive(phone, donor);
  await typeAmount(page, '26');
  const cancelRoutes = [];
  await page.route('**/cancel', (route) => cancelRoutes.push(route));
  await page.route(`${server.url}/donations`, dropResponse);
  await submit(page).click();
  await text(page, 'No coins to give').waitFor();

  await expect.poll(() => cancelRoutes.length).toBeGreaterThan(0);
  for (const route of cancelRoutes) await route.continue();

  await expect(button(page, 'Give €26.00')).toBeEnabled();
});

test('a sign-in that expires during Give is not repeated as an error', async ({
  server,
  donor,
  phone,
}) => {
  const page = await openGive(phone, donor);
  await page.route(`${server.url}/donations`, async (route) => {
    await server.rows('delete from sessions');
    await route.continue();
  });
  await submit(page).click();

  await button(page, 'Close').click();

  await expect(text(page, 'Confirm your email to give.')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('bank details can be read after an offline restart', async ({ donor, phone }) => {
  const page = await openGive(phone, donor);
  await selectTransfer(page);
  await submit(page).click();
  await button(page, 'Done').click();
  await boxHolds(page, '€5.40', 9);
  await openTab(page, 'Giving');
  await button(page, 'Pending').waitFor();
  await goOffline(page);
  // SQLite writes run in order, so a stored setting proves that the earlier cache writes are done.
  await openTab(page, 'Box');
  await button(page, 'Daily coin').click();
  await sheet(page).getByRole('radio', { name: 'Other' }).click();
  await sheet(page).getByRole('textbox').fill('0.26');
  await button(page, 'Save').click();
  await button(page, 'Set aside €0.26').waitFor();

  await page.reload();
  await openTab(page, 'Giving');
  await button(page, 'Pending').click();

  await expect(button(page, 'IBAN')).toContainText('FR76 3000 6000');
});

test('Give offers a retry when the box cannot be loaded', async ({ server, donor, phone }) => {
  const boxUrl = `${server.url}/box`;
  const page = await phone({
    as: donor,
    path: '/give',
    before: (newPage) => newPage.route(boxUrl, (route) => route.abort()),
  });

  await expect(button(page, 'Try again')).toBeVisible();
});
