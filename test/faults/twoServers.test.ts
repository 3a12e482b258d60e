import { wallClockIn } from '@asara/backend/communities/zones';
import { HOUR } from '@asara/contract/rules/time';
import { expect, onTestFinished } from 'vitest';
import { createThrowawayDatabase } from '../support/database';
import { openStream } from '../support/liveStream';
import { addLine, createFixedTime } from '../support/schedule';
import { test } from './releaseTest';

const startTwo = (startRelease, settings?) =>
  Promise.all([startRelease(settings), startRelease(settings)]);
const onEach = (releases, times, call) =>
  Promise.all(
    Array(times)
      .fill(releases)
      .flat()
      .map(({ url }, index) => call(url, index)),
  );
const countOf = (replies, error) => replies.filter(({ body }) => body.error === error).length;

test('two servers started together migrate an empty database once', async ({
  server,
  startRelease,
}) => {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  const releases = await startTwo(startRelease, { DATABASE_URL: database.url });
  const replies = await onEach(releases, 20, (url, index) =>
    server.stranger.post(`${url}/auth/request`, { email: `${index}@example.org` }),
  );
  expect([countOf(replies, 'unknown_email'), countOf(replies, 'too_many_requests')]).toEqual([
    30, 10,
  ]);
});

test('two servers keep one resend wait and one count of tries', async ({
  server,
  community,
  startRelease,
}) => {
  const releases = await startTwo(startRelease);
  const { email } = await server.addPerson(community);
  const requests = await onEach(releases, 3, (url) =>
    server.stranger.post(`${url}/auth/request`, { email }),
  );
  const guesses = await onEach(releases, 6, (url) =>
    server.stranger.post(`${url}/auth/verify`, { email, code: 'wrong' }),
  );
  expect([countOf(requests, 'resend_too_soon'), countOf(guesses, 'wrong_code')]).toEqual([5, 4]);
});

test('two servers make one call-out, and share live counts', async ({
  server,
  community,
  startRelease,
}) => {
  const releases = await startTwo(startRelease);
  const official = await server.addUser(community, { roles: ['official'] });
  const member = await server.addUser(community);
  const { id } = await server.addService(community);

  const replies = await onEach(releases, 3, (url) =>
    official.post(`${url}/services/${id}/callout`),
  );
  expect(replies.filter(({ status }) => status === 409)).toHaveLength(5);
  await expect.poll(() => server.rows('select state from deliveries')).toEqual([{ state: 'sent' }]);
  expect(server.mail.messages.map((mail) => mail.to)).toEqual([member.email]);

  const stream = await openStream(releases[0].url, official.token);
  await member.put(`${releases[1].url}/services/${id}/attendance`, { state: 'confirmed' });
  expect((await stream.next('counts')).change.confirmedCount).toBe(1);
});

test('two servers create each scheduled service once', async ({
  server,
  community,
  startRelease,
}) => {
  // Twelve hours from the current time, so that no service starts while the test runs.
  const { time } = wallClockIn(community.timezone, new Date(Date.now() + 12 * HOUR));
  const official = await server.addUser(community, { roles: ['official'] });
  await addLine(official, { time: createFixedTime(time), includesFestivals: true });
  // The limit excludes the extra date that is filled if midnight passes.
  const listStarts = () => server.rows('select starts_at from services order by 1 limit 14');
  const expected = await listStarts();
  await server.rows('delete from services');
  await server.rows('update schedule_lines set filled_through = null');

  await startTwo(startRelease);
  const listFillJobs = () =>
    server.rows(`select id from graphile_worker.jobs where task_identifier = 'fill_schedules'`);
  await expect.poll(listStarts).toHaveLength(14);
  await expect.poll(listFillJobs).toEqual([]);
  expect(await listStarts()).toEqual(expected);
});
