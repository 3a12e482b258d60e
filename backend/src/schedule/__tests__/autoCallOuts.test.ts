import { expect } from 'vitest';
import { runJob } from '@/test/support/notices';
import { addLine, createFixedTime, getServiceOn } from '@/test/support/schedule';
import { renderNotices, test, WEDNESDAY } from './scheduleTest';

/** Wednesday's 07:00 service starts at 06:00 UTC. */
const ONE_HOUR_BEFORE = '2027-01-13T05:00Z';
const WITH_CALL_OUT = { callOutMinutes: 60 };

/** Runs the job at `instant`, and returns the total number of automatic call-outs. */
async function countCallOutsAt(server, instant) {
  server.clock.set(instant);
  await runJob(server, 'send_scheduled_call_outs');
  return (await server.rows('select id from call_outs where sent_by is null')).length;
}

async function dropBelowTen(server, community) {
  const official = await server.addUser(community, { roles: ['official'] });
  const { id } = await server.addService(community, { guestCount: 10 });
  await official.put(`/services/${id}/guests`, { count: 9 });
}

test('the call-out is disabled by default', async ({ server, official }) => {
  await addLine(official);
  expect(await countCallOutsAt(server, '2027-01-13T05:59Z')).toBe(0);
});

test('no call-out is sent before its lead time', async ({ server, official }) => {
  await addLine(official, WITH_CALL_OUT);
  expect(await countCallOutsAt(server, '2027-01-13T04:59Z')).toBe(0);
});

test('members receive the call-out at its lead time', async ({
  server,
  community,
  official,
  member,
}) => {
  await addLine(official, WITH_CALL_OUT);
  await countCallOutsAt(server, ONE_HOUR_BEFORE);
  expect(await renderNotices(server, community)).toMatchObject([
    { to: member.person.name, title: '10 more for Shacharit at 07:00' },
  ]);
});

test('repeated and concurrent runs send one call-out', async ({ server, official }) => {
  await addLine(official, WITH_CALL_OUT);
  await Promise.all([
    countCallOutsAt(server, ONE_HOUR_BEFORE),
    countCallOutsAt(server, ONE_HOUR_BEFORE),
  ]);
  expect(await countCallOutsAt(server, '2027-01-13T05:30Z')).toBe(1);
});

test('no call-out is sent after the start', async ({ server, official }) => {
  await addLine(official, WITH_CALL_OUT);
  expect(await countCallOutsAt(server, '2027-01-13T06:01Z')).toBe(0);
});

test('no call-out is sent for a secured service', async ({ server, official }) => {
  await addLine(official, WITH_CALL_OUT);
  await official.put(`/services/${(await getServiceOn(official, WEDNESDAY)).id}/guests`, {
    count: 10,
  });
  expect(await countCallOutsAt(server, ONE_HOUR_BEFORE)).toBe(0);
});

test('no call-out is sent for a cancelled service', async ({ server, official }) => {
  await addLine(official, WITH_CALL_OUT);
  await official.post(`/services/${(await getServiceOn(official, WEDNESDAY)).id}/cancel`);
  expect(await countCallOutsAt(server, ONE_HOUR_BEFORE)).toBe(0);
});

test('no call-out is sent within 15 minutes of a manual one', async ({ server, official }) => {
  await addLine(official, WITH_CALL_OUT);
  server.clock.set('2027-01-13T04:50Z');
  await official.post(`/services/${(await getServiceOn(official, WEDNESDAY)).id}/callout`);
  expect(await countCallOutsAt(server, ONE_HOUR_BEFORE)).toBe(0);
});

test('no call-out is sent on Shabbat', async ({ server, official }) => {
  await addLine(official, WITH_CALL_OUT);
  expect(await countCallOutsAt(server, '2027-01-16T05:00Z')).toBe(0);
});

test('no call-out is sent on a festival', async ({ server, community }) => {
  server.clock.set('2027-04-21T10:00Z');
  const official = await server.addUser(community, { roles: ['official'] });
  await addLine(official, { ...WITH_CALL_OUT, includesFestivals: true });
  expect(await countCallOutsAt(server, '2027-04-22T04:00Z')).toBe(0);
});

test('a call-out due on Shabbat is not deferred until nightfall', async ({ server, official }) => {
  await addLine(official, { type: 'maariv', time: createFixedTime('19:00'), callOutMinutes: 120 });
  expect(await countCallOutsAt(server, '2027-01-16T17:45Z')).toBe(0);
});

test('a call-out for a Shabbat service is sent before candle lighting', async ({
  server,
  official,
}) => {
  await addLine(official, { type: 'maariv', time: createFixedTime('18:00'), callOutMinutes: 120 });
  expect(await countCallOutsAt(server, '2027-01-15T15:00Z')).toBe(1);
});

test('a call-out still undelivered at candle lighting is dropped', async ({
  server,
  community,
  official,
}) => {
  await server.addPerson(community);
  await addLine(official, { type: 'maariv', time: createFixedTime('18:00'), callOutMinutes: 120 });
  await countCallOutsAt(server, '2027-01-15T15:00Z');
  expect(await renderNotices(server, community)).toHaveLength(1);
  server.clock.set('2027-01-15T16:10Z');
  expect(await renderNotices(server, community)).toEqual([]);
});

test('a below-ten alert still undelivered at candle lighting is dropped', async ({
  server,
  community,
}) => {
  server.clock.set('2027-01-15T15:55Z');
  await dropBelowTen(server, community);
  expect(await renderNotices(server, community)).toHaveLength(1);
  server.clock.set('2027-01-15T16:10Z');
  expect(await renderNotices(server, community)).toEqual([]);
});

test('no below-ten alert is queued on a festival', async ({ server, community }) => {
  server.clock.set('2027-04-22T08:00Z');
  await dropBelowTen(server, community);
  expect(await server.rows('select id from notices')).toEqual([]);
});
