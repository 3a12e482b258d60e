import type { GiftEdit } from '@asara/contract/schemas/giving';
import { eq } from 'drizzle-orm';
import { authorize, type Actor } from '../accounts/caller';
import type { Store } from '../context';
import type { Db } from '../db/database';
import { markReversed } from '../receipts/giftChanges';
import { lockReceiptBook } from '../receipts/numbering';
import { RequestError } from '../requestError';
import { auditMoney } from './auditMoney';
import { isInPaymentOf, requireGift, selectGifts, type Gift } from './findGift';
import { validateReceivedOn } from './receivedOn';
import { announceGift } from './settle';
import { sumCents } from './sumCents';
import { donations } from './tables';

/** Reads a gift and all parts of its payment under the receipt book's lock, which blocks runs. */
async function lockPayment(tx: Db, actor: Actor, giftId: string) {
  const { communityId } = await requireGift(tx, giftId);
  authorize(actor, communityId, 'administer');
  await lockReceiptBook(tx, communityId);
  const gift = await requireGift(tx, giftId);
  return { gift, parts: await selectGifts(tx).where(isInPaymentOf(gift)) };
}

function requirePaid({ id, status }: Gift) {
  if (status !== 'paid')
    throw new RequestError(409, 'not_paid', `Gift ${id} has status ${status}.`);
}

function requireNoReceipt({ id, receiptId }: Gift) {
  if (receiptId)
    throw new RequestError(409, 'on_receipt', `Gift ${id} is on receipt ${receiptId}.`);
}

/**
 * Reverses a gift with all other parts of its payment. Pledge and box balances are derived from
 * paid gifts, so they need no update. Idempotent.
 */
export function reverseGift(store: Store, actor: Actor, giftId: string, reason: string) {
  const now = store.clock.now();
  return store.transaction(async (tx) => {
    const { gift, parts } = await lockPayment(tx, actor, giftId);
    if (gift.failure === 'reversed') return;
    requirePaid(gift);

    await markReversed(tx, actor, parts, { reason, now });
    await auditMoney(tx, actor, { ...gift, amountCents: sumCents(parts) }, now, (text, amount) =>
      text.giftReversed(amount, reason),
    );
    await announceGift(tx, gift);
  });
}

/** `receivedOn` applies to all parts of the payment; `eligible` and `note` to this gift only. */
export function editGift(store: Store, actor: Actor, giftId: string, edit: GiftEdit) {
  const { receivedOn, eligible, note } = edit;
  const now = store.clock.now();
  return store.transaction(async (tx) => {
    const { gift, parts } = await lockPayment(tx, actor, giftId);
    requirePaid(gift);

    if (receivedOn !== gift.receivedOn) {
      validateReceivedOn(receivedOn, gift.timezone, now);
      parts.forEach(requireNoReceipt);
      await tx.update(donations).set({ receivedOn }).where(isInPaymentOf(gift));
      await auditMoney(tx, actor, { ...gift, amountCents: sumCents(parts) }, now, (text, amount) =>
        text.dateChanged(amount, String(gift.receivedOn), receivedOn),
      );
    }
    if (eligible !== gift.eligible) {
      requireNoReceipt(gift);
      await tx.update(donations).set({ eligible }).where(eq(donations.id, giftId));
      await auditMoney(tx, actor, gift, now, (text, amount) =>
        eligible ? text.madeEligible(amount) : text.madeIneligible(amount),
      );
    }
    if (note !== gift.note) {
      await tx.update(donations).set({ note }).where(eq(donations.id, giftId));
      await auditMoney(tx, actor, gift, now, (text, amount) => text.noteChanged(amount));
    }
    await announceGift(tx, gift);
  });
}
