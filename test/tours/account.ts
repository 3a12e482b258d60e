import { randomUUID } from 'node:crypto';
import { SHARED_SERVICE_PATH } from '@asara/contract/rules/callOuts';
import { button, chip, openTab, sheet, text } from '../support/gestures';

export async function runTour({ server, phone, see, t }) {
  const page = await phone();
  const requestCode = async (email) => {
    await page.getByRole('textbox').fill(email);
    await button(page, t('account.sendCode')).click();
  };
  await text(page, t('account.tagline')).waitFor();
  await see(page, 'welcome');

  await requestCode('nobody@example.org');
  await page.getByRole('alert').waitFor();
  await see(page, 'unknown-email');

  await requestCode('member@example.org');
  const { code, html, links } = await server.mail.take('member@example.org');
  const codeField = page.getByRole('textbox', { name: t('account.code.label') });
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await text(page, t('account.errors.wrong_code', { count: 4 })).waitFor();
  await see(page, 'wrong-code');
  await page.reload();
  await codeField.fill(code.slice(0, 4));
  await see(page, 'code');

  const browserTab = await page.context().newPage();
  await browserTab.setContent(html);
  await see(browserTab, 'mail');
  await browserTab.goto(links[0]);
  await see(browserTab, 'link-page');
  await browserTab.goto(`${server.url}${SHARED_SERVICE_PATH}/${randomUUID()}`);
  await see(browserTab, 'shared-service-page');
  await browserTab.close();

  await codeField.fill(code);
  await chip(page, 'Beth Shalom').waitFor();
  await openTab(page, t('common.tabs.settings'));
  await button(page, t('settings.theme')).waitFor();
  await see(page, 'settings');

  await button(page, t('settings.theme')).click();
  await sheet(page).waitFor();
  await see(page, 'theme-sheet');
  await sheet(page).getByRole('radio', { checked: true }).click();

  for (const [key, screen] of [
    ['settings.signOut.action', 'sign-out-sheet'],
    ['privacy.deleteLocal.action', 'delete-local-sheet'],
  ]) {
    await button(page, t(key)).click();
    await sheet(page).waitFor();
    await see(page, screen);
    await button(sheet(page), t('common.notNow')).click();
    await sheet(page).waitFor({ state: 'hidden' });
  }

  await button(page, t('account.add.title')).click();
  await page.getByRole('textbox').waitFor();
  await see(page, 'add-community');

  await server.signIn('official@example.org');
  await requestCode('official@example.org');
  await codeField.fill((await server.mail.take('official@example.org')).code);
  await sheet(page).waitFor();
  await see(page, 'join-sheet');

  await page.goto('/privacy');
  await text(page, t('privacy.lead')).waitFor();
  await see(page, 'privacy');

  await page.goto('/delete-account');
  await text(page, 'Beth Shalom').waitFor();
  await see(page, 'delete');

  await page.goto('/sign-in?email=donor@example.org&code=from-someone-else');
  await text(page, t('account.link.failed')).waitFor();
  await see(page, 'link-refused');

  await page.goto('/nowhere');
  await text(page, t('common.notFound.title')).waitFor();
  await see(page, 'not-found');

  await server.rows('delete from sessions');
  await page.goto('/');
  await text(page, t('account.expired.about')).waitFor();
  await see(page, 'expired');

  const removedPage = await phone({ as: 'donor@example.org' });
  await server.rows("update people set removed_at = now() where email = 'donor@example.org'");
  await removedPage.reload();
  await text(removedPage, t('account.enterNewAddress')).waitFor();
  await see(removedPage, 'no-community');
}
