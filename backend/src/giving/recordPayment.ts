import { payableCents } from '@asara/contract/rules/giving';
import type { NewPayment } from '@asara/contract/schemas/giving';
import { eq } from 'drizzle-orm';
import { authorize, type Actor } from '../accounts/caller';
import { readCommunity } from '../communities/readCommunity';
import type { Store } from '../context';
import type { Db } from '../db/database';
import { announceRefetch } from '../live/announce';
import { lockReceiptBook } from '../receipts/numbering';
import { invalidField, RequestError } from '../requestError';
import { readPerson } from '../roster/readPeople';
import { auditMoney } from './auditMoney';
import { lockPledge, requireOpen, type PledgeBalance } from './pledgeBalance';
import { validateReceivedOn } from './receivedOn';
import { sumCents } from './sumCents';
import { donations, type DonationRow } from './tables';

/** Locks in id order, which prevents deadlocks, and returns the pledges oldest first. */
async function lockPledges(tx: Db, pledgeIds: string[]) {
  const locked: PledgeBalance[] = [];
  for (const pledgeId of [...new Set(pledgeIds)].sort())
    locked.push(await lockPledge(tx, pledgeId));
  return locked.sort((a, b) => a.pledgedOn.localeCompare(b.pledgedOn));
}

/** One allocation per pledge that `amountCents` reaches, then one for any surplus. */
function allocatePayment(payment: NewPayment, pledges: PledgeBalance[]) {
  const allocations: { pledgeId: string | null; amountCents: number; eligible: boolean }[] = [];
  let remainingCents = payment.amountCents;
  for (const pledge of pledges) {
    if (pledge.personId !== payment.personId)
      throw invalidField('pledgeIds', 'Must belong to personId', 'unknown_pledge');
    requireOpen(pledge);
    const amountCents = Math.min(remainingCents, pledge.leftCents);
    // The pending payment may be this same money, which must not be counted twice.
    if (amountCents > payableCents(pledge))
      throw new RequestError(409, 'payment_pending', `Pledge ${pledge.id} has a pending payment.`);
    if (amountCents === 0) continue;
    const eligible = payment.eligible && pledge.eligible;
    allocations.push({ pledgeId: pledge.id, amountCents, eligible });
    remainingCents -= amountCents;
  }
  if (remainingCents > 0)
    allocations.push({ pledgeId: null, amountCents: remainingCents, eligible: payment.eligible });
  return allocations;
}

/** Whether `gifts`, which are stored under `payment.id`, still record exactly `payment`. */
function isSamePayment(payment: NewPayment, gifts: DonationRow[]) {
  const sharedFields = ['personId', 'means', 'receivedOn', 'paymentRef', 'note'] as const;
  const isEveryPledgePaid = payment.pledgeIds.every((pledgeId) =>
    gifts.some((gift) => gift.pledgeId === pledgeId),
  );
  // A redrawn form omits the pledges that this payment closed, so `pledgeIds` may lack some.
  const isSameAllocation = ({ pledgeId, eligible }: DonationRow) =>
    pledgeId ? payment.eligible || !eligible : isEveryPledgePaid && eligible === payment.eligible;
  const isSameGift = (gift: DonationRow) =>
    gift.status === 'paid' &&
    isSameAllocation(gift) &&
    sharedFields.every((field) => gift[field] === payment[field]);
  return sumCents(gifts) === payment.amountCents && gifts.every(isSameGift);
}

/**
 * Records money received outside the app as paid gifts, one per allocation, and returns them.
 * Idempotent on `payment.id`, which other content cannot reuse. A removed person may still pay.
 */
export async function recordPayment(
  store: Store,
  actor: Actor,
  communityId: string,
  payment: NewPayment,
) {
  authorize(actor, communityId, 'administer');
  const { id: paymentId, personId, means, receivedOn, paymentRef, note } = payment;
  const now = store.clock.now();

  return store.transaction(async (tx) => {
    const { timezone } = await readCommunity(tx, communityId);
    validateReceivedOn(receivedOn, timezone, now);
    await readPerson(tx, communityId, personId);
    const pledges = await lockPledges(tx, payment.pledgeIds);
    // Serializes concurrent duplicates, so that the second one finds the rows of the first.
    await lockReceiptBook(tx, communityId);
    const existing = await tx.select().from(donations).where(eq(donations.paymentId, paymentId));
    if (existing.length > 0) {
      if (isSamePayment(payment, existing)) return existing;
      throw new RequestError(409, 'id_taken', `Payment ${paymentId} exists with other content.`);
    }

    const rows = allocatePayment(payment, pledges).map((allocation) => ({
      ...allocation,
      communityId,
      personId,
      paymentId,
      means,
      receivedOn,
      paymentRef,
      note,
      method: 'other' as const,
      status: 'paid' as const,
      createdAt: now,
      settledAt: now,
    }));
    const gifts = await tx.insert(donations).values(rows).returning();
    await auditMoney(tx, actor, { ...payment, communityId }, now, (text, amount) =>
      text.paymentRecorded[means](amount),
    );
    await announceRefetch(tx, { personIds: [personId] }, 'donations');
    return gifts;
  });
}
