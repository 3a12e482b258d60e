import { OPERATOR } from '@asara/backend/accounts/caller';
import { donations } from '@asara/backend/giving/tables';
import { markReversed } from '@asara/backend/receipts/giftChanges';
import { issueReceipts } from '@asara/backend/receipts/issueReceipts';
import { listReceipts } from '@asara/backend/receipts/readReceipts';
import { issuers } from '@asara/backend/receipts/tables';
import { PARIS_ISSUER } from '../../dev/server/demo/receipts';

export const ADDRESS = { street: '4 rue des Rosiers', postalCode: '75004', city: 'Paris' };

/** A community with a legal identity, and what a test does with its receipts. The year is 2026. */
export async function openBooks(server, community, identity = {}) {
  const { context, clock } = server;
  const communityId = community.id;
  await context.db
    .insert(issuers)
    .values({ ...PARIS_ISSUER, ...identity, communityId, createdAt: clock.now() });

  async function addGift(person, amountCents, fields = {}) {
    const [gift] = await context.db
      .insert(donations)
      .values({
        communityId,
        personId: person.id,
        amountCents,
        method: 'other',
        means: 'cheque',
        status: 'paid',
        receivedOn: '2026-09-21',
        createdAt: clock.now(),
        ...fields,
      })
      .returning();
    return gift;
  }
  return {
    addGift,
    /** So many new people, each with an address, an email and gifts of €18. */
    addDonors: (count, giftsEach = 1) =>
      server.rows(
        `with person as (
           insert into people (community_id, name, email, signs_in, street, postal_code, city, roles, created_at)
           select $1, 'Élie Donateur ' || n, 'donor' || n || '@example.org', true, n || ' rue des Rosiers', '75004', 'Paris', '{donor}', $4
           from generate_series(1, $2) n returning id)
         insert into donations (community_id, person_id, amount_cents, method, means, status, received_on, created_at)
         select $1, id, 1800, 'other', 'cheque', 'paid', date '2026-01-01' + n, $4
         from person, generate_series(1, $3) n`,
        [communityId, count, giftsEach, clock.now()],
      ),
    issue: (scope = {}) => issueReceipts(context, OPERATOR, { communityId, year: 2026, ...scope }),
    reverse: (gift) =>
      context.transaction((tx) =>
        markReversed(tx, OPERATOR, gift, { reason: 'Cheque bounced', now: clock.now() }),
      ),
    /** In the order of their numbers. */
    receipts: async (year = 2026) =>
      (await listReceipts(context, OPERATOR, communityId, { year })).rows.reverse(),
  };
}

/** A PDF's pages, each as words with single plain spaces. */
export async function pagesOf(pdf) {
  const { extractText } = await import('unpdf');
  return (await extractText(new Uint8Array(pdf))).text.map((page) => page.replace(/\s+/g, ' '));
}
