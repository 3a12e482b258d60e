import { and, eq, isNull } from 'drizzle-orm';
import { authorize, type Actor } from '../accounts/caller';
import { audit } from '../audit/audit';
import type { Store } from '../context';
import type { Db } from '../db/database';
import { announceRefetch } from '../live/announce';
import { auditText } from './auditText';
import { listMissingDetails } from './donorDetails';
import { requireReceipt } from './findReceipt';
import { requireIssuer } from './issuer';
import { insertReceipts } from './issueReceipts';
import { lockReceiptBook, receiptNumber } from './numbering';
import { listOwedDonors } from './owedReceipts';
import { queueReceiptNotice } from './receiptNotice';
import { receiptLines, receipts, type ReceiptRow } from './tables';

interface Cancellation {
  reason: string;
  /** Without it, the gifts can be changed again, and wait for the next run. */
  replace: boolean;
}

async function enterReplacement(
  tx: Db,
  actor: Actor,
  old: ReceiptRow,
  giftIds: string[],
  now: Date,
) {
  const issuer = await requireIssuer(tx, old.communityId);
  // If the roster has lost the address since, the one on the old receipt still serves.
  const donors = [...(await listOwedDonors(tx, old)), old]
    .filter((donor) => listMissingDetails(donor, issuer.form).length === 0)
    .slice(0, 1);
  return insertReceipts(tx, actor, { scope: old, issuer, donors, giftIds, now });
}

/** The caller holds the book's lock. A receipt that is already cancelled is left as it is. */
export async function markReceiptCancelled(
  tx: Db,
  actor: Actor,
  id: string,
  { reason, replace }: Cancellation,
  now: Date,
) {
  const [old] = await tx
    .update(receipts)
    .set({ cancelledAt: now, cancelReason: reason })
    .where(and(eq(receipts.id, id), isNull(receipts.cancelledAt)))
    .returning();
  if (!old) return;
  const freed = await tx
    .update(receiptLines)
    .set({ isLive: false })
    .where(eq(receiptLines.receiptId, id))
    .returning();
  await audit(tx, actor, {
    communityId: old.communityId,
    personId: old.personId,
    at: now,
    topic: 'money',
    describe: (language) => auditText[language].cancelled(receiptNumber(old), reason),
  });

  const giftIds = freed.map((line) => line.donationId);
  const isReplaced = replace && (await enterReplacement(tx, actor, old, giftIds, now)) > 0;
  // A replacement's own mail says what it cancels.
  const mayHoldCopy = old.dispatchedAt !== null || old.replaces.length > 0;
  if (mayHoldCopy && !isReplaced) await queueReceiptNotice(tx, old, 'cancelled', now);
  await announceRefetch(tx, { personIds: [old.personId] }, 'receipts');
}

/** The replacement covers the same gifts, with today's name, address and legal identity. */
export async function cancelReceipt(
  store: Store,
  actor: Actor,
  id: string,
  cancellation: Cancellation,
) {
  const { communityId } = await requireReceipt(store.db, id);
  authorize(actor, communityId, 'administer');
  await store.transaction(async (tx) => {
    await lockReceiptBook(tx, communityId);
    await markReceiptCancelled(tx, actor, id, cancellation, store.clock.now());
  });
}
