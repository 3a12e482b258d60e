import { expect, test } from '../support/browserTest';
import {
  button,
  chip,
  goOffline,
  goOnline,
  holdReplies,
  openTab,
  sheet,
  text,
} from '../support/gestures';

const ADMIN = { roles: ['admin'] };
const YESTERDAY = 42 - 24 * 60;
const STORED = `select type, name, to_char(starts_at at time zone 'UTC', 'MM-DD HH24:MI') as utc, location
  from services where created_by is not null`;

async function pick(page, label, value) {
  await button(page, label).click();
  await sheet(page).locator('input').fill(value);
  await button(sheet(page), 'Done').click();
}

test("an ordinary service takes three taps, in the community's zone", async ({
  server,
  community,
  phone,
}) => {
  await server.addService(community, { inMinutes: YESTERDAY, location: 'Study room' });
  const page = await phone({
    as: await server.addPerson(community, ADMIN),
    timezoneId: 'America/New_York',
  });

  await openTab(page, 'Admin');
  await button(page, 'New service').click();
  await button(page, 'Create service').dblclick();

  await expect(page.getByRole('tab', { name: 'Admin', selected: true })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Mincha 16:45' })).toContainText(
    'Today · Study room',
  );
  expect(await server.rows(STORED)).toEqual([
    { type: 'mincha', name: '', utc: '01-12 15:45', location: 'Study room' },
  ]);
});

test('the form names what is wrong, and asks before it is discarded', async ({
  server,
  community,
  phone,
}) => {
  await server.addService(community, { location: 'Courtyard' });
  const page = await phone({ as: await server.addPerson(community, ADMIN), path: '/admin' });
  await button(page, 'New service').click();
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('textbox', { name: 'Where' }).fill(' ');
  await pick(page, 'Time', '06:00');
  await button(page, 'Create service').click();
  await expect(page.getByRole('alert')).toContainText([
    'Give this service a name',
    'This time has passed',
    'Say where',
  ]);

  await button(page, 'Cancel').click();
  await button(sheet(page), 'Keep editing').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Selichot');
  await pick(page, 'Date', '2027-09-26');
  await button(page, 'Courtyard').click();
  await button(page, 'Create service').click();
  await expect(page.getByRole('group', { name: 'Selichot 06:00' })).toBeVisible();
  expect(await server.rows(STORED)).toEqual([
    { type: 'other', name: 'Selichot', utc: '09-26 04:00', location: 'Courtyard' },
  ]);
});

test('a duplicate is questioned', async ({ server, community, phone }) => {
  await server.addService(community);
  const page = await phone({ as: await server.addPerson(community, ADMIN), path: '/admin' });
  await button(page, 'New service').click();
  await pick(page, 'Date', '2027-01-12');
  await button(page, 'Create service').click();
  await expect(sheet(page)).toContainText('Mincha at 16:45, Main hall');
  await button(sheet(page), 'Go back').click();
  expect(await server.rows(STORED)).toEqual([]);

  await button(page, 'Create service').click();
  await button(sheet(page), 'Hold both').click();
  await expect(page.getByRole('group', { name: 'Mincha 16:45' })).toHaveCount(2);
});

