import { LOCK_DELAY } from '@asara/contract/rules/minyan';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { listUserMemberships } from '../accounts/caller';
import { lockCommunity } from '../communities/lockCommunity';
import type { Db } from '../db/database';
import { deleteStandingAnswers, mergeStandingAnswers } from '../schedule/standingAnswers';
import { recordTap } from './answers';
import { lockService, recount } from './count';
import { attendance, services } from './tables';

/**
 * Locks, in id order, the upcoming services that `personIds` have answered. Cancelled ones are
 * included because the schedule can restore them.
 */
async function lockAnsweredServices(tx: Db, personIds: string[], now: Date) {
  const answered = await tx
    .selectDistinct({ id: services.id })
    .from(attendance)
    .innerJoin(services, eq(services.id, attendance.serviceId))
    .where(
      and(
        inArray(attendance.personId, personIds),
        gt(services.startsAt, new Date(now.getTime() - LOCK_DELAY)),
      ),
    )
    .orderBy(services.id);
  const locked = [];
  for (const { id } of answered) locked.push(await lockService(tx, id, now));
  return locked;
}

const takeAnswers = (tx: Db, serviceId: string, personIds: string[]) =>
  tx
    .delete(attendance)
    .where(and(eq(attendance.serviceId, serviceId), inArray(attendance.personId, personIds)))
    .returning();

/** After a change to whether a person counts toward the ten. */
export async function recountAnswersOf(tx: Db, personId: string, now: Date) {
  for (const service of await lockAnsweredServices(tx, [personId], now))
    await recount(tx, service, now);
}

/** Deletes a removed person's standing and per-date answers. The caller holds `lockCommunity`. */
export async function withdrawFutureAnswers(tx: Db, personId: string, now: Date) {
  await deleteStandingAnswers(tx, [personId], now);
  for (const service of await lockAnsweredServices(tx, [personId], now)) {
    await takeAnswers(tx, service.id, [personId]);
    await recount(tx, service, now);
  }
}

/** After a user gains a second row in a community: its answers move to the older row. */
export async function countUserOnce(tx: Db, userId: string, now: Date) {
  for (const { communityId, personId, personIds } of await listUserMemberships(tx, userId)) {
    const newerIds = personIds.slice(1);
    if (newerIds.length === 0) continue;
    await lockCommunity(tx, communityId);
    await mergeStandingAnswers(tx, newerIds, personId, now);
    for (const service of await lockAnsweredServices(tx, newerIds, now)) {
      let current = service;
      for (const { tappedAt, ...tap } of await takeAnswers(tx, service.id, newerIds)) {
        current = await recordTap(
          tx,
          current,
          personId,
          { ...tap, tappedAt: tappedAt.toISOString() },
          now,
        );
      }
    }
  }
}
