import { and, eq, exists, gt, gte, inArray, isNotNull, or } from 'drizzle-orm';
import { lockCommunity } from '../communities/lockCommunity';
import { readCommunity } from '../communities/readCommunity';
import { people, type CommunityRow } from '../communities/tables';
import type { Db } from '../db/database';
import { updateService } from '../minyan/changeService';
import { recountServices } from '../minyan/count';
import { insertServices } from '../minyan/createService';
import { attendance, services } from '../minyan/tables';
import { notifyScheduleChange } from './changeNotice';
import { listActiveLines } from './findLines';
import { getFillRange } from './occurrences';
import { planAdditions, planUpdates, type ServiceUpdate } from './planLine';
import { insertStandingAttendance } from './standingAttendance';
import { scheduleLines, type LineRow } from './tables';

/** A removal withdraws answers from open services only, so a restored service can still hold them. */
async function deleteRemovedAttendees(tx: Db, serviceIds: string[]) {
  if (serviceIds.length === 0) return;
  const removedPerson = tx
    .select({ id: people.id })
    .from(people)
    .where(and(eq(people.id, attendance.personId), isNotNull(people.removedAt)));
  await tx
    .delete(attendance)
    .where(and(inArray(attendance.serviceId, serviceIds), exists(removedPerson)));
}

/**
 * Makes the services of `lines` match them, and queues at most one notice. Idempotent. The caller
 * holds `lockCommunity`. Returns the ids of the services that were created, restored or retimed.
 */
export async function syncServices(tx: Db, community: CommunityRow, lines: LineRow[], now: Date) {
  const range = getFillRange(community, now);
  const lineIds = lines.map((line) => line.id);
  const storedServices = await tx
    .select()
    .from(services)
    .where(
      or(
        and(eq(services.communityId, community.id), gt(services.startsAt, now)),
        and(inArray(services.lineId, lineIds), gte(services.lineDate, range.from)),
      ),
    )
    .orderBy(services.id)
    .for('no key update');

  const input = { place: community, storedServices, now };
  const { inserts, links } = planAdditions(lines, range, input);
  const updates = [...lines.flatMap((line) => planUpdates(line, input)), ...links];
  const getUpdatedIds = (kind: ServiceUpdate['kind']) =>
    updates.filter((update) => update.kind === kind).map((update) => update.service.id);

  for (const { service, patch } of updates) await updateService(tx, service, patch, now);
  const newRows = inserts.map((fields) => ({ ...fields, createdAt: now }));
  const insertedIds = newRows.length > 0 ? await insertServices(tx, newRows) : [];

  const restoredIds = getUpdatedIds('restored');
  await deleteRemovedAttendees(tx, restoredIds);
  const addedIds = [...insertedIds, ...restoredIds, ...getUpdatedIds('linked')];
  const answeredIds = await insertStandingAttendance(tx, { serviceIds: addedIds }, now);
  await recountServices(tx, [...answeredIds, ...restoredIds], now);

  await notifyScheduleChange(
    tx,
    community.id,
    { moved: getUpdatedIds('moved'), restored: restoredIds, cancelled: getUpdatedIds('cancelled') },
    now,
  );
  await tx
    .update(scheduleLines)
    .set({ filledThrough: range.to })
    .where(inArray(scheduleLines.id, lineIds));

  const retimedIds = updates.filter(isRetimed).map((update) => update.service.id);
  return [...insertedIds, ...restoredIds, ...retimedIds];
}

function isRetimed({ service, patch }: ServiceUpdate) {
  return patch.startsAt !== undefined && patch.startsAt.getTime() !== service.startsAt.getTime();
}

/** Syncs every line of a community: when the horizon advances, or when its settings change. */
export async function syncCommunitySchedule(tx: Db, communityId: string, now: Date) {
  await lockCommunity(tx, communityId);
  const lines = await listActiveLines(tx, communityId);
  if (lines.length > 0) await syncServices(tx, await readCommunity(tx, communityId), lines, now);
}
