import { button, chip, openTab, sheet, text } from '../support/gestures';

export async function tour({ server, phone, see, t }) {
  const page = await phone();
  const ask = async (email) => {
    await page.getByRole('textbox').fill(email);
    await button(page, t('account.sendCode')).click();
  };
  await text(page, t('account.tagline')).waitFor();
  await see(page, 'welcome');

  await ask('nobody@example.org');
  await page.getByRole('alert').waitFor();
  await see(page, 'unknown-email');

  await ask('member@example.org');
  const { code, html, links } = await server.mail.take('member@example.org');
  const codeField = page.getByRole('textbox', { name: t('account.code.label') });
  await codeField.fill(code.slice(0, 4));
  await see(page, 'code');

  const browserTab = await page.context().newPage();
  await browserTab.setContent(html);
  await see(browserTab, 'mail');
  await browserTab.goto(links[0]);
  await see(browserTab, 'link-page');
  await browserTab.close();

  await codeField.fill(code);
  await chip(page, 'Beth Shalom').waitFor();
  await openTab(page, t('common.tabs.settings'));
  await button(page, t('account.add.title')).waitFor();
  await see(page, 'settings');

  await button(page, t('settings.theme')).click();
  await sheet(page).waitFor();
  await see(page, 'theme-sheet');
  await sheet(page).getByRole('radio', { checked: true }).click();

  await button(page, t('account.add.title')).click();
  await page.getByRole('textbox').waitFor();
  await see(page, 'add-community');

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
}
