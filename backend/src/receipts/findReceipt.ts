import { eq, sql, sum } from 'drizzle-orm';
import { prepared, type Db } from '../db/database';
import { donations } from '../giving/tables';
import { notFound } from '../requestError';
import { receiptLines, receipts } from './tables';

const receiptById = prepared((db) =>
  db
    .select()
    .from(receipts)
    .where(eq(receipts.id, sql.placeholder('id')))
    .prepare('receipt_by_id'),
);

export async function requireReceipt(db: Db, id: string) {
  const [receipt] = await receiptById(db).execute({ id });
  if (!receipt) throw notFound('receipt');
  return receipt;
}

/** One row per payment: a cheque that was split across pledges is still one cheque to its donor. */
export function listReceiptPayments(db: Db, receiptIds: string[]) {
  const { receiptId, receivedOn, means } = receiptLines;
  const paymentId = sql`coalesce(${donations.paymentId}, ${donations.id})`;
  return db
    .select({
      receiptId,
      receivedOn,
      means,
      amountCents: sum(receiptLines.amountCents).mapWith(Number),
      donationId: sql<string>`min(${donations.id}::text)`,
    })
    .from(receiptLines)
    .innerJoin(donations, eq(donations.id, receiptLines.donationId))
    .where(sql`${receiptId} = any(${sql.param(receiptIds)})`)
    .groupBy(receiptId, receivedOn, means, paymentId)
    .orderBy(receivedOn, paymentId);
}
