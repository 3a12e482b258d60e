import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from './managementTest';

const NOAM = {
  name: 'Noam Arbel',
  email: 'noam@example.org',
  roles: 'member',
  countsTowardMinyan: 'on',
};

const namesOn = ({ html }) => html.match(/(?<=class="row-link"[^>]*>)[^<]+/g) ?? [];
const communitiesOf = async (user) =>
  (await user.get('/me/memberships')).body.map(({ community }) => community.name);
const countOf = async (user, { id }) => (await user.get(`/services/${id}`)).body.confirmedCount;
const confirm = (user, { id }) => user.put(`/services/${id}/attendance`, { state: 'confirmed' });

test('search ignores accents, case, hyphens and word order, and takes % as text', async ({
  server,
  community,
  pages,
}) => {
  for (const name of ['Élie Bénard', 'Jean-Noël Cœur', 'שָׂרָה כהן'])
    await server.addPerson(community, { name, email: null });
  await server.addPerson(community, {
    name: 'Zoé',
    email: 'z.tamir@example.org',
    phone: '01 99 00 00 01',
  });
  const found = async (search) =>
    namesOn(await pages.get(`/people?${new URLSearchParams({ search })}`));

  expect(await found('')).toEqual([
    'Élie Bénard',
    'Jean-Noël Cœur',
    'Rina Admon',
    'Zoé',
    'שָׂרָה כהן',
  ]);
  expect(await found(' BENARD  elie')).toEqual(['Élie Bénard']);
  expect(await found('RÏNA')).toEqual(['Rina Admon']);
  expect(await found('jean noel coeur')).toEqual(['Jean-Noël Cœur']);
  expect(await found('שרה')).toEqual(['שָׂרָה כהן']);
  expect(await found('Z.Tamir@')).toEqual(['Zoé']);
  expect(await found('01.99.00')).toEqual(['Zoé']);
  expect(await found('%')).toEqual([]);
});

test('a long roster is paged, with nobody missed or repeated', async ({ pages }) => {
  await pages.import(
    ['Name', ...Array.from({ length: 70 }, (_, index) => `Person ${index}`)].join('\n'),
  );
  const [first, second] = [await pages.get('/people'), await pages.get('/people?page=2')];
  expect(new Set([...namesOn(first), ...namesOn(second)]).size).toBe(71);
  expect([first.text.includes('Next'), second.text.includes('Next')]).toEqual([true, false]);
});

test('a form with errors keeps what was typed and saves nothing', async ({ pages, roster }) => {
  const { status, html, text } = await pages.post('/people/new', {
    name: ' ',
    email: 'noam@',
    city: 'Nice',
    phone: '1'.repeat(61),
  });
  expect(status).toBe(400);
  expect(text).toMatch(
    /Fill this in.*Type an address such as.*at most 60 characters.*Choose at least one role/,
  );
  expect(html).toContain('value="noam@"');
  expect(html).toContain('value="Nice"');
  expect(await roster()).toEqual([]);
});

test('a form sent twice adds once, but going back to it adds someone else', async ({
  server,
  pages,
  roster,
}) => {
  const form = { ...NOAM, formId: randomUUID() };
  await Promise.all([pages.post('/people/new', form), pages.post('/people/new', form)]);
  const { text, path } = await pages.post('/people/new', {
    ...form,
    name: 'Elie Tamir',
    email: '',
  });
  expect(text).toContain('Elie Tamir was added.');
  expect((await pages.get(path)).text).not.toContain('was added.');
  expect(await roster()).toMatchObject([
    { name: 'Elie Tamir', email: null },
    { name: 'Noam Arbel' },
  ]);
  expect(await communitiesOf(await server.signIn(NOAM.email))).toEqual(['Beth Shalom']);
});

test('editing an email changes who sees the row, and nothing in another community', async ({
  server,
  community,
  pages,
}) => {
  const noam = await server.addUser(community);
  await server.addPerson(await server.addCommunity({ name: 'Ohel Sarah' }), { email: noam.email });
  await pages.post(`/people/${noam.person.id}/edit`, NOAM);
  expect(await communitiesOf(noam)).toEqual(['Ohel Sarah']);
  expect(await communitiesOf(await server.signIn(NOAM.email))).toEqual(['Beth Shalom']);
});

test('removal hides the community and withdraws answers, and can be undone', async ({
  server,
  community,
  admin,
  pages,
}) => {
  const noam = await server.addUser(community, { name: 'Noam Arbel' });
  const service = await server.addService(community, { confirmed: 9 });
  await confirm(noam, service);
  expect(namesOn(await pages.post(`/people/${noam.person.id}/remove`))).not.toContain('Noam Arbel');
  expect(await communitiesOf(noam)).toEqual([]);
  expect(await countOf(admin, service)).toBe(9);
  expect(namesOn(await pages.get('/people?show=removed'))).toEqual(['Noam Arbel']);

  await pages.post(`/people/${noam.person.id}/restore`);
  expect(await communitiesOf(noam)).toEqual(['Beth Shalom']);
});

