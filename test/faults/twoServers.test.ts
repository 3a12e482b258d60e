import { expect, onTestFinished } from 'vitest';
import { createThrowawayDatabase } from '../support/database';
import { openStream } from '../support/liveStream';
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
