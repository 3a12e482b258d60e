import { and, eq, max, sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../db/database';
import { receipts } from './tables';

export const receiptNumber = ({ year, serial }: { year: number; serial: number }) =>
  `${year}-${String(serial).padStart(4, '0')}`;

export const isOfYear = (communityId: string, year: number) =>
  and(eq(receipts.communityId, communityId), eq(receipts.year, year));

/** Held by whatever issues or cancels a community's receipts, or changes one of its paid gifts. */
export async function lockReceiptBook(tx: Db, communityId: string) {
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`receipts ${communityId}`}, 0))`,
  );
}

/** Read under the book's lock. A sequence would leave a gap at each rollback. */
export async function lastSerial(tx: Db, communityId: string, year: number) {
  const rows = await tx
    .select({ last: max(receipts.serial) })
    .from(receipts)
    .where(isOfYear(communityId, year));
  return onlyRow(rows).last ?? 0;
}