test('someone who stops counting toward the minyan leaves the count', async ({
  server,
  community,
  admin,
  pages,
}) => {
  const noam = await server.addUser(community, { email: NOAM.email });
  const service = await server.addService(community, { confirmed: 2 });
  await confirm(noam, service);
  await pages.post(`/people/${noam.person.id}/edit`, { ...NOAM, countsTowardMinyan: [] });
  expect(await countOf(admin, service)).toBe(2);
});

test('a user who gains a second row counts once', async ({ server, community, admin, pages }) => {
  const [noam, other] = [await server.addUser(community), await server.addUser(community)];
  await server.rows('insert into addresses (email, user_id, verified_at) values ($1, $2, $3)', [
    NOAM.email,
    noam.user.id,
    server.clock.now(),
  ]);
  const service = await server.addService(community);
  await Promise.all([confirm(noam, service), confirm(other, service)]);
  await pages.post(`/people/${other.person.id}/edit`, NOAM);
  expect(await countOf(admin, service)).toBe(1);
});

test("a shared address's sign-in moves only by an admin's choice", async ({
  server,
  pages,
  roster,
}) => {
  const first = await pages.post('/people/new', NOAM);
  const second = await pages.post('/people/new', { ...NOAM, name: 'Léa Arbel', roles: 'donor' });
  expect(second.text).toContain('noam@example.org signs in as Noam Arbel');
  const family = await server.signIn(NOAM.email);

  await pages.post(`${first.path}/remove`);
  await pages.post(`${second.path}/edit`, { ...NOAM, name: 'Léa Arbel', roles: 'donor' });
  await pages.post('/people/new', { ...NOAM, name: 'Dov Arbel' });
  await pages.import(`Name;Email\nTal Arbel;${NOAM.email}`);
  expect(await communitiesOf(family)).toEqual([]);

  await pages.post(`${second.path}/sign-in`);
  expect((await family.get('/me/memberships')).body).toMatchObject([{ roles: ['donor'] }]);
  expect((await roster()).filter((row) => row.signs_in)).toMatchObject([{ name: 'Léa Arbel' }]);
});

test('the last admin cannot lose the role, the address, the sign-in or the place', async ({
  server,
  community,
  admin,
  pages,
}) => {
  await server.addPerson(community, { roles: ['admin'], email: null });
  const spouse = await server.addPerson(community, { email: admin.email, signsIn: false });
  const own = `/people/${admin.person.id}`;
  const attempts = [
    [`${own}/edit`, { name: 'Rina', email: admin.email, roles: 'member' }],
    [`${own}/edit`, { name: 'Rina', email: '', roles: 'admin' }],
    [`${own}/remove`],
    [`/people/${spouse.id}/sign-in`],
  ];
  for (const attempt of attempts) {
    expect(await pages.post(...attempt)).toMatchObject({
      status: 409,
      text: expect.stringContaining('must keep one admin'),
    });
  }
  expect((await admin.get('/me/memberships')).body).toMatchObject([{ roles: ['admin'] }]);
});

test('two admins who are removed at once leave one', async ({
  server,
  community,
  admin,
  pages,
}) => {
  const other = await server.addPerson(community, { roles: ['admin'] });
  await Promise.all([admin.person, other].map(({ id }) => pages.post(`/people/${id}/remove`)));
  expect(await server.rows('select id from people where removed_at is null')).toHaveLength(1);
});

test('the log says who changed what and when', async ({ pages }) => {
  const { path } = await pages.post('/people/new', NOAM);
  const promoted = { ...NOAM, roles: ['official', 'member'], city: 'Nice' };
  await pages.post(`${path}/edit`, promoted);
  await pages.post(`${path}/edit`, promoted);
  expect(namesOn(await pages.get('/log'))).toHaveLength(3);
  const { text } = await pages.get('/log?topic=roles');
  expect(text).toContain(
    'Noam Arbel Roles: Member → Member, Official Rina Admon 12 Jan 2027, 16:03',
  );
  expect(text).not.toContain('Nice');
});

test("users' text stays text on every page and in the export", async ({
  server,
  community,
  pages,
}) => {
  const markup = '"><img src=x>';
  await server.rows('update communities set name = $1, city = $1', [markup]);
  await server.addService(community, { type: 'other', name: markup, location: markup });
  const { path } = await pages.post('/people/new', {
    ...NOAM,
    name: markup,
    street: '=1+1',
    city: '@SUM(A1)',
    phone: '+33 1 99',
    country: '-2+3',
  });
  const shown = [await pages.upload(`Name;${markup}\n${markup};${markup}`)];
  for (const page of [
    '',
    '/people',
    `/people?search=${encodeURIComponent(markup)}`,
    path,
    `${path}/edit`,
    `${path}/remove`,
    '/week',
    '/community',
    '/log',
  ]) {
    shown.push(await pages.get(page));
  }
  for (const { html } of shown) {
    expect(html).not.toContain('<img');
    expect(html).toContain('&lt;img');
  }
  expect((await pages.get('/people.csv')).html).toContain(
    `;"'+33 1 99";"'=1+1";;"'@SUM(A1)";"'-2+3";`,
  );
});
