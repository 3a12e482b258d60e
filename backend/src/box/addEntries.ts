import { latestCoinDate } from '@asara/contract/rules/box';
import { boxEntry, type BoxEntry, type EntriesOutcome } from '@asara/contract/schemas/box';
import { and, eq, sql } from 'drizzle-orm';
import type { Store } from '../context';
import { prepared } from '../db/database';
import { lockBoxOwner, lastRevision, owner } from './balance';
import { boxEntries } from './tables';

const ids = sql`${sql.placeholder('ids')}::text[]`;

const insertNew = prepared((db) =>
  db
    .insert(boxEntries)
    .select(
      sql`select ${owner}::uuid, date, id, cents, ${lastRevision} + 1, ${sql.placeholder('now')}::timestamptz
          from unnest(${sql.placeholder('dates')}::date[], ${ids}, ${sql.placeholder('amounts')}::int[])
            as offered (date, id, cents)`,
    )
    .onConflictDoNothing()
    .prepare('insert_new_coins'),
);

const findKept = prepared((db) =>
  db
    .select({ id: boxEntries.id })
    .from(boxEntries)
    .where(and(eq(boxEntries.userId, owner), eq(boxEntries.id, sql`any(${ids})`)))
    .prepare('find_kept_coins'),
);

/** Gives the ids of those that are in the box afterwards. */
function storeCoins(store: Store, userId: string, coins: BoxEntry[]) {
  const values = {
    userId,
    now: store.clock.now(),
    ids: coins.map((coin) => coin.id),
    dates: coins.map((coin) => coin.date),
    amounts: coins.map((coin) => coin.amountCents),
  };
  return store.transaction(async (tx) => {
    await lockBoxOwner(tx, userId);
    const { rowCount } = await insertNew(tx).execute(values);
    const kept = rowCount === coins.length ? coins : await findKept(tx).execute(values);
    return new Set(kept.map((coin) => coin.id));
  });
}

/** One coin a date across all of a user's phones: the first to arrive stands. */
export async function addEntries(
  store: Store,
  userId: string,
  offered: BoxEntry[],
): Promise<EntriesOutcome> {
  const latest = latestCoinDate(store.clock.now());
  const refused: EntriesOutcome['refused'] = [];
  const coins: BoxEntry[] = [];

  for (const entry of offered) {
    const { data, error } = boxEntry.safeParse(entry);
    if (error) {
      const problems = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
      refused.push({ id: entry.id, error: 'invalid_coin', message: problems.join('. ') });
    } else if (data.date > latest) {
      refused.push({ id: entry.id, error: 'future_coin', message: 'It is dated after tomorrow.' });
    } else {
      coins.push(data);
    }
  }

  const kept = await storeCoins(store, userId, coins);
  for (const { id } of coins) {
    if (!kept.has(id))
      refused.push({ id, error: 'date_taken', message: 'This date already has its coin.' });
  }
  return { accepted: [...kept], refused };
}
