import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { attendance, services } from '../minyan/tables';
import { standingAnswers } from './tables';

export const serviceWeekday = sql<number>`extract(dow from ${services.lineDate})::int`;

/**
 * Confirms the regulars of `serviceIds`, or only `personId`, leaving existing answers unchanged.
 * Returns the service id of each inserted row, for `recountServices`.
 */
export async function insertStandingAttendance(
  tx: Db,
  { serviceIds, personId }: { serviceIds: string[]; personId?: string },
  now: Date,
): Promise<string[]> {
  if (serviceIds.length === 0) return [];
  const { rows } = await tx.execute<{ service_id: string }>(sql`
    insert into ${attendance} (service_id, person_id, state, is_standing, tapped_at)
    select ${services.id}, ${standingAnswers.personId}, 'confirmed', true, ${now}
    from ${services} join ${standingAnswers}
      on ${standingAnswers.lineId} = ${services.lineId} and ${standingAnswers.weekday} = ${serviceWeekday}
    where ${services.id} = any(${sql.param(serviceIds)})
      ${personId ? sql`and ${standingAnswers.personId} = ${personId}` : sql.empty()}
    on conflict do nothing
    returning service_id`);
  return rows.map((row) => row.service_id);
}

/**
 * Recreates the standing answers of `weekdays` from the attendance that their cancelled future
 * services still hold, so that dropping a weekday by mistake is reversible.
 */
export async function restoreStandingAnswers(
  tx: Db,
  lineId: string,
  weekdays: number[],
  now: Date,
) {
  if (weekdays.length === 0) return;
  await tx.execute(sql`
    insert into ${standingAnswers} (line_id, person_id, weekday)
    select ${services.lineId}, ${attendance.personId}, ${serviceWeekday}
    from ${services} join ${attendance} on ${attendance.serviceId} = ${services.id}
    where ${services.lineId} = ${lineId} and ${services.startsAt} > ${now}
      and ${attendance.isStanding} and ${serviceWeekday} = any(${sql.param(weekdays)})
    on conflict do nothing`);
}
