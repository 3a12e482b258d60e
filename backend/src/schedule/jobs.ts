import { callOutObstacle } from '@asara/contract/rules/callOuts';
import { HORIZON_DAYS } from '@asara/contract/rules/schedule';
import { DAY, MINUTE, SECOND } from '@asara/contract/rules/time';
import { and, eq, gt, isNull, lt, lte, or, sql } from 'drizzle-orm';
import { readCommunity } from '../communities/readCommunity';
import { communities } from '../communities/tables';
import type { Store } from '../context';
import type { Db } from '../db/database';
import { isOutage } from '../internalErrors';
import type { Job } from '../jobs/job';
import { queueCallOut } from '../minyan/callOuts';
import { lockService } from '../minyan/count';
import { services } from '../minyan/tables';
import { isRestTime } from '../zmanim/restTime';
import { syncCommunitySchedule } from './syncServices';
import { scheduleLines } from './tables';

/** Runs one transaction per row. A failing row does not block the rest; its error is rethrown last. */
async function processRows<Row>(
  store: Store,
  rows: Row[],
  processRow: (tx: Db, row: Row) => Promise<void>,
) {
  const errors: unknown[] = [];
  for (const row of rows) {
    try {
      await store.transaction((tx) => processRow(tx, row));
    } catch (error) {
      if (isOutage(error)) throw error;
      errors.push(error);
    }
  }
  if (errors.length > 0)
    throw new Error(`${errors.length} of ${rows.length} rows failed`, { cause: errors[0] });
}

export async function fillSchedules(store: Store) {
  const { db, clock } = store;
  const horizonDate = sql`(${clock.now()}::timestamptz at time zone ${communities.timezone})::date + ${HORIZON_DAYS}::int`;
  const unfilledCommunities = await db
    .selectDistinct({ id: communities.id })
    .from(scheduleLines)
    .innerJoin(communities, eq(communities.id, scheduleLines.communityId))
    .where(
      and(
        isNull(scheduleLines.deletedAt),
        or(isNull(scheduleLines.filledThrough), lt(scheduleLines.filledThrough, horizonDate)),
      ),
    );
  await processRows(store, unfilledCommunities, (tx, { id }) =>
    syncCommunitySchedule(tx, id, clock.now()),
  );
}

/** Evaluates a service's automatic call-out once. If it cannot be sent, it is dropped, not deferred. */
async function processCallOut(tx: Db, { id, dueAt }: { id: string; dueAt: Date }, now: Date) {
  const claimedRows = await tx
    .update(services)
    .set({ autoCallOutCheckedAt: now })
    .where(and(eq(services.id, id), isNull(services.autoCallOutCheckedAt)))
    .returning({ id: services.id });
  if (claimedRows.length === 0) return;

  const service = await lockService(tx, id, now);
  if (callOutObstacle(service, now.getTime())) return;
  const community = await readCommunity(tx, service.communityId);
  if (isRestTime(community, dueAt) || isRestTime(community, now)) return;
  await queueCallOut(tx, service, { sentBy: null, words: '' }, now);
}

async function sendDueCallOuts(store: Store) {
  const now = store.clock.now();
  const dueAt = sql`${services.startsAt} - make_interval(mins => ${scheduleLines.callOutMinutes})`;
  const dueServices = await store.db
    .select({ id: services.id, dueAt: dueAt.mapWith(services.startsAt) })
    .from(services)
    .innerJoin(scheduleLines, eq(scheduleLines.id, services.lineId))
    .where(
      and(
        isNull(services.autoCallOutCheckedAt),
        gt(services.startsAt, now),
        // Implied by `dueAt`, but bounds the index scan.
        lte(services.startsAt, new Date(now.getTime() + DAY)),
        lte(dueAt, now),
      ),
    )
    .orderBy(services.startsAt);
  await processRows(store, dueServices, (tx, service) =>
    processCallOut(tx, service, store.clock.now()),
  );
}

export const scheduleJobs: Job[] = [
  { name: 'fill_schedules', every: 10 * MINUTE, run: fillSchedules },
  { name: 'send_scheduled_call_outs', every: 30 * SECOND, run: sendDueCallOuts },
];
