import { expect, test } from '../support/browserTest';
import { button, text } from '../support/gestures';

test('opening a sheet dismisses the toast that would cover it', async ({
  server,
  community,
  phone,
}) => {
  const page = await phone({ as: await server.addPerson(community), path: '/settings' });
  await page.route('**/me/data', (route) => route.abort());
  await button(page, 'Download my data').click();
  const toast = text(page, 'Asara cannot be reached');
  await toast.waitFor();

  await button(page, 'Sign out').click();
  await button(page, 'Not now').waitFor();
  // A retrying assertion would also pass when the toast times out.
  expect(await toast.count()).toBe(0);
});
