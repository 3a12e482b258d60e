import type { Donation, DonationDetail, GivingPage } from '@asara/contract/schemas/giving';
import { and, or, sql } from 'drizzle-orm';
import { getPersonIds, type Caller } from '../accounts/caller';
import { wallClockIn } from '../communities/zones';
import type { Context, Store } from '../context';
import { prepared, type Db } from '../db/database';
import { notFound } from '../requestError';
import { cancelPayment, checkPayment, createProviderTimeoutError } from './cardPayments';
import { requireGift, selectGifts, type Gift } from './findGift';
import { belongsToCaller, isOnPage, newestFirst, pageValues } from './paging';
import { markFailed } from './settle';
import { donations } from './tables';
import { getTransferDetails } from './transferDetails';

const toDonation = (gift: Gift, { userId }: Caller): Donation => ({
  id: gift.id,
  userId,
  communityId: gift.communityId,
  amountCents: gift.amountCents,
  currency: 'EUR',
  method: gift.method,
  means: gift.means,
  paymentRef: gift.paymentRef,
  status: gift.status,
  failure: gift.failure,
  boxCents: gift.userId === userId ? gift.boxCents : 0,
  pledgeId: gift.pledgeId,
  eligible: gift.eligible,
  receiptId: gift.receiptId,
  date: gift.receivedOn ?? wallClockIn(gift.timezone, gift.createdAt).date,
  createdAt: gift.createdAt.toISOString(),
});

export async function toDetail(db: Db, gift: Gift, caller: Caller): Promise<DonationDetail> {
  return { ...toDonation(gift, caller), transfer: await getTransferDetails(db, gift) };
}

// Someone who has left a community must still be able to withdraw a gift that holds their coins.
const isAwaitedFromCaller = sql`(${donations.userId} = ${sql.placeholder('userId')} and ${donations.status} = 'pending')`;

const pageOfGifts = prepared((db) =>
  selectGifts(db)
    .where(and(or(belongsToCaller(donations), isAwaitedFromCaller), isOnPage(donations)))
    .orderBy(...newestFirst(donations))
    .limit(sql.placeholder('limit'))
    .prepare('page_of_gifts'),
);

export async function listDonations(store: Store, caller: Caller, page: GivingPage) {
  const gifts = await pageOfGifts(store.db).execute(pageValues(caller, page));
  return gifts.map((gift) => toDonation(gift, caller));
}

async function requireOwnGift(db: Db, caller: Caller, id: string) {
  const gift = await requireGift(db, id);
  if (gift.userId !== caller.userId && !getPersonIds(caller).includes(gift.personId))
    throw notFound('gift');
  return gift;
}

export async function readDonation(context: Context, caller: Caller, id: string) {
  const { db } = context;
  const gift = await requireOwnGift(db, caller, id);
  if (gift.status !== 'pending' || gift.means !== 'card' || !gift.paymentRef)
    return toDetail(db, gift, caller);
  await checkPayment(context, gift);
  return toDetail(db, await requireGift(db, id), caller);
}

/** Gives the gift as it then stands, which is paid or still pending if it had gone too far. */
export async function withdrawDonation(context: Context, caller: Caller, id: string) {
  const { db, clock } = context;
  const gift = await requireOwnGift(db, caller, id);
  if (gift.status !== 'pending') return toDetail(db, gift, caller);

  if (gift.means !== 'card')
    await context.transaction((tx) => markFailed(tx, gift, 'withdrawn', clock.now()));
  else if (!(await cancelPayment(context, gift, 'withdrawn'))) throw createProviderTimeoutError();
  return toDetail(db, await requireGift(db, id), caller);
}
