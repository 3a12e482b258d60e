import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { personMatchesAddress } from '../accounts/caller';
import { addresses } from '../accounts/tables';
import { people } from '../communities/tables';
import { onlyRow, type Db } from '../db/database';
import { selectAddressees } from './addressees';
import { deliveries, notices, type DeliveryState } from './tables';

const BATCH_SIZE = 200;

const waitingOf = (noticeId: string) =>
  and(eq(deliveries.noticeId, noticeId), eq(deliveries.state, 'waiting'));

/** Writes a delivery for each of a notice's people. A user with two rows among them gets one. */
export async function insertDeliveries(db: Db, noticeId: string, now: Date) {
  const someone = sql`coalesce(${addresses.userId}, ${people.id})`;
  await db.execute(sql`
    with notice as (
      update ${notices} set spread_at = ${now} where id = ${noticeId} and spread_at is null
      returning person_ids
    )
    insert into ${deliveries} (notice_id, person_id)
    select distinct on (${someone}) ${noticeId}::uuid, ${people.id}
    from ${people} left join ${addresses} on ${personMatchesAddress}
    where ${people.id} in (select unnest(person_ids) from notice)
    order by ${someone}, ${people.createdAt}`);
}

export const nextBatch = (db: Db, noticeId: string, now: Date) =>
  selectAddressees(db)
    .where(
      sql`${people.id} = any(array(${db
        .select({ id: deliveries.personId })
        .from(deliveries)
        .where(and(waitingOf(noticeId), lte(deliveries.dueAt, now)))
        .orderBy(deliveries.dueAt)
        .limit(BATCH_SIZE)}))`,
    )
    // Users come first, so that their pushes do not wait behind a slow mail server.
    .orderBy(addresses.userId);

export interface Outcome {
  personId: string;
  state: DeliveryState;
}

export async function recordOutcomes(db: Db, noticeId: string, outcomes: Outcome[], dueAt: Date) {
  for (const state of new Set(outcomes.map((outcome) => outcome.state))) {
    const personIds = outcomes.filter((one) => one.state === state).map((one) => one.personId);
    await db
      .update(deliveries)
      .set({ state, dueAt })
      .where(and(eq(deliveries.noticeId, noticeId), inArray(deliveries.personId, personIds)));
  }
}

export async function closeWaitingDeliveries(db: Db, noticeId: string, state: DeliveryState) {
  await db.update(deliveries).set({ state }).where(waitingOf(noticeId));
}

/** Gives when the notice next has something to send, or null when it has nothing left. */
export async function reschedule(db: Db, noticeId: string): Promise<Date | null> {
  return onlyRow(
    await db
      .update(notices)
      .set({
        dueAt: sql`(select min(${deliveries.dueAt}) from ${deliveries} where ${waitingOf(noticeId)})`,
      })
      .where(eq(notices.id, noticeId))
      .returning({ dueAt: notices.dueAt }),
  ).dueAt;
}
