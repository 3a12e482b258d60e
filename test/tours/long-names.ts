import { COMMUNITIES } from '../../dev/server/demo/cast';
import { button, openTab, text } from '../support/gestures';

const COMMUNITY_NAME = 'Association Consistoriale Israélite de Boulogne-Billancourt';
const PERSON_NAME = 'Élie Mordekhaï Tamir-Bensoussan';
const EMAIL = 'elie.mordekhai.tamir-bensoussan@example.org';
const SERVICE_NAME = 'Selihot de la veille de Kippour';
const LOCATION = 'Oratoire du premier étage, entrée par la rue des Abondances';

/** The seven tabs of an admin, with names that do not fit on one line. */
export async function runTour({ server, phone, see, t }) {
  const community = await server.addCommunity({ name: COMMUNITY_NAME });
  const person = { name: PERSON_NAME, email: EMAIL };
  await server.addPerson(community, { ...person, roles: ['member', 'admin'] });
  await server.addPerson(COMMUNITIES.paris, { ...person, createdAt: server.clock.now() });
  await server.addService(community, {
    type: 'other',
    name: SERVICE_NAME,
    location: LOCATION,
    confirmed: 3,
  });
  const page = await phone({ as: EMAIL });
  const expectedTextByTab = {
    index: SERVICE_NAME,
    minyan: SERVICE_NAME,
    box: t('box.tapTheCoin'),
    giving: COMMUNITY_NAME,
    calendar: SERVICE_NAME,
    settings: EMAIL,
    admin: SERVICE_NAME,
  };
  for (const [tab, expectedText] of Object.entries(expectedTextByTab)) {
    await openTab(page, t(`common.tabs.${tab}`));
    await text(page, expectedText)
      .first()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await see(page, tab);
  }

  await button(page, t('admin.edit')).click();
  await button(page, t('common.save')).waitFor();
  await see(page, 'edit-service');
}
