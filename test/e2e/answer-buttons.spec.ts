import { SECOND } from '@asara/contract/rules/time';
import { expect, test } from '../support/browserTest';
import { button, text } from '../support/gestures';

test('a double tap on "Can\'t come" does not confirm', async ({ server, community, phone }) => {
  const service = await server.addService(community);
  const page = await phone({
    as: await server.addPerson(community),
    path: `/service/${service.id}`,
  });
  await button(page, "Can't come").hover();
  const tap = () => page.mouse.down().then(() => page.mouse.up());

  // The paused clock keeps the second tap within the double-tap interval.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5 * SECOND);
  await tap();
  await text(page, "You can't come").waitFor();
  await tap();
  await page.clock.resume();

  await button(page, 'Undo').hover();
  await expect(text(page, "You can't come")).toBeVisible();
});
