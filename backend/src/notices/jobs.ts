import { DAY, SECOND } from '@asara/contract/rules/time';
import { desc, lt, lte, sql } from 'drizzle-orm';
import type { Job } from '../jobs/job';
import { deliverNotice } from './deliverNotice';
import type { FindKind } from './noticeKind';
import { DELIVERY_JOB, buildEnqueueDeliverySql } from './queueNotice';
import { notices } from './tables';

const KEPT_FOR = 30 * DAY;
const RESUMED_AT_ONCE = 200;

export function createNoticeJobs(findKind: FindKind): Job[] {
  const deliver: Job<{ noticeId: string }> = {
    name: DELIVERY_JOB,
    run: (context, { noticeId }) => deliverNotice(context, findKind, noticeId),
  };

  // This is the retry. It also replaces a killed server's jobs, which stay locked for hours.
  const resume: Job = {
    name: 'resume_notices',
    every: 10 * SECOND,
    async run({ db, clock }) {
      const due = await db
        .select({ id: notices.id, kind: notices.kind })
        .from(notices)
        .where(lte(notices.dueAt, clock.now()))
        .orderBy(desc(notices.createdAt))
        .limit(RESUMED_AT_ONCE);
      for (const { id, kind } of due) {
        await db.execute(sql`select ${buildEnqueueDeliverySql(id, findKind(kind))}`);
      }
    },
  };

  const clearOld: Job = {
    name: 'clear_old_notices',
    cron: '43 * * * *',
    run: ({ db, clock }) =>
      db.delete(notices).where(lt(notices.createdAt, new Date(clock.now().getTime() - KEPT_FOR))),
  };

  return [deliver, resume, clearOld];
}
