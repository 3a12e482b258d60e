import { createWorkbook } from '@asara/backend/roster/__tests__/workbook';
import { COMMUNITIES } from '../../dev/server/demo/cast';
import { button, goOffline, holdReplies, openTab, text } from '../support/gestures';

const ADMIN = 'admin@example.org';
const LIST = `Membres 2027

Nom;Prénom;Courriel;Téléphone;Place;Décédé
ARBEL;Noam;famille.arbel@example.org;01 99 00 00 01;A4
ARBEL;Léa;famille.arbel@example.org;;B2
LÉVY;David;member@example.org;01 99 00 00 02;A1
MALKA;Esther;donor@example.org
TAMIR-BENSOUSSAN;Élie Mordekhaï;elie.tamir@example
KATZ;Dov;;;;oui`;

async function inTheApp({ phone, see, t }) {
  const page = await phone({ as: ADMIN });
  await openTab(page, t('common.tabs.admin'));
  const release = await holdReplies(page, '**/management-ticket');
  await button(page, t('manage.title')).click();
  await page.getByRole('progressbar', { name: t('manage.opening') }).waitFor();
  await see(page, 'app-loading');

  release();
  await page.getByRole('progressbar', { name: t('manage.opening') }).waitFor({ state: 'hidden' });
  await see(page, 'app');

  await button(page, t('common.close')).click();
  await goOffline(page);
  await button(page, t('manage.title')).click();
  await text(page, t('manage.offline.title')).waitFor();
  await see(page, 'app-offline');
}

async function inABrowser({ server, phone, see }) {
  const page = await phone({ path: `${server.url}/manage` });
  async function show(name) {
    await page.waitForLoadState();
    await see(page, name, { fullPage: true });
  }
  async function visit(path, name) {
    await page.goto(`${server.url}/manage/${COMMUNITIES.paris.id}${path}`);
    await show(name);
  }
  async function press(selector, name) {
    await Promise.all([page.waitForEvent('load'), page.locator(selector).first().click()]);
    await show(name);
  }
  const send = (name) => press('main .form button', name);

  await show('sign-in');
  await page.fill('[name=email]', ADMIN);
  await send('code');
  await page.goto((await server.mail.take(ADMIN)).links[0]);
  await show('link');
  await send('choose');
  await press(`[href$="${COMMUNITIES.antwerp.id}"]`, 'setup');

  await visit('', 'overview');
  await visit('/week', 'week');
  await visit('/community', 'community');
  await visit('/people/new', 'person-new');
  await visit('/people/import', 'import');
  const buffer = createWorkbook({
    Membres: LIST.split('\n').map((line) => line.split(';')),
    Donateurs: [['Nom'], ['Esther Malka']],
  });
  const file = { name: 'membres.xlsx', mimeType: 'application/octet-stream', buffer };
  await page.setInputFiles('[name=file]', file);
  await send('preview');
  await page.click('summary');
  await show('columns');
  await press('.pinned button', 'people');

  await press('a:text("Léa Arbel")', 'person');
  await press('[href$="/edit"]', 'person-edit');
  await page.fill('[name=email]', 'lea@');
  await send('person-error');
  await page.click('.back');
  await page.waitForLoadState();
  await press('[href$="/remove"]', 'person-remove');
  await visit('/people?search=nobody', 'people-none');
  await visit('/log', 'log');
  await visit('/people/12', 'not-found');
  await visit('/nowhere', 'unknown-route');
  await server.rows('alter table audit_log rename to renamed_log');
  await visit('/log', 'server-error');
  await server.rows('alter table renamed_log rename to audit_log');
}

export async function runTour(guide) {
  await inABrowser(guide);
  await inTheApp(guide);
}
