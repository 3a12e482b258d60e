import type { Ability } from '@asara/contract/rules/roles';
import type { Service } from '@asara/contract/schemas/minyan';
import type { CountsEvent, RefetchScope } from '@asara/contract/schemas/notices';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { addresses } from '../accounts/tables';
import { people } from '../communities/tables';
import type { Db } from '../db/database';
import { services } from '../minyan/tables';

export const LIVE_CHANNEL = 'asara_live';

/** A payload of NOTIFY holds at most 8,000 bytes. */
const PEOPLE_PER_SIGNAL = 80;

/** The answer that changed a count. `mine` goes to that person's own phones, and to no other. */
export interface CountedAnswer {
  personId: string;
  mine: Partial<Service>;
}

/** What servers tell each other through PostgreSQL. */
export type Signal =
  | (CountsEvent & { answer: CountedAnswer | null })
  | { type: 'services'; communityId: string; to: Ability }
  | { type: 'notice'; communityId: string; noticeId: string }
  | {
      type: 'refetch';
      scope: RefetchScope;
      communityId?: string;
      personIds?: string[];
      userIds?: string[];
    };

/**
 * For the `returning` of the update that raises a service's revision by one. `shared` is every
 * field that the update can change, and `answer` gives a `CountedAnswer` as JSON text, or null.
 */
export const countsAnnouncement = (
  shared: { [Field in keyof Service]?: SQLWrapper },
  answer: SQLWrapper,
) => {
  const fields = Object.entries(shared).map(([name, value]) => sql`${name}::text, ${value}`);
  return sql`pg_notify(${LIVE_CHANNEL}, json_build_object(
    'type', 'counts', 'communityId', ${services.communityId}, 'serviceId', ${services.id},
    'revision', ${services.revision}, 'change', json_build_object(${sql.join(fields, sql`, `)}),
    'answer', ${answer}::json
  )::text)`;
};

async function signal(tx: Db, payload: Signal) {
  await tx.execute(sql`select pg_notify(${LIVE_CHANNEL}, ${JSON.stringify(payload)})`);
}

/** At commit, the community's open apps read its services again. Repeats count once. */
export const announceServices = (tx: Db, communityId: string, to: Ability = 'takePart') =>
  signal(tx, { type: 'services', communityId, to });

export const announceNotice = (tx: Db, communityId: string, noticeId: string) =>
  signal(tx, { type: 'notice', communityId, noticeId });

type Audience = { communityId: string } | { personIds: string[] } | { userIds: string[] };

/** At commit, the streams of `audience` revalidate their session, and their apps refetch `scope`. */
export async function announceRefetch(tx: Db, audience: Audience, scope: RefetchScope = 'all') {
  if (!('personIds' in audience)) return signal(tx, { type: 'refetch', scope, ...audience });

  for (let from = 0; from < audience.personIds.length; from += PEOPLE_PER_SIGNAL) {
    const ids = sql.param(audience.personIds.slice(from, from + PEOPLE_PER_SIGNAL));
    // `personIds` matches the rows' previous users, and `userIds` their current users.
    await tx.execute(sql`select pg_notify(${LIVE_CHANNEL}, json_build_object(
      'type', 'refetch', 'scope', ${scope}::text, 'personIds', ${ids}::uuid[], 'userIds', array(
        select ${addresses.userId} from ${people} join ${addresses} on ${addresses.email} = ${people.email}
        where ${people.id} = any(${ids}::uuid[]) and ${people.signsIn}
      )
    )::text)`);
  }
}
