import { eq, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { notFound } from '../refusal';
import { receiptLines, receipts } from './tables';

export async function requireReceipt(db: Db, id: string) {
  const [receipt] = await db.select().from(receipts).where(eq(receipts.id, id));
  if (!receipt) throw notFound('receipt');
  return receipt;
}

export const linesOf = (db: Db, receiptIds: string[]) =>
  db
    .select()
    .from(receiptLines)
    .where(sql`${receiptLines.receiptId} = any(${sql.param(receiptIds)})`)
    .orderBy(receiptLines.receivedOn, receiptLines.donationId);
