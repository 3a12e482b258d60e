import type { Failure } from '@asara/contract/rules/giving';
import { and, eq } from 'drizzle-orm';
import { lockBox } from '../box/balance';
import { onlyRow, type Db } from '../db/database';
import { announceRefetch } from '../live/announce';
import { donations, type DonationRow } from './tables';

export async function announceGift(tx: Db, { personId }: DonationRow) {
  await announceRefetch(tx, { personIds: [personId] }, 'donations');
}

/**
 * The one way in which a gift becomes paid. Says whether it just did: a repeat changes nothing, and
 * a reversed gift stays reversed. Money that arrives for a gift that was given up still counts.
 */
export async function markPaid(
  tx: Db,
  { id, userId, boxCents }: DonationRow,
  { receivedOn, now }: { receivedOn: string; now: Date },
): Promise<boolean> {
  // Locks are always taken in this order: box, pledge, gift.
  const box = userId && boxCents > 0 ? await lockBox(tx, userId) : null;
  const gift = onlyRow(await tx.select().from(donations).where(eq(donations.id, id)).for('update'));
  if (gift.status === 'paid' || gift.failure === 'reversed') return false;

  await tx
    .update(donations)
    .set({
      status: 'paid',
      failure: null,
      receivedOn,
      settledAt: now,
      // Its coins were freed, and another gift may have taken them since.
      ...(box && gift.status === 'failed' && { boxCents: Math.min(boxCents, box.freeCents) }),
    })
    .where(eq(donations.id, id));
  await announceGift(tx, gift);
  return true;
}

/** Frees a pending gift's coins, unless a payment was opened for it since `gift` was read. */
export async function markFailed(tx: Db, gift: DonationRow, failure: Failure, now: Date) {
  const { rowCount } = await tx
    .update(donations)
    .set({ status: 'failed', failure, settledAt: now })
    .where(
      and(
        eq(donations.id, gift.id),
        eq(donations.status, 'pending'),
        eq(donations.paymentRef, gift.paymentRef),
      ),
    );
  if (rowCount) await announceGift(tx, gift);
  return Boolean(rowCount);
}
