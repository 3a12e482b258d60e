import type { AnswerState } from '@asara/contract/rules/minyan';
import { eq, sql, type SQL } from 'drizzle-orm';
import { communities, people } from '../communities/tables';
import { onlyRow, prepared, type Db } from '../db/database';
import { notFound } from '../refusal';
import { asOf, countColumns, serviceColumns, type SharedService } from './serviceView';
import { attendance, services } from './tables';

const lockById = prepared((db) =>
  db
    .select(serviceColumns)
    .from(services)
    .innerJoin(communities, eq(communities.id, services.communityId))
    .where(eq(services.id, sql.placeholder('id')))
    .for('no key update', { of: services })
    .prepare('lock_service'),
);

/** Whatever changes a service or its answers takes this lock first, so no count misses a change. */
export async function lockService(tx: Db, id: string, now: Date): Promise<SharedService> {
  const [row] = await lockById(tx).execute({ id });
  if (!row) throw notFound('service');
  return asOf(now, row);
}

export const saidComing = sql`${attendance.state} in ('confirmed', 'onTheWay')`;
const counted = (state: AnswerState) =>
  sql`${attendance.state} = ${state} and ${people.countsTowardMinyan}`;
const countWhere = (condition: SQL) => sql`count(*) filter (where ${condition})`;

const writeCounts = prepared((db) => {
  const tally = db
    .select({
      confirmed: countWhere(counted('confirmed')).as('confirmed'),
      onTheWay: countWhere(counted('onTheWay')).as('on_the_way'),
      uncounted: countWhere(sql`${saidComing} and not ${people.countsTowardMinyan}`).as(
        'uncounted',
      ),
      kaddish: countWhere(sql`${saidComing} and ${attendance.kaddish}`).as('kaddish'),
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
    .returning(countColumns)
    .prepare('write_counts');
});

/** Counts a locked service's answers afresh, and sets it secured or scheduled accordingly. */
export async function recount(tx: Db, before: SharedService, now: Date): Promise<SharedService> {
  const counts = onlyRow(await writeCounts(tx).execute({ id: before.id }));
  const after = asOf(now, { ...before, ...counts });
  if (after.status !== before.status) {
    await tx.update(services).set({ status: after.status }).where(eq(services.id, after.id));
  }
  return after;
}
