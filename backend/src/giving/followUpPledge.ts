import { payableCents } from '@asara/contract/rules/giving';
import { DAY, SECOND } from '@asara/contract/rules/time';
import { eq } from 'drizzle-orm';
import { authorize, type Actor } from '../accounts/caller';
import { people } from '../communities/tables';
import type { Store } from '../context';
import { onlyRow } from '../db/database';
import { announceRefetch } from '../live/announce';
import { queueNotice } from '../notices/queueNotice';
import { Refusal } from '../refusal';
import { auditMoney } from './auditMoney';
import { lockPledge, requireOpen } from './pledgeBalance';
import { pledgeNotice } from './pledgeNotice';
import { pledges } from './tables';

const BETWEEN_REMINDERS = DAY;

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
      throw new Refusal(409, 'payment_on_its_way', 'The rest of this pledge is on its way.');
    const wait = (remindedAt?.getTime() ?? 0) + BETWEEN_REMINDERS - now.getTime();
    if (wait > 0) {
      throw new Refusal(409, 'reminded_recently', 'A reminder went less than a day ago.', {
        retryAfterSeconds: Math.ceil(wait / SECOND),
      });
    }
    const { email } = onlyRow(await tx.select().from(people).where(eq(people.id, personId)));
    if (!email) throw new Refusal(409, 'no_email', 'This person has no email address.');

    await tx.update(pledges).set({ remindedAt: now }).where(eq(pledges.id, id));
    const payload = { pledgeId: id, reason: 'reminder' } as const;
    await queueNotice(tx, pledgeNotice, { communityId, to: [personId], payload, now });
    await auditMoney(tx, actor, pledge, now, (words, amount) => words.pledgeReminded(amount));
  });
}
