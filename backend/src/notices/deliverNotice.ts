import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { tryAdvisoryLock } from '../jobs/advisoryLock';
import { announceNotice, announceServices } from '../live/announce';
import { reschedule, closeWaitingDeliveries, insertDeliveries } from './deliveries';
import { draftNotice, selectNotices } from './draft';
import type { FindKind } from './noticeKind';
import { buildEnqueueDeliverySql } from './queueNotice';
import { sendBatch } from './sendBatch';
import { notices } from './tables';

/**
 * Sends one batch and queues the next, so that notices take turns and a server stops promptly.
 * The transaction holds the claim. Each send is recorded outside it, where a crash cannot undo it;
 * the workers are too few to exhaust the pool that way.
 */
export function deliverNotice(context: Context, findKind: FindKind, noticeId: string) {
  const { clock } = context;
  return context.transaction(async (tx) => {
    if (!(await tryAdvisoryLock(tx, noticeId))) return;
    const [notice] = await selectNotices(tx).where(
      and(eq(notices.id, noticeId), isNotNull(notices.dueAt)),
    );
    // A kind that only a newer server knows is left to that server.
    const kind = notice && findKind(notice.kind);
    if (!kind) return;

    if (!notice.spreadAt) {
      await context.transaction(async (first) => {
        await insertDeliveries(first, noticeId, clock.now());
        await announceNotice(first, notice.community.id, noticeId);
      });
    }
    const draft = await draftNotice(context, kind, notice);
    if (draft) await sendBatch(context, draft, notice.createdAt);
    else await closeWaitingDeliveries(tx, noticeId, 'dropped');

    const dueAt = await reschedule(tx, noticeId);
    if (dueAt && dueAt <= clock.now()) {
      await tx.execute(sql`select ${buildEnqueueDeliverySql(noticeId, kind)}`);
    } else if (kind.followsNotifySwitch) {
      // The officials' panel shows how many a call-out has reached.
      await announceServices(tx, notice.community.id, 'runMinyan');
    }
  });
}
