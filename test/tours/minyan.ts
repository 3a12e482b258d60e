import { button, goOffline, openTab, text } from '../support/gestures';

export async function runTour({ phone, see, t }) {
  const member = await phone({ as: 'member@example.org' });
  await text(member, t('minyan.beTheTenth')).waitFor();
  await see(member, 'home');

  await openTab(member, t('common.tabs.minyan'));
  await member.getByRole('group').first().waitFor();
  await see(member, 'list');

  await goOffline(member);
  await button(member, t('minyan.answers.confirmed')).first().click();
  await text(member, t('minyan.waiting')).waitFor();
  await see(member, 'list-offline');

  const admin = await phone({ as: 'admin@example.org' });
  await button(admin, t('minyan.answers.confirmed')).click();
  await text(admin, t('minyan.mine.confirmed')).waitFor();
  await see(admin, 'home-secured');

  await admin.getByRole('link').first().click();
  await text(admin, t('minyan.groups.confirmed')).waitFor();
  await see(admin, 'service-official');
}
