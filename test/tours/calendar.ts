import { button, chip, goOffline, openTab, text } from '../support/gestures';

const HELSINKI = {
  name: 'Or Hatsafon',
  city: 'Helsinki',
  timezone: 'Europe/Helsinki',
  latitude: 60.1699,
  longitude: 24.9384,
};

export async function runTour({ server, phone, see, t }) {
  const email = 'member@example.org';
  await server.addPerson(await server.addCommunity(HELSINKI), {
    email,
    createdAt: server.clock.now(),
  });
  const page = await phone({ as: email });
  const choose = (dayOfMonth) => button(page, new RegExp(`^[a-z]+ ${dayOfMonth} `, 'i')).click();
  const turn = async (months) => {
    for (let turned = 0; turned < months; turned++)
      await button(page, t('calendar.nextMonth')).click();
  };
  async function seeWith(key, name) {
    await text(page, t('common.loading'), { exact: true }).first().waitFor({ state: 'hidden' });
    await text(page, t(key)).first().scrollIntoViewIfNeeded();
    await see(page, name);
  }

  await seeWith('calendar.tefillin.from', 'home-tile');
  await openTab(page, t('common.tabs.calendar'));
  await button(page, t('calendar.hasServices')).first().waitFor();
  await see(page, 'month');

  await choose(15);
  await seeWith('calendar.times.nightfall', 'friday');
  await choose(23);
  await seeWith('calendar.times.shabbatEnds', 'shabbat');

  await choose(28);
  await seeWith('calendar.unfilledHint', 'unfilled-day');

  await turn(3);
  await choose(22);
  await seeWith('calendar.tefillin.notes.yomTov', 'festival');

  await chip(page, HELSINKI.name).click();
  await turn(2);
  await choose(19);
  await seeWith('calendar.bases.solarMidnight', 'far-north');

  await chip(page, 'Etz Haim').click();
  await page.getByRole('button', { name: t('common.today'), exact: true }).click();
  await seeWith('calendar.locationHint', 'no-location');

  await chip(page, 'Beth Shalom').click();
  await goOffline(page);
  await seeWith('calendar.cached', 'offline');
  await turn(9);
  await seeWith('calendar.timesNotLoaded', 'offline-far-ahead');
}
