import type { Language } from '@asara/contract/rules/language';
import type { DeviceToken } from '@asara/contract/schemas/notices';
import { eq, sql } from 'drizzle-orm';
import { personMatchesAddress } from '../accounts/caller';
import { addresses, sessions, users } from '../accounts/tables';
import { communities, people } from '../communities/tables';
import type { Db } from '../db/database';
import { devices } from './tables';

/** Roster people, with the ways to reach them and the language to do it in. */
export const selectAddressees = (db: Db) =>
  db
    .select({
      personId: people.id,
      name: people.name,
      email: people.email,
      notify: people.notify,
      countsTowardMinyan: people.countsTowardMinyan,
      removedAt: people.removedAt,
      communityName: communities.name,
      userId: users.id,
      language: sql<Language>`coalesce(${users.language}, ${communities.language})`,
      phones: sql<DeviceToken[] | null>`(
        select json_agg(json_build_object('token', ${devices.token}, 'platform', ${devices.platform}))
        from ${sessions} join ${devices} on ${devices.sessionId} = ${sessions.id}
        where ${sessions.userId} = ${users.id}
      )`,
    })
    .from(people)
    .innerJoin(communities, eq(communities.id, people.communityId))
    .leftJoin(addresses, personMatchesAddress)
    .leftJoin(users, eq(users.id, addresses.userId));

export type Addressee = Awaited<ReturnType<typeof selectAddressees>>[number];
