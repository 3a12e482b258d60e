import { MINUTE } from '@asara/contract/rules/time';
import { expect, test as base } from '../support/browserTest';
import {
  button,
  chip,
  goOffline,
  holdReplies,
  openTab,
  passTime,
  sheet,
  text,
} from '../support/gestures';

const email = 'noam@example.org';
const test = base.extend({
  second: [
    async ({ server, community }, provide) => {
      const second = await server.addCommunity({ name: 'Ohel Sarah' });
      await server.addPerson(community, { email });
      await server.addPerson(second, { email, roles: ['member', 'admin'] });
      await server.addService(community, { location: 'Main hall', confirmed: 10 });
      await provide({
        ...second,
        service: await server.addService(second, { location: 'Courtyard', inMinutes: 60 }),
      });
    },
    { auto: true },
  ],
});

test('one tap changes every screen and the Admin tab, and survives a restart', async ({
  phone,
}) => {
  const page = await phone({ as: email });
  await expect(text(page, 'Main hall')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Admin' })).toBeHidden();
  await openTab(page, 'Minyan');
  await chip(page, 'Ohel Sarah').click();
  await openTab(page, 'Home');
  await expect(text(page, 'Courtyard')).toBeVisible();

  await page.reload();
  await expect(chip(page, 'Ohel Sarah')).toBeChecked();
  await expect(page.getByRole('tab', { name: 'Admin' })).toBeVisible();
});

test('a community that was never opened is there offline from a cold start', async ({ phone }) => {
  const page = await phone({ as: email });
  await expect(chip(page, 'Ohel Sarah, Admin, short of ten soon')).toBeVisible();
  await expect(chip(page, /^Beth Shalom, Member$/)).toBeVisible();
  // This write takes its turn in SQLite after the cache's, so the cache is saved once it shows.
  await button(page, "I'll be there").click();
  await expect(text(page, "You're coming")).toBeVisible();
  await goOffline(page);
  await page.reload();

  await chip(page, 'Ohel Sarah').click();
  await expect(text(page, 'Courtyard')).toBeVisible();
  await expect(text(page, "You're offline")).toBeVisible();
});

test("a slow reply never shows under another community's name", async ({ phone, second }) => {
  let release;
  const page = await phone({
    as: email,
    before: async (blank) => (release = await holdReplies(blank, `**/${second.id}/services`)),
  });
  await expect(text(page, 'Main hall')).toBeVisible();
  await chip(page, 'Ohel Sarah').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(text(page, 'Main hall')).toBeHidden();

  await chip(page, 'Beth Shalom').click();
  release();
  await expect(chip(page, 'short of ten soon')).toBeVisible();
  await expect(text(page, 'Main hall')).toBeVisible();
  await expect(text(page, 'Courtyard')).toBeHidden();
});

test('twelve long names keep the chosen chip and its badge in view', async ({ server, phone }) => {
  for (let number = 3; number <= 12; number++) {
    await server.addPerson(
      await server.addCommunity({
        name: `${number} Association cultuelle israélite de la vallée de Montmorency`,
      }),
      { email },
    );
  }
  const page = await phone({ as: email, viewport: { width: 320, height: 640 } });
  await chip(page, '9 Association').click();
  await page.reload();
  await expect(chip(page, '9 Association').getByText('Member')).toBeInViewport({ ratio: 1 });
  await openTab(page, 'Minyan');
  await chip(page, '12 Association').click();
  await openTab(page, 'Home');
  await expect(chip(page, '12 Association')).toBeInViewport({ ratio: 0.99 });
});

test('a long name shows the words that tell it from a similar one', async ({ server, phone }) => {
  const name = 'Association cultuelle de Vincennes';
  await server.addPerson(await server.addCommunity({ name }), { email });
  const label = chip(await phone({ as: email }), name).getByText(name);
  const isTruncated = await label.evaluate(
    (node) => node.scrollWidth > node.clientWidth || node.scrollHeight > node.clientHeight,
  );
  expect(isTruncated).toBe(false);
});

test('confirming two services at the same time warns first', async ({ phone }) => {
  const page = await phone({ as: email });
  await button(page, "I'll be there").click();
  await expect(text(page, '11/10')).toBeVisible();
  await chip(page, 'Ohel Sarah').click();
  await button(page, "I'll be there").click();
  await expect(sheet(page)).toContainText('You confirmed Mincha at 16:45 with Beth Shalom');
  await button(sheet(page), 'Not now').click();
  await expect(text(page, '0/10')).toBeVisible();

  await button(page, "I'll be there").click();
  await button(sheet(page), 'Confirm here too').click();
  await expect(text(page, '1/10')).toBeVisible();
});

test("a link to another community's service switches to it", async ({ phone, second }) => {
  const page = await phone({ as: email, path: `/service/${second.service.id}` });
  await expect(text(page, 'Courtyard')).toBeVisible();
  await button(page, 'Back').click();
  await expect(chip(page, 'Ohel Sarah')).toBeChecked();
});

test('a lost role, then a removal, show on the open screen and in the cache', async ({
  server,
  phone,
  second,
}) => {
  const neighbour = await server.addUser(second, { name: 'Élie Cohen' });
  await neighbour.put(`/services/${second.service.id}/attendance`, { state: 'confirmed' });
  const page = await phone({ as: email, path: `/service/${second.service.id}` });
  const change = async (assignment) => {
    await server.rows(`update people set ${assignment} where email = $1 and community_id = $2`, [
      email,
      second.id,
    ]);
    await passTime(MINUTE, server, page);
  };
  await expect(text(page, 'Élie Cohen')).toBeVisible();

  await change(`roles = '{member}'`);
  await expect(text(page, 'Élie Cohen')).toBeHidden();
  await change('removed_at = now()');
  await expect(text(page, 'You do not belong to this community.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, "I'll be there").click();
  await expect(text(page, "You're coming")).toBeVisible();

  await goOffline(page);
  await page.reload();
  await expect(chip(page, 'Beth Shalom')).toBeChecked();
  await expect(chip(page, 'Ohel Sarah')).toBeHidden();
});

test('with no membership left the app returns to Welcome', async ({ server, phone }) => {
  const page = await phone({ as: email });
  await expect(text(page, 'Main hall')).toBeVisible();
  await server.rows('update people set removed_at = now()');
  await passTime(MINUTE, server, page);
  await expect(text(page, 'no longer belongs to a community')).toBeVisible();
  await expect(button(page, 'Send me a code')).toBeVisible();
});

test("times stay in the community's zone, which is named", async ({ phone }) => {
  const page = await phone({ as: email, timezoneId: 'Pacific/Auckland' });
  await expect(text(page, 'Today 16:45 · Paris time')).toBeVisible();
});
