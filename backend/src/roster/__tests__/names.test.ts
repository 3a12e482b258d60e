import { expect, test } from 'vitest';
import { planFile, readAddedPeople } from './planFile';
import { createWorkbook } from './workbook';

const readNames = async (content) => (await readAddedPeople(content)).map(({ name }) => name);

test.each([
  ['Ben David;David', ['David Ben David']],
  ['Simon-Lévy;Simon', ['Simon Simon-Lévy']],
  ['Ait Daniel;Daniel\nKatz;Dov', ['Daniel Ait Daniel', 'Dov Katz']],
])('a last name that contains the first name keeps both: %j', async (rows, expected) => {
  expect(await readNames(`Nom;Prénom\n${rows}`)).toEqual(expected);
});

test('a full-name column does not repeat the first name', async () => {
  expect(await readNames('Name;First name\nBen Katz;Ben\nNoam Arbel;Noam')).toEqual([
    'Ben Katz',
    'Noam Arbel',
  ]);
});

test.each([
  ['COHEN David & Sarah', 'Cohen David & Sarah'],
  ['LÉVY (née COHEN) Sarah', 'Lévy (née Cohen) Sarah'],
])('upper case is normalised in %s', async (name, expected) => {
  expect(await readNames(`Nom\n${name}`)).toEqual([expected]);
});

test.each([
  'Dov Katz;Décédé;',
  'Léa Katz;décédée le 03/04/2020;',
  'Dov Katz;;DCD',
  'Dov Katz z"l;;',
  'Dov Katz (Z’’L);;',
  'Dov Katz (décédé);;',
  'דב כץ ז״ל;;',
])('%s is skipped as deceased', async (row) => {
  expect(await planFile(`Nom;Statut;Rôles\n${row}`)).toMatchObject([
    { outcome: 'skipped', remarkText: 'Marked as deceased.' },
  ]);
});

test.each(['Dov Katz;Actif', 'Léa Katz;Mari décédé', 'Zalman Zloto;'])(
  '%s is not treated as deceased',
  async (row) => {
    expect(await planFile(`Nom;Statut\n${row}`)).toMatchObject([{ outcome: 'added' }]);
  },
);

test.each(['L\x8ea Katz', 'L\x82a Katz', '\x83lie Katz'])(
  'a Mac Roman or DOS name is skipped as unreadable: %j',
  async (name) => {
    expect(await planFile(Buffer.from(`Nom\n${name}`, 'latin1'))).toMatchObject([
      { outcome: 'skipped', remarkText: expect.stringContaining('unreadable') },
    ]);
  },
);

test('a name that starts with Š or Ž is not treated as misdecoded', async () => {
  expect(await readNames('Nom\nŠimon Žak')).toEqual(['Šimon Žak']);
});

test('a row without a letter in its name is skipped', async () => {
  expect(await readNames('Nom\n*****\nDov Katz')).toEqual(['Dov Katz']);
});

test('a hidden sheet is not read', async () => {
  const sheets = { Old: [['Nom'], ['Dov Katz']], Current: [['Nom'], ['Noam Arbel']] };
  expect(await readNames(createWorkbook(sheets, { hiddenSheets: ['Old'] }))).toEqual([
    'Noam Arbel',
  ]);
});

test('a chart sheet is ignored', async () => {
  const sheets = { Chart: [], Current: [['Nom'], ['Noam Arbel']] };
  expect(await readNames(createWorkbook(sheets, { chartSheets: ['Chart'] }))).toEqual([
    'Noam Arbel',
  ]);
});
