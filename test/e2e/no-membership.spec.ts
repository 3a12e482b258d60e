import { expect, test as base } from '../support/browserTest';
import { askForCode, button, chip, enterByCode, sheet, text } from '../support/gestures';

const OLD_EMAIL = 'old@example.org';
const NEW_EMAIL = 'new@example.org';

const test = base.extend({
  /** A user with €1.80 in the box, whose only community has changed the email on its roster. */
  page: async ({ server, community, phone }, provide) => {
    const user = await server.addUser(community, { email: OLD_EMAIL });
    await user.post('/box/entries', [{ id: 'coin', date: '2027-01-11', amountCents: 180 }]);
    const page = await phone({
      as: user,
      before: () => server.rows('update people set email = $1', [NEW_EMAIL]),
    });
    await expect(text(page, 'no longer belongs to a community')).toBeVisible();
    await provide(page);
  },
});

test('entering the new email on Welcome keeps the box', async ({ server, page }) => {
  await enterByCode(page, server, NEW_EMAIL);
  await expect(chip(page, 'Beth Shalom')).toBeVisible();
  await expect(text(page, '€1.80')).toBeVisible();
});

test('entering the old email says that no community knows it', async ({ page }) => {
  await askForCode(page, OLD_EMAIL);
  await expect(text(page, "This address isn't registered with any community yet")).toBeVisible();
});

test('signing out warns that the box becomes inaccessible', async ({ page }) => {
  await button(page, 'Sign out').click();
  await expect(sheet(page)).toContainText('You cannot sign in again, or open your charity box');
});

test('after signing out, the next user gets an empty box', async ({ server, page }) => {
  await button(page, 'Sign out').click();
  await button(sheet(page), 'Sign out').click();
  await expect(text(page, 'No password. No ads.')).toBeVisible();
  await enterByCode(page, server, NEW_EMAIL);
  await expect(text(page, '€0.00')).toBeVisible();
});
