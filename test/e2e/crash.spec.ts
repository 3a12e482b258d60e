import { expect, test as base } from '../support/browserTest';
import { button, chip, goOffline, text } from '../support/gestures';
import { openPhone } from '../support/webApp';

/** React throws when it renders a plain object as a child. */
const UNRENDERABLE = { unexpected: true };

const test = base.extend({
  service: async ({ server, community }, provide) => provide(await server.addService(community)),
  // The `phone` fixture fails on console errors, and React logs every render error.
  page: async ({ browser, webApp, server, community, service }, provide) => {
    const page = await openPhone(
      { browser, webApp, server },
      { as: await server.addPerson(community) },
    );
    await expect(text(page, service.location)).toBeVisible();
    await provide(page);
    await page.context().close();
  },
});

const getCrashHeading = (page) => page.getByRole('heading', { name: 'Something went wrong' });

function corruptResponses(page, pattern, corrupt) {
  return page.route(pattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: corrupt(await response.json()) });
  });
}

async function crashServiceDetail(page, service) {
  await corruptResponses(page, `**/services/${service.id}`, (detail) => ({
    ...detail,
    note: UNRENDERABLE,
  }));
  await page.getByRole('link', { name: 'Mincha' }).click();
  await expect(getCrashHeading(page)).toBeVisible();
}

test('a render error shows the crash screen, which leads back to Home', async ({
  page,
  service,
}) => {
  await crashServiceDetail(page, service);
  await button(page, 'Go to Home').click();
  await expect(chip(page, 'Beth Shalom')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('recovery while offline keeps the cached services', async ({ page, service }) => {
  await crashServiceDetail(page, service);
  await page.unrouteAll({ behavior: 'wait' });
  await goOffline(page);
  await button(page, 'Go to Home').click();
  await expect(chip(page, 'Beth Shalom')).toBeVisible();
  await expect(text(page, service.location)).toBeVisible();
});

test('recovery replaces a cached response that crashes Home', async ({ page }) => {
  await corruptResponses(page, '**/me/memberships', ([membership]) => [
    { ...membership, community: { ...membership.community, name: UNRENDERABLE } },
  ]);
  await page.reload();
  await expect(getCrashHeading(page)).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await button(page, 'Go to Home').click();
  await expect(chip(page, 'Beth Shalom')).toBeVisible();
});
