import { payableCents } from '@asara/contract/rules/giving';
import { DAY, SECOND } from '@asara/contract/rules/time';
import { eq } from 'drizzle-orm';
import { authorize, type Actor } from '../accounts/caller';
import type { Store } from '../context';
import { announceRefetch } from '../live/announce';
import { queueNotice } from '../notices/queueNotice';
import { RequestError } from '../requestError';
import { readPerson } from '../roster/readPeople';
import { auditMoney } from './auditMoney';
import { lockPledge, requireOpen } from './pledgeBalance';
import { pledgeNotice } from './pledgeNotice';
import { pledges } from './tables';

const MIN_REMINDER_INTERVAL = DAY;

/** What was paid of it stays a gift. */
export function cancelPledge(store: Store, actor: Actor, id: string) {
  const now = store.clock.now();
  return store.transaction(async (tx) => {
    const pledge = await lockPledge(tx, id);
    authorize(actor, pledge.communityId, 'administer');
    if (pledge.status === 'cancelled') return;
    requireOpen(pledge);

    await tx.update(pledges).set({ cancelledAt: now }).where(eq(pledges.id, id));
    await auditMoney(tx, actor, pledge, now, (words, amount) => words.pledgeCancelled(amount));
    await announceRefetch(tx, { personIds: [pledge.personId] }, 'pledges');
  });
}

export function remindOfPledge(store: Store, actor: Actor, id: string) {
  const now = store.clock.now();
  return store.transaction(async (tx) => {
    const pledge = await lockPledge(tx, id);
    const { communityId, personId, remindedAt } = pledge;
    authorize(actor, communityId, 'administer');
    requireOpen(pledge);
    if (!payableCents(pledge))
      throw new RequestError(409, 'payment_on_its_way', 'The rest of this pledge is on its way.');
    const remainingMs = (remindedAt?.getTime() ?? 0) + MIN_REMINDER_INTERVAL - now.getTime();
    if (remainingMs > 0) {
      throw new RequestError(409, 'reminded_recently', 'A reminder went less than a day ago.', {
        retryAfterSeconds: Math.ceil(remainingMs / SECOND),
      });
    }
    const { email, removedAt } = await readPerson(tx, communityId, personId);
    if (!email) throw new RequestError(409, 'no_email', `Person ${personId} has no email address.`);
    // Pledge notices to removed people are dropped at delivery.
    if (removedAt) throw new RequestError(409, 'person_removed', `Person ${personId} is removed.`);

    await tx.update(pledges).set({ remindedAt: now }).where(eq(pledges.id, id));
    const payload = { pledgeId: id, reason: 'reminder' } as const;
    await queueNotice(tx, pledgeNotice, { communityId, to: [personId], payload, now });
    await auditMoney(tx, actor, pledge, now, (words, amount) => words.pledgeReminded(amount));
  });
}
