import { expect } from 'vitest';
import { test } from '@/test/support/serverTest';
import { HELSINKI, JERUSALEM } from './places';

async function zmanimOf(server, fields = {}) {
  const community = await server.addCommunity(fields);
  const user = await server.addUser(community);
  return (query) => user.get(`/communities/${community.id}/zmanim${query}`);
}

test('a day gives its Jewish date and its times, rounded to the safe side', async ({ server }) => {
  const ask = await zmanimOf(server);
  expect((await ask('?date=2027-04-23')).body).toEqual({
    date: '2027-04-23',
    hebrewDate: { year: 5787, month: 'nisan', day: 16 },
    kind: 'yomTov',
    festivals: ['pesach'],
    portions: [],
    tefillinTime: '05:36',
    tefillinDegrees: 11,
    sunrise: '06:45',
    latestShema: '10:17',
    candleLighting: '20:35',
    sunset: '20:53',
    nightfall: '21:46',
    restEnds: null,
  });
  expect((await ask('?date=2027-04-22')).body).toMatchObject({
    candleLighting: '21:44',
    nightfall: '21:44',
    restEnds: null,
  });
  expect((await ask('?date=2027-04-24')).body).toMatchObject({
    candleLighting: null,
    restEnds: '21:48',
  });
});

test("without a date, it is today in the community's zone", async ({ server }) => {
  server.clock.set('2027-01-12T23:30:00Z');
  const ask = await zmanimOf(server);
  expect((await ask('')).body).toMatchObject({ date: '2027-01-13', portions: ['bo'] });
});

test("a community's place and custom decide its day", async ({ server }) => {
  const byHebcal = await zmanimOf(server, { tefillinDegrees: 11.5, candleLightingMinutes: 40 });
  expect((await byHebcal('?date=2027-04-23')).body).toMatchObject({
    tefillinTime: '05:33',
    candleLighting: '20:13',
  });

  const inJerusalem = await zmanimOf(server, JERUSALEM);
  expect((await inJerusalem('?date=2027-06-12')).body).toMatchObject({
    kind: 'shabbat',
    portions: ['naso'],
  });
  expect((await byHebcal('?date=2027-06-12')).body).toMatchObject({
    festivals: ['shavuot'],
    portions: [],
  });

  const inHelsinki = await zmanimOf(server, HELSINKI);
  expect(await inHelsinki('?date=2027-06-21')).toMatchObject({
    status: 200,
    body: { tefillinTime: null, sunrise: '03:54' },
  });
});

test('a range gives what each of its days gives', async ({ server }) => {
  const ask = await zmanimOf(server);
  const { body: march } = await ask('/range?from=2027-03-01&to=2027-03-31');
  expect(march).toHaveLength(31);
  expect([march[25], march[27]].map(({ times }) => times.tefillinTime)).toEqual(['05:39', '06:35']);
  for (const { times, ...day } of march) {
    expect((await ask(`?date=${day.date}`)).body).toEqual({ ...day, ...times });
  }
});

test('without coordinates a day is refused, and a range has dates but no times', async ({
  server,
}) => {
  const ask = await zmanimOf(server, { latitude: null, longitude: null });
  expect(await ask('?date=2027-01-23')).toMatchObject({
    status: 422,
    body: { error: 'location_not_set', message: 'Location not set.' },
  });
  expect((await ask('/range?from=2027-01-23&to=2027-01-23')).body).toMatchObject([
    { festivals: ['tuBishvat'], portions: ['beshalach'], times: null },
  ]);
});

test('dates and ranges are served up to their limits, and refused past them', async ({
  server,
}) => {
  const ask = await zmanimOf(server);
  const statuses = {
    '?date=2000-01-01': 200,
    '?date=2099-12-31': 200,
    '/range?from=2027-07-01&to=2027-09-30': 200,
    '/range?from=2027-07-01&to=2027-10-01': 400,
    '/range?from=2027-07-02&to=2027-07-01': 400,
    '/range?from=2027-07-01': 400,
    '/range?from=soon&to=later': 400,
    '?date=2027-02-29': 400,
    '?date=1999-12-31': 400,
    '?date=12/01/2027': 400,
    '?date=': 400,
  };
  for (const [query, status] of Object.entries(statuses)) {
    expect((await ask(query)).status, query).toBe(status);
  }
});
