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
    ids: caller.memberships.map((membership) => membership.communityId),
  });
  return caller.memberships.flatMap(({ communityId, roles, notify, countsTowardMinyan }) =>
    rows
      .filter((row) => row.id === communityId)
      .map((row) => ({
        community: {
          id: row.id,
          name: row.name,
          city: row.city,
          latitude: row.latitude,
          longitude: row.longitude,
          timezone: row.timezone,
          inIsrael: row.inIsrael,
          tefillinDegrees: row.tefillinDegrees,
          candleLightingMinutes: row.candleLightingMinutes,
          utcOffsets: utcOffsetsOf(row.timezone, context.clock.now()),
          managementUrl: row.managementUrl ?? `${context.publicUrl}/manage/${row.id}`,
        },
        roles,
        notify,
        countsTowardMinyan,
      })),
  );
}
