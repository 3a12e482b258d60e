import { button, openTab, text } from '../support/gestures';
import { callOut, denyNotifications, notification, reachablePhone } from '../support/notices';

export async function runTour({ server, phone, see, t, language }) {
  const member = await reachablePhone(phone, { as: 'member@example.org' });
  for (const script of ['callOut', 'pledge']) {
    await server.stranger.post(`${server.panelUrl}/push/${script}`);
    await notification(member).waitFor();
    await see(member, script.toLowerCase());
    await button(notification(member), 'Dismiss').click();
  }

  const page = await reachablePhone(phone, { as: 'admin@example.org', before: denyNotifications });
  await text(page, t('notices.denied')).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await see(page, 'denied');
  await openTab(page, t('common.tabs.settings'));
  await text(page, t('notices.callOuts.on'))
    .first()
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await see(page, 'settings');

  const community = await server.addCommunity({ name: 'Beth Yaacov', language });
  const { email } = await server.addPerson(community, { name: 'Noam Arbel' });
  await callOut(server, community, { confirmed: 7 });
  const { links, html } = await server.mail.take(email);
  await member.goto(links[0]);
  await see(member, 'answer-page');
  await button(member, t('minyan.answers.confirmed')).click();
  await text(member, t('minyan.mine.confirmed')).waitFor();
  await see(member, 'answered-page');
  await member.goto(links.at(-1));
  await see(member, 'turn-off-page');
  await member.goto('about:blank');
  await member.setContent(html);
  await see(member, 'mail');
}
