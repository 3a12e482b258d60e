import type { Membership } from '@asara/contract/schemas/communities';
import { sql } from 'drizzle-orm';
import type { Caller } from '../accounts/caller';
import type { Context } from '../context';
import { prepared } from '../db/database';
import { communities } from './tables';
import { utcOffsetsOf } from './zones';

const communitiesByIds = prepared((db) =>
  db
    .select()
    .from(communities)
    .where(sql`${communities.id} = any(${sql.placeholder('ids')})`)
    .prepare('communities_by_ids'),
);

/** In the order in which the person joined them. */
export async function listMemberships(context: Context, caller: Caller): Promise<Membership[]> {
  const rows = await communitiesByIds(context.db).execute({
    ids: caller.seats.map((seat) => seat.communityId),
  });
  return caller.seats.flatMap(({ communityId, roles, notify, countsTowardMinyan }) =>
    rows
      .filter((row) => row.id === communityId)
      .map(({ id, name, city, latitude, longitude, timezone, inIsrael, managementUrl }) => ({
        community: {
          id,
          name,
          city,
          latitude,
          longitude,
          timezone,
          inIsrael,
          utcOffsets: utcOffsetsOf(timezone, context.clock.now()),
          managementUrl: managementUrl ?? `${context.publicUrl}/manage/${id}`,
        },
        roles,
        notify,
        countsTowardMinyan,
      })),
  );
}
