import { and, eq, sql } from 'drizzle-orm';
import { authorize, type Actor } from '../accounts/caller';
import { audit } from '../audit/audit';
import { communities } from '../communities/tables';
import { wallClockIn } from '../communities/zones';
import type { Store } from '../context';
import { onlyRow, type Db } from '../db/database';
import { donations } from '../giving/tables';
import { enqueue } from '../jobs/job';
import { auditText } from './auditText';
import { dispatchReceipts } from './dispatch';
import { listMissingDetails, type Donor } from './donorDetails';
import { requireIssuer } from './issuer';
import { lastSerial, lockReceiptBook, receiptNumber } from './numbering';
import { awaitsReceipt, listOwedDonors, type Scope } from './owedReceipts';
import { receiptLines, receipts, type IssuerRow } from './tables';

interface Entry {
  scope: Scope;
  issuer: IssuerRow;
  donors: Donor[];
  /** Only these gifts, in place of all that await a receipt. */
  giftIds?: string[];
  now: Date;
}

/**
 * Gives the next numbers to those of the donors who have gifts to cover, and says how many. One
 * statement writes receipts and lines, so they agree even if a gift is paid meanwhile. The caller
 * holds the book's lock.
 */
export async function insertReceipts(
  tx: Db,
  actor: Actor,
  { scope, issuer, donors, giftIds, now }: Entry,
) {
  const { communityId, year, personId } = scope;
  const { timezone } = onlyRow(
    await tx.select().from(communities).where(eq(communities.id, communityId)),
  );
  const before = await lastSerial(tx, communityId, year);
  const isCovered = and(
    awaitsReceipt(scope),
    giftIds && sql`${donations.id} = any(${sql.param(giftIds)})`,
  );

  const { rows } = await tx.execute<{ count: number }>(sql`
    with gift as (
      select id, person_id, amount_cents, received_on, means from ${donations} where ${isCovered}
    ), owed as (
      select person_id, sum(amount_cents) as cents, array_agg(id) as gift_ids
      from gift group by person_id
    ), receipt as (
      insert into ${receipts} (
        issuer_id, community_id, year, serial, person_id, name, street, postal_code, city, country,
        language, total_cents, replaces, issued_at, issued_on
      )
      select ${issuer.id}, ${communityId}, ${year}, ${before} + row_number() over (order by place),
        person_id, donor->>'name', donor->>'street', donor->>'postalCode', donor->>'city',
        donor->>'country', ${issuer.form === 'french' ? 'fr' : sql`donor->>'language'`},
        cents, array(
          select distinct former.year || '-' || to_char(former.serial, 'FM999990000')
          from ${receiptLines} line join ${receipts} former on former.id = line.receipt_id
          where line.donation_id = any(gift_ids) order by 1
        ), ${now}, ${wallClockIn(timezone, now).date}
      from jsonb_array_elements(${JSON.stringify(donors)}) with ordinality as listed (donor, place)
      join owed on person_id = (donor->>'personId')::uuid
      returning id, person_id
    ), line as (
      insert into ${receiptLines} (receipt_id, donation_id, amount_cents, received_on, means)
      select receipt.id, gift.id, amount_cents, received_on, means from receipt join gift using (person_id)
    )
    select count(*)::int from receipt`);
  const { count } = onlyRow(rows);
  if (count === 0) return 0;

  const numberAt = (offset: number) => receiptNumber({ year, serial: before + offset });
  await audit(tx, actor, {
    communityId,
    personId,
    at: now,
    topic: 'money',
    describe: (language) => auditText[language].issued(numberAt(1), numberAt(count)),
  });
  await enqueue(tx, dispatchReceipts, {}, dispatchReceipts.name);
  return count;
}

/** Numbers the receipts at once, and says how many. A job then makes and sends their files. */
export async function issueReceipts(store: Store, actor: Actor, scope: Scope) {
  authorize(actor, scope.communityId, 'administer');
  return store.transaction(async (tx) => {
    await lockReceiptBook(tx, scope.communityId);
    const issuer = await requireIssuer(tx, scope.communityId);
    const owed = await listOwedDonors(tx, scope);
    const donors = owed.filter((donor) => listMissingDetails(donor, issuer.form).length === 0);
    return insertReceipts(tx, actor, { scope, issuer, donors, now: store.clock.now() });
  });
}
