import { DAY } from '@asara/contract/rules/time';
import { expect } from 'vitest';
import { fileForm, manageAs } from '@/test/support/management';
import { createWorkbook } from '../../roster/__tests__/workbook';
import { clearExpiredUploads } from '../import/uploads';
import { test } from './managementTest';

test('a person without an email is imported, and a phone keeps its zero, once confirmed', async ({
  server,
  pages,
  roster,
}) => {
  const file = 'Nom;Prénom;Email;Téléphone\nArbel;Noam;noam@example.org;0199000001\nTamir;Elie;;';
  const preview = await pages.upload(file);
  expect(preview.text).toContain('To add 2');
  expect(await roster()).toEqual([]);

  expect((await pages.confirm(preview)).text).toContain('2 added');
  expect(await roster()).toMatchObject([
    { name: 'Elie Tamir', email: null, roles: ['member'] },
    { name: 'Noam Arbel', phone: '0199000001', signs_in: true },
  ]);
  expect(await server.rows('select id from roster_uploads')).toEqual([]);
  expect((await pages.confirm(preview)).text).toContain('already imported');
  expect((await pages.upload(file)).text).toContain('This file would change nothing.');
  expect(server.mail.messages).toEqual([]);
});

test('accents and 06000 survive both encodings, the export and its import', async ({
  pages,
  roster,
}) => {
  const file = 'Nom;Prénom;CP\nBénard;Léa;06000';
  await pages.import(Buffer.from(file, 'latin1'));
  const { bytes, html, headers } = await pages.get('/people.csv');
  expect(html).toMatch(/^\uFEFFName;Email;.*\r\nLéa Bénard;;;;06000;/);
  expect(headers.get('content-disposition')).toBe('attachment; filename="people-2027-01-12.csv"');

  const afterExcel = html.replace('06000', '6000');
  for (const again of [`\uFEFF${file}`, bytes, afterExcel]) {
    expect((await pages.upload(again)).text).toContain('This file would change nothing.');
  }
  expect(await roster()).toMatchObject([{ name: 'Léa Bénard', postal_code: '06000' }]);
});

test('a family that shares an address is two people, and the preview says who signs in', async ({
  pages,
  roster,
}) => {
  const preview = await pages.upload(
    'Nom;Email\nNoam Arbel;famille@example.org\nLéa Arbel;Famille@example.org',
  );
  expect(preview.text).toContain('Only Noam Arbel signs in with it.');
  await pages.confirm(preview);
  expect(await roster()).toMatchObject([
    { name: 'Léa Arbel', email: 'famille@example.org', signs_in: false },
    { name: 'Noam Arbel', email: 'famille@example.org', signs_in: true },
  ]);
});

test('the preview tells changes, namesakes, repeats and removed people apart', async ({
  server,
  community,
  pages,
  roster,
}) => {
  await server.addPerson(community, {
    name: 'Noam Arbel',
    email: 'noam@example.org',
    phone: '0199000001',
    roles: ['official'],
  });
  await server.addPerson(community, {
    name: 'Dov Katz',
    email: null,
    removedAt: server.clock.now(),
  });
  const preview = await pages.upload(
    'Name;Email;Phone;City\nARBEL Noam;noam@example.org;;Nice\nNoam Arbel;new@example.org\nDov Katz\nNoam Arbel;noam@example.org',
  );
  expect(preview.text).toContain('Row 2 City: Nice Changed');
  expect(preview.text).toMatch(
    /Row 3 .*same name \(noam@example.org\).* Row 4 Was removed .* Row 5 .*same person as row 2/,
  );
  await pages.confirm(preview);
  expect(await roster()).toMatchObject([
    { name: 'Dov Katz', removed_at: server.clock.now() },
    { email: 'new@example.org', roles: ['member'] },
    { name: 'Noam Arbel', phone: '0199000001', city: 'Nice', roles: ['official'] },
  ]);
});

