import { DAY, MINUTE } from '@asara/contract/rules/time';
import { expect } from 'vitest';
import { manageAs } from '@/test/support/management';
import { clearExpiredPasses } from '../access/passes';
import { test } from './managementTest';

async function ticketPath({ server, community, admin }, look?) {
  const { body } = await admin.post(`/communities/${community.id}/management-ticket`, look);
  return body.url.replace(server.url, '');
}

test("a ticket opens the area in the app's look, until the app signs out", async ({
  server,
  community,
  admin,
}) => {
  const view = await manageAs(server, community, null);
  const entered = await view.get(
    await ticketPath({ server, community, admin }, { language: 'fr', theme: 'dark' }),
  );
  expect(entered.path).toBe(`/manage/${community.id}`);
  expect(entered.html).toContain('<html lang="fr" data-theme="dark">');
  expect(entered.html).not.toContain('Se déconnecter');
  expect((await view.get('/people')).status).toBe(200);

  await admin.post('/auth/sign-out', { refreshToken: admin.refreshToken });
  expect((await view.get('/people')).status).toBe(401);
});

test('a ticket works once, for a minute, not from another site and not as a cookie', async ({
  server,
  community,
  admin,
}) => {
  const open = async (path, headers?) =>
    (await (await manageAs(server, community, null)).get(path, headers)).status;
  const path = await ticketPath({ server, community, admin });
  const ticket = new URL(path, server.url).searchParams.get('ticket');
  expect(await open('/people', { cookie: `asara_pass=${ticket}` })).toBe(401);
  expect(await open(path, { 'sec-fetch-site': 'cross-site' })).toBe(403);
  expect((await Promise.all([open(path), open(path)])).sort()).toEqual([200, 403]);

  const late = await ticketPath({ server, community, admin });
  server.clock.advance(MINUTE);
  expect(await open(late)).toBe(403);
});

test('a management area elsewhere gets no credentials', async ({ server }) => {
  const managementUrl = 'https://office.example.org/shul';
  const community = await server.addCommunity({ managementUrl });
  const admin = await server.addUser(community, { roles: ['admin'] });
  const { body } = await admin.post(`/communities/${community.id}/management-ticket`);
  expect(body).toEqual({ url: managementUrl, hasTicket: false });
});

test("the app's token fetches files, and opens no page", async ({ community, admin }) => {
  expect((await admin.get(`/manage/${community.id}/people.csv`)).body).toContain('Rina Admon');
  expect((await admin.get(`/manage/${community.id}/people?as=.csv`)).status).toBe(401);
});

test('a laptop signs in by the emailed code, arrives where it was going, and signs out', async ({
  server,
  community,
}) => {
  const { email } = await server.addPerson(community, { roles: ['admin'] });
  const laptop = await manageAs(server, community, null);
  const next = `/manage/${community.id}/log`;
  expect((await laptop.get('/log')).html).toContain(`name="next" value="${next}"`);

  const unknown = await laptop.post('/manage/code', { email: 'nobody@example.org' });
  expect(unknown.text).toContain("This address isn't registered with any community yet");
  expect(unknown.html).toContain('value="nobody@example.org"');

  await laptop.post('/manage/code', { email: ` ${email.toUpperCase()}`, next });
  const { code } = await server.mail.take(email);
  expect((await laptop.post('/manage/code', { email })).text).toMatch(
    /less than a minute ago.*Six-digit code/,
  );
  const wrong = await laptop.post('/manage/sign-in', {
    email,
    digits: code === '000000' ? '111111' : '000000',
  });
  expect(wrong.text).toContain('This is not the code that was sent.');
  const digits = `${code.slice(0, 3)} ${code.slice(3)}`;
  expect(await laptop.post('/manage/sign-in', { email, digits, next })).toMatchObject({
    status: 200,
    path: next,
  });

  expect((await laptop.post('/manage/language', { language: 'fr', next })).text).toContain(
    'Journal',
  );
  await laptop.post('/manage/sign-out');
  expect(await server.rows('select id from sessions')).toEqual([]);
});

