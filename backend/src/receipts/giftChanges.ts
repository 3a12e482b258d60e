// What a change to a paid gift calls, inside its transaction.
//
// Locks are taken in this order: box, pledge, receipt book, gift. Both functions take the book, so
// call them before locking or updating the gift's row. The other way round deadlocks with a run.
import { and, eq } from 'drizzle-orm';
import { authorize, type Actor } from '../accounts/caller';
import type { Db } from '../db/database';
import { announceGift } from '../giving/settle';
import { donations, type DonationRow } from '../giving/tables';
import { Refusal } from '../refusal';
import { strikeReceipt } from './cancelReceipt';
import { lockReceiptBook } from './numbering';
import { receiptLines } from './tables';

type GiftKey = Pick<DonationRow, 'id' | 'communityId'>;

async function lockLiveReceiptOf(tx: Db, gift: GiftKey) {
  await lockReceiptBook(tx, gift.communityId);
  const [line] = await tx
    .select()
    .from(receiptLines)
    .where(and(eq(receiptLines.donationId, gift.id), receiptLines.isLive));
  return line?.receiptId;
}

/**
 * Marks a paid gift as reversed, and says whether it just did. A receipt that holds it is cancelled,
 * and replaced if it holds other gifts. The caller logs the reversal itself.
 */
export async function markReversed(
  tx: Db,
  actor: Actor,
  gift: GiftKey,
  { reason, now }: { reason: string; now: Date },
): Promise<boolean> {
  authorize(actor, gift.communityId, 'administer');
  const receiptId = await lockLiveReceiptOf(tx, gift);
  const [reversed] = await tx
    .update(donations)
    .set({ status: 'failed', failure: 'reversed', reversalReason: reason, settledAt: now })
    .where(and(eq(donations.id, gift.id), eq(donations.status, 'paid')))
    .returning();
  if (!reversed) return false;
  if (receiptId) await strikeReceipt(tx, actor, receiptId, { reason, replace: true }, now);
  await announceGift(tx, reversed);
  return true;
}

/** Call before changing a gift's date or eligibility. No run can take the gift until the commit. */
export async function requireOffReceipt(tx: Db, gift: GiftKey) {
  if (await lockLiveReceiptOf(tx, gift))
    throw new Refusal(409, 'on_receipt', 'This gift is on a receipt. Cancel the receipt first.');
}
