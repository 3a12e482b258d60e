import { payableCents, pledgePaymentRange } from '@asara/contract/rules/giving';
import type { NewDonation, StartedDonation } from '@asara/contract/schemas/giving';
import { and, eq, gt } from 'drizzle-orm';
import { requireMembership, type Caller, type CallerMembership } from '../accounts/caller';
import { lockBox } from '../box/balance';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { invalidField, notFound, RequestError } from '../requestError';
import { listAcceptedMeans } from './bankAccounts';
import { openPayment, PAYMENT_LIFE } from './cardPayments';
import { findGift, requireGift, selectGifts, type Gift } from './findGift';
import { toDetail } from './ownDonations';
import { lockPledge, requireOpen } from './pledgeBalance';
import { announceGift } from './settle';
import { donations } from './tables';
import { structuredReference } from './transferDetails';

const idTaken = () => new RequestError(409, 'id_taken', 'Another gift has this id.');

const isFromBox = ({ method = 'box', pledgeId }: NewDonation) => method === 'box' && !pledgeId;

/** The gift that this request has made already. With no id, that is its like which is still unpaid. */
async function findRepeated(tx: Db, { userId }: Caller, input: NewDonation, now: Date) {
  const isAlike = (gift: Gift) =>
    gift.userId === userId &&
    gift.communityId === input.communityId &&
    gift.amountCents === input.amountCents &&
    gift.pledgeId === (input.pledgeId ?? null) &&
    gift.means === (input.means ?? gift.means) &&
    (gift.method === 'box') === isFromBox(input);

  if (input.id) {
    const gift = await findGift(tx, input.id);
    if (gift && !isAlike(gift)) throw idTaken();
    return gift;
  }
  const unpaid = await selectGifts(tx).where(
    and(
      eq(donations.userId, userId),
      eq(donations.status, 'pending'),
      gt(donations.createdAt, new Date(now.getTime() - PAYMENT_LIFE)),
    ),
  );
  return unpaid.find(isAlike);
}

function coinsToTake(box: { freeCents: number; reservedCents: number }, asked = box.freeCents) {
  if (asked > box.freeCents || (box.freeCents === 0 && box.reservedCents > 0))
    throw new RequestError(409, 'box_changed', 'These coins are no longer in the box.');
  return asked;
}

async function towardPledge(
  tx: Db,
  membership: CallerMembership,
  pledgeId: string,
  amountCents: number,
) {
  const pledge = await lockPledge(tx, pledgeId);
  if (!membership.personIds.includes(pledge.personId)) throw notFound('pledge');
  requireOpen(pledge);
  const { min, max } = pledgePaymentRange(payableCents(pledge));
  if (amountCents > max)
    throw new RequestError(
      409,
      'pledge_exceeded',
      'This is more than is left to pay on the pledge.',
    );
  if (amountCents < min) throw invalidField('amountCents', `Must be at least ${min}`);
  return { pledgeId, personId: pledge.personId, eligible: pledge.eligible };
}

function recordPending(context: Context, caller: Caller, input: NewDonation): Promise<Gift> {
  const { id, communityId, amountCents, pledgeId } = input;
  const membership = requireMembership(caller, communityId);
  const now = context.clock.now();

  return context.transaction(async (tx) => {
    // The lock also makes a user's requests take turns, so that a repeat finds the first.
    const box = await lockBox(tx, caller.userId);
    const repeated = await findRepeated(tx, caller, input, now);
    if (repeated) return repeated;

    const [accepted] = await listAcceptedMeans({ ...context, db: tx }, [communityId]);
    const means = accepted?.means.find((taken) => taken === (input.means ?? taken));
    if (!means)
      throw new RequestError(409, 'means_not_accepted', 'This community cannot be paid that way.');

    const [row] = await tx
      .insert(donations)
      .values({
        id,
        communityId,
        amountCents,
        means,
        personId: membership.personId,
        userId: caller.userId,
        createdAt: now,
        ...(means === 'card'
          ? { method: 'card' }
          : { method: 'other', paymentRef: structuredReference() }),
        ...(isFromBox(input) && { method: 'box', boxCents: coinsToTake(box, input.boxCents) }),
        ...(pledgeId && (await towardPledge(tx, membership, pledgeId, amountCents))),
      })
      .onConflictDoNothing()
      .returning();
    if (!row) throw idTaken();
    await announceGift(tx, row);
    return requireGift(tx, row.id);
  });
}

export async function startDonation(
  context: Context,
  caller: Caller,
  input: NewDonation,
): Promise<StartedDonation> {
  const gift = await recordPending(context, caller, input);
  // The provider is asked after the commit, so that no payment exists without its gift.
  const isToPay = gift.status === 'pending' && gift.means === 'card';
  const paymentSession = isToPay ? await openPayment(context, gift) : null;
  const current = isToPay ? await requireGift(context.db, gift.id) : gift;
  return { ...(await toDetail(context.db, current, caller)), paymentSession };
}
