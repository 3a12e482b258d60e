import { can, ROLES, type Ability } from '@asara/contract/rules/roles';
import type { Congregant } from '@asara/contract/schemas/minyan';
import {
  and,
  arrayOverlaps,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
  notInArray,
  sql,
} from 'drizzle-orm';
import {
  oldestRowFirst,
  requireMembership,
  personMatchesAddress,
  listUserMemberships,
  type Caller,
} from '../accounts/caller';
import { addresses } from '../accounts/tables';
import { people } from '../communities/tables';
import type { Store } from '../context';
import type { Db } from '../db/database';
import { notFound } from '../requestError';
import { attendance, hasComingState } from './tables';

/** The row that a person answers as: their own, unless their user has an older one there. */
export async function findPrimaryPerson(db: Db, personId: string) {
  const [row] = await db
    .select({ communityId: people.communityId, userId: addresses.userId })
    .from(people)
    .leftJoin(addresses, personMatchesAddress)
    .where(and(eq(people.id, personId), isNull(people.removedAt)));
  if (!row) throw notFound('person');
  const memberships = row.userId ? await listUserMemberships(db, row.userId) : [];
  const membership = memberships.find(({ communityId }) => communityId === row.communityId);
  return { id: membership?.personId ?? personId, communityId: row.communityId };
}

/** Each human being once: a user with several rows is the oldest, with the abilities of all. */
function congregation(db: Db, communityId: string, ability: Ability) {
  const human = sql`coalesce(${addresses.userId}, ${people.id})`;
  const hasAbility = arrayOverlaps(
    people.roles,
    ROLES.filter((role) => can([role], ability)),
  );
  return db
    .selectDistinctOn([human], {
      personId: people.id,
      name: people.name,
      notify: people.notify,
      countsTowardMinyan: people.countsTowardMinyan,
      isAble: sql`bool_or(${hasAbility}) over (partition by ${human})`.as('is_able'),
    })
    .from(people)
    .leftJoin(addresses, personMatchesAddress)
    .where(and(eq(people.communityId, communityId), isNull(people.removedAt)))
    .orderBy(human, ...oldestRowFirst)
    .as('congregation');
}

export function officialsOf(db: Db, communityId: string) {
  const all = congregation(db, communityId, 'runMinyan');
  return db.select({ id: all.personId }).from(all).where(eq(all.isAble, true));
}

/** Members who have notifications on and have not confirmed. */
export function callOutRecipients(db: Db, service: { id: string; communityId: string }) {
  const all = congregation(db, service.communityId, 'receiveCallOuts');
  const confirmed = db
    .select({ id: attendance.personId })
    .from(attendance)
    .where(and(eq(attendance.serviceId, service.id), eq(attendance.state, 'confirmed')));
  return db
    .select({ id: all.personId })
    .from(all)
    .where(and(eq(all.isAble, true), eq(all.notify, true), notInArray(all.personId, confirmed)));
}

export const selectComingPeople = (db: Db, serviceIds: string[]) =>
  db
    .selectDistinct({ id: attendance.personId })
    .from(attendance)
    .where(and(inArray(attendance.serviceId, serviceIds), hasComingState));

/** The ids of the people who have answered a service after `since`. */
export async function listRespondentIds(db: Db, serviceId: string, since: Date) {
  const rows = await db
    .select({ id: attendance.personId })
    .from(attendance)
    .where(
      and(
        eq(attendance.serviceId, serviceId),
        isNotNull(attendance.state),
        gt(attendance.tappedAt, since),
      ),
    );
  return rows.map(({ id }) => id);
}

const { compare } = new Intl.Collator('fr');
export const byName = (a: Congregant, b: Congregant) => compare(a.name, b.name);

export async function listCongregation(
  { db }: Store,
  caller: Caller,
  communityId: string,
): Promise<Congregant[]> {
  requireMembership(caller, communityId, 'runMinyan');
  const all = congregation(db, communityId, 'takePart');
  const rows = await db
    .select({ personId: all.personId, name: all.name, countsTowardMinyan: all.countsTowardMinyan })
    .from(all);
  return rows.sort(byName);
}
