import { DAY } from '@asara/contract/rules/time';
import { expect } from 'vitest';
import { COMMUNITIES } from '@/dev/server/demo/cast';
import { loadDemo } from '@/dev/server/demo/loadDemo';
import { runJob } from '@/test/support/notices';
import { test } from './scheduleTest';

async function listParisServices(server) {
  const member = await server.signIn('member@example.org');
  return (await member.get(`/communities/${COMMUNITIES.paris.id}/services`)).body;
}

test("after a restart on Yom Kippur, the demo's next service is at 9 of 10", async ({ server }) => {
  await loadDemo(server.context);
  server.clock.set('2027-10-11T03:00Z');
  await loadDemo(server.context);
  const [nextService] = await listParisServices(server);
  expect(nextService).toMatchObject({ confirmedCount: 9, lineId: expect.any(String) });
});

test('a demo left running for a month still has a service at 9 of 10', async ({ server }) => {
  await loadDemo(server.context);
  server.clock.advance(30 * DAY);
  await runJob(server, 'fill_schedules');
  expect((await listParisServices(server)).map(({ confirmedCount }) => confirmedCount)).toContain(
    9,
  );
});
