import { frameText } from '@asara/backend/manage/frame/text';
import { identityText } from '@asara/backend/manage/receipts/identityText';
import { receiptsText } from '@asara/backend/manage/receipts/text';
import { COMMUNITIES } from '../../dev/server/demo/cast';
import { browseAs } from '../support/management';

export async function runTour({ server, phone, language, see }) {
  const text = receiptsText[language];
  const thisYear = server.clock.now().getUTCFullYear();
  const home = `/manage/${COMMUNITIES.paris.id}/receipts`;
  const page = await browseAs(await phone(), server, 'admin@example.org', home, language);
  async function choose(role, name) {
    await Promise.all([
      page.waitForEvent('load'),
      page.getByRole(role, { name, exact: true }).first().click(),
    ]);
  }
  await see(page, 'year');

  await choose('link', 'David Lévy');
  await see(page, 'receipt', { fullPage: true });
  await page.getByLabel(text.receipt.reason).fill(text.receipt.address);
  const cancelled = page.url();
  await choose('button', text.receipt.cancel);
  await page.goto(cancelled);
  await see(page, 'cancelled');

  await page.goto(`${server.url}${home}/issue?year=${thisYear - 1}`);
  await see(page, 'held-back');

  // Holds the run at its start, where the progress bar can be seen.
  await server.context.transaction(async (tx) => {
    await tx.execute(`select pg_advisory_xact_lock(hashtextextended('dispatch_receipts', 0))`);
    await page.goto(`${server.url}${home}/issue?year=${thisYear}`);
    await see(page, 'preview');
    await page.locator('main button').click();
    await page.getByRole('progressbar').scrollIntoViewIfNeeded();
    await see(page, 'progress');
    await choose('link', text.identity);
  });

  await see(page, 'identity', { fullPage: true });
  await page.getByRole('button', { name: identityText[language].clear }).click();
  await choose('button', frameText[language].save);
  await see(page, 'identity-refused', { fullPage: true });
}
