import type { LiveEvent } from '@asara/contract/schemas/notices';
import { and, eq, gt, sql } from 'drizzle-orm';
import {
  oldestRowFirst,
  personMatchesAddress,
  membershipColumns,
  toMemberships,
} from '../accounts/caller';
import { addresses, sessions } from '../accounts/tables';
import { people } from '../communities/tables';
import type { Store } from '../context';
import type { Stream, Streams } from './streams';

/** Gives streams their present memberships, and ends those that are signed out or have none left. */
export async function reauthorizeStreams(
  { db, clock }: Store,
  streams: Streams,
  checked: Stream[],
  news?: LiveEvent,
) {
  if (checked.length === 0) return;
  const sessionIds = sql.param(checked.map(({ caller }) => caller.sessionId));
  const rows = await db
    .select({ sessionId: sessions.id, userId: sessions.userId, person: membershipColumns })
    .from(sessions)
    .innerJoin(addresses, eq(addresses.userId, sessions.userId))
    .innerJoin(people, personMatchesAddress)
    .where(and(sql`${sessions.id} = any(${sessionIds})`, gt(sessions.expiresAt, clock.now())))
    .orderBy(...oldestRowFirst);

  const bySession = new Map<string, typeof rows>();
  for (const row of rows)
    bySession.set(row.sessionId, [...(bySession.get(row.sessionId) ?? []), row]);

  for (const stream of checked) {
    if (news) stream.send(news);
    const own = bySession.get(stream.caller.sessionId);
    if (own?.[0]) {
      const memberships = toMemberships(own.map((row) => row.person));
      streams.setMemberships(stream, { ...stream.caller, userId: own[0].userId, memberships });
    } else {
      stream.end();
    }
  }
}
