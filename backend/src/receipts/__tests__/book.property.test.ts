import { OPERATOR } from '@asara/backend/accounts/caller';
import { editGift } from '@asara/backend/giving/correctGift';
import { getGiftTotals } from '@asara/backend/giving/ledger/gifts';
import { requirePledge } from '@asara/backend/giving/pledgeBalance';
import { cancelReceipt } from '@asara/backend/receipts/cancelReceipt';
import { readYear } from '@asara/backend/receipts/readReceipts';
import fc from 'fast-check';
import { expect } from 'vitest';
import { addPledge } from '@/test/support/giving';
import { ADDRESS, setUpReceipts } from '@/test/support/receipts';
import { test as base } from '@/test/support/serverTest';

const test = base.extend({ serverOptions: { jobs: false } });

const YEARS = [2026, 2027];
const PAYMENT_ACTIONS = ['recordGift', 'recordGift', 'recordDues', 'payPledges', 'payPledges'];
const GIFT_ACTIONS = ['reverseGift', 'reverseGift', 'editGift'];
const RECEIPT_ACTIONS = ['issueAll', 'issueOne', 'cancelReceipt', 'replaceReceipt'];
const EXPECTED_CONFLICTS = ['pledge_closed', 'on_receipt', 'not_paid'];

const command = fc.record({
  action: fc.constantFrom(...PAYMENT_ACTIONS, ...GIFT_ACTIONS, ...RECEIPT_ACTIONS),
  year: fc.constantFrom(...YEARS),
  index: fc.nat(50),
  cents: fc.integer({ min: 1, max: 500_00 }),
});
/** The commands of a batch run concurrently. */
const batches = fc.array(fc.array(command, { minLength: 1, maxLength: 4 }), {
  minLength: 6,
  maxLength: 12,
});

const sumField = (rows, field) => rows.reduce((sum, row) => sum + Number(row[field]), 0);

async function createState(server) {
  const community = await server.addCommunity();
  const people = [];
  for (let count = 0; count < 3; count++) {
    const person = await server.addPerson(community, ADDRESS);
    const pledges = [await addPledge(server, person), await addPledge(server, person)];
    people.push({ ...person, pledgeIds: pledges.map(({ id }) => id) });
  }
  const books = await setUpReceipts(server, community);
  // `centsByPayment` is the model: the payments that were recorded and not reversed.
  return { server, community, books, people, gifts: [], centsByPayment: new Map() };
}

async function runCommand(state, { action, year, index, cents }) {
  const { server, books, people, gifts, centsByPayment } = state;
  const selectItem = (items) => items[index % items.length];
  const [person, gift] = [selectItem(people), selectItem(gifts)];
  const receivedOn = `${year}-01-05`;

  if (PAYMENT_ACTIONS.includes(action)) {
    const parts = await books.addPayment(person, cents, {
      receivedOn,
      eligible: action !== 'recordDues',
      pledgeIds: action === 'payPledges' ? person.pledgeIds : [],
    });
    gifts.push(...parts);
    centsByPayment.set(parts[0].paymentId, cents);
  } else if (action === 'reverseGift' && gift) {
    await books.reverse(gift);
    centsByPayment.delete(gift.paymentId);
  } else if (action === 'editGift' && gift) {
    const edit = { receivedOn, eligible: cents % 2 === 0, note: '' };
    await editGift(server.context, OPERATOR, gift.id, edit);
  } else if (action === 'issueAll' || action === 'issueOne') {
    await books.issue({ year, personId: action === 'issueOne' ? person.id : undefined });
  } else if (action === 'cancelReceipt' || action === 'replaceReceipt') {
    const receipt = selectItem(await books.receipts(year));
    const cancellation = { reason: 'Mistake', replace: action === 'replaceReceipt' };
    if (receipt) await cancelReceipt(server.context, OPERATOR, receipt.id, cancellation);
  }
}

function ignoreConflict(error) {
  if (!EXPECTED_CONFLICTS.includes(error.code)) throw error;
}

/** Returns the declared total of `year`. */
async function assertReceiptInvariants({ server, community, books }, year) {
  const receipts = await books.receipts(year);
  const liveReceipts = receipts.filter(({ cancelledAt }) => !cancelledAt);
  const coveredGifts = await server.rows(
    `select receipt_id, gift.*, extract(year from gift.received_on)::int as year
     from receipt_lines join donations gift on gift.id = donation_id where receipt_id = any($1)`,
    [liveReceipts.map(({ id }) => id)],
  );
  expect(receipts.map(({ serial }) => serial)).toEqual(receipts.map((_, index) => index + 1));
  expect(new Set(coveredGifts.map(({ id }) => id)).size).toBe(coveredGifts.length);
  for (const { id, personId, totalCents } of liveReceipts) {
    const gifts = coveredGifts.filter((gift) => gift.receipt_id === id);
    expect(sumField(gifts, 'amount_cents')).toBe(totalCents);
    for (const gift of gifts)
      expect(gift).toMatchObject({ status: 'paid', eligible: true, person_id: personId, year });
  }
  const totalCents = sumField(liveReceipts, 'totalCents');
  const declared = await readYear(server.context, OPERATOR, community.id, year);
  expect(declared).toMatchObject({ count: liveReceipts.length, totalCents });
  return totalCents;
}

async function assertInvariants(state) {
  const { server, community, books, people, centsByPayment } = state;
  const getTotals = (year?) =>
    getGiftTotals(server.context, OPERATOR, { communityId: community.id, year });

  const expectedCents = [...centsByPayment.values()].reduce((sum, cents) => sum + cents, 0);
  expect(sumField(await getTotals(), 'amountCents')).toBe(expectedCents);
  for (const pledgeId of people.flatMap(({ pledgeIds }) => pledgeIds)) {
    const pledge = await requirePledge(server.context.db, pledgeId);
    expect(pledge.paidCents).toBeLessThanOrEqual(pledge.amountCents);
  }
  for (const year of YEARS) {
    await assertReceiptInvariants(state, year);
    await books.issue({ year });
    const eligibleTotals = (await getTotals(year)).filter(({ eligible }) => eligible);
    expect(await assertReceiptInvariants(state, year)).toBe(
      sumField(eligibleTotals, 'amountCents'),
    );
  }
}

test('receipts and totals match the gifts after any mix of operations', async ({ server }) => {
  const property = fc.asyncProperty(batches, async (generatedBatches) => {
    const state = await createState(server);
    for (const batch of generatedBatches)
      await Promise.all(batch.map((item) => runCommand(state, item).catch(ignoreConflict)));
    await assertInvariants(state);
  });
  await fc.assert(property, { seed: 5787, numRuns: 25 });
});
