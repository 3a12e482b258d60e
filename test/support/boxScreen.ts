import { expect } from '@playwright/test';
import { button, text } from './gestures';

export const coin = (page) => button(page, /^Set aside/);

/** The Box of a user who has not chosen their rest days, once it has been read from the server. */
export async function openBox(phone, user, options?) {
  const page = await phone({ as: user, path: '/box', ...options });
  await text(page, 'Rest on Shabbat and festivals?').waitFor();
  return page;
}

export async function boxHolds(page, total, streak) {
  await expect(page.getByRole('status', { name: 'in your box' })).toHaveText(total);
  const words = streak ? `${streak}-day streak` : 'A streak starts with one coin';
  await expect(text(page, words, { exact: true })).toBeVisible();
}
