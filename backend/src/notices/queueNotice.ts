import { randomUUID } from 'node:crypto';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { onlyRow, type Db } from '../db/database';
import { buildEnqueueSql } from '../jobs/job';
import type { NoticeKind } from './noticeKind';
import { deliveries, notices, type DeliveryState } from './tables';

export const DELIVERY_JOB = 'deliver_notice';

/** Queues a notice's job. Documents can wait, and any other notice goes before all other jobs. */
export const buildEnqueueDeliverySql = (noticeId: string, kind?: NoticeKind) =>
  buildEnqueueSql(
    DELIVERY_JOB,
    { noticeId },
    { key: noticeId, priority: kind?.alwaysMailed ? 1 : -1 },
  );

interface NewNotice<Payload> {
  communityId: string;
  /** Roster rows: their ids, or a select of one id column, which keeps a long list in PostgreSQL. */
  to: string[] | SQLWrapper;
  payload: Payload;
  now: Date;
}

/** Writes one row and its job, in one statement, however many people it is for. */
export async function queueNotice<Payload extends object>(
  tx: Db,
  kind: NoticeKind<Payload>,
  { communityId, to, payload, now }: NewNotice<Payload>,
): Promise<{ noticeId: string; recipientsCount: number }> {
  const noticeId = randomUUID();
  const { recipientsCount } = onlyRow(
    await tx
      .insert(notices)
      .values({
        id: noticeId,
        kind: kind.name,
        communityId,
        payload,
        personIds: Array.isArray(to) ? to : sql`array(${to})`,
        createdAt: now,
        dueAt: now,
      })
      .returning({
        recipientsCount: sql<number>`cardinality(${notices.personIds})`,
        job: buildEnqueueDeliverySql(noticeId, kind),
      }),
  );
  return { noticeId, recipientsCount };
}

/** For a select: how many of a notice's people are in this state. `sent` is "reached". */
export const deliveryCount = (noticeId: SQLWrapper | string, state: DeliveryState) => sql<number>`
  coalesce((
    select case when notice.spread_at is null and ${state} = 'waiting' then cardinality(notice.person_ids)
      else (select count(*)::int from ${deliveries} delivery where delivery.notice_id = notice.id and delivery.state = ${state}) end
    from ${notices} notice where notice.id = ${noticeId}
  ), 0)`;
