import { DAY } from '@asara/contract/rules/time';
import { expect } from 'vitest';
import { runJob } from '@/test/support/notices';
import { addLine, getServiceOn, listServices, putStandingAnswer } from '@/test/support/schedule';
import { OPERATOR } from '../../accounts/caller';
import { answer } from '../../minyan/__tests__/officialTest';
import { removePerson } from '../../roster/changePeople';
import { openRoster } from '../../roster/rosterChange';
import {
  NEXT_WEDNESDAY,
  patchLine,
  renderNotices,
  test as scheduleTest,
  THURSDAY,
  WEDNESDAY,
} from './scheduleTest';

const test = scheduleTest.extend({
  line: async ({ official }, provide) => provide(await addLine(official, { weekdays: [3, 4] })),
  service: async ({ official, line: _line }, provide) =>
    provide(await getServiceOn(official, WEDNESDAY)),
});

/** In date order: Wednesday, Thursday, Wednesday, Thursday. */
const listCounts = async (user) =>
  (await listServices(user)).map(({ confirmedCount }) => confirmedCount);

async function advanceOneWeek(server) {
  server.clock.advance(7 * DAY);
  await runJob(server, 'fill_schedules');
}

async function joinAccounts(server, user, { email }) {
  await server.stranger.post('/auth/request', { email });
  await user.post('/me/addresses', {
    email,
    code: (await server.mail.take(email)).code,
    join: true,
  });
}

test('a standing answer confirms the chosen weekdays only', async ({ member, line }) => {
  await putStandingAnswer(member, line, [3]);
  expect(await listCounts(member)).toEqual([1, 0, 1, 0]);
});

test('a standing answer applies to services created later', async ({ server, member, line }) => {
  await putStandingAnswer(member, line, [3]);
  await advanceOneWeek(server);
  expect(await getServiceOn(member, '2027-01-27')).toMatchObject({
    myState: 'confirmed',
    confirmedCount: 1,
  });
});

test('a service with ten regulars is created secured', async ({
  server,
  community,
  official,
  line,
}) => {
  for (let index = 0; index < 10; index++)
    await putStandingAnswer(await server.addUser(community), line, [3]);
  await advanceOneWeek(server);
  expect((await getServiceOn(official, '2027-01-27')).status).toBe('secured');
});

test("the schedule returns the caller's weekdays and the number of regulars", async ({
  community,
  official,
  member,
  line,
}) => {
  await putStandingAnswer(official, line, [3, 4]);
  await putStandingAnswer(member, line, [4]);
  expect((await member.get(`/communities/${community.id}/schedule`)).body).toMatchObject([
    { myWeekdays: [4], regularCount: 2 },
  ]);
});

test('a weekday outside the line is rejected', async ({ member, line }) => {
  expect((await putStandingAnswer(member, line, [1])).body.error).toBe('day_not_in_line');
});

test('declining one date leaves the other dates confirmed', async ({ member, line, service }) => {
  await putStandingAnswer(member, line, [3]);
  await answer(member, service, 'declined');
  expect(await listCounts(member)).toEqual([0, 0, 1, 0]);
});

test('an undone date stays withdrawn when a weekday is added', async ({
  member,
  line,
  service,
}) => {
  await putStandingAnswer(member, line, [3]);
  await member.delete(`/services/${service.id}/attendance`);
  await putStandingAnswer(member, line, [3, 4]);
  expect(await listCounts(member)).toEqual([0, 1, 1, 1]);
});

test('a standing answer keeps an earlier decline', async ({ member, line, service }) => {
  await answer(member, service, 'declined');
  await putStandingAnswer(member, line, [3]);
  expect((await getServiceOn(member, WEDNESDAY)).myState).toBe('declined');
});

test('a standing answer replaces an earlier undo', async ({ member, line, service }) => {
  await member.delete(`/services/${service.id}/attendance`);
  await putStandingAnswer(member, line, [3]);
  expect((await getServiceOn(member, WEDNESDAY)).myState).toBe('confirmed');
});

