import { MINUTE } from '@asara/contract/rules/time';
import { expect, test } from '../../support/browserTest';
import { chip, openTab, passTime } from '../../support/gestures';
import {
  leaveApp,
  ownerPrompt,
  passPrompt,
  returnToApp,
  turnLockOn,
  watchForWords,
  wordsSeen,
} from '../../support/lockGestures';

test('check 11: biometric lock', async ({ server, community, phone }) => {
  await server.addService(community);
  const person = await server.addPerson(community);
  const page = await phone({ as: person });
  await turnLockOn(page);
  await openTab(page, 'Home');

  await leaveApp(page);
  await page.evaluate(watchForWords, ['Beth Shalom', 'Mincha', person.name, person.email]);
  await passTime(6 * MINUTE, server, page);
  await returnToApp(page);

  await expect(ownerPrompt(page)).toHaveAccessibleName('Unlock Asara');
  expect(await wordsSeen(page)).toEqual([]);

  await passPrompt(page);
  await expect(chip(page, 'Beth Shalom')).toBeVisible();
  expect(await wordsSeen(page)).toContain('Beth Shalom');
});
