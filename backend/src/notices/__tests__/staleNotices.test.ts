import { MINUTE } from '@asara/contract/rules/time';
import { expect } from 'vitest';
import { callOut, runJob } from '@/test/support/notices';
import { test as serverTest } from '@/test/support/serverTest';

/** SMTP defers all mail to `member` until `resumeDelivery` is called. */
const test = serverTest.extend({
  member: async ({ server, community }, provide) => {
    const member = await server.addUser(community, { roles: ['member', 'official'] });
    server.mail.refusals.set(member.email, 451);
    await provide(member);
  },
});

const waitForJobs = (server) =>
  expect.poll(() => server.rows('select id from graphile_worker.jobs')).toEqual([]);

/** Returns the subjects that `member` receives. */
async function resumeDelivery(server, member) {
  await waitForJobs(server);
  server.mail.refusals.clear();
  server.clock.advance(10 * MINUTE);
  await runJob(server, 'resume_notices');
  await waitForJobs(server);
  return server.mail.messages.filter(({ to }) => to === member.email).map(({ subject }) => subject);
}

test('a second call-out supersedes an unsent one', async ({ server, community, member }) => {
  const { official, service } = await callOut(server, community);
  server.clock.advance(15 * MINUTE);
  await official.post(`/services/${service.id}/callout`);
  expect(await resumeDelivery(server, member)).toEqual(['10 more for Mincha at 16:45']);
});

test("a call-out does not supersede another service's", async ({ server, community, member }) => {
  await callOut(server, community);
  server.clock.advance(MINUTE);
  await callOut(server, community, { type: 'maariv' });
  expect(await resumeDelivery(server, member)).toHaveLength(2);
});

test('a delayed call-out skips a member who has answered', async ({
  server,
  community,
  member,
}) => {
  const { service } = await callOut(server, community);
  server.clock.advance(MINUTE);
  await member.put(`/services/${service.id}/attendance`, { state: 'confirmed' });
  expect(await resumeDelivery(server, member)).toEqual([]);
});

test('a second below-ten alert supersedes an unsent one', async ({ server, community, member }) => {
  const service = await server.addService(community);
  for (const count of [10, 9, 10, 9]) {
    server.clock.advance(MINUTE);
    await member.put(`/services/${service.id}/guests`, { count });
  }
  expect(await resumeDelivery(server, member)).toEqual(['No longer ten for Mincha at 16:45']);
});

test('the unsent notice of a reverted edit is dropped', async ({ server, community, member }) => {
  const path = `/services/${(await server.addService(community)).id}`;
  await member.put(`${path}/attendance`, { state: 'confirmed' });
  for (const localTime of ['17:00', '16:45']) await member.patch(path, { localTime });
  expect(await resumeDelivery(server, member)).toEqual(['Mincha is now at 16:45']);
});
