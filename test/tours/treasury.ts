import { frameText } from '@asara/backend/manage/frame/text';
import { bankText } from '@asara/backend/manage/money/bank/text';
import { giftText } from '@asara/backend/manage/money/gifts/text';
import { pledgeText } from '@asara/backend/manage/money/pledges/text';
import { moneyText } from '@asara/backend/manage/money/text';
import { COMMUNITIES } from '../../dev/server/demo/cast';
import { browseAs } from '../support/management';

export async function runTour({ server, phone, language, see }) {
  const [text, pledges, gifts] = [moneyText, pledgeText, giftText].map((all) => all[language]);
  const basePath = `/manage/${COMMUNITIES.paris.id}/money`;
  const page = await browseAs(await phone(), server, 'admin@example.org', basePath, language);
  const main = page.getByRole('main');
  const capturePage = (name) => see(page, name, { fullPage: true });
  const openPath = (path) => page.goto(`${server.url}${basePath}${path}`);
  const clickAndLoad = (locator) =>
    Promise.all([page.waitForEvent('load'), locator.first().click()]);
  const clickByRole = (role, name) => clickAndLoad(main.getByRole(role, { name, exact: true }));
  const getRow = (rowNumber) =>
    main.getByRole('group', { name: pledges.line(rowNumber), exact: true });

  await clickByRole('link', String(server.clock.now().getUTCFullYear() - 1));
  await capturePage('summary');
  await clickByRole('link', text.seeAll);
  await see(page, 'gifts');

  await openPath('/pledges/new');
  await getRow(1).getByRole('combobox', { name: text.person }).fill('da');
  await page.getByRole('option', { name: 'David Lévy' }).waitFor();
  await capturePage('pledge-suggestions');
  await page.getByRole('option', { name: 'David Lévy' }).click();
  await getRow(1).getByLabel(text.amount).fill('101');
  await getRow(1).getByLabel(pledges.occasion).fill('Maftir');
  await getRow(2).getByRole('combobox', { name: text.person }).fill('Benichou');
  await getRow(2).getByLabel(text.amount).fill('26');
  await clickByRole('button', pledges.submit);
  await page.getByRole('radio', { name: text.picker.addVisitor }).check();
  await capturePage('pledge-errors');
  await clickByRole('button', pledges.submit);
  await see(page, 'pledges');
  await clickByRole('link', 'David Lévy');
  await main.getByText(pledges.cancel).click();
  await capturePage('pledge');

  await clickByRole('link', text.recordPayment);
  await page.getByLabel(text.amount).fill('200');
  await capturePage('payment');
  await clickByRole('button', frameText[language].save);
  await capturePage('statement');
  await clickAndLoad(page.getByRole('table', { name: gifts.title }).getByRole('link'));
  await capturePage('gift');
  await page.getByLabel(gifts.detail.reason).fill('Chèque impayé');
  await clickAndLoad(main.getByRole('button').last());
  await capturePage('gift-reversed');
  await clickByRole('link', 'David Lévy');
  await clickByRole('link', text.profile);
  await capturePage('person-panel');

  await openPath('/transfers');
  await see(page, 'transfers');
  await clickAndLoad(page.getByRole('table').getByRole('link'));
  await capturePage('transfer');
  await openPath('/transfers?view=dropped');
  await see(page, 'transfers-empty');
  await openPath('/payment');
  await see(page, 'payer');
  await openPath('/bank-account');
  await main.getByText(bankText[language].remove).click();
  await capturePage('bank-account');
}
