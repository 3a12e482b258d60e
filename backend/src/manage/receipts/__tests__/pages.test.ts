import { MINUTE } from '@asara/contract/rules/time';
import { expect } from 'vitest';
import { brief, test as base } from '../../../receipts/__tests__/receiptsTest';
import { PARIS_ISSUER } from '@/dev/server/demo/receipts';
import { manageAs } from '@/test/support/management';
import { runJob } from '@/test/support/notices';
import { ADDRESS, setUpReceipts, pagesOf } from '@/test/support/receipts';

const test = base.extend({
  pages: async ({ server, community, admin }, provide) =>
    provide(await manageAs(server, community, admin)),
});
const withoutJobs = test.extend({ serverOptions: { jobs: false } });

const IDENTITY = { ...PARIS_ISSUER, wealthTax: '' };

withoutJobs(
  'a run leaves out what the preview held back, and shows its progress',
  async ({ server, community, books, pages }) => {
    await books.addDonors(22);
    await books.addGift(await server.addPerson(community, { name: 'Noam', city: 'Paris' }), 26_00);
    await books.addGift(await server.addPerson(community, { name: 'Хаим', ...ADDRESS }), 52_00);

    const { text } = await pages.get('/receipts/issue?year=2026');
    expect(text).toContain('Noam Street · Postal code €26.00 Хаим Latin or Hebrew letters €52.00');
    expect(text).toContain('22 receipts ready, for €396.00');

    expect((await pages.post('/receipts/issue?year=2026')).text).toMatch(
      /Receipts issued 22 Their total €396.00.*0 of 22.*2 receipts to issue/,
    );
    expect((await pages.post('/receipts/issue?year=2026')).text).toContain('nothing left to issue');
    await runJob(server, 'dispatch_receipts');
    expect(JSON.parse((await pages.get('/receipts/progress?year=2026')).html)).toEqual({
      value: 20,
      max: 22,
      words: '20 of 22',
    });
  },
);

withoutJobs(
  'one print holds every live receipt in order, or those for the post',
  async ({ server, community, books, pages }) => {
    const gifts = [];
    for (const fields of [{ name: 'Zoé', email: null }, { name: 'Élie' }, { name: 'Aaron' }])
      gifts.push(
        await books.addGift(await server.addPerson(community, { ...ADDRESS, ...fields }), 18_00),
      );
    await books.issue();
    await books.reverse(gifts[2]);

    const printed = async (query) =>
      (await pagesOf((await pages.get(`/receipts/print.pdf?${query}`)).bytes)).map(
        (page) => /(\S+) 4 rue/.exec(page)[1],
      );
    expect(await printed('year=2026')).toEqual(['Élie', 'Zoé']);
    expect(await printed('year=2026&forPost=yes')).toEqual(['Zoé']);
    expect((await pages.get('/receipts/print.pdf?year=2025')).status).toBe(404);
  },
);

withoutJobs(
  'one person gets a receipt, which is replaced once with the new address',
  async ({ server, books, donor, pages }) => {
    await books.addDonors(2);
    await books.addGift(donor.person, 36_00);
    expect((await pages.get(`/people/${donor.person.id}`)).text).toContain(
      'Issue for 2026 (€36.00)',
    );
    await pages.post(`/receipts/issue?year=2026&personId=${donor.person.id}`);
    await server.rows(`update people set street = '9 rue Neuve'`);
    const [{ id }] = await books.receipts();
    const cancel = (reason) => pages.post(`/receipts/${id}/cancel`, { reason, replace: 'yes' });

    expect((await cancel(' ')).status).toBe(400);
    for (const { text } of await Promise.all([cancel('Moved'), cancel('Moved')]))
      expect(text).toMatch(/Receipt 2026-0002.*9 rue Neuve.*Replaces 2026-0001/);
    expect(brief(await books.receipts())).toEqual([
      [1, 36_00, 'cancelled'],
      [2, 36_00, 'live'],
    ]);
    expect((await pages.get('/receipts')).text).toContain(
      'Receipts issued 1 Not counting 1 cancelled Their total €36.00',
    );
  },
);

test('a receipt is sent again to a corrected email, once', async ({
  server,
  books,
  donor,
  pages,
}) => {
  await books.addGift(donor.person, 36_00);
  await books.issue();
  await server.mail.take(donor.email);
  await server.rows(`update people set email = 'lea@example.org' where id = $1`, [donor.person.id]);
  server.clock.advance(MINUTE);
  const [{ id }] = await books.receipts();

  expect((await pages.post(`/receipts/${id}/send`)).text).toContain('on its way');
  expect((await pages.post(`/receipts/${id}/send`)).text).toContain('only just been sent');
  expect((await server.mail.take('lea@example.org')).attachments).toHaveLength(1);
});

withoutJobs("another community's receipt has no page here", async ({ server, pages }) => {
  const elsewhere = await server.addCommunity();
  const books = await setUpReceipts(server, elsewhere);
  await books.addDonors(1);
  await books.issue();
  const [{ id }] = await books.receipts();

  expect((await pages.get(`/receipts/${id}/receipt.pdf`)).status).toBe(404);
  expect((await pages.post(`/receipts/${id}/cancel`, { reason: 'No', replace: 'no' })).status).toBe(
    404,
  );
});

test('a French identity must be whole and printable', async ({ server, pages }) => {
  expect((await pages.get('/receipts/issue?year=2026')).path).toMatch(/identity$/);
  for (const [mistake, message] of [
    [{ signature: '' }, 'A French receipt must carry this'],
    [{ registration: '123 456 789' }, 'not a valid SIREN or RNA number'],
    [{ signerName: 'Хаим' }, 'Latin and Hebrew letters only'],
    [{ signature: 'data:image/jpeg;base64,/9j/AAAA' }, 'could not be printed'],
    [{ signature: 'signature.jpg' }, 'could not be printed'],
  ]) {
    expect((await pages.post('/receipts/identity', { ...IDENTITY, ...mistake })).text).toContain(
      message,
    );
  }

  const save = () =>
    pages.post('/receipts/identity', {
      ...IDENTITY,
      registration: '123 456 782 00010',
      wealthTax: 'on',
    });
  await Promise.all([save(), save()]);
  expect(await server.rows('select from issuers')).toHaveLength(1);
  const [specimen] = await pagesOf((await pages.get('/receipts/specimen.pdf')).bytes);
  expect(specimen).toMatch(/Spécimen sans valeur.*200 et 978.*Numéro SIREN 123 456 782 /);
});

test('outside France a donor with no address gets a statement in their own language', async ({
  server,
  community,
  books,
  pages,
}) => {
  await pages.post('/receipts/identity', {
    ...IDENTITY,
    form: 'statement',
    registration: '',
    purpose: '',
    signature: '',
  });
  const { person, email } = await server.addUser(community);
  await books.addGift(person, 18_00);
  await pages.post('/receipts/issue?year=2026');

  const [{ content }] = (await server.mail.take(email)).attachments;
  expect((await pagesOf(content))[0]).toContain('Donations received in 2026 €18.00');
});
