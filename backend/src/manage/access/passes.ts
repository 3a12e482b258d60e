import type { Language } from '@asara/contract/rules/language';
import { DAY, MINUTE } from '@asara/contract/rules/time';
import type { CodeProof } from '@asara/contract/schemas/accounts';
import type { ManagementEntry, ManagementLook } from '@asara/contract/schemas/communities';
import { and, eq, gt, inArray, lte, ne, sql, type SQL } from 'drizzle-orm';
import { requireMembership, type Caller } from '../../accounts/caller';
import { authenticate } from '../../accounts/sessions';
import { signIn } from '../../accounts/signIn';
import { sessions, users } from '../../accounts/tables';
import { readCommunity } from '../../communities/readCommunity';
import type { Context, Store } from '../../context';
import { prepared, type Db } from '../../db/database';
import type { Job } from '../../jobs/job';
import { RequestError } from '../../requestError';
import { plainHash, randomSecret } from '../../secrets';
import { managementPasses as passes } from '../tables';

const TICKET_LIFETIME = MINUTE;
export const PASS_LIFETIME = 7 * DAY;

function newSecret({ clock }: Store, lifetime: number) {
  const secret = randomSecret();
  const expiresAt = new Date(clock.now().getTime() + lifetime);
  return { secret, stored: { secretHash: plainHash(secret), expiresAt } };
}

const withSecret = (secret: string) => eq(passes.secretHash, plainHash(secret));

export async function issueTicket(
  context: Context,
  caller: Caller,
  communityId: string,
  look?: ManagementLook | null,
): Promise<ManagementEntry> {
  requireMembership(caller, communityId, 'runMinyan');
  const { managementUrl } = await readCommunity(context.db, communityId);
  if (managementUrl) return { url: managementUrl, hasTicket: false };

  const { secret, stored } = newSecret(context, TICKET_LIFETIME);
  await context.db
    .insert(passes)
    .values({ ...stored, ...look, kind: 'ticket', sessionId: caller.sessionId });
  const query = new URLSearchParams({ ticket: secret, next: `/manage/${communityId}` });
  return { url: `${context.publicUrl}/manage/enter?${query}`, hasTicket: true };
}

/** Gives the secret for the cookie. */
export async function exchangeTicket(store: Store, ticket: string): Promise<string> {
  const { secret, stored } = newSecret(store, PASS_LIFETIME);
  const { rowCount } = await store.db
    .update(passes)
    .set({ ...stored, kind: 'app' })
    .where(
      and(withSecret(ticket), eq(passes.kind, 'ticket'), gt(passes.expiresAt, store.clock.now())),
    );
  if (!rowCount) throw new RequestError(403, 'ticket_spent', 'This ticket is used or too old.');
  return secret;
}

/** Gives the secret for the cookie. The sign-in's own tokens never leave the server. */
export async function exchangeCode(context: Context, proof: CodeProof, language?: Language) {
  const { token } = await signIn(context, proof);
  const { sessionId } = await authenticate(context, `Bearer ${token}`);
  const { secret, stored } = newSecret(context, PASS_LIFETIME);
  await context.db.insert(passes).values({ ...stored, language, kind: 'browser', sessionId });
  return secret;
}

const livePass = prepared((db) =>
  db
    .select({
      sessionId: passes.sessionId,
      userId: users.id,
      kind: passes.kind,
      theme: passes.theme,
      language: sql<Language>`coalesce(${passes.language}, ${users.language})`,
    })
    .from(passes)
    .innerJoin(sessions, eq(sessions.id, passes.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(passes.secretHash, sql.placeholder('hash')),
        ne(passes.kind, 'ticket'),
        gt(passes.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('live_management_pass'),
);

export async function findPass({ db, clock }: Store, secret: string) {
  const now = clock.now().toISOString();
  return (await livePass(db).execute({ hash: plainHash(secret), now }))[0];
}

export async function setPassLanguage(db: Db, secret: string, language: Language) {
  await db.update(passes).set({ language }).where(withSecret(secret));
}

/** A browser's sign-in exists only for its pass, so it goes too. The app's stays. */
async function endPasses(db: Db, which: SQL) {
  const ofBrowsers = db
    .select({ id: passes.sessionId })
    .from(passes)
    .where(and(which, eq(passes.kind, 'browser')));
  await db.delete(sessions).where(inArray(sessions.id, ofBrowsers));
  await db.delete(passes).where(which);
}

export const endPass = (db: Db, secret: string) => endPasses(db, withSecret(secret));

export const clearExpiredPasses: Job = {
  name: 'clear_expired_management_passes',
  cron: '23 * * * *',
  run: ({ db, clock }) => endPasses(db, lte(passes.expiresAt, clock.now())),
};
