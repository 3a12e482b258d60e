import { LOCK_DELAY } from '@asara/contract/rules/minyan';
import { can } from '@asara/contract/rules/roles';
import type {
  Attendee,
  HeldService,
  Service,
  ServiceDetail,
  ServiceWindow,
} from '@asara/contract/schemas/minyan';
import { and, desc, eq, gte, lt, ne, sql } from 'drizzle-orm';
import { requireMembership, type Caller } from '../accounts/caller';
import { communities, people } from '../communities/tables';
import type { Store } from '../context';
import { prepared, type Db } from '../db/database';
import { prepareFlatSelect } from '../db/flatSelect';
import { notFound } from '../requestError';
import { findPrimaryPerson, byName } from './congregation';
import { refreshStatus, serviceColumns } from './serviceView';
import { attendance, services } from './tables';

const columnsWithMyAnswer = {
  ...serviceColumns,
  myState: attendance.state,
  myKaddish: sql<boolean>`${attendance.kaddish} is true`,
};

const selectServicesWithMyAnswer = (db: Db) =>
  db
    .select(columnsWithMyAnswer)
    .from(services)
    .innerJoin(communities, eq(communities.id, services.communityId))
    .leftJoin(
      attendance,
      and(
        eq(attendance.serviceId, services.id),
        sql`${attendance.personId} = any(${sql.placeholder('personIds')})`,
      ),
    );

const servicesInWindow = prepared((db) => {
  const select = selectServicesWithMyAnswer(db)
    .where(
      and(
        eq(services.communityId, sql.placeholder('communityId')),
        gte(services.startsAt, sql.placeholder('from')),
        lt(services.startsAt, sql.placeholder('before')),
      ),
    )
    .orderBy(services.startsAt, services.id)
    .limit(sql.placeholder('limit'));
  return prepareFlatSelect('services_in_window', columnsWithMyAnswer, select);
});

const serviceById = prepared((db) =>
  selectServicesWithMyAnswer(db)
    .where(eq(services.id, sql.placeholder('id')))
    .prepare('service_by_id'),
);

export async function listServices(
  { db, pool, clock }: Store,
  caller: Caller,
  communityId: string,
  window: ServiceWindow,
): Promise<Service[]> {
  const { personId } = requireMembership(caller, communityId);
  const now = clock.now();
  const rows = await servicesInWindow(db).execute(pool, {
    communityId,
    personIds: [personId],
    from: new Date(window.from ?? now.getTime() - LOCK_DELAY + 1).toISOString(),
    before: window.before ? new Date(window.before).toISOString() : 'infinity',
    limit: window.limit,
  });
  return rows.map((row) => refreshStatus(now, row));
}

const RECENT_SERVICES = 50;

/** When and where the community has lately prayed, latest first. */
export function listRecentServices(
  { db, clock }: Store,
  caller: Caller,
  communityId: string,
): Promise<HeldService[]> {
  requireMembership(caller, communityId, 'runMinyan');
  const { type, localDate, localTime, location } = serviceColumns;
  return db
    .select({ type, localDate, localTime, location })
    .from(services)
    .innerJoin(communities, eq(communities.id, services.communityId))
    .where(
      and(
        eq(services.communityId, communityId),
        lt(services.startsAt, clock.now()),
        ne(services.status, 'cancelled'),
      ),
    )
    .orderBy(desc(services.startsAt))
    .limit(RECENT_SERVICES)
    .execute();
}

async function listAttendees(db: Db, serviceId: string): Promise<Attendee[]> {
  const rows = await db
    .select({
      personId: people.id,
      name: people.name,
      countsTowardMinyan: people.countsTowardMinyan,
      state: attendance.state,
      kaddish: attendance.kaddish,
      byOfficial: attendance.byOfficial,
      hasEmail: sql<boolean>`${people.email} is not null`,
      tappedAt: attendance.tappedAt,
    })
    .from(attendance)
    .innerJoin(people, eq(people.id, attendance.personId))
    .where(eq(attendance.serviceId, serviceId));
  return rows
    .flatMap(({ state, tappedAt, ...person }) =>
      state ? [{ ...person, state, updatedAt: tappedAt.toISOString() }] : [],
    )
    .sort(byName);
}

async function serviceFor({ db, clock }: Store, id: string, personIds: string[]): Promise<Service> {
  const [row] = await serviceById(db).execute({ id, personIds });
  if (!row) throw notFound('service');
  return refreshStatus(clock.now(), row);
}

export async function readService(
  store: Store,
  caller: Caller,
  id: string,
): Promise<ServiceDetail> {
  const service = await serviceFor(
    store,
    id,
    caller.memberships.map((membership) => membership.personId),
  );
  const { roles } = requireMembership(caller, service.communityId);
  return can(roles, 'runMinyan')
    ? { ...service, attendees: await listAttendees(store.db, id) }
    : service;
}

/** For a person who has proved who they are by a link in an email. */
export async function readServiceAsPerson(
  store: Store,
  id: string,
  personId: string,
): Promise<Service> {
  const person = await findPrimaryPerson(store.db, personId);
  const service = await serviceFor(store, id, [person.id]);
  if (service.communityId !== person.communityId) throw notFound('person');
  return service;
}
