import { expect } from 'vitest';
import {
  addLine,
  BEFORE_SUNSET,
  getServiceOn,
  listServices,
  putStandingAnswer,
} from '@/test/support/schedule';
import { renderNotices, test, updateCommunity, WEDNESDAY } from './scheduleTest';

const MARSEILLE = { latitude: 43.2965, longitude: 5.3698 };
const NO_COORDINATES = { latitude: null, longitude: null };
const MINCHA = { type: 'mincha', time: BEFORE_SUNSET };

test('new coordinates move sun-relative services', async ({ server, community, official }) => {
  await addLine(official, MINCHA);
  expect((await getServiceOn(official, WEDNESDAY)).localTime).toBe('16:55');
  await updateCommunity(server, community, MARSEILLE);
  expect((await getServiceOn(official, WEDNESDAY)).localTime).toBe('17:05');
});

test('a new time zone keeps the local time of fixed services', async ({
  server,
  community,
  official,
}) => {
  await addLine(official);
  await updateCommunity(server, community, { timezone: 'America/New_York' });
  expect((await getServiceOn(official, WEDNESDAY)).startsAt).toBe('2027-01-13T12:00:00.000Z');
});

test('inIsrael adds the service on the second festival day', async ({ server, community }) => {
  server.clock.set('2027-04-20T10:00Z');
  const official = await server.addUser(community, { roles: ['official'] });
  await addLine(official);
  expect(await getServiceOn(official, '2027-04-23')).toBeUndefined();
  await updateCommunity(server, community, { inIsrael: true });
  expect((await getServiceOn(official, '2027-04-23')).status).toBe('scheduled');
});

test('a change that moves two lines sends one notice', async ({
  server,
  community,
  official,
  member,
}) => {
  await putStandingAnswer(member, await addLine(official), [3]);
  await putStandingAnswer(member, await addLine(official, MINCHA), [3]);
  await updateCommunity(server, community, { ...MARSEILLE, timezone: 'Europe/London' });
  expect(await renderNotices(server, community)).toMatchObject([
    { to: 'Noam', title: 'The weekly schedule has changed' },
  ]);
});

test('clearing the coordinates keeps existing services', async ({
  server,
  community,
  official,
}) => {
  await addLine(official, MINCHA);
  const expected = await listServices(official);
  await updateCommunity(server, community, NO_COORDINATES);
  expect(await listServices(official)).toEqual(expected);
});

test('clearing the coordinates sets a warning on sun-relative lines', async ({
  server,
  community,
  official,
}) => {
  await addLine(official, MINCHA);
  await addLine(official);
  await updateCommunity(server, community, NO_COORDINATES);
  expect((await official.get(`/communities/${community.id}/schedule`)).body).toMatchObject([
    { type: 'shacharit', warning: null },
    { type: 'mincha', warning: 'noLocation' },
  ]);
});
