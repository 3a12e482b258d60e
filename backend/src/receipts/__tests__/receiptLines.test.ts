import { OPERATOR } from '@asara/backend/accounts/caller';
import { editGift } from '@asara/backend/giving/correctGift';
import { expect } from 'vitest';
import { addPledge } from '@/test/support/giving';
import { manageAs } from '@/test/support/management';
import { pagesOf } from '@/test/support/receipts';
import { test as base } from './receiptsTest';

const test = base.extend({
  serverOptions: { jobs: false },
  pages: async ({ server, community, admin }, provide) =>
    provide(await manageAs(server, community, admin)),
});

test('prints one line per payment, however it was split', async ({
  server,
  books,
  donor,
  pages,
}) => {
  const pledge = await addPledge(server, donor.person, { amountCents: 180_00 });
  await books.addPayment(donor.person, 200_00, { pledgeIds: [pledge.id] });
  await books.addPayment(donor.person, 26_00);
  await books.issue();
  const [{ id }] = await books.receipts();
  const [text] = await pagesOf((await pages.get(`/receipts/${id}/receipt.pdf`)).bytes);
  expect(text.match(/Chèque \d+/g).sort()).toEqual(['Chèque 200', 'Chèque 26']);
});

test("a receipt's page links to its gifts", async ({ books, donor, pages }) => {
  const gift = await books.addGift(donor.person, 18_00);
  await books.issue();
  const [{ id }] = await books.receipts();
  expect((await pages.get(`/receipts/${id}`)).html).toContain(`/money/gifts/${gift.id}"`);
});

test('a cancelled receipt shows a replacement of another year', async ({
  server,
  books,
  donor,
  pages,
}) => {
  const gift = await books.addGift(donor.person, 18_00);
  await books.issue();
  const [{ id }] = await books.receipts();
  await pages.post(`/receipts/${id}/cancel`, { reason: 'Wrong year', replace: 'no' });
  await editGift(server.context, OPERATOR, gift.id, { ...gift, receivedOn: '2027-01-03' });
  await books.issue({ year: 2027 });
  expect((await pages.get(`/receipts/${id}`)).text).toContain('Replaced by 2027-0001');
});
