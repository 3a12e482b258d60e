import { DAY, HOUR } from '@asara/contract/rules/time';
import type { Tokens } from '@asara/contract/schemas/accounts';
import { and, eq, gt, or, sql } from 'drizzle-orm';
import { people } from '../communities/tables';
import type { Context, Store } from '../context';
import { prepared, type Db } from '../db/database';
import { announceRefetch } from '../live/announce';
import { RequestError } from '../requestError';
import { keyedHash, plainHash, randomSecret } from '../secrets';
import {
  oldestRowFirst,
  personMatchesAddress,
  membershipColumns,
  toMemberships,
  type Caller,
} from './caller';
import { addresses, sessions } from './tables';

const TOKEN_LIFETIME = HOUR;
/** Counted from the last refresh. */
const SESSION_LIFETIME = 180 * DAY;

const unauthorized = () => new RequestError(401, 'unauthorized', 'Sign in again.');

const storedForm = ({ token, refreshToken }: Tokens, now: Date) => ({
  tokenHash: plainHash(token),
  tokenExpiresAt: new Date(now.getTime() + TOKEN_LIFETIME),
  refreshHash: plainHash(refreshToken),
  expiresAt: new Date(now.getTime() + SESSION_LIFETIME),
});

function heldBy(refreshToken: string) {
  const hash = plainHash(refreshToken);
  return or(eq(sessions.refreshHash, hash), eq(sessions.previousRefreshHash, hash));
}

export async function openSession(tx: Db, userId: string, now: Date): Promise<Tokens> {
  const tokens = { token: randomSecret(), refreshToken: randomSecret() };
  await tx.insert(sessions).values({ userId, createdAt: now, ...storedForm(tokens, now) });
  return tokens;
}

export async function refreshSession(
  { db, clock, secret }: Context,
  refreshToken: string,
): Promise<Tokens> {
  // Derived, not drawn, so that a repeated refresh gives the same pair.
  const tokens = {
    token: keyedHash(secret, 'next token', refreshToken),
    refreshToken: keyedHash(secret, 'next refresh token', refreshToken),
  };
  const now = clock.now();
  const { rowCount } = await db
    .update(sessions)
    .set({ ...storedForm(tokens, now), previousRefreshHash: plainHash(refreshToken) })
    .where(and(heldBy(refreshToken), gt(sessions.expiresAt, now)));
  if (!rowCount) throw unauthorized();
  return tokens;
}

export async function closeSession({ db }: Store, refreshToken: string) {
  const [closed] = await db.delete(sessions).where(heldBy(refreshToken)).returning();
  if (closed) await announceRefetch(db, { userIds: [closed.userId] }, 'memberships');
}

const membershipsByToken = prepared((db) =>
  db
    .select({ sessionId: sessions.id, userId: sessions.userId, person: membershipColumns })
    .from(sessions)
    .innerJoin(addresses, eq(addresses.userId, sessions.userId))
    .leftJoin(people, personMatchesAddress)
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('hash')),
        gt(sessions.tokenExpiresAt, sql.placeholder('now')),
      ),
    )
    .orderBy(...oldestRowFirst)
    .prepare('seats_by_token'),
);

/** Reads the roles afresh on every request, so a change or removal holds at once. */
export async function authenticate({ db, clock }: Store, authorization = ''): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) throw unauthorized();
  const rows = await membershipsByToken(db).execute({
    hash: plainHash(token),
    now: clock.now().toISOString(),
  });
  if (!rows[0]) throw unauthorized();
  const { userId, sessionId } = rows[0];
  return {
    userId,
    sessionId,
    memberships: toMemberships(rows.map((row) => row.person).filter((row) => row !== null)),
  };
}
