import { DAY, MINUTE, SECOND } from '@asara/contract/rules/time';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { claim } from '../jobs/claim';
import { announceNotice, announceServices } from '../live/announce';
import { createCourier } from './courier';
import { nextBatch, recordDelivery, reschedule, settleTheRest, spread } from './deliveries';
import { draftNotice, selectNotices, type Draft } from './draft';
import type { FindKind } from './noticeKind';
import { deliveryQueueing } from './queueNotice';
import { notices } from './tables';

/** Keeps the mail connections busy. At most this many people hear twice from a killed server. */
const AT_ONCE = 16;
const GIVE_UP_AFTER = 3 * DAY;

const retryDelay = (age: number) => Math.min(Math.max(age / 4, 10 * SECOND), 30 * MINUTE);

async function sendBatch(context: Context, draft: Draft, createdAt: Date) {
  const { db, clock } = context;
  const deliver = createCourier(context, draft);
  const queue = (await nextBatch(db, draft.id, clock.now())).values();

  async function workThroughQueue() {
    for (const addressee of queue) {
      const outcome = await deliver(addressee);
      const now = clock.now().getTime();
      const age = now - createdAt.getTime();
      await recordDelivery(db).execute({
        noticeId: draft.id,
        personId: addressee.personId,
        state: outcome === 'waiting' && age > GIVE_UP_AFTER ? 'failed' : outcome,
        dueAt: new Date(now + retryDelay(age)),
      });
    }
  }
  // The claim must outlast every send, also when one of them throws.
  for (const lane of await Promise.allSettled(Array.from({ length: AT_ONCE }, workThroughQueue))) {
    if (lane.status === 'rejected') throw lane.reason;
  }
}

/**
 * Sends one batch and queues the next, so that notices take turns and a server stops promptly.
 * The transaction holds the claim. Each send is recorded outside it, where a crash cannot undo it;
 * the workers are too few to exhaust the pool that way.
 */
export function deliverNotice(context: Context, findKind: FindKind, noticeId: string) {
  const { clock } = context;
  return context.transaction(async (tx) => {
    if (!(await claim(tx, noticeId))) return;
    const [notice] = await selectNotices(tx).where(
      and(eq(notices.id, noticeId), isNotNull(notices.dueAt)),
    );
    // A kind that only a newer server knows is left to that server.
    const kind = notice && findKind(notice.kind);
    if (!kind) return;

    if (!notice.spreadAt) {
      await context.transaction(async (first) => {
        await spread(first, noticeId, clock.now());
        await announceNotice(first, notice.community.id, noticeId);
      });
    }
    const draft = await draftNotice(context, kind, notice);
    if (draft) await sendBatch(context, draft, notice.createdAt);
    else await settleTheRest(tx, noticeId, 'dropped');

    const dueAt = await reschedule(tx, noticeId);
    if (dueAt && dueAt <= clock.now()) {
      await tx.execute(sql`select ${deliveryQueueing(noticeId, kind)}`);
    } else if (kind.followsNotifySwitch) {
      // The officials' panel shows how many a call-out has reached.
      await announceServices(tx, notice.community.id, 'runMinyan');
    }
  });
}
