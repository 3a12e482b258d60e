import { LOCK_DELAY } from '@asara/contract/rules/minyan';
import type { CallOutPreview, CallOutReport } from '@asara/contract/schemas/callOuts';
import { and, count, desc, eq, gt, isNotNull, sql, type SQL } from 'drizzle-orm';
import { requireMembership, type Caller } from '../accounts/caller';
import type { Store } from '../context';
import { onlyRow } from '../db/database';
import { deliveryCount } from '../notices/queueNotice';
import { notices } from '../notices/tables';
import { notFound } from '../requestError';
import { callOutRecipients } from './congregation';
import { findService, isoText } from './serviceView';
import { attendance, callOuts, hasComingState, services } from './tables';

export const callOutColumns = {
  id: callOuts.id,
  serviceId: callOuts.serviceId,
  sentBy: callOuts.sentBy,
  sentAt: sql<string>`${isoText(callOuts.sentAt)}`,
  recipientsCount: callOuts.recipientsCount,
};

export async function previewCallOut(
  { db, clock }: Store,
  caller: Caller,
  serviceId: string,
): Promise<CallOutPreview> {
  const service = await findService(db, serviceId, clock.now());
  if (!service) throw notFound('service');
  requireMembership(caller, service.communityId, 'runMinyan');
  return onlyRow(
    await db
      .select({ recipientsCount: count() })
      .from(callOutRecipients(db, service).as('recipients')),
  );
}

const answersSince = (condition: SQL) => sql<number>`(
  select count(*)::int from ${attendance}
  where ${attendance.serviceId} = ${callOuts.serviceId} and ${attendance.tappedAt} >= ${callOuts.sentAt}
    and ${attendance.personId} = any(${notices.personIds}) and ${condition}
)`;

/** What came of the latest call-out for each upcoming service. */
export async function listCallOutReports(
  { db, clock }: Store,
  caller: Caller,
  communityId: string,
): Promise<CallOutReport[]> {
  requireMembership(caller, communityId, 'runMinyan');
  return db
    .selectDistinctOn([callOuts.serviceId], {
      ...callOutColumns,
      reachedCount: deliveryCount(callOuts.noticeId, 'sent'),
      waitingCount: deliveryCount(callOuts.noticeId, 'waiting'),
      answeredCount: answersSince(isNotNull(attendance.state)),
      comingCount: answersSince(hasComingState),
    })
    .from(services)
    .innerJoin(callOuts, eq(callOuts.serviceId, services.id))
    .leftJoin(notices, eq(notices.id, callOuts.noticeId))
    .where(
      and(
        eq(services.communityId, communityId),
        gt(services.startsAt, new Date(clock.now().getTime() - LOCK_DELAY)),
      ),
    )
    .orderBy(callOuts.serviceId, desc(callOuts.sentAt));
}
