import type { AnswerState } from '@asara/contract/rules/minyan';
import { eq, sql } from 'drizzle-orm';
import { communities, people } from '../communities/tables';
import { onlyRow, prepared, type Db } from '../db/database';
import { notFound } from '../refusal';
import { asOf, serviceColumns, type SharedService } from './serviceView';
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

const countOf = (state: AnswerState) => sql`(
  select count(*) from ${attendance} join ${people} on ${people.id} = ${attendance.personId}
  where ${attendance.serviceId} = ${services.id} and ${attendance.state} = ${state}
    and ${people.countsTowardMinyan}
)`;

const writeCounts = prepared((db) =>
  db
    .update(services)
    .set({
      confirmedCount: countOf('confirmed'),
      onTheWayCount: countOf('onTheWay'),
      revision: sql`${services.revision} + 1`,
    })
    .where(eq(services.id, sql.placeholder('id')))
    .returning({
      confirmedCount: services.confirmedCount,
      onTheWayCount: services.onTheWayCount,
      revision: services.revision,
    })
    .prepare('write_counts'),
);

/** Counts a locked service's answers afresh, and sets it secured or scheduled accordingly. */
export async function recount(tx: Db, before: SharedService, now: Date): Promise<SharedService> {
  const counts = onlyRow(await writeCounts(tx).execute({ id: before.id }));
  const after = asOf(now, { ...before, ...counts });
  if (after.status !== before.status) {
    await tx.update(services).set({ status: after.status }).where(eq(services.id, after.id));
  }
  return after;
}