test("loading the mail's link spends nothing, and signing in never leads to another site", async ({
  server,
  community,
  admin,
}) => {
  const laptop = await manageAs(server, community, null);
  await laptop.post('/manage/code', { email: admin.email });
  const link = /\/manage\/link\?\S+/.exec((await server.mail.take(admin.email)).text)[0];
  await server.stranger.call('HEAD', link);
  await laptop.get(link);
  expect((await laptop.get('/people')).status).toBe(401);

  const proof = Object.fromEntries(new URL(link, server.url).searchParams);
  const arrived = await laptop.post('/manage/sign-in', {
    ...proof,
    next: '//other.example.org/manage/',
  });
  expect(arrived).toMatchObject({ status: 200, path: `/manage/${community.id}` });
});

test("a browser's pass ends after a week, and its sign-in is then cleared", async ({
  server,
  community,
}) => {
  const { email } = await server.addPerson(community, { roles: ['official'] });
  const laptop = await manageAs(server, community, null);
  await laptop.post('/manage/code', { email });
  await laptop.post('/manage/sign-in', { email, digits: (await server.mail.take(email)).code });
  server.clock.advance(7 * DAY - 1);
  expect((await laptop.get('/week')).status).toBe(200);
  server.clock.advance(1);
  expect((await laptop.get('/week')).status).toBe(401);
  await clearExpiredPasses.run(server.context);
  expect(await server.rows('select id from sessions')).toEqual([]);
});

test('every form refuses a request from another site', async ({
  server,
  community,
  admin,
  pages,
}) => {
  const forms = server.routes.filter(
    ({ method, url }) => method === 'POST' && url.startsWith('/manage'),
  );
  expect(forms.length).toBeGreaterThan(10);
  const foreign = [
    { origin: 'https://other.example.org' },
    { origin: 'null' },
    { origin: server.panelUrl },
    { 'sec-fetch-site': 'same-site' },
  ];
  for (const { url } of forms) {
    const path = url.replace(':communityId', community.id).replace(/:\w+/g, admin.person.id);
    for (const headers of foreign) {
      const { status, text } = await pages.post(path, { name: 'Noam', roles: 'admin' }, headers);
      expect([status, text], url).toEqual([403, expect.stringContaining('another site')]);
    }
  }
});

test("an official's menu has only the minyan pages, and a lost role holds at once", async ({
  server,
  community,
  pages,
}) => {
  const official = await server.addUser(community, { roles: ['official'] });
  const browser = await manageAs(server, community, official);
  const menu = /<nav class="menu".*?<\/nav>/.exec((await browser.get('/manage')).html)[0];
  expect(menu.match(/(?<=<\/svg>)[^<]+/g)).toEqual(['Overview', 'Services']);

  await pages.post(`/people/${official.person.id}/edit`, {
    name: 'Sam',
    email: official.email,
    roles: 'member',
  });
  expect((await browser.get('/week')).status).toBe(403);
  expect((await browser.get('/manage')).text).toContain('not an admin or official');
});

test("another community's person, and any odd address, is a page that does not exist", async ({
  server,
  pages,
}) => {
  const { id } = await server.addPerson(await server.addCommunity());
  for (const path of [
    `/people/${id}`,
    '/people/12',
    '/nowhere',
    '/manage/nowhere',
    '/week?date=0000-01-01',
    '/people?search=%00',
  ]) {
    expect(await pages.get(path), path).toMatchObject({
      status: 404,
      text: expect.stringContaining('does not exist'),
    });
  }
  for (const step of ['edit', 'remove', 'restore', 'sign-in']) {
    expect((await pages.post(`/people/${id}/${step}`, { name: 'X', roles: 'admin' })).status).toBe(
      404,
    );
  }
});
