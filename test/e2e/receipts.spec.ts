import { expect, test } from '../support/browserTest';
import { browseAs } from '../support/management';
import { ADDRESS, setUpReceipts } from '../support/receipts';

test('a treasurer signs on the screen, issues the year and sees the run end', async ({
  server,
  page,
}) => {
  const community = await server.addCommunity();
  const admin = await server.addPerson(community, { roles: ['admin'], ...ADDRESS });
  const books = await setUpReceipts(server, community, { signature: '' });
  await books.addGift(admin, 180_00);
  await browseAs(page, server, admin.email, `/manage/${community.id}/receipts/identity`);

  const picker = page.getByLabel('Or choose a picture');
  await picker.setInputFiles({
    name: 'scan.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('No picture'),
  });
  await expect(page.getByText('not a picture that the browser can read')).toBeVisible();
  await picker.setInputFiles({
    name: 'scan.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  });
  await expect(page.locator('[name=signature]')).toHaveValue(/^data:image\/jpeg/);
  await page.getByRole('button', { name: 'Clear the signature' }).click();
  await expect(page.locator('[name=signature]')).toHaveValue('');

  const pad = page.getByRole('img', { name: 'Signature' });
  await pad.dragTo(pad, { sourcePosition: { x: 20, y: 70 }, targetPosition: { x: 200, y: 20 } });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('status')).toContainText('Saved');

  await page.getByRole('link', { name: 'Receipts' }).first().click();
  await page.getByRole('link', { name: 'Check and issue' }).click();
  await page.getByRole('button', { name: 'Issue and send 1 receipt' }).click();
  const [{ content }] = (await server.mail.take(admin.email)).attachments;
  await expect(page.getByRole('link', { name: 'Print all' })).toBeVisible();

  const [{ signature }] = await server.rows('select signature from issuers order by id desc');
  expect(content.includes(Buffer.from(signature.split(',')[1], 'base64'))).toBe(true);
});
