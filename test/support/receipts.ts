import { randomUUID } from 'node:crypto';
import { OPERATOR } from '@asara/backend/accounts/caller';
import { reverseGift } from '@asara/backend/giving/correctGift';
import { recordPayment } from '@asara/backend/giving/recordPayment';
import { issueReceipts } from '@asara/backend/receipts/issueReceipts';
import { listReceipts } from '@asara/backend/receipts/readReceipts';
import { issuers } from '@asara/backend/receipts/tables';
import { PARIS_ISSUER } from '../../dev/server/demo/receipts';

export const ADDRESS = { street: '4 rue des Rosiers', postalCode: '75004', city: 'Paris' };

/** A community with a legal identity, and what a test does with its receipts. The year is 2026. */
export async function setUpReceipts(server, community, identity = {}) {
  const { context, clock } = server;
  const communityId = community.id;
  await context.db
    .insert(issuers)
    .values({ ...PARIS_ISSUER, ...identity, communityId, createdAt: clock.now() });

  /** Records a cheque, and returns its gifts: one per pledge in `pledgeIds`, then any surplus. */
  const addPayment = (person, amountCents, fields = {}) =>
    recordPayment(context, OPERATOR, communityId, {
      id: randomUUID(),
      personId: person.id,
      amountCents,
      means: 'cheque',
      receivedOn: '2026-09-21',
      eligible: true,
      pledgeIds: [],
      ...fields,
    });
  return {
    addPayment,
    addGift: async (person, amountCents, fields?) =>
      (await addPayment(person, amountCents, fields))[0],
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
    reverse: (gift) => reverseGift(context, OPERATOR, gift.id, 'Cheque bounced'),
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
