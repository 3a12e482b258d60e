import type { AnswerState } from '@asara/contract/rules/minyan';
import type { Service } from '@asara/contract/schemas/minyan';
import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import { OPERATOR, requireMembership, type Actor, type Caller } from '../accounts/caller';
import type { Store } from '../context';
import { onlyRow, prepared, type Db } from '../db/database';
import { notFound, RequestError } from '../requestError';
import { withManagedService } from './withManagedService';
import { findPrimaryPerson } from './congregation';
import { lockService, recount } from './count';
import type { SharedService } from './serviceView';
import { attendance, services } from './tables';

interface Tap {
  /** Null is "Undo", which also clears `kaddish`. */
  state: AnswerState | null;
  kaddish?: boolean;
  byOfficial?: boolean;
  tappedAt?: string;
}

/** Selects `value` if the incoming tap supersedes the stored row, else the stored `column`. */
const selectLatestValue = (column: Column, value: SQL) =>
  sql`case when ${attendance.isStanding} or excluded.tapped_at >= ${attendance.tappedAt} then ${value} else ${column} end`;

const keepLatestTap = prepared((db) =>
  db
    .insert(attendance)
    .values({
      serviceId: sql.placeholder('serviceId'),
      personId: sql.placeholder('personId'),
      state: sql.placeholder('state'),
      kaddish: sql`coalesce(${sql.placeholder('kaddish')}, false)`,
      byOfficial: sql.placeholder('byOfficial'),
      tappedAt: sql.placeholder('tappedAt'),
    })
    .onConflictDoUpdate({
      target: [attendance.serviceId, attendance.personId],
      set: {
        state: selectLatestValue(attendance.state, sql`excluded.state`),
        kaddish: selectLatestValue(
          attendance.kaddish,
          sql`coalesce(${sql.placeholder('kaddish')}, ${attendance.kaddish})`,
        ),
        byOfficial: selectLatestValue(attendance.byOfficial, sql`excluded.by_official`),
        tappedAt: selectLatestValue(attendance.tappedAt, sql`excluded.tapped_at`),
        isStanding: false,
      },
    })
    .returning({ myState: attendance.state, myKaddish: attendance.kaddish })
    .prepare('keep_latest_tap'),
);

export function requireOpen({ status }: SharedService) {
  if (status === 'cancelled')
    throw new RequestError(409, 'service_cancelled', 'This service was cancelled.');
  if (status === 'past')
    throw new RequestError(409, 'attendance_locked', 'Answers closed 30 minutes after the start.');
}

/** Upserts `tap` on a locked service, unless a later tap is stored. The caller checks the status. */
export async function recordTap(
  tx: Db,
  service: SharedService,
  personId: string,
  tap: Tap,
  now: Date,
): Promise<Service> {
  const tappedAt = new Date(
    Math.min(now.getTime(), tap.tappedAt ? Date.parse(tap.tappedAt) : Infinity),
  );
  const mine = onlyRow(
    await keepLatestTap(tx).execute({
      serviceId: service.id,
      personId,
      state: tap.state,
      kaddish: tap.state === null ? false : (tap.kaddish ?? null),
      byOfficial: tap.byOfficial ?? false,
      tappedAt,
    }),
  );
  return { ...(await recount(tx, service, now, { personId, mine })), ...mine };
}

export function answerService(
  store: Store,
  caller: Caller,
  serviceId: string,
  tap: Tap,
): Promise<Service> {
  const now = store.clock.now();
  return store.transaction(async (tx) => {
    const service = await lockService(tx, serviceId, now);
    const { personId } = requireMembership(caller, service.communityId);
    requireOpen(service);
    return recordTap(tx, service, personId, tap, now);
  });
}

async function requirePrimaryPersonId(tx: Db, { communityId }: SharedService, personId: string) {
  const person = await findPrimaryPerson(tx, personId);
  if (person.communityId !== communityId) throw notFound('person');
  return person.id;
}

/** For a person who has proved who they are by a link in an email. */
export function answerAsPerson(store: Store, id: string, personId: string, tap: Tap) {
  return withManagedService(store, OPERATOR, id, async (tx, service, now) => {
    const rowId = await requirePrimaryPersonId(tx, service, personId);
    requireOpen(service);
    return recordTap(tx, service, rowId, tap, now);
  });
}

export async function answerOnBehalfOf(
  store: Store,
  caller: Caller,
  { id, personId }: { id: string; personId: string },
  tap: Tap,
) {
  await withManagedService(store, caller, id, async (tx, service, now) => {
    const rowId = await requirePrimaryPersonId(tx, service, personId);
    requireOpen(service);
    const byOfficial = caller.memberships.every((membership) => membership.personId !== rowId);
    await recordTap(tx, service, rowId, { ...tap, byOfficial }, now);
  });
}

export function setGuests(store: Store, actor: Actor, id: string, guestCount: number) {
  return withManagedService(store, actor, id, async (tx, service, now) => {
    requireOpen(service);
    await tx.update(services).set({ guestCount }).where(eq(services.id, id));
    return recount(tx, service, now);
  });
}
