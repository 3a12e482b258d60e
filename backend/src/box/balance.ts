import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { onlyRow, prepared, type Db } from '../db/database';
import { RequestError } from '../requestError';

export const owner = sql.placeholder('userId');

const inGifts = (status: 'paid' | 'pending') =>
  sql`(select coalesce(sum(box_cents), 0) from donations where user_id = ${owner} and status = ${status})`;
const inCoins = sql`(select coalesce(sum(amount_cents), 0) from box_entries where user_id = ${owner})`;

export const balanceColumns = {
  totalCents: sql`${inCoins} - ${inGifts('paid')}`.mapWith(Number),
  reservedCents: inGifts('pending').mapWith(Number),
};

export const lastRevision = sql<number>`(select coalesce(max(revision), 0) from box_entries where user_id = ${owner})`;

/** The account was joined into another during the request. Not a 4xx, which would drop the coins. */
export const createAccountChangedError = () =>
  new RequestError(503, 'try_again', 'The account has just changed. Try again.');

const ownerRow = prepared((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, owner))
    .for('no key update')
    .prepare('hold_box'),
);

const balance = prepared((db) =>
  db.select(balanceColumns).from(users).where(eq(users.id, owner)).prepare('box_balance'),
);

/** Keeps other coins, gifts and joins away from a user's box until the transaction ends. */
export async function lockBoxOwner(tx: Db, userId: string) {
  const [held] = await ownerRow(tx).execute({ userId });
  if (!held) throw createAccountChangedError();
}

/** Holds the box and counts it. A new gift may take `freeCents`. */
export async function lockBox(tx: Db, userId: string) {
  await lockBoxOwner(tx, userId);
  const { totalCents, reservedCents } = onlyRow(await balance(tx).execute({ userId }));
  return { totalCents, reservedCents, freeCents: Math.max(0, totalCents - reservedCents) };
}