test('a roles column raises roles and lowers none, and the log names who got one', async ({
  pages,
  admin,
  roster,
}) => {
  await pages.import(
    'Nom;Email;Rôles\nRina Admon;rina@example.org;Membre\nNoam;;membre, Responsable\nLéa;;donatrice',
  );
  expect((await admin.get('/me/memberships')).body[0].roles).toEqual(['member', 'admin']);
  expect(await roster()).toMatchObject([{ roles: ['donor'] }, { roles: ['member', 'official'] }]);
  expect((await pages.get('/log?topic=roles')).text).toContain(
    'Noam Added to the community (Member, Official)',
  );
});

test('an edited export is matched by its ids, even when two people trade addresses', async ({
  pages,
  roster,
}) => {
  await pages.import('Name;Email\nElie;a@example.org\nNoam;b@example.org');
  const [elie, noam] = await roster();
  await pages.import(
    `Asara ID;Name;Email\n${elie.id};Élie Tamir;b@example.org\n${noam.id};Noam;a@example.org`,
  );
  expect(await roster()).toMatchObject([
    { id: elie.id, name: 'Élie Tamir', email: 'b@example.org', signs_in: true },
    { id: noam.id, email: 'a@example.org', signs_in: true },
  ]);
});

test("another community's ids and uploads are out of reach", async ({ server, pages, roster }) => {
  const elsewhere = await server.addCommunity();
  const other = await server.addUser(elsewhere, { name: 'Dov', roles: ['admin'] });
  await pages.import(`Asara ID;Name\n${other.person.id};Noam`);
  expect((await roster())[0].id).not.toBe(other.person.id);
  expect(await server.rows('select name from people where id = $1', [other.person.id])).toEqual([
    { name: 'Dov' },
  ]);

  const theirs = await (
    await manageAs(server, elsewhere, other)
  ).post('/people/import', fileForm('Name\nTal'));
  expect((await pages.get(theirs.path.replace(`/manage/${elsewhere.id}`, ''))).status).toBe(404);
});

test('columns that were not recognised can be corrected', async ({ pages, roster }) => {
  const upload = await pages.upload(
    createWorkbook({ List: [['Arbel', 'Noam', 'noam@example.org']], Old: [['x']] }),
  );
  expect(upload.text).toContain('No column was recognised');
  await pages.confirm(await pages.get(`${upload.path}?titleRow=0&A=lastName&B=firstName&C=email`));
  expect(await roster()).toMatchObject([{ name: 'Noam Arbel', email: 'noam@example.org' }]);
});

test('a preview that no longer holds is shown again instead of being saved', async ({
  server,
  community,
  pages,
  roster,
}) => {
  const preview = await pages.upload('Name;City\nNoam;Nice\nElie;Nice');
  await server.addPerson(community, { name: 'Noam', email: null, city: 'Lyon' });
  const again = await pages.confirm(preview);
  expect(again.text).toMatch(/nothing was saved.*City: Lyon → Nice/);
  expect(await roster()).toHaveLength(1);
  await Promise.all([pages.confirm(again), pages.confirm(again)]);
  expect(await roster()).toHaveLength(2);
});

test('a missing or oversized file is refused in words, and an unconfirmed one is forgotten', async ({
  server,
  pages,
}) => {
  expect((await pages.post('/people/import')).text).toContain('Choose a file.');
  expect((await pages.post('/people/import', fileForm('', ''))).text).toContain('Choose a file.');
  expect((await pages.upload(Buffer.alloc(12 * 1024 * 1024, 'a'))).text).toContain(
    'larger than 10 MB',
  );
  await pages.upload('Name\nNoam');
  server.clock.advance(DAY);
  await clearExpiredUploads.run(server.context);
  expect(await server.rows('select id from roster_uploads')).toEqual([]);
});

test('the sheet selected in the preview is the one imported', async ({ pages, roster }) => {
  const { html } = await pages.upload(
    createWorkbook({ Membres: [['Nom'], ['Noam Arbel']], Donateurs: [['Nom'], ['Dov Katz']] }),
  );
  const [, sheetPath] = /href="([^"]+)">Donateurs/.exec(html);
  await pages.confirm(await pages.get(sheetPath));
  expect(await roster()).toMatchObject([{ name: 'Dov Katz' }]);
});
