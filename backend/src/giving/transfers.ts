import type { Arrival } from '@asara/contract/schemas/giving';
import { authorize, type Actor } from '../accounts/caller';
import { wallClockIn } from '../communities/zones';
import type { Store } from '../context';
import { notFound, RequestError } from '../requestError';
import { auditMoney } from './auditMoney';
import { requireGift } from './findGift';
import { validateReceivedOn } from './receivedOn';
import { markFailed, markPaid } from './settle';

async function requireTransfer(store: Store, actor: Actor, id: string) {
  const gift = await requireGift(store.db, id);
  authorize(actor, gift.communityId, 'administer');
  if (gift.means !== 'transfer') throw notFound('transfer');
  return gift;
}

/** Also takes a transfer that was withdrawn and then arrived after all. */
export async function receiveTransfer(store: Store, actor: Actor, id: string, arrival: Arrival) {
  const gift = await requireTransfer(store, actor, id);
  if (gift.failure === 'reversed')
    throw new RequestError(409, 'reversed', 'This gift was reversed.');
  const now = store.clock.now();
  const { receivedOn = wallClockIn(gift.timezone, now).date } = arrival;
  validateReceivedOn(receivedOn, gift.timezone, now);

  await store.transaction(async (tx) => {
    if (await markPaid(tx, gift, { receivedOn, now }))
      await auditMoney(tx, actor, gift, now, (words, amount) => words.transferReceived(amount));
  });
}

/** For a transfer that was announced and never came. Its coins go back to the donor's box. */
export async function dropTransfer(store: Store, actor: Actor, id: string) {
  const gift = await requireTransfer(store, actor, id);
  if (gift.status === 'paid')
    throw new RequestError(409, 'already_paid', 'This gift was received.');
  const now = store.clock.now();
  await store.transaction(async (tx) => {
    if (await markFailed(tx, gift, 'expired', now))
      await auditMoney(tx, actor, gift, now, (words, amount) => words.transferDropped(amount));
  });
}