test('saving again after a lost reply makes one service, as last typed', async ({
  server,
  community,
  phone,
}) => {
  const page = await phone({ as: await server.addPerson(community, ADMIN), path: '/admin' });
  await button(page, 'New service').click();
  await page.route(`${server.url}/services`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await page.getByRole('textbox', { name: 'Where' }).fill('Main hall');
  await button(page, 'Create service').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');

  await page.getByRole('textbox', { name: 'Where' }).fill('Courtyard');
  await button(page, 'Create service').click();
  await expect(page.getByRole('group', { name: 'Maariv 20:00' })).toContainText('Courtyard');
  expect(await server.rows(STORED)).toMatchObject([{ utc: '01-12 19:00', location: 'Courtyard' }]);
});

test("an edit and a cancellation reach a member's open screen", async ({
  server,
  community,
  phone,
}) => {
  const service = await server.addService(community, { confirmed: 3 });
  const member = await phone({
    as: await server.addPerson(community),
    path: `/service/${service.id}`,
  });
  const admin = await phone({ as: await server.addPerson(community, ADMIN), path: '/admin' });

  await button(admin, 'Edit').click();
  await pick(admin, 'Time', '17:00');
  await expect(text(admin, '3 people who are coming will be told.')).toBeVisible();
  await button(admin, 'Save').click();
  await expect(text(member, 'Today 17:00')).toBeVisible();

  await button(admin, 'Cancel service').click();
  await button(sheet(admin), 'Cancel the service').click();
  await expect(text(admin, 'The service is cancelled')).toBeVisible();
  await expect(text(member, 'This service was cancelled.')).toBeVisible();
});

test('an official reaches ten with a member who has no phone and two guests', async ({
  server,
  community,
  phone,
}) => {
  const service = await server.addService(community, { confirmed: 7 });
  await server.addPerson(community, { name: 'Élie Tamir', email: null });
  const page = await phone({
    as: await server.addPerson(community, { roles: ['official'] }),
    path: `/service/${service.id}`,
  });

  await button(page, 'Answer for someone').click();
  await page.getByRole('textbox', { name: 'Search by name' }).fill('tam eli');
  await expect(page.getByRole('group')).toHaveCount(1);
  await button(page, 'Confirm').click();
  await expect(text(page, '8/10')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Add a guest').dblclick();
  await expect(text(page, '10/10')).toBeVisible();
  await expect(text(page, '2 guests')).toBeVisible();

  await button(page, 'Élie Tamir').click();
  await sheet(page).getByRole('radio', { name: 'No answer' }).click();
  await expect(text(page, '9/10')).toBeVisible();
});

test('a call-out can be shared, and gives way to one that another official sends', async ({
  server,
  community,
  phone,
}) => {
  const service = await server.addService(community, { confirmed: 8 });
  const other = await server.addUser(community, { roles: ['member', 'official'] });
  const page = await phone({ as: await server.addPerson(community, ADMIN), path: '/admin' });
  await page.evaluate(() => {
    navigator.share = async (shared) => (globalThis.sharedText = shared.text);
  });

  await button(page, 'Send call-out').click();
  await button(sheet(page), 'Share').click();
  expect((await page.evaluate(() => globalThis.sharedText)).split('\n')).toEqual([
    '2 more for Mincha at 16:45',
    'Beth Shalom, Main hall. Can you come?',
    `${server.url}/open/service/${service.id}`,
  ]);

  await other.post(`/services/${service.id}/callout`);
  await expect(button(sheet(page), 'Again in 15 min')).toBeDisabled();
});

test('Kaddish marked offline confirms, and only officials see who', async ({
  server,
  community,
  phone,
}) => {
  const path = `/service/${(await server.addService(community)).id}`;
  const mourner = await phone({
    as: await server.addPerson(community, { name: 'Noam Arbel' }),
    path,
  });
  await expect(text(mourner, '0/10')).toBeVisible();
  await goOffline(mourner);
  await mourner.getByRole('switch', { name: "I'm saying Kaddish" }).click();
  await expect(text(mourner, 'Someone is saying Kaddish')).toBeVisible();
  await expect(text(mourner, '1/10')).toBeVisible();
  await goOnline(mourner);

  const admin = await phone({ as: await server.addPerson(community, ADMIN), path });
  await expect(button(admin, 'Noam Arbel')).toContainText('Kaddish');
  await expect(text(mourner, 'Noam Arbel')).toBeHidden();
});

test('a live count does not count a tap again that awaits its reply', async ({
  server,
  community,
  phone,
}) => {
  const service = await server.addService(community, { confirmed: 5 });
  const other = await server.addUser(community);
  const page = await phone({ as: await server.addPerson(community) });
  await holdReplies(page, '**/attendance');
  await button(page, "I'll be there").click();
  await expect
    .poll(() => server.rows('select confirmed_count from services'))
    .toEqual([{ confirmed_count: 6 }]);

  await other.put(`/services/${service.id}/attendance`, { state: 'onTheWay' });
  await expect(text(page, '1 on the way')).toBeVisible();
  await expect(text(page, '6/10')).toBeVisible();
});

test('the way to the panel follows the role in the active community', async ({
  server,
  community,
  phone,
}) => {
  const { email } = await server.addPerson(community, ADMIN);
  await server.addPerson(await server.addCommunity({ name: 'Ohel Sarah' }), {
    email,
    roles: ['official'],
  });
  await server.addPerson(await server.addCommunity({ name: 'Etz Haim' }), { email });
  const page = await phone({ as: email, path: '/minyan' });
  const adminTab = page.getByRole('tab', { name: 'Admin' });
  await expect(adminTab).toBeVisible();

  await chip(page, 'Ohel Sarah').click();
  await expect(adminTab).toBeHidden();
  await expect(button(page, 'Manage minyan')).toBeVisible();

  await chip(page, 'Etz Haim').click();
  await expect(button(page, 'Manage minyan')).toBeHidden();
  await page.goto('/manage-minyan');
  await expect(text(page, 'Your role in this community does not allow this.')).toBeVisible();
});
