import { LOCK_DELAY } from '@asara/contract/rules/minyan';
import { can } from '@asara/contract/rules/roles';
import type {
  Attendee,
  Service,
  ServiceDetail,
  ServiceWindow,
} from '@asara/contract/schemas/minyan';
import { and, eq, gte, lt, sql } from 'drizzle-orm';
import { requireSeat, type Caller } from '../accounts/caller';
import { communities, people } from '../communities/tables';
import type { Store } from '../context';
import { prepared, type Db } from '../db/database';
import { notFound } from '../refusal';
import { asOf, serviceColumns } from './serviceView';
import { attendance, services } from './tables';

const servicesWithMyAnswer = (db: Db) =>
  db
    .select({ ...serviceColumns, myState: attendance.state })
    .from(services)
    .innerJoin(communities, eq(communities.id, services.communityId))
    .leftJoin(
      attendance,
      and(
        eq(attendance.serviceId, services.id),
        sql`${attendance.personId} = any(${sql.placeholder('personIds')})`,
      ),
    );

const servicesInWindow = prepared((db) =>
  servicesWithMyAnswer(db)
    .where(
      and(
        eq(services.communityId, sql.placeholder('communityId')),
        gte(services.startsAt, sql.placeholder('from')),
        lt(services.startsAt, sql.placeholder('before')),
      ),
    )
    .orderBy(services.startsAt, services.id)
    .limit(sql.placeholder('limit'))
    .prepare('services_in_window'),
);

const serviceById = prepared((db) =>
  servicesWithMyAnswer(db)
    .where(eq(services.id, sql.placeholder('id')))
    .prepare('service_by_id'),
);

export async function listServices(
  { db, clock }: Store,
  caller: Caller,
  communityId: string,
  window: ServiceWindow,
): Promise<Service[]> {
  const { personId } = requireSeat(caller, communityId);
  const now = clock.now();
  const rows = await servicesInWindow(db).execute({
    communityId,
    personIds: [personId],
    from: new Date(window.from ?? now.getTime() - LOCK_DELAY + 1).toISOString(),
    before: window.before ? new Date(window.before).toISOString() : 'infinity',
    limit: window.limit,
  });
  return rows.map((row) => asOf(now, row));
}

async function listAttendees(db: Db, serviceId: string): Promise<Attendee[]> {
  const rows = await db
    .select({
      personId: people.id,
      name: people.name,
      countsTowardMinyan: people.countsTowardMinyan,
      state: attendance.state,
      tappedAt: attendance.tappedAt,
    })
    .from(attendance)
    .innerJoin(people, eq(people.id, attendance.personId))
    .where(eq(attendance.serviceId, serviceId));
  return rows
    .flatMap(({ state, tappedAt, ...person }) =>
      state ? [{ ...person, state, updatedAt: tappedAt.toISOString() }] : [],
    )
    .sort((a, b) => a.name.localeCompare(b.name));
}

export async function readService(
  { db, clock }: Store,
  caller: Caller,
  id: string,
): Promise<ServiceDetail> {
  const [row] = await serviceById(db).execute({
    id,
    personIds: caller.seats.map((seat) => seat.personId),
  });
  if (!row) throw notFound('service');
  const { roles } = requireSeat(caller, row.communityId);
  const service = asOf(clock.now(), row);
  return can(roles, 'runMinyan') ? { ...service, attendees: await listAttendees(db, id) } : service;
}
