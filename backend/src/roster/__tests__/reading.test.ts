import { describe, expect, test } from 'vitest';
import { readSheets } from '../import/readSheets';
import { NEW_MEMBER } from '../person';
import { planFile, readAddedPeople } from './planFile';
import { createWorkbook } from './workbook';

const CLEAN = 'Nom;Prénom;Email;CP\nBénard;Léa;lea@example.org;06000\nTamir;Elie;;\n';
const CLEAN_ROWS = CLEAN.split('\n').map((line) => line.split(';'));
const utf16 = (text) => Buffer.from(`\uFEFF${text}`, 'utf16le');

test.each(
  Object.entries({
    clean: CLEAN,
    commas: CLEAN.replaceAll(';', ','),
    tabs: CLEAN.replaceAll(';', '\t'),
    'UTF-8 with a mark': `\uFEFF${CLEAN}`,
    'UTF-16': utf16(CLEAN.replaceAll(';', '\t')),
    'big-endian UTF-16': utf16(CLEAN).swap16(),
    'Windows-1252': Buffer.from(CLEAN, 'latin1'),
    'decomposed accents': CLEAN.normalize('NFD'),
    'mixed line ends': CLEAN.replace('\n', '\r\n').replace('06000\n', '06000\r'),
    'a title above the header': `Membres, amis, donateurs, 2027\n\n${CLEAN}`,
    "Excel's separator line": `sep=;\n${CLEAN}`,
    'empty rows': `\n${CLEAN.replaceAll('\n', '\n;;;\n\n')}`,
    capitals: CLEAN.toUpperCase(),
    'small letters': CLEAN.toLowerCase(),
    'stray spaces': CLEAN.replaceAll(';', '\u00a0 ; \u200b'),
    'quoted cells': CLEAN.replace(/[^;\n]+/g, '"$&"'),
    'dashes for blanks': CLEAN.replace(';;', ';-;N/A'),
    'a repeated header and a total': `${CLEAN}Nom;Prénom;Email;CP\nTotal : 2`,
    'a workbook': createWorkbook({ Notes: [['Read me']], Membres: [['2027'], [], ...CLEAN_ROWS] }),
    'a workbook that dropped a zero': createWorkbook({
      Membres: CLEAN_ROWS.with(1, CLEAN_ROWS[1].with(3, 6000)),
    }),
  }),
)('%s gives the same people', async (_kind, content) => {
  expect(await readAddedPeople(content)).toEqual([
    { ...NEW_MEMBER, name: 'Léa Bénard', email: 'lea@example.org', postalCode: '06000' },
    { ...NEW_MEMBER, name: 'Elie Tamir' },
  ]);
});

test('a first accent far down the file is still read right', async () => {
  const list = `Name\n${'Noam Arbel\n'.repeat(10_000)}Léa Bénard`;
  for (const encoding of ['utf8', 'latin1']) {
    expect((await readAddedPeople(Buffer.from(list, encoding))).at(-1).name).toBe('Léa Bénard');
  }
});

describe('the lists that communities bring', () => {
  const noam = { ...NEW_MEMBER, name: 'Noam Arbel', email: 'noam@example.org' };
  const home = { street: '3 rue Verte', postalCode: '06000', city: 'Nice', phone: '0199000001' };
  test.each([
    [
      'a French spreadsheet',
      'Nom;Prénom;Courriel;Adresse;CP;Ville;Téléphone',
      'Arbel;Noam;noam@example.org;3 rue Verte;06000;Nice;0199000001',
      home,
    ],
    [
      'another',
      'Nom;Prénom;E-mail;Adresse;Code postal;Ville;Téléphone',
      'Arbel;Noam;noam@example.org;3 rue Verte;06000;Nice;0199000001',
      home,
    ],
    [
      'Paheko',
      'Numéro de membre,Nom & prénom,Adresse E-Mail,Adresse postale,Code postal,Ville,Numéro de téléphone',
      '7,Noam Arbel,noam@example.org,"3 rue\nVerte",06000,Nice,0199000001',
      home,
    ],
    [
      'HelloAsso',
      'Nom adhérent;Prénom adhérent;Nom payeur;Prénom payeur;Email payeur',
      'Arbel;Noam;ARBEL;noam;noam@example.org',
      {},
    ],
    [
      'ChurchCRM',
      'Last Name,First Name,Address 1,City,Zip,Cell Phone,Email,Work Email',
      'Arbel,Noam,3 rue Verte,Nice,06000,0199000001,noam@example.org,work@example.org',
      home,
    ],
    [
      'ShulCloud',
      'ID,Account ID,First Name,Last Name,Hebrew Name,Email,Mobile,Deceased',
      '1,9,Noam,Arbel,נועם,noam@example.org,0199000001,N\n2,9,Dov,Arbel,דב,,,Y',
      { phone: home.phone },
    ],
    [
      'Google Contacts',
      'First Name,Last Name,E-mail 1 - Value,Phone 1 - Value,Address 1 - Street',
      'Noam,Arbel,noam@example.org,0199000001 ::: 0199000002,3 rue Verte',
      { phone: home.phone, street: home.street },
    ],
  ])('%s', async (_source, header, rows, more) => {
    expect(await readAddedPeople(`${header}\n${rows}`)).toEqual([{ ...noam, ...more }]);
  });

  test("a payer's email is not given to the member whom they paid for", async () => {
    const [row] = await planFile(
      'Nom adhérent;Prénom adhérent;Nom payeur;Prénom payeur;Email payeur\nArbel;Léa;Arbel;Noam;noam@example.org',
    );
    expect(row).toMatchObject({
      after: { name: 'Léa Arbel', email: null },
      remarkText: expect.stringContaining('payer is someone else'),
    });
  });
});