test('a queued offline decline overrides a later standing answer', async ({
  member,
  line,
  service,
}) => {
  await putStandingAnswer(member, line, [3]);
  const { body } = await answer(member, service, 'declined', { tappedAt: '2027-01-12T10:00:00Z' });
  expect(body.myState).toBe('declined');
});

test('ending a standing answer keeps a date that was confirmed individually', async ({
  member,
  line,
  service,
}) => {
  await answer(member, service, 'confirmed');
  await putStandingAnswer(member, line, [3, 4]);
  await putStandingAnswer(member, line, []);
  expect(await listCounts(member)).toEqual([1, 0, 0, 0]);
});

test('ending a standing answer sends one below-ten alert', async ({
  server,
  community,
  official,
  member,
  line,
}) => {
  await putStandingAnswer(member, line, [3, 4]);
  for (const date of [THURSDAY, NEXT_WEDNESDAY])
    await official.put(`/services/${(await getServiceOn(official, date)).id}/guests`, { count: 9 });
  await putStandingAnswer(member, line, []);
  expect(await renderNotices(server, community)).toMatchObject([
    { title: 'No longer ten for Shacharit on Thursday 14 January at 07:00' },
  ]);
});

test('dropping a weekday from the line drops it from standing answers', async ({
  official,
  line,
}) => {
  await putStandingAnswer(official, line, [3, 4]);
  expect((await patchLine(official, line, { weekdays: [4] })).body.myWeekdays).toEqual([4]);
});

test('a removed person is no longer counted', async ({
  server,
  community,
  official,
  member,
  line,
}) => {
  await putStandingAnswer(member, line, [3, 4]);
  await server.context.transaction(async (tx) =>
    removePerson(
      await openRoster(tx, OPERATOR, community.id, server.clock.now()),
      member.person.id,
    ),
  );
  await advanceOneWeek(server);
  expect(await listCounts(official)).toEqual([0, 0, 0, 0]);
});

test('deleting an account ends its standing answers', async ({
  server,
  official,
  member,
  line,
}) => {
  await putStandingAnswer(member, line, [3, 4]);
  await member.delete('/me');
  await advanceOneWeek(server);
  expect(await listCounts(official)).toEqual([0, 0, 0, 0]);
});

test('joined accounts count once on the weekdays of both', async ({
  server,
  community,
  member,
  line,
}) => {
  const secondAccount = await server.addUser(community);
  await putStandingAnswer(member, line, [3]);
  await putStandingAnswer(secondAccount, line, [3, 4]);
  await joinAccounts(server, member, secondAccount);
  await advanceOneWeek(server);
  expect(await listCounts(member)).toEqual([1, 1, 1, 1]);
});

test('joining accounts keeps a withdrawal from one date', async ({
  server,
  community,
  member,
  line,
  service,
}) => {
  const secondAccount = await server.addUser(community);
  await putStandingAnswer(secondAccount, line, [3]);
  await answer(secondAccount, service, 'declined');
  await joinAccounts(server, member, secondAccount);
  expect(await listCounts(member)).toEqual([0, 0, 1, 0]);
});

test("the data download holds only the user's standing answers", async ({
  official,
  member,
  line,
}) => {
  await putStandingAnswer(official, line, [4]);
  await putStandingAnswer(member, line, [3]);
  expect((await member.get('/me/data')).body.standingAnswers).toMatchObject([
    { type: 'shacharit', weekdays: [3] },
  ]);
});

test('concurrent standing answers, taps and a line edit keep counts exact', async ({
  server,
  community,
  official,
  line,
  service,
}) => {
  const users = [];
  for (let index = 0; index < 8; index++) users.push(await server.addUser(community));
  await Promise.all([
    ...users.slice(0, 4).map((user) => putStandingAnswer(user, line, [3, 4])),
    patchLine(official, line, { location: 'Courtyard' }),
    ...users.slice(4).map((user) => answer(user, service, 'confirmed')),
  ]);
  expect(await listCounts(official)).toEqual([8, 4, 4, 4]);
});
