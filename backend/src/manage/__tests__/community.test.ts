import { expect } from 'vitest';
import { manageAs, PARIS_SETTINGS } from '@/test/support/management';
import { test } from './managementTest';

const pageCount = ({ bytes }) => bytes.toString('latin1').match(/\/Type \/Page\b/g).length;

test('a new community is shown its steps until they are done', async ({
  server,
  community,
  pages,
}) => {
  await server.rows('update communities set latitude = null, longitude = null');
  const steps =
    /Add your members|Say where the community is|Create the first service|Name an official/g;
  expect((await pages.get('')).text.match(steps)).toHaveLength(4);

  await pages.import('Name;Roles\nNoam;official');
  await pages.post('/community', PARIS_SETTINGS);
  await server.addService(community);
  expect((await pages.get('')).text.match(steps)).toBeNull();
});

test("the overview counts held services by the community's own weekdays", async ({
  server,
  community,
  pages,
}) => {
  const add = (startsAt, fields) =>
    server.addService(community, { startsAt: new Date(startsAt), ...fields });
  await add('2027-01-03T23:30Z', { confirmed: 10 });
  await add('2027-01-11T15:00Z', { confirmed: 9 });
  await add('2027-01-10T15:00Z', { status: 'cancelled' });
  await add('2027-01-12T15:00Z', {});
  await add('2026-10-05T15:00Z', {});
  const { text } = await pages.get('');
  expect(text).toContain('Members 19');
  expect(text).toContain('Reached ten 50% 1 of 2 services');
  expect(text).toContain('Mincha Sun – Mon 1/2 Tue –');
});

test('the week runs from Sunday to Shabbat, with its counts', async ({
  server,
  community,
  pages,
}) => {
  await server.addService(community, { confirmed: 7 });
  await server.addService(community, {
    type: 'maariv',
    startsAt: new Date('2027-01-16T23:10Z'),
    status: 'cancelled',
  });
  const { text } = await pages.get('/week');
  expect(text).toContain('From 10 January to 16 January 2027');
  expect(text).toContain('Tuesday Today 12 January 16:45 Mincha Main hall 7/10');
  expect(text).not.toContain('Maariv');
  expect((await pages.get('/week?date=2027-01-20')).text).toContain(
    '17 January 00:10 Maariv Main hall Cancelled',
  );
});

test('the timetable is one page, however full the week and long the names', async ({
  server,
  community,
  pages,
}) => {
  await server.rows('update communities set name = $1', ['Communauté בית שלום '.repeat(6)]);
  const sheets = [];
  for (let perDay = 0; perDay <= 20; perDay++) {
    if ([0, 3, 8, 20].includes(perDay))
      sheets.push(pageCount(await pages.get('/week/timetable.pdf')));
    for (let day = 10; day <= 16; day++) {
      const startsAt = new Date(Date.UTC(2027, 0, day, perDay));
      await server.addService(community, {
        startsAt,
        type: 'other',
        name: 'Étude du soir '.repeat(4),
        location: 'Grande salle '.repeat(9),
      });
    }
  }
  expect(sheets).toEqual([1, 1, 1, 1]);
});

test("saved settings reach the app and the log, and show today's times", async ({
  server,
  admin,
  pages,
}) => {
  await pages.post('/community', {
    ...PARIS_SETTINGS,
    name: 'Ohel Sarah',
    latitude: ' 48,8566',
    candleLightingMinutes: '40',
    inIsrael: 'on',
  });
  expect((await admin.get('/me/memberships')).body[0].community).toMatchObject({
    name: 'Ohel Sarah',
    latitude: 48.8566,
    candleLightingMinutes: 40,
    inIsrael: true,
  });
  expect((await pages.get('/log')).text).toContain(
    'Name: Beth Shalom → Ohel Sarah · In Israel: No → Yes',
  );
  server.clock.set('2027-03-26T10:00Z');
  expect((await pages.get('/community')).text).toContain('Tefillin from 05:39');
});

test('swapped coordinates are pointed out, and wrong settings are kept for correction', async ({
  pages,
}) => {
  const save = (fields) => pages.post('/community', { ...PARIS_SETTINGS, ...fields });
  expect((await save({ latitude: '2.3522', longitude: '48.8566' })).text).toContain('not swapped');
  expect((await save({ longitude: '' })).text).toContain('Give both latitude and longitude');
  expect((await save({ latitude: 'north' })).text).toContain('Type a number.');
  expect((await save({ timezone: 'CET' })).status).toBe(400);
  const { text, html } = await save({ latitude: '91', city: 'Nice' });
  expect(text).toContain('This can be at most 90.');
  expect(html).toContain('value="Nice"');
});

test('Shabbat is labelled with its portion', async ({ server, community, pages }) => {
  await server.addService(community);
  expect((await pages.get('/week')).text).toContain('Shabbat 16 January · Parashat Bo');
});

test('a festival is labelled with its name', async ({ server, community, pages }) => {
  await server.addService(community, { startsAt: new Date('2027-04-20T17:00Z') });
  expect((await pages.get('/week?date=2027-04-22')).text).toContain('Thursday 22 April · Pesach');
});

test("a festival's second night shows candle lighting as an earliest time", async ({
  server,
  community,
  pages,
}) => {
  await server.addService(community, { startsAt: new Date('2027-04-20T17:00Z') });
  const { text } = await pages.get('/week?date=2027-04-22');
  expect(text.match(/Candle lighting|Candles after|Ends/g)).toEqual([
    'Candle lighting',
    'Candles after',
    'Candle lighting',
    'Ends',
  ]);
});

test.for([
  [[3, 3, 3, 3, 3, 6, 6]],
  [[1, 1, 1, 1, 1, 1, 9]],
  [[1, 1, 1, 1, 1, 8, 16]],
  [[18, 18, 18, 18, 18, 20, 20]],
])(
  "a festival week's timetable is one page with %j services a day",
  async ([serviceCounts], { server, community, pages }) => {
    for (const [weekday, serviceCount] of serviceCounts.entries()) {
      for (let hour = 0; hour < serviceCount; hour++) {
        const startsAt = new Date(Date.UTC(2027, 9, 17 + weekday, hour));
        await server.addService(community, { startsAt });
      }
    }
    expect(pageCount(await pages.get('/week/timetable.pdf?date=2027-10-17'))).toBe(1);
  },
);

test('the first of a month is an ordinal in French', async ({ server, community, admin }) => {
  const pages = await manageAs(server, community, admin, 'fr');
  expect((await pages.get('/week?date=2028-01-01')).text).toContain('au 1er janvier 2028');
});
