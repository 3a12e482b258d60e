import { button, openTab, text } from '../support/gestures';
import { leaveApp, ownerPrompt, passPrompt, returnToApp } from '../support/lockGestures';

export async function runTour({ server, phone, see, t }) {
  const page = await phone({ as: 'member@example.org' });
  const lockSwitch = page.getByRole('switch', { name: t('lock.settings.switch') });
  const seeSetting = async (about, name) => {
    await text(page, t(about)).evaluate((node) => node.scrollIntoView({ block: 'center' }));
    await see(page, name);
  };
  await openTab(page, t('common.tabs.settings'));
  server.bus.publish('setOwnerCheck', { check: 'passcode' });
  await seeSetting('lock.settings.unavailable', 'unavailable');

  server.bus.publish('setOwnerCheck', { check: 'biometrics' });
  await lockSwitch.click();
  await passPrompt(page);
  await seeSetting('lock.settings.about', 'on');

  await leaveApp(page);
  await see(page, 'cover');
  await returnToApp(page);

  server.bus.publish('leaveApp', { minutes: 6 });
  await ownerPrompt(page).waitFor();
  await see(page, 'prompt');
  await button(ownerPrompt(page), t('common.cancel')).click();
  await see(page, 'locked');

  server.bus.publish('setOwnerCheck', { check: 'none' });
  await button(page, t('lock.byEmail')).waitFor();
  await see(page, 'no-passcode');
}
