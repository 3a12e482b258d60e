import { HOUR, MINUTE, SECOND } from '@asara/contract/rules/time';
import { expect, test } from '../support/browserTest';
import {
  button,
  goOffline,
  goOnline,
  holdReplies,
  openTab,
  passTime,
  text,
} from '../support/gestures';

const answersOf = (server, person) =>
  server.rows('select state from attendance where person_id = $1', [person.id]);

test('taps show at once, wait through a restart, and replay in order', async ({
  server,
  community,
  phone,
}) => {
  const { id } = await server.addService(community, { confirmed: 3 });
  const person = await server.addPerson(community);
  const page = await phone({ as: person, path: `/service/${id}` });
  await expect(text(page, '3/10')).toBeVisible();
  await goOffline(page);
  for (const label of ["Can't come", 'Undo', 'On my way', "I'll be there"])
    await button(page, label).click();
  await expect(text(page, '4/10')).toBeVisible();

  await page.reload();
  await expect(text(page, '4/10')).toBeVisible();
  await expect(text(page, 'Waiting to be sent')).toBeVisible();
  const sent = [];
  page.on(
    'requestfinished',
    (request) => request.url().includes('/attendance') && sent.push(request.postDataJSON()?.state),
  );
  await goOnline(page);

  await expect.poll(() => sent).toEqual(['declined', undefined, 'onTheWay', 'confirmed']);
  await expect(text(page, 'Waiting to be sent')).toBeHidden();
  await expect(text(page, "You're offline")).toBeHidden();
  expect(await answersOf(server, person)).toEqual([{ state: 'confirmed' }]);
});

test('an old tap from a phone whose clock runs fast loses to a newer one', async ({
  server,
  community,
  phone,
}) => {
  const { id } = await server.addService(community);
  const person = await server.addPerson(community);
  const path = `/service/${id}`;
  const fast = await phone({ as: person, path, time: server.clock.now().getTime() + 3 * HOUR });
  await expect(text(fast, '0/10')).toBeVisible();
  await goOffline(fast);
  await button(fast, "I'll be there").click();
  await passTime(MINUTE, server, fast);

  await button(await phone({ as: person, path }), "Can't come").click();
  await expect.poll(() => answersOf(server, person)).toEqual([{ state: 'declined' }]);
  await goOnline(fast);
  await expect(text(fast, "You can't come")).toBeVisible();
  expect(await answersOf(server, person)).toEqual([{ state: 'declined' }]);
});

test('a tap that arrives after the lock is dropped, and the queue goes on', async ({
  server,
  community,
  phone,
}) => {
  await server.addService(community, { inMinutes: 5 });
  const later = await server.addService(community, { type: 'maariv', inMinutes: 200 });
  const page = await phone({ as: await server.addPerson(community) });
  await openTab(page, 'Minyan');
  await expect(text(page, 'Maariv')).toBeVisible();
  await goOffline(page);
  for (const name of ['Mincha', 'Maariv'])
    await button(page.getByRole('group', { name }), "I'll be there").click();

  await passTime(40 * MINUTE, server, page);
  await goOnline(page);
  await expect(text(page, 'Your answer was not recorded. Answers closed')).toBeVisible();
  await expect
    .poll(() => server.rows('select service_id from attendance'))
    .toEqual([{ service_id: later.id }]);
});

test('a slow server gets a spinner over the cached data, then the banner', async ({
  server,
  community,
  phone,
}) => {
  await server.addService(community, { confirmed: 6 });
  const page = await phone({ as: await server.addPerson(community) });
  await button(page, "I'll be there").click();
  await expect(text(page, '7/10')).toBeVisible();
  const release = await holdReplies(page, `${server.url}/**`);
  await page.reload();

  await expect(page.getByRole('progressbar', { name: 'Updating' })).toBeVisible();
  await expect(text(page, '7/10')).toBeVisible();
  await passTime(15 * SECOND, server, page);
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Updating' })).toBeHidden();
  await expect(text(page, '7/10')).toBeVisible();

  release();
  await passTime(10 * SECOND, server, page);
  await expect(text(page, "You're offline")).toBeHidden();
});

test("a Wi-Fi login page's 401 signs nobody out and drops no tap", async ({
  server,
  community,
  phone,
}) => {
  await server.addService(community);
  const page = await phone({ as: await server.addPerson(community) });
  await expect(text(page, '0/10')).toBeVisible();
  await page.route(`${server.url}/**`, (route) =>
    route.fulfill({ status: 401, body: 'Log in to this network' }),
  );
  await button(page, "I'll be there").click();
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(text(page, 'Waiting to be sent')).toBeVisible();
});
