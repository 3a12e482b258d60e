import type { AnswerState } from '@asara/contract/rules/minyan';
import { eq, sql, type SQL } from 'drizzle-orm';
import { people } from '../communities/tables';
import { onlyRow, prepared, type Db } from '../db/database';
import { countsAnnouncement, type CountedAnswer } from '../live/announce';
import { notFound } from '../requestError';
import { notifyBelowTen } from './serviceNotices';
import { refreshStatus, countColumns, selectService, type SharedService } from './serviceView';
import { attendance, hasComingState, services } from './tables';

const lockById = prepared((db) =>
  selectService(db).for('no key update', { of: services }).prepare('lock_service'),
);

/** Whatever changes a service or its answers takes this lock first, so no count misses a change. */
export async function lockService(tx: Db, id: string, now: Date): Promise<SharedService> {
  const [row] = await lockById(tx).execute({ id });
  if (!row) throw notFound('service');
  return refreshStatus(now, row);
}

const counted = (state: AnswerState) =>
  sql`${attendance.state} = ${state} and ${people.countsTowardMinyan}`;
const countWhere = (condition: SQL) => sql`count(*) filter (where ${condition})`;

const writeCounts = prepared((db) => {
  const tally = db
    .select({
      confirmed: countWhere(counted('confirmed')).as('confirmed'),
      onTheWay: countWhere(counted('onTheWay')).as('on_the_way'),
      uncounted: countWhere(sql`${hasComingState} and not ${people.countsTowardMinyan}`).as(
        'uncounted',
      ),
      kaddish: countWhere(sql`${hasComingState} and ${attendance.kaddish}`).as('kaddish'),
    })
    .from(attendance)
    .innerJoin(people, eq(people.id, attendance.personId))
    .where(eq(attendance.serviceId, sql.placeholder('id')))
    .as('tally');
  return db
    .update(services)
    .set({
      confirmedCount: sql`${tally.confirmed} + ${services.guestCount}`,
      onTheWayCount: sql`${tally.onTheWay}`,
      uncountedCount: sql`${tally.uncounted}`,
      kaddishCount: sql`${tally.kaddish}`,
      revision: sql`${services.revision} + 1`,
    })
    .from(tally)
    .where(eq(services.id, sql.placeholder('id')))
    .returning({
      ...countColumns,
      announced: countsAnnouncement(countColumns, sql.placeholder('answer')),
    })
    .prepare('write_counts');
});

/** Recomputes a locked service's counts and status, and publishes them on the live stream. */
async function updateCounts(
  tx: Db,
  before: SharedService,
  now: Date,
  cause?: CountedAnswer,
): Promise<SharedService> {
  const { announced: _nothing, ...counts } = onlyRow(
    await writeCounts(tx).execute({ id: before.id, answer: cause ? JSON.stringify(cause) : null }),
  );
  const after = refreshStatus(now, { ...before, ...counts });
  if (after.status !== before.status)
    await tx.update(services).set({ status: after.status }).where(eq(services.id, after.id));
  return after;
}

const hasDroppedBelowTen = (before: SharedService, after: SharedService) =>
  before.status === 'secured' && after.status === 'scheduled';

/** Updates a locked service's counts, and alerts the officials if it drops below ten. */
export async function recount(tx: Db, before: SharedService, now: Date, cause?: CountedAnswer) {
  const after = await updateCounts(tx, before, now, cause);
  if (hasDroppedBelowTen(before, after)) await notifyBelowTen(tx, after, now);
  return after;
}

/** Recounts each service. If several drop below ten, officials are alerted for the earliest only. */
export async function recountServices(tx: Db, serviceIds: string[], now: Date) {
  let earliestBelowTen: SharedService | undefined;
  for (const serviceId of new Set(serviceIds)) {
    const before = await lockService(tx, serviceId, now);
    const after = await updateCounts(tx, before, now);
    const isEarliest = !earliestBelowTen || after.startsAt < earliestBelowTen.startsAt;
    if (hasDroppedBelowTen(before, after) && isEarliest) earliestBelowTen = after;
  }
  if (earliestBelowTen) await notifyBelowTen(tx, earliestBelowTen, now);
}
