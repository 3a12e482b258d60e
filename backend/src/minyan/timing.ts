import { HOUR } from '@asara/contract/rules/time';
import type { ServiceEdit } from '@asara/contract/schemas/minyan';
import { and, eq, gt, lt, ne, sql } from 'drizzle-orm';
import { communities } from '../communities/tables';
import { instantIn } from '../communities/zones';
import type { Db } from '../db/database';
import { invalidField, notFound, RequestError } from '../requestError';
import { serviceColumns, type SharedService } from './serviceView';
import { services } from './tables';

/** Two services of one prayer are duplicates if they start less than this far apart. */
export const DUPLICATE_WINDOW = HOUR;

/** The start that a request names, as an instant or by the community's clocks. */
export async function requestedStart(
  db: Db,
  communityId: string,
  { startsAt, localDate, localTime }: ServiceEdit,
): Promise<Date> {
  if (startsAt && !localDate && !localTime) return new Date(startsAt);
  if (startsAt || !localDate || !localTime)
    throw invalidField('startsAt', 'Give either this, or both localDate and localTime');

  const [community] = await db
    .select({ timezone: communities.timezone })
    .from(communities)
    .where(eq(communities.id, communityId));
  if (!community) throw notFound('community');
  return instantIn(community.timezone, localDate, localTime);
}

export function requireFuture(startsAt: Date, now: Date) {
  if (startsAt <= now) throw invalidField('startsAt', 'This time has passed', 'starts_in_past');
}

/** Refuses a service just written if the same prayer is held less than an hour from it. */
export async function refuseIfDuplicate(tx: Db, service: SharedService) {
  // Of two officials who add it at the same moment, the second waits here and then sees the first's.
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`services of ${service.communityId}`}, 0))`,
  );
  const start = Date.parse(service.startsAt);
  const { type, localDate, localTime, location } = serviceColumns;
  const [duplicate] = await tx
    .select({ type, localDate, localTime, location })
    .from(services)
    .innerJoin(communities, eq(communities.id, services.communityId))
    .where(
      and(
        eq(services.communityId, service.communityId),
        gt(services.startsAt, new Date(start - DUPLICATE_WINDOW)),
        lt(services.startsAt, new Date(start + DUPLICATE_WINDOW)),
        eq(services.type, service.type),
        sql`lower(${services.name}) = lower(${service.name})`,
        ne(services.status, 'cancelled'),
        ne(services.id, service.id),
      ),
    )
    .limit(1);
  if (duplicate)
    throw new RequestError(
      409,
      'duplicate_service',
      'This prayer is already held at about that time.',
      {
        duplicate,
      },
    );
}
