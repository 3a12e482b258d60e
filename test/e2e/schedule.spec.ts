import { expect, test as browserTest } from '../support/browserTest';
import { button, chip, goOffline, sheet, text } from '../support/gestures';
import {
  addLine,
  BEFORE_SUNSET,
  getServiceOn,
  listServices,
  putStandingAnswer,
} from '../support/schedule';

const test = browserTest.extend({
  official: async ({ server, community }, provide) =>
    provide(await server.addUser(community, { roles: ['official'] })),
  member: async ({ server, community }, provide) => provide(await server.addUser(community)),
});

const toggleWeekday = (page, name) => page.getByRole('checkbox', { name }).click();
const fillLocation = (page, location) =>
  page.getByRole('textbox', { name: 'Where' }).fill(location);
const listLines = async (user) =>
  (await user.get(`/communities/${user.person.communityId}/schedule`)).body;
const listField = async (user, field) =>
  (await listServices(user)).map((service) => service[field]);

async function selectOption(page, rowName, optionName) {
  await button(page, rowName).click();
  await sheet(page).getByRole('radio', { name: optionName }).click();
}

test('an official creates a sun-relative line from the minyan panel', async ({
  official,
  phone,
}) => {
  const page = await phone({ as: official, path: '/manage-minyan' });
  await button(page, 'Weekly schedule').click();
  await button(page, 'Add a regular service').click();
  await chip(page, 'Mincha').click();
  await toggleWeekday(page, 'Sunday');
  await chip(page, 'By the sun').click();
  await fillLocation(page, 'Main hall');
  await selectOption(page, 'Automatic call-out', '30 min before');
  await button(page, 'Add to the schedule').dblclick();

  await expect(
    page.getByRole('group', { name: 'Mincha, Sunday to Friday', includeHidden: true }),
  ).toContainText('Next: Today 16:55');
  expect(await listLines(official)).toMatchObject([{ time: BEFORE_SUNSET, callOutMinutes: 30 }]);
});

test("the preview follows the offset, in the community's zone", async ({ official, phone }) => {
  const line = await addLine(official, { type: 'mincha', time: BEFORE_SUNSET });
  const page = await phone({
    as: official,
    path: `/schedule/${line.id}`,
    timezoneId: 'Asia/Tokyo',
  });
  await expect(page.getByRole('listitem').first()).toHaveText('Today16:55');
  await page.getByRole('textbox', { name: 'Minutes before sunset' }).fill('45');
  await expect(page.getByRole('listitem').first()).toHaveText('Today16:30');
});

test('Repeat in the service form creates a line', async ({ official, phone }) => {
  const page = await phone({ as: official, path: '/manage-minyan' });
  await button(page, 'New service').click();
  await chip(page, 'Maariv').click();
  await fillLocation(page, 'Main hall');
  await selectOption(page, 'Repeat', 'Every Tuesday');
  await button(page, 'Add to the schedule').click();

  await expect(button(page, 'Weekly schedule')).toContainText('1 service a week');
  expect(await listField(official, 'localDate')).toEqual([
    '2027-01-12',
    '2027-01-19',
    '2027-01-26',
  ]);
});

test('the line form shows an error beside each invalid field', async ({ official, phone }) => {
  const line = await addLine(official, { weekdays: [3], time: BEFORE_SUNSET });
  const page = await phone({ as: official, path: `/schedule/${line.id}` });
  await toggleWeekday(page, 'Wednesday');
  await page.getByRole('textbox', { name: 'Minutes' }).fill('999');
  await fillLocation(page, ' ');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText([
    'Choose at least one day.',
    'Enter a number from 0 to 240.',
    'Say where it takes place.',
  ]);
});

test('the notice about moved services does not cover the edited field', async ({
  official,
  phone,
}) => {
  const line = await addLine(official);
  const page = await phone({ as: official, path: `/schedule/${line.id}` });
  // The height that an open keyboard leaves on a small phone.
  await page.setViewportSize({ width: 320, height: 360 });
  await page.getByRole('listitem').first().waitFor();
  const field = page.getByRole('textbox', { name: 'Where' });
  await field.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await field.fill('Courtyard');
  await text(page, 'Answers are kept.').waitFor();
  await expect(field).toBeInViewport({ ratio: 0.9 });
});

