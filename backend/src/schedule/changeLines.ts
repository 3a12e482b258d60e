import { randomUUID } from 'node:crypto';
import { isShabbatLine } from '@asara/contract/rules/schedule';
import type { LineTime, NewScheduleLine, ScheduleLineEdit } from '@asara/contract/schemas/schedule';
import { and, eq, gt, isNull, notExists, notInArray } from 'drizzle-orm';
import { requireMembership, type Caller } from '../accounts/caller';
import { lockCommunity } from '../communities/lockCommunity';
import { readCommunity } from '../communities/readCommunity';
import type { Store } from '../context';
import { onlyRow, type Db } from '../db/database';
import { announceServices } from '../live/announce';
import { lockService } from '../minyan/count';
import { attendance, services } from '../minyan/tables';
import { refuseIfDuplicate } from '../minyan/timing';
import { RequestError } from '../requestError';
import type { Place } from '../zmanim/sunTimes';
import { rejectFutureDuplicate } from './duplicateLines';
import { getLine, listActiveLines, lockLine, requireActiveLine } from './findLines';
import { isLocationMissing } from './occurrences';
import { restoreStandingAnswers } from './standingAttendance';
import { syncServices } from './syncServices';
import { scheduleLines, standingAnswers, type LineRow } from './tables';

const MAX_LINE_COUNT = 30;

export function requireLocation(time: LineTime, place: Place) {
  if (isLocationMissing(time, place))
    throw new RequestError(422, 'location_not_set', 'Location not set.');
}

/** Validates a line that was just written, and propagates it to its services. */
async function applyLine(tx: Db, line: LineRow, input: ScheduleLineEdit, now: Date) {
  const community = await readCommunity(tx, line.communityId);
  if (input.time) requireLocation(input.time, community);

  const scheduledIds = await syncServices(tx, community, [line], now);
  if (input.refuseDuplicate) {
    for (const id of scheduledIds) await refuseIfDuplicate(tx, await lockService(tx, id, now));
    if (input.time || input.weekdays) await rejectFutureDuplicate(tx, community, line, now);
  }
  await announceServices(tx, line.communityId);
}

async function updateLineRow(tx: Db, line: LineRow, patch: Partial<LineRow>) {
  return onlyRow(
    await tx
      .update(scheduleLines)
      .set({ ...line, ...patch })
      .where(eq(scheduleLines.id, line.id))
      .returning(),
  );
}

export function createLine(store: Store, caller: Caller, input: NewScheduleLine): Promise<LineRow> {
  const { id = randomUUID(), communityId, includesFestivals = isShabbatLine(input) } = input;
  requireMembership(caller, communityId, 'runMinyan');
  const now = store.clock.now();

  return store.transaction(async (tx) => {
    await lockCommunity(tx, communityId);
    const [line] = await tx
      .insert(scheduleLines)
      .values({ ...input, id, includesFestivals, createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (!line) {
      const existingLine = await getLine(tx, id);
      const isRetry = existingLine.communityId === communityId && !existingLine.deletedAt;
      if (!isRetry) throw new RequestError(409, 'id_taken', `id ${id} is in use by another line.`);
      return existingLine;
    }

    if ((await listActiveLines(tx, communityId)).length > MAX_LINE_COUNT)
      throw new RequestError(
        409,
        'too_many_lines',
        `A schedule has at most ${MAX_LINE_COUNT} lines.`,
      );
    await applyLine(tx, line, input, now);
    return line;
  });
}

export function editLine(store: Store, caller: Caller, id: string, edit: ScheduleLineEdit) {
  const now = store.clock.now();
  return store.transaction(async (tx) => {
    const storedLine = await lockLine(tx, caller, id, 'runMinyan');
    requireActiveLine(storedLine);
    const line = await updateLineRow(tx, storedLine, edit);
    await tx
      .delete(standingAnswers)
      .where(
        and(eq(standingAnswers.lineId, id), notInArray(standingAnswers.weekday, line.weekdays)),
      );
    const addedWeekdays = line.weekdays.filter((weekday) => !storedLine.weekdays.includes(weekday));
    await restoreStandingAnswers(tx, id, addedWeekdays, now);
    await applyLine(tx, line, edit, now);
    return line;
  });
}

/** So that a line created by mistake does not leave two weeks of cancelled services in the list. */
async function deleteUnusedServices(tx: Db, lineId: string, now: Date) {
  const isFutureService = and(eq(services.lineId, lineId), gt(services.startsAt, now));
  // Waits for in-flight answers, which the snapshot of the delete statement would otherwise miss.
  await tx.select({ id: services.id }).from(services).where(isFutureService).for('update');
  await tx
    .delete(services)
    .where(
      and(
        isFutureService,
        eq(services.guestCount, 0),
        isNull(services.lastCallOutAt),
        notExists(tx.select().from(attendance).where(eq(attendance.serviceId, services.id))),
      ),
    );
}

export function deleteLine(store: Store, caller: Caller, id: string) {
  const now = store.clock.now();
  return store.transaction(async (tx) => {
    const storedLine = await lockLine(tx, caller, id, 'runMinyan');
    if (storedLine.deletedAt) return;
    const line = await updateLineRow(tx, storedLine, { deletedAt: now });
    await tx.delete(standingAnswers).where(eq(standingAnswers.lineId, id));
    await deleteUnusedServices(tx, id, now);
    await applyLine(tx, line, {}, now);
  });
}
