import { openTab, text } from '../support/gestures';

const SERVICES_URL = /\/communities\/[^/]+\/services/;

/** The loading, error and empty states of a community that has no data yet. */
export async function runTour({ server, phone, see, t }) {
  const community = await server.addCommunity({ name: 'Beth Yaacov' });
  const admin = await server.addPerson(community, { roles: ['member', 'admin'] });
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  const page = await phone({
    as: admin,
    before: (newPage) => newPage.route(SERVICES_URL, (route) => failure.then(() => route.abort())),
  });
  await page.getByRole('tab').first().waitFor();
  await see(page, 'loading');

  failRequests();
  await text(page, t('common.couldNotLoad')).waitFor();
  await see(page, 'error');

  await page.unroute(SERVICES_URL);
  await page.reload();
  for (const [tab, key] of [
    ['index', 'minyan.empty'],
    ['minyan', 'minyan.empty'],
    ['giving', 'giving.donations.empty'],
    ['admin', 'admin.emptyHint'],
  ]) {
    await openTab(page, t(`common.tabs.${tab}`));
    await text(page, t(key)).waitFor();
    await see(page, `empty-${tab}`);
  }
}