test('a regular gets one email that lists every moved date', async ({
  server,
  official,
  member,
  phone,
}) => {
  await putStandingAnswer(member, await addLine(official), [3, 4]);
  const page = await phone({ as: official, path: '/schedule' });
  await button(page, 'Edit').click();
  await fillLocation(page, 'Courtyard');
  await button(page, 'Save').click();

  const mail = await server.mail.take(member.email);
  expect(mail.text.match(/Courtyard/g)).toHaveLength(4);
  expect(await server.rows('select id from notices')).toHaveLength(1);
});

test('dropping a weekday cancels its services after a confirmation', async ({
  official,
  phone,
}) => {
  await addLine(official, { weekdays: [3, 4] });
  const page = await phone({ as: official, path: '/schedule' });
  await button(page, 'Edit').click();
  await toggleWeekday(page, 'Wednesday');
  await button(page, 'Save').click();
  await button(sheet(page), 'Save and cancel them').click();

  await expect(page.getByRole('group', { name: 'Shacharit, Every Thursday' })).toBeVisible();
  expect((await getServiceOn(official, '2027-01-13')).status).toBe('cancelled');
});

test('a deleted line leaves the schedule', async ({ official, phone }) => {
  await addLine(official);
  const page = await phone({ as: official, path: '/schedule' });
  await button(page, 'Edit').click();
  await button(page, 'Remove from the schedule').click();
  await button(sheet(page), 'Remove it').click();
  await expect(text(page, 'No regular services yet')).toBeVisible();
});

test('a duplicate line needs a confirmation', async ({ official, phone }) => {
  await addLine(official);
  const page = await phone({ as: official, path: '/schedule' });
  await button(page, 'Add a regular service').click();
  await fillLocation(page, 'Study room');
  await button(page, 'Add to the schedule').click();
  await button(sheet(page), 'Hold both').click();
  await expect(page.getByRole('group', { name: 'Shacharit' })).toHaveCount(2);
});

test("the form of a line's service links to the line", async ({ official, phone }) => {
  await addLine(official);
  const { id } = await getServiceOn(official, '2027-01-13');
  const page = await phone({ as: official, path: `/service/${id}/edit` });
  await button(page, 'All dates').click();
  await expect(page.getByRole('heading', { name: 'Regular service' })).toBeVisible();
});

test('a calendar day beyond the filled two weeks links to the schedule', async ({
  official,
  member,
  phone,
}) => {
  await addLine(official);
  const page = await phone({ as: member, path: '/calendar' });
  await button(page, 'Wednesday 27 January').click();
  await button(page, 'Regular services appear here two weeks ahead.').click();
  await expect(page.getByRole('group', { name: 'Shacharit, Every day' })).toBeVisible();
});

test('a member sets a standing answer from a service', async ({ official, member, phone }) => {
  await addLine(official, { weekdays: [3, 4] });
  const { id } = await getServiceOn(member, '2027-01-13');
  const page = await phone({ as: member, path: `/service/${id}` });
  await button(page, 'Count me in every week').click();
  await button(sheet(page), 'Count me in').click();

  await expect(button(page, "You're counted every week")).toContainText('Every Wednesday');
  expect(await listField(member, 'myState')).toEqual(['confirmed', null, 'confirmed', null]);
});

test('a member ends a standing answer from the schedule', async ({ official, member, phone }) => {
  await putStandingAnswer(member, await addLine(official, { weekdays: [3] }), [3]);
  const page = await phone({ as: member, path: '/minyan' });
  await button(page, 'Schedule').click();
  await button(page, "You're counted every week").click();
  await button(sheet(page), 'Stop counting me').click();
  await button(page, 'Back').click();
  await expect(button(page, "I'll be there")).toHaveCount(2);
});

test('a standing answer that fails offline keeps its selection', async ({
  official,
  member,
  phone,
}) => {
  await addLine(official, { weekdays: [3, 4] });
  const page = await phone({ as: member, path: '/schedule' });
  await button(page, 'Count me in every week').click();
  await toggleWeekday(page, 'Thursday');
  await goOffline(page);
  await button(sheet(page), 'Count me in').click();

  await expect(sheet(page).getByRole('alert')).toContainText('Asara cannot be reached');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Wednesday');
});