test.each([
  ['Noam,noam@example,', 'skipped', '“noam@example” is not an email address'],
  ['Noam,noam arbel@example.org,', 'skipped', 'is not an email address'],
  [',noam@example.org,', 'skipped', 'No name'],
  ['Arbel, Noam,noam@example.org,member', 'skipped', 'More cells than column titles'],
  [`${'N'.repeat(121)},,`, 'skipped', 'Name is longer than 120'],
  ['LÃ©a BÃ©nard,,', 'skipped', 'unreadable'],
  ['Noam,a@example.org / b@example.org,', 'added', 'The first is used'],
  ['Noam,,former admin', 'added', '“former admin” is not member'],
])('the row %s is %s, with its number and the cause', async (line, outcome, cause) => {
  expect(await planFile(`Name,Email,Roles\n\n${line}`)).toMatchObject([
    {
      number: 3,
      outcome,
      remarkText: expect.stringContaining(cause),
      after: { roles: ['member'] },
    },
  ]);
});

test('a postal code of four digits is left alone outside France', async () => {
  const file = createWorkbook({
    Leden: [
      ['Name', 'Postcode'],
      ['Noam', 2018],
    ],
  });
  expect(await readAddedPeople(file, 'Europe/Brussels')).toMatchObject([{ postalCode: '2018' }]);
});

test('50,000 rows are read', async () => {
  expect((await readSheets(Buffer.from(`Name\n${'Noam\n'.repeat(50_000)}`)))[0].rows).toHaveLength(
    50_001,
  );
});

const farCell = () =>
  createWorkbook({
    List: Object.assign([['Name']], { 999_999: Object.assign([], { 16_000: 'x' }) }),
  });

test.each([
  ['has Mac Roman titles', () => Buffer.from('Nom;Pr\x8enom\rKatz;Dov', 'latin1'), '“PrŽnom”'],
  ['has DOS titles', () => Buffer.from('Nom;Pr\x82nom\nKatz;Dov', 'latin1'), 'CSV UTF-8'],
  ['is empty', () => '', 'lists nobody'],
  ['has only titles', () => 'Nom;Prénom\n', 'lists nobody'],
  [
    'has no name column',
    () => 'Who;Email\nNoam;noam@example.org',
    'No column was recognised as the name',
  ],
  [
    'has two email columns',
    () => 'Nom;Email;Courriel\nNoam;a@example.org;b@example.org',
    'Columns B, C are each read as “Email”',
  ],
  [
    'leaves a quote open',
    () => 'Nom;Ville\nNoam;Nice\n"Elie;Nice\nDov;Nice',
    'Row 3 has a quotation mark',
  ],
  [
    'is an old .xls',
    () => Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'),
    'save it as .xlsx or CSV',
  ],
  ['is a cut workbook', () => createWorkbook({ List: CLEAN_ROWS }).subarray(0, 300), 'damaged'],
  ['is over 10 MB', () => Buffer.alloc(10 * 1024 * 1024 + 1, 'a'), 'larger than 10 MB'],
  ['has 50,001 rows', () => `Name\n${'Noam\n'.repeat(50_001)}`, 'more than 50,000 rows'],
  [
    'is a workbook of too many rows',
    () => createWorkbook({ List: Array(51_000).fill([1]) }),
    'more than 50,000 rows',
  ],
  [
    'unpacks to 90 MB',
    () => createWorkbook({ List: [[' '.repeat(90 * 1024 * 1024)]] }),
    'far too large once unpacked',
  ],
  ['has one cell very far out', farCell, 'far too large once unpacked'],
])('a file that %s is refused with the cause', async (_kind, content, cause) => {
  await expect(planFile(content())).rejects.toThrow(cause);
});
