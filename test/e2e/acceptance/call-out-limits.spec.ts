import { MINUTE, SECOND } from '@asara/contract/rules/time';
import { expect, test } from '../../support/browserTest';
import { button, openTab, passTime, sheet, text } from '../../support/gestures';
import { notification, reachablePhone } from '../../support/notices';

test('check 6: call-out limits', async ({ server, community, phone }) => {
  await server.addService(community, { confirmed: 7 });
  const member = await reachablePhone(phone, { as: await server.addPerson(community) });
  const official = await phone({ as: await server.addPerson(community, { roles: ['official'] }) });

  await openTab(official, 'Minyan');
  await button(official, 'Manage minyan').click();
  await button(official, 'Send call-out').click();
  await sheet(official).getByRole('textbox').fill('Side door today.');
  const message = [
    '3 more for Mincha at 16:45',
    'Beth Shalom, Main hall. Can you come? Side door today.',
  ];
  for (const line of message) await expect(sheet(official)).toContainText(line);
  await button(sheet(official), 'Send to 1 member').dblclick();

  for (const line of message) await expect(notification(member)).toContainText(line);
  await expect(text(official, 'Reached 1 of 1')).toBeVisible();
  await button(notification(member), "I'll be there").click();
  await expect(text(official, '1 answered · 1 said yes')).toBeVisible();
  await expect(text(official, '8/10')).toBeVisible();

  const [{ sent_at: sentAt }] = await server.rows('select sent_at from call_outs');
  const waitUntil = (elapsed) => passTime(sentAt - server.clock.now() + elapsed, server, official);
  await waitUntil(5 * MINUTE);
  await expect(button(official, 'Again in 10 min')).toBeDisabled();
  await waitUntil(14 * MINUTE + 5 * SECOND);
  await expect(button(official, /^Again in \d+ s$/)).toBeDisabled();
  await waitUntil(15 * MINUTE);
  await expect(button(official, 'Send call-out')).toBeEnabled();
});
