import { OPERATOR } from '@asara/backend/accounts/caller';
import { cancelReceipt } from '@asara/backend/receipts/cancelReceipt';
import { readYear } from '@asara/backend/receipts/readReceipts';
import fc from 'fast-check';
import { expect } from 'vitest';
import { ADDRESS, openBooks } from '@/test/support/receipts';
import { test as base } from '@/test/support/serverTest';

const test = base.extend({ serverOptions: { jobs: false } });

const YEARS = [2026, 2027];
const step = fc.record({
  act: fc.constantFrom(
    'pay',
    'pay',
    'pay',
    'payDues',
    'reverse',
    'runAll',
    'runOne',
    'cancel',
    'replace',
  ),
  year: fc.constantFrom(...YEARS),
  pick: fc.nat(50),
  cents: fc.integer({ min: 1, max: 500_00 }),
});
/** The steps of a round happen at the same time. */
const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 4 }), {
  minLength: 6,
  maxLength: 12,
});

const sumOf = (rows, field) => rows.reduce((sum, row) => sum + Number(row[field]), 0);

test('after any mix of payments, reversals and runs, the book agrees with the gifts', async ({
  server,
}) => {
  const { context } = server;
  async function play(script) {
    const community = await server.addCommunity();
    const books = await openBooks(server, community);
    const people = [];
    for (let count = 0; count < 3; count++) people.push(await server.addPerson(community, ADDRESS));
    const gifts = [];

    async function take({ act, year, pick, cents }) {
      const among = (items) => items[pick % items.length];
      if (act.startsWith('pay'))
        gifts.push(
          await books.addGift(among(people), cents, {
            receivedOn: `${year}-01-05`,
            eligible: act === 'pay',
          }),
        );
      else if (act.startsWith('run'))
        await books.issue({ year, ...(act === 'runOne' && { personId: among(people).id }) });
      else if (act === 'reverse') await (among(gifts) && books.reverse(among(gifts)));
      else {
        const receipt = among(await books.receipts(year));
        if (receipt)
          await cancelReceipt(context, OPERATOR, receipt.id, {
            reason: 'Mistake',
            replace: act === 'replace',
          });
      }
    }

    async function checkYear(year) {
      const receipts = await books.receipts(year);
      const live = receipts.filter(({ cancelledAt }) => !cancelledAt);
      const held = await server.rows(
        `select receipt_id, gift.*, extract(year from gift.received_on)::int as year
         from receipt_lines join donations gift on gift.id = donation_id where receipt_id = any($1)`,
        [live.map(({ id }) => id)],
      );
      expect(receipts.map(({ serial }) => serial)).toEqual(receipts.map((_, index) => index + 1));
      expect(new Set(held.map(({ id }) => id)).size).toBe(held.length);
      for (const { id, personId, totalCents } of live) {
        const own = held.filter((gift) => gift.receipt_id === id);
        expect(sumOf(own, 'amount_cents')).toBe(totalCents);
        for (const gift of own)
          expect(gift).toMatchObject({ status: 'paid', eligible: true, person_id: personId, year });
      }
      const declared = await readYear(context, OPERATOR, community.id, year);
      expect(declared).toMatchObject({ count: live.length, totalCents: sumOf(live, 'totalCents') });
      return declared.totalCents;
    }

    for (const round of script) await Promise.all(round.map(take));
    for (const year of YEARS) {
      await checkYear(year);
      await books.issue({ year });
      const earning = await server.rows(
        `select amount_cents from donations
         where community_id = $1 and status = 'paid' and eligible and extract(year from received_on) = $2`,
        [community.id, year],
      );
      expect(await checkYear(year)).toBe(sumOf(earning, 'amount_cents'));
    }
  }
  await fc.assert(fc.asyncProperty(rounds, play), { seed: 5787, numRuns: 25 });
});
