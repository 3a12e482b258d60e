import { openBox } from './boxScreen';
import { test as base } from './browserTest';
import { button, sheet } from './gestures';
import { addDonor } from './giving';

export const submit = (page) => button(page, /^Give €/);
export const payInSheet = (page) => button(sheet(page), /^Pay/).click();

export async function openGive(phone, donor) {
  const page = await openBox(phone, donor);
  await button(page, 'Give the box').click();
  return page;
}

export async function typeAmount(page, typed) {
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('textbox', { name: 'Amount in euros' }).fill(typed);
}

export const test = base.extend({
  donor: async ({ server, community }, provide) => provide(await addDonor(server, community)),
});
