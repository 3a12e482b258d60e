import { expect, test } from '../../support/browserTest';
import { button, goOffline, goOnline, openTab, text } from '../../support/gestures';

test('check 12: tefillin time', async ({ server, community, phone }) => {
  const page = await phone({ as: await server.addPerson(community) });
  async function openChosenDay() {
    await openTab(page, 'Calendar');
    await button(page, 'Next month').click();
    await button(page, 'Sunday 21 February').click();
    await expect(text(page, '06:46')).toBeVisible();
  }
  await openChosenDay();
  await expect(text(page, 'sun 11° below the horizon')).toBeVisible();
  await expect(text(page, 'cached')).toBeHidden();

  await goOffline(page);
  await expect(text(page, 'cached')).toBeVisible();
  await page.reload();
  await openChosenDay();
  await expect(text(page, 'cached')).toBeVisible();

  await goOnline(page);
  await expect(text(page, 'cached')).toBeHidden();
});
