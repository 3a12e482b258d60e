import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/browserTest';
import {
  button,
  enterByCode,
  goOffline,
  goOnline,
  openTab,
  sheet,
  text,
} from '../support/gestures';
import { ADDRESS, setUpReceipts } from '../support/receipts';

test('a receipt is shared, kept for offline, and gone after sign-out', async ({
  server,
  community,
  phone,
}) => {
  const donor = await server.addUser(community, ADDRESS);
  const books = await setUpReceipts(server, community);
  await books.addGift(donor.person, 36_00);
  await books.issue();
  await books.addGift(donor.person, 64_00);
  const page = await phone({ as: donor, path: '/giving' });
  const tapShare = () => button(page, 'Share no. 2026-0001').click();
  const shared = async () => {
    const [file] = await Promise.all([page.waitForEvent('download'), tapShare()]);
    return readFile(await file.path(), 'latin1');
  };

  await button(page, /^Cheque.*€64/).click();
  await expect(text(page, 'Receipt pending')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Cheque.*€36/).click();
  await text(page, 'Thank you').waitFor();
  expect(await shared()).toMatch(/^%PDF-/);
  await button(page, 'Back').click();

  await goOffline(page);
  await expect(button(page, 'Receipt 2026')).toContainText('€36.00');
  expect(await shared()).toMatch(/^%PDF-/);
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await button(sheet(page), 'Sign out').click();

  await goOnline(page);
  await server.mail.take(donor.email);
  await enterByCode(page, server, donor.email);
  await openTab(page, 'Giving');
  await button(page, 'Receipt 2026').waitFor();
  await goOffline(page);
  await tapShare();
  await expect(text(page, 'Asara cannot be reached')).toBeVisible();
});
