import { HOUR, MINUTE } from '@asara/contract/rules/time';
import { expect, test } from '../support/browserTest';
import { button, chip, goOffline, goOnline, openTab, passTime, text } from '../support/gestures';

const HELSINKI = {
  city: 'Helsinki',
  timezone: 'Europe/Helsinki',
  latitude: 60.1699,
  longitude: 24.9384,
};
const MARSEILLE = { name: 'Ohel Sarah', latitude: 43.2965, longitude: 5.3698 };

const link = (page, name) => page.getByRole('link', { name });

test('a phone in New York shows Paris times, across the change of clocks', async ({
  server,
  community,
  phone,
}) => {
  server.clock.set('2027-03-26T01:00:00Z');
  const page = await phone({
    as: await server.addPerson(community),
    timezoneId: 'America/New_York',
  });
  await expect(link(page, 'Tefillin from')).toContainText(/05:39.*Paris time/);

  await openTab(page, 'Calendar');
  await expect(text(page, 'Friday 26 March · 17 Adar II')).toBeVisible();
  await expect(text(page, 'Candle lighting')).toBeVisible();
  await button(page, 'Sunday 28 March').click();
  await expect(text(page, '06:35')).toBeVisible();
  await expect(text(page, 'below the horizon · Paris time')).toBeVisible();

  await openTab(page, 'Home');
  await link(page, 'Tefillin from').click();
  await expect(text(page, 'Friday 26 March · 17 Adar II')).toBeVisible();
});

test('midsummer in Helsinki has no tefillin time, and says why', async ({ server, phone }) => {
  server.clock.set('2027-06-21T06:00:00Z');
  const page = await phone({ as: await server.addPerson(await server.addCommunity(HELSINKI)) });
  await link(page, 'No such time today').click();

  await expect(text(page, 'No tefillin time on this day')).toBeVisible();
  await expect(text(page, 'Sunrise 03:54')).toBeVisible();
  await expect(
    text(page, 'does not cross 11° below the horizon here. Ask your rabbi.'),
  ).toBeVisible();
  await expect(text(page, 'Location not set')).toBeHidden();
});

test('without coordinates there are still dates, festivals and services', async ({
  server,
  phone,
}) => {
  const community = await server.addCommunity({ latitude: null, longitude: null });
  await server.addService(community, { startsAt: new Date('2027-01-23T16:00:00Z') });
  const page = await phone({ as: await server.addPerson(community) });
  await link(page, 'Location not set.').click();

  await button(page, 'Saturday 23 January, 15 Shevat, Shabbat, Tu BiShvat, with services').click();
  await expect(text(page, 'Location not set.')).toBeVisible();
  await expect(text(page, 'Parashat Beshalach')).toBeVisible();
  await expect(link(page, 'Mincha')).toContainText('17:00');
});

test('60 days are there offline for a community that was never opened', async ({
  server,
  community,
  phone,
}) => {
  server.clock.set('2027-01-22T10:00:00Z');
  const { email } = await server.addPerson(community);
  const marseille = await server.addCommunity(MARSEILLE);
  await server.addPerson(marseille, { email });
  let march;
  const page = await phone({
    as: email,
    before(opening) {
      march = opening.waitForResponse(new RegExp(`${marseille.id}/zmanim/range\\?from=2027-03`));
    },
  });
  await (await march).finished();
  await openTab(page, 'Calendar');
  await expect(text(page, 'No services on this day.')).toBeVisible();
  await goOffline(page);

  await chip(page, 'Ohel Sarah').click();
  await button(page, 'Next month').click();
  await button(page, 'Next month').click();
  await button(page, 'Tuesday 23 March, 14 Adar II, Purim').click();
  await expect(text(page, '05:41')).toBeVisible();
  await expect(text(page, 'cached')).toBeVisible();

  await button(page, 'Next month').click();
  await button(page, 'Friday 23 April, 16 Nisan, Pesach').click();
  await expect(text(page, 'The times could not be loaded.')).toBeVisible();
  await expect(text(page, 'No services on this day.')).toBeHidden();
  await goOnline(page);
  await expect(text(page, '05:44')).toBeVisible();
  await expect(text(page, 'Tefillin are not worn on a festival.')).toBeVisible();
});

test('a change of custom or coordinates replaces the cached times', async ({
  server,
  community,
  phone,
}) => {
  server.clock.set('2027-03-23T10:00:00Z');
  const page = await phone({ as: await server.addPerson(community) });
  await expect(link(page, 'Tefillin from')).toContainText('05:46');

  const changes = [
    ['tefillin_degrees = 10.2', '05:51'],
    [`latitude = ${MARSEILLE.latitude}, longitude = ${MARSEILLE.longitude}`, '05:46'],
  ];
  for (const [change, time] of changes) {
    await server.rows(`update communities set ${change}`);
    await expect(async () => {
      await passTime(MINUTE, server, page);
      await expect(link(page, 'Tefillin from')).toContainText(time, { timeout: 3000 });
    }).toPass();
  }
});

test('Home moves on to the next day at midnight', async ({ server, community, phone }) => {
  server.clock.set('2027-04-30T21:45:00Z');
  const page = await phone({ as: await server.addPerson(community) });
  await expect(link(page, 'Tefillin from')).toContainText('Sunrise');
  await goOffline(page);

  await passTime(HOUR / 2, server, page);
  await expect(link(page, 'Tefillin from')).toContainText('Not worn on Shabbat');
});

test('services show in past months, and follow an answer', async ({ server, community, phone }) => {
  await server.addService(community, { confirmed: 3 });
  await server.addService(community, {
    type: 'maariv',
    startsAt: new Date('2026-11-30T23:15:00Z'),
  });
  const page = await phone({ as: await server.addPerson(community), path: '/calendar' });
  await expect(link(page, 'Mincha')).toContainText('3/10');
  await link(page, 'Mincha').click();
  await button(page, "I'll be there").click();
  await page.goBack();
  await expect(link(page, 'Mincha')).toContainText('4/10');

  await button(page, 'Previous month').click();
  await button(page, 'Tuesday 1 December, 21 Kislev, with services').click();
  await expect(link(page, 'Maariv')).toContainText('00:15 · Ended');
});

test('a swipe turns the month, and Today comes back', async ({ server, community, phone }) => {
  const page = await phone({ as: await server.addPerson(community), path: '/calendar' });
  await button(page, 'Friday 15 January').hover();
  const { x, y } = await button(page, 'Monday 11 January').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + 24, { steps: 8 });
  await page.mouse.up();
  await expect(text(page, 'Shevat – Adar I 5787')).toBeVisible();

  await button(page, /^Today$/).click();
  await expect(button(page, 'Tuesday 12 January')).toHaveAttribute('aria-pressed', 'true');
});

test('a reconnection does not download fresh times again', async ({ server, community, phone }) => {
  const page = await phone({ as: await server.addPerson(community) });
  await expect(link(page, 'Tefillin from')).toContainText(/\d\d:\d\d/);
  await goOffline(page);
  await server.addService(community, { confirmed: 7 });
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await goOnline(page);
  await expect(text(page, '3 more needed')).toBeVisible();
  expect(requestedUrls.filter((url) => url.includes('/zmanim/range?from=2027-01'))).toEqual([]);
});
