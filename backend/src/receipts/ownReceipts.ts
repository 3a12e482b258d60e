import type { GivingPage } from '@asara/contract/schemas/giving';
import type { Receipt } from '@asara/contract/schemas/receipts';
import { and, desc, isNull, sql } from 'drizzle-orm';
import type { Caller } from '../accounts/caller';
import type { Context } from '../context';
import { prepared } from '../db/database';
import { pageValues } from '../giving/paging';
import { receiptNumber } from './numbering';
import { receipts } from './tables';

const beforeId = sql.placeholder('beforeId');

const pageOfReceipts = prepared((db) =>
  db
    .select()
    .from(receipts)
    .where(
      and(
        sql`${receipts.personId} = any(${sql.placeholder('personIds')})`,
        isNull(receipts.cancelledAt),
        sql`${receipts.issuedAt} < ${sql.placeholder('beforeTime')}::timestamptz`,
        sql`(${beforeId}::uuid is null or (${receipts.issuedAt}, ${receipts.id}) <
          (select mark.issued_at, mark.id from ${receipts} mark where mark.id = ${beforeId}))`,
      ),
    )
    .orderBy(desc(receipts.issuedAt), desc(receipts.id))
    .limit(sql.placeholder('limit'))
    .prepare('page_of_receipts'),
);

export async function listOwnReceipts(
  { db, publicUrl }: Context,
  caller: Caller,
  page: GivingPage,
): Promise<Receipt[]> {
  const rows = await pageOfReceipts(db).execute(pageValues(caller, page));
  return rows.map((row) => ({
    id: row.id,
    userId: caller.userId,
    communityId: row.communityId,
    year: row.year,
    number: receiptNumber(row),
    totalCents: row.totalCents,
    fileUrl: `${publicUrl}/receipts/${row.id}/receipt.pdf`,
    issuedAt: row.issuedAt.toISOString(),
  }));
}
