import { ALL_WEEKDAYS } from '@asara/contract/rules/schedule';
import { and, eq, exists, gt, inArray, isNull, sql } from 'drizzle-orm';
import { requireMembership, listUserMemberships, type Caller } from '../accounts/caller';
import { lockCommunity } from '../communities/lockCommunity';
import type { Store } from '../context';
import type { Db } from '../db/database';
import { announceServices } from '../live/announce';
import { recountServices } from '../minyan/count';
import { attendance, services } from '../minyan/tables';
import { invalidField } from '../requestError';
import { lockLine, requireActiveLine } from './findLines';
import { insertStandingAttendance, serviceWeekday } from './standingAttendance';
import { scheduleLines, standingAnswers } from './tables';

interface StandingAnswer {
  lineId: string;
  personId: string;
  weekdays: number[];
}

/** One row per line and person. */
export function listStandingAnswers(db: Db, personIds: string[]) {
  const { lineId, personId, weekday } = standingAnswers;
  const { communityId, type, name } = scheduleLines;
  const weekdays = sql<number[]>`array_agg(${weekday} order by ${weekday})`;
  return db
    .select({ communityId, lineId, type, name, personId, weekdays })
    .from(standingAnswers)
    .innerJoin(scheduleLines, eq(scheduleLines.id, lineId))
    .where(inArray(personId, personIds))
    .groupBy(scheduleLines.id, lineId, personId);
}

async function lockFutureServices(tx: Db, { lineId, weekdays }: StandingAnswer, now: Date) {
  const rows = await tx
    .select({ id: services.id })
    .from(services)
    .where(
      and(
        eq(services.lineId, lineId),
        gt(services.startsAt, now),
        inArray(serviceWeekday, weekdays),
      ),
    )
    .orderBy(services.id)
    .for('no key update');
  return rows.map((row) => row.id);
}

const matchAttendance = (personId: string, serviceIds: string[]) =>
  and(eq(attendance.personId, personId), inArray(attendance.serviceId, serviceIds));

/** Returns the ids of the services to recount. */
async function addWeekdays(tx: Db, answer: StandingAnswer, now: Date): Promise<string[]> {
  const { lineId, personId, weekdays } = answer;
  if (weekdays.length === 0) return [];
  const insertedRows = await tx
    .insert(standingAnswers)
    .values(weekdays.map((weekday) => ({ lineId, personId, weekday })))
    .onConflictDoNothing()
    .returning();
  const newWeekdays = insertedRows.map((row) => row.weekday);
  const serviceIds = await lockFutureServices(tx, { ...answer, weekdays: newWeekdays }, now);
  // An undo that predates the standing answer is not a withdrawal from it.
  await tx
    .delete(attendance)
    .where(and(matchAttendance(personId, serviceIds), isNull(attendance.state)));
  return insertStandingAttendance(tx, { serviceIds, personId }, now);
}

/** Keeps answers that were given for a single date. Returns the ids of the services to recount. */
async function removeWeekdays(tx: Db, answer: StandingAnswer, now: Date): Promise<string[]> {
  const { lineId, personId, weekdays } = answer;
  if (weekdays.length === 0) return [];
  await tx
    .delete(standingAnswers)
    .where(
      and(
        eq(standingAnswers.lineId, lineId),
        eq(standingAnswers.personId, personId),
        inArray(standingAnswers.weekday, weekdays),
      ),
    );
  const serviceIds = await lockFutureServices(tx, answer, now);
  const deletedRows = await tx
    .delete(attendance)
    .where(and(matchAttendance(personId, serviceIds), eq(attendance.isStanding, true)))
    .returning({ serviceId: attendance.serviceId });
  return deletedRows.map((row) => row.serviceId);
}

/** Replaces the weekdays on which the caller is confirmed for every service of the line. */
export function setStandingAnswer(
  store: Store,
  caller: Caller,
  lineId: string,
  weekdays: number[],
) {
  const now = store.clock.now();
  return store.transaction(async (tx) => {
    const line = await lockLine(tx, caller, lineId, 'takePart');
    requireActiveLine(line);
    if (weekdays.some((weekday) => !line.weekdays.includes(weekday)))
      throw invalidField('weekdays', `Must be a subset of [${line.weekdays}]`, 'day_not_in_line');

    // Read under the lock, because a removal may have committed since the request was authenticated.
    const memberships = await listUserMemberships(tx, caller.userId);
    const { personId } = requireMembership({ ...caller, memberships }, line.communityId);
    // Ending the answer also covers dropped weekdays, whose cancelled services can be restored.
    const affectedWeekdays = weekdays.length === 0 ? ALL_WEEKDAYS : line.weekdays;
    const otherWeekdays = affectedWeekdays.filter((weekday) => !weekdays.includes(weekday));
    const addedIds = await addWeekdays(tx, { lineId, personId, weekdays }, now);
    const removedIds = await removeWeekdays(tx, { lineId, personId, weekdays: otherWeekdays }, now);
    await recountServices(tx, [...addedIds, ...removedIds], now);
    await announceServices(tx, line.communityId);
    return line;
  });
}

/** Prevents `restoreStandingAnswers` from recreating the standing answers of `personIds`. */
async function deleteCancelledStandingAttendance(tx: Db, personIds: string[], now: Date) {
  const cancelledService = tx
    .select({ id: services.id })
    .from(services)
    .where(
      and(
        eq(services.id, attendance.serviceId),
        eq(services.status, 'cancelled'),
        gt(services.startsAt, now),
      ),
    );
  await tx
    .delete(attendance)
    .where(
      and(
        inArray(attendance.personId, personIds),
        eq(attendance.isStanding, true),
        exists(cancelledService),
      ),
    );
}

/** The caller holds `lockCommunity`. */
export async function deleteStandingAnswers(tx: Db, personIds: string[], now: Date) {
  const serviceIds: string[] = [];
  for (const answer of await listStandingAnswers(tx, personIds))
    serviceIds.push(...(await removeWeekdays(tx, answer, now)));
  await deleteCancelledStandingAttendance(tx, personIds, now);
  await recountServices(tx, serviceIds, now);
}

/** For account deletion: without the app, the person could no longer end a standing answer. */
export async function deleteUserStandingAnswers(tx: Db, userId: string, now: Date) {
  const memberships = await listUserMemberships(tx, userId);
  // A fixed lock order prevents a deadlock between two users who share communities.
  memberships.sort((a, b) => a.communityId.localeCompare(b.communityId));
  for (const { communityId, personIds } of memberships) {
    await lockCommunity(tx, communityId);
    await deleteStandingAnswers(tx, personIds, now);
  }
}

/** Merges the standing answers of `sourceIds` into `targetId`. The caller holds `lockCommunity`. */
export async function mergeStandingAnswers(
  tx: Db,
  sourceIds: string[],
  targetId: string,
  now: Date,
) {
  const serviceIds: string[] = [];
  for (const answer of await listStandingAnswers(tx, sourceIds)) {
    serviceIds.push(...(await addWeekdays(tx, { ...answer, personId: targetId }, now)));
    serviceIds.push(...(await removeWeekdays(tx, answer, now)));
  }
  await deleteCancelledStandingAttendance(tx, sourceIds, now);
  await recountServices(tx, serviceIds, now);
}
