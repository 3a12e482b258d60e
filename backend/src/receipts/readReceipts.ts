import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { authorize, type Actor } from '../accounts/caller';
import { people } from '../communities/tables';
import type { Store } from '../context';
import { onlyRow } from '../db/database';
import { fetchPage } from '../db/paging';
import { donations } from '../giving/tables';
import { notFound } from '../requestError';
import { listReceiptPayments, requireReceipt } from './findReceipt';
import { isOfYear, receiptNumber } from './numbering';
import { receipts } from './tables';

const countWhere = (condition: SQL | undefined) =>
  sql<number>`count(*) filter (where ${condition})::int`;

/** The count and total are what the community declares, so they leave out cancelled receipts. */
export async function readYear({ db }: Store, actor: Actor, communityId: string, year: number) {
  authorize(actor, communityId, 'administer');
  const isLive = isNull(receipts.cancelledAt);
  const isWaiting = isNull(receipts.dispatchedAt);
  const runStart = sql`(select min(issued_at) from ${receipts} where ${and(isOfYear(communityId, year), isWaiting)})`;
  const rows = await db
    .select({
      count: countWhere(isLive),
      totalCents: sql`coalesce(sum(${receipts.totalCents}) filter (where ${isLive}), 0)`.mapWith(
        Number,
      ),
      cancelled: countWhere(sql`not ${isLive}`),
      withoutEmail: countWhere(and(isLive, isNull(people.email))),
      waiting: countWhere(isWaiting),
      inRun: countWhere(sql`${receipts.issuedAt} >= ${runStart}`),
    })
    .from(receipts)
    .innerJoin(people, eq(people.id, receipts.personId))
    .where(isOfYear(communityId, year));
  return onlyRow(rows);
}
export type YearFigures = Awaited<ReturnType<typeof readYear>>;

/** From this year back to that of the first gift or receipt. */
export async function listYears({ db }: Store, communityId: string, thisYear: number) {
  const { rows } = await db.execute<{ first: number }>(sql`select least(
    ${thisYear},
    (select extract(year from min(received_on))::int from ${donations} where community_id = ${communityId}),
    (select min(year) from ${receipts} where community_id = ${communityId})
  ) as first`);
  return Array.from({ length: thisYear - onlyRow(rows).first + 1 }, (_, ago) => thisYear - ago);
}

/** A year's receipts or a person's, newest first, the cancelled ones too. */
export async function listReceipts(
  { db }: Store,
  actor: Actor,
  communityId: string,
  { year, personId, page = 1 }: { year?: number; personId?: string; page?: number },
) {
  authorize(actor, communityId, 'administer');
  const newestFirst = db
    .select()
    .from(receipts)
    .where(
      and(
        eq(receipts.communityId, communityId),
        year ? eq(receipts.year, year) : undefined,
        personId ? eq(receipts.personId, personId) : undefined,
      ),
    )
    .orderBy(desc(receipts.year), desc(receipts.serial));
  return fetchPage(newestFirst, page);
}

export async function readReceipt(store: Store, actor: Actor, communityId: string, id: string) {
  const { db } = store;
  const receipt = await requireReceipt(db, id);
  if (receipt.communityId !== communityId) throw notFound('receipt');
  // Not filtered by year: a corrected `receivedOn` can move a gift to another year's receipt.
  const { personId } = receipt;
  const { rows: siblings } = await listReceipts(store, actor, communityId, { personId });
  const { email } = onlyRow(await db.select().from(people).where(eq(people.id, personId)));
  return {
    ...receipt,
    email,
    lines: await listReceiptPayments(db, [id]),
    replacement: siblings.find(({ replaces }) => replaces.includes(receiptNumber(receipt))),
  };
}
export type ReceiptDetail = Awaited<ReturnType<typeof readReceipt>>;
