import { inArray } from 'drizzle-orm';
import type { Actor } from '../accounts/caller';
import type { Db } from '../db/database';
import type { Gift } from '../giving/findGift';
import { donations } from '../giving/tables';
import { markReceiptCancelled } from './cancelReceipt';

/**
 * Marks paid `gifts` as reversed. Each live receipt that covers one is cancelled, and replaced if it
 * covers other gifts. The caller must have read `gifts` after `lockReceiptBook`.
 */
export async function markReversed(
  tx: Db,
  actor: Actor,
  gifts: Gift[],
  { reason, now }: { reason: string; now: Date },
) {
  const giftIds = gifts.map(({ id }) => id);
  await tx
    .update(donations)
    .set({ status: 'failed', failure: 'reversed', reversalReason: reason, settledAt: now })
    .where(inArray(donations.id, giftIds));
  for (const receiptId of new Set(gifts.flatMap((gift) => gift.receiptId ?? [])))
    await markReceiptCancelled(tx, actor, receiptId, { reason, replace: true }, now);
}
