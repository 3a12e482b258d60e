import { expect } from 'vitest';
import { addBankAccount, addPledge } from '@/test/support/giving';
import { setUpReceipts } from '@/test/support/receipts';
import { test as base } from './moneyTest';

const REVERSAL = { reason: 'Cheque bounced' };
const NEW_DATE = { receivedOn: '2026-12-31', eligible: 'on' };

const test = base.extend({
  postToGift: ({ pages }, provide) =>
    provide(({ id }, action, form?) => pages.post(`/money/gifts/${id}/${action}`, form)),
  gift: async ({ books, donor }, provide) => provide(await books.addGift(donor.person, 50_00)),
  /** A cheque of €200: €180 for a pledge, then €20 of surplus. */
  async splitPayment({ server, books, donor }, provide) {
    const { id } = await addPledge(server, donor.person);
    await provide(await books.addPayment(donor.person, 200_00, { pledgeIds: [id] }));
  },
  /** The donor's box of €5.40, pending. */
  async transfer({ server, community, donor }, provide) {
    await addBankAccount(server, community);
    await provide(await donor.begin({ means: 'transfer' }));
  },
});

test('confirms a transfer on the given date', async ({ donor, transfer, postToGift }) => {
  await postToGift(transfer, 'receive', { receivedOn: '2027-01-11' });
  expect(await donor.gifts()).toMatchObject([{ status: 'paid', date: '2027-01-11' }]);
});

test('dropping a transfer releases its coins', async ({ donor, transfer, postToGift }) => {
  await postToGift(transfer, 'drop');
  expect(await donor.box()).toEqual({ total: 5_40, reserved: 0 });
});

test('finds a dropped transfer by its printed reference', async ({
  pages,
  transfer,
  postToGift,
}) => {
  await postToGift(transfer, 'drop');
  const search = transfer.paymentRef.toLowerCase().replace(/.{4}/g, '$&+');
  const { text } = await pages.get(`/money/transfers?view=dropped&search=${search}`);
  expect(text).toContain('Léa Bénard');
});

test('a reversed gift stays on record with its reason', async ({ gift, postToGift }) => {
  const { text } = await postToGift(gift, 'reverse', REVERSAL);
  expect(text).toContain('Reversed on 12 Jan 2027: Cheque bounced');
});

test('a reversal requires a reason', async ({ donor, gift, postToGift }) => {
  expect((await postToGift(gift, 'reverse', { reason: ' ' })).text).toContain('Fill this in.');
  expect(await donor.gifts()).toMatchObject([{ status: 'paid' }]);
});

test('a reversal submitted twice is logged once', async ({ gift, postToGift, readMoneyLog }) => {
  await Promise.all([postToGift(gift, 'reverse', REVERSAL), postToGift(gift, 'reverse', REVERSAL)]);
  expect(
    (await readMoneyLog()).match(/Reversed a donation of €50.00: Cheque bounced/g),
  ).toHaveLength(1);
});

test('a reversal reopens the pledge', async ({ donor, splitPayment, postToGift }) => {
  await postToGift(splitPayment[0], 'reverse', REVERSAL);
  expect(await donor.pledges()).toMatchObject([{ status: 'open', leftCents: 180_00 }]);
});

test('a reversal returns the coins to the box', async ({ donor, transfer, postToGift }) => {
  await postToGift(transfer, 'receive', { receivedOn: '2027-01-12' });
  await postToGift(transfer, 'reverse', REVERSAL);
  expect(await donor.box()).toEqual({ total: 5_40, reserved: 0 });
});

test('reversing a split payment replaces its receipt once', async ({
  books,
  gift,
  splitPayment,
  postToGift,
}) => {
  await books.issue();
  await postToGift(splitPayment[1], 'reverse', REVERSAL);
  expect(await books.receipts()).toMatchObject([
    { totalCents: 250_00, cancelReason: 'Cheque bounced' },
    { totalCents: gift.amountCents, cancelledAt: null },
  ]);
});

test('a pending gift cannot be reversed', async ({ transfer, postToGift }) => {
  const { text } = await postToGift(transfer, 'reverse', REVERSAL);
  expect(text).toContain('This donation does not count as paid');
});

test('a date change applies to all parts of a payment', async ({
  donor,
  splitPayment,
  postToGift,
}) => {
  await postToGift(splitPayment[0], 'edit', NEW_DATE);
  expect((await donor.gifts()).map(({ date }) => date)).toEqual(['2026-12-31', '2026-12-31']);
});

test('an eligibility change applies to one part', async ({ books, splitPayment, postToGift }) => {
  await postToGift(splitPayment[0], 'edit', { receivedOn: splitPayment[0].receivedOn });
  await books.issue();
  expect(await books.receipts()).toMatchObject([{ totalCents: 20_00 }]);
});

test('rejects a date change while another part is on a receipt', async ({
  books,
  splitPayment,
  postToGift,
}) => {
  await postToGift(splitPayment[0], 'edit', { receivedOn: splitPayment[0].receivedOn });
  await books.issue();
  const { text } = await postToGift(splitPayment[0], 'edit', { receivedOn: '2027-01-02' });
  expect(text).toContain('This payment is on a receipt.');
});

test('logs each changed field', async ({ gift, postToGift, readMoneyLog }) => {
  await postToGift(gift, 'edit', { receivedOn: '2026-12-31', note: 'Seat' });
  const log = await readMoneyLog();
  expect(log).toMatch(/Changed the date of a donation of €50.00 from 21 Sept? 2026 to 31 Dec 2026/);
  expect(log).toContain('Marked a donation of €50.00 as earning no receipt');
  expect(log).toContain('Changed the note on a donation of €50.00');
});

test("returns 404 for another community's gift", async ({ server, postToGift }) => {
  const otherCommunity = await server.addCommunity();
  const books = await setUpReceipts(server, otherCommunity);
  const gift = await books.addGift(await server.addPerson(otherCommunity), 18_00);
  expect((await postToGift(gift, 'reverse', REVERSAL)).status).toBe(404);
});

test('logs the total of a payment whose date changes', async ({
  splitPayment,
  postToGift,
  readMoneyLog,
}) => {
  await postToGift(splitPayment[0], 'edit', NEW_DATE);
  expect(await readMoneyLog()).toMatch(/Changed the date of a \w+ of €200.00/);
});
