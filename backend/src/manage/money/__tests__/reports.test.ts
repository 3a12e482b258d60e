import { expect } from 'vitest';
import { ACCOUNT, addBankAccount, addPledge } from '@/test/support/giving';
import { test } from './moneyTest';

const parseCsv = ({ html }) =>
  html
    .trim()
    .split('\r\n')
    .map((line) => line.split(';'));

test('the chart sums paid gifts by month', async ({ pages, books, donor }) => {
  await books.addGift(donor.person, 18_00, { receivedOn: '2026-03-01' });
  await books.addGift(donor.person, 26_00, { receivedOn: '2026-03-31' });
  await books.addGift(donor.person, 52_00, { receivedOn: '2027-01-01' });
  await books.reverse(await books.addGift(donor.person, 100_00, { receivedOn: '2026-04-01' }));
  expect((await pages.get('/money?year=2026')).text).toContain('Jan – Feb – Mar €44 Apr –');
});

test('the Overview shows what is received and left to pay', async ({
  server,
  pages,
  books,
  donor,
}) => {
  const { id } = await addPledge(server, donor.person);
  await addPledge(server, donor.person, { cancelledAt: server.clock.now() });
  await books.addGift(donor.person, 52_00, { pledgeIds: [id], receivedOn: '2027-01-10' });
  const { text } = await pages.get('');
  expect(text).toContain(
    'Received in 2027 €52.00 €52.00 this month Left to pay €128.00 1 open pledge',
  );
});

test.for([
  ['open', ['Due today', 'Due yesterday']],
  ['overdue', ['Due yesterday']],
  ['all', ['Due never', 'Due today', 'Due yesterday']],
])('the %s view lists %j', async ([view, expected], { server, pages, books, donor }) => {
  await addPledge(server, donor.person, { occasion: 'Due today', dueDate: '2027-01-12' });
  await addPledge(server, donor.person, { occasion: 'Due yesterday', dueDate: '2027-01-11' });
  const paid = await addPledge(server, donor.person, { occasion: 'Due never' });
  await books.addGift(donor.person, 180_00, { pledgeIds: [paid.id] });
  const { text } = await pages.get(`/money/pledges?view=${view}`);
  expect(text.match(/Due (today|yesterday|never)/g).sort()).toEqual(expected);
});

test('a statement totals one person and one year', async ({
  server,
  community,
  pages,
  books,
  donor,
}) => {
  await books.addGift(donor.person, 18_00);
  await books.addGift(donor.person, 26_00, { receivedOn: '2027-01-02' });
  await books.addGift(await server.addPerson(community), 500_00);
  const { text } = await pages.get(`/money/people/${donor.person.id}?year=2026`);
  expect(text).toContain('Received in 2026 €18.00');
});

test("a person's page shows their balance", async ({ server, pages, donor }) => {
  await addPledge(server, donor.person);
  expect((await pages.get(`/people/${donor.person.id}`)).text).toContain('Left to pay €180.00');
});

test('the gifts CSV is formatted for French Excel', async ({ pages, books, donor }) => {
  const { paymentId } = await books.addGift(donor.person, 1071_07, { paymentRef: '0012345' });
  await books.issue();
  const response = await pages.get('/money/gifts.csv?year=2026');
  expect(response.bytes.toString('hex', 0, 3)).toBe('efbbbf');
  expect(response.html).toContain(
    `\r\n2026-09-21;Léa Bénard;1071,07;Cheque;No. 0012345;;Yes;No. 2026-0001;Received;;${paymentId}\r\n`,
  );
});

test('the gifts CSV offsets a reversed gift', async ({ pages, books, donor }) => {
  await books.reverse(await books.addGift(donor.person, 100_00));
  const rows = parseCsv(await pages.get('/money/gifts.csv?year=2026'));
  expect(rows.map((row) => row[2])).toEqual(['Amount', '100,00', '-100,00']);
});

test.for(['gifts', 'pledges'])(
  'the %s CSV escapes formulas',
  async (file, { server, community, pages, books }) => {
    const person = await server.addPerson(community, { name: '=1+1' });
    const { id } = await addPledge(server, person, { occasion: '@SUM(A1)' });
    await books.addGift(person, 18_00, { pledgeIds: [id] });
    const [, row] = parseCsv(await pages.get(`/money/${file}.csv`));
    expect(row).toEqual(expect.arrayContaining([`"'=1+1"`, `"'@SUM(A1)"`]));
  },
);

test('normalizes an IBAN typed in groups', async ({ server, pages }) => {
  await pages.post('/money/bank-account', {
    ...ACCOUNT,
    iban: 'fr76 3000 6000 0112 3456 7890 189',
  });
  expect(await server.rows('select holder, iban from bank_accounts')).toEqual([ACCOUNT]);
});

test('rejects an IBAN with a wrong check digit', async ({ pages }) => {
  const form = { ...ACCOUNT, iban: 'FR7630006000011234567890188' };
  expect((await pages.post('/money/bank-account', form)).text).toContain('not a valid IBAN');
});

test('removing the bank account disables transfers', async ({
  server,
  community,
  pages,
  donor,
}) => {
  await addBankAccount(server, community);
  await pages.post('/money/bank-account/remove');
  expect((await donor.get('/me/payment-means')).body).toMatchObject([{ means: ['card'] }]);
});

test('a pledge search matches words of the name and the occasion', async ({
  server,
  community,
  pages,
  donor,
}) => {
  await addPledge(server, donor.person, { occasion: 'Maftir' });
  await addPledge(server, donor.person, { occasion: 'Kiddush' });
  await addPledge(server, await server.addPerson(community, { name: 'Noam Arbel' }), {
    occasion: 'Maftir',
  });
  const { text } = await pages.get('/money/pledges?search=maftir+benard');
  expect(text.match(/(Léa Bénard|Noam Arbel) \w+/g)).toEqual(['Léa Bénard Maftir']);
});

test('a pledge search ignores the accents of the occasion', async ({ server, pages, donor }) => {
  await addPledge(server, donor.person, { occasion: 'Montée' });
  expect((await pages.get('/money/pledges?search=montee')).text).toContain('Léa Bénard Montée');
});

test('accepts an IBAN pasted with its label', async ({ server, pages }) => {
  await pages.post('/money/bank-account', { ...ACCOUNT, iban: `IBAN : ${ACCOUNT.iban}` });
  expect(await server.rows('select holder, iban from bank_accounts')).toEqual([ACCOUNT]);
});
