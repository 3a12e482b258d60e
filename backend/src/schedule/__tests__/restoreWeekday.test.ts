import { DAY } from '@asara/contract/rules/time';
import { expect } from 'vitest';
import { runJob } from '@/test/support/notices';
import { addLine, getServiceOn, putStandingAnswer } from '@/test/support/schedule';
import { OPERATOR } from '../../accounts/caller';
import { answer } from '../../minyan/__tests__/officialTest';
import { removePerson } from '../../roster/changePeople';
import { openRoster } from '../../roster/rosterChange';
import { patchLine, test as scheduleTest, WEDNESDAY } from './scheduleTest';

/** `member` has a standing answer for both weekdays of `line`. */
const test = scheduleTest.extend({
  async line({ official, member }, provide) {
    const line = await addLine(official, { weekdays: [3, 4] });
    await putStandingAnswer(member, line, [3, 4]);
    await provide(line);
  },
});

const dropWednesday = (official, line) => patchLine(official, line, { weekdays: [4] });
const restoreWednesday = (official, line) => patchLine(official, line, { weekdays: [3, 4] });
const getCountOn = async (user, date) => (await getServiceOn(user, date)).confirmedCount;

test('restoring a weekday resumes its standing answers', async ({ server, official, line }) => {
  await dropWednesday(official, line);
  await restoreWednesday(official, line);
  server.clock.advance(7 * DAY);
  await runJob(server, 'fill_schedules');
  expect(await getCountOn(official, '2027-01-27')).toBe(1);
});

test('a weekday restored after its cancelled services have passed has no regulars', async ({
  server,
  official,
  line,
}) => {
  await dropWednesday(official, line);
  server.clock.advance(21 * DAY);
  await restoreWednesday(official, line);
  expect(await getCountOn(official, '2027-02-03')).toBe(0);
});

test('a restored service omits a member who ended the standing answer', async ({
  official,
  member,
  line,
}) => {
  await dropWednesday(official, line);
  await putStandingAnswer(member, line, []);
  await restoreWednesday(official, line);
  expect(await getCountOn(official, WEDNESDAY)).toBe(0);
});

test('a restored service omits a regular who deleted the account', async ({
  official,
  member,
  line,
}) => {
  await dropWednesday(official, line);
  await member.delete('/me');
  await restoreWednesday(official, line);
  expect(await getCountOn(official, WEDNESDAY)).toBe(0);
});

test('a restored service omits a removed person', async ({
  server,
  community,
  official,
  member,
  line,
}) => {
  await answer(member, await getServiceOn(member, WEDNESDAY), 'confirmed');
  await dropWednesday(official, line);
  await server.context.transaction(async (tx) =>
    removePerson(
      await openRoster(tx, OPERATOR, community.id, server.clock.now()),
      member.person.id,
    ),
  );
  await restoreWednesday(official, line);
  expect(await getCountOn(official, WEDNESDAY)).toBe(0);
});
