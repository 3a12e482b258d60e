import type { Ability } from '@asara/contract/rules/roles';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { requireMembership, type Caller } from '../accounts/caller';
import { lockCommunity } from '../communities/lockCommunity';
import { prepared, type Db } from '../db/database';
import { notFound } from '../requestError';
import { scheduleLines, type LineRow } from './tables';

const activeLinesQuery = prepared((db) =>
  db
    .select()
    .from(scheduleLines)
    .where(
      and(
        eq(scheduleLines.communityId, sql.placeholder('communityId')),
        isNull(scheduleLines.deletedAt),
      ),
    )
    .orderBy(scheduleLines.weekdays, scheduleLines.createdAt, scheduleLines.id)
    .prepare('active_schedule_lines'),
);

export const listActiveLines = (db: Db, communityId: string): Promise<LineRow[]> =>
  activeLinesQuery(db).execute({ communityId });

/** Also returns a soft-deleted line. */
export async function getLine(db: Db, id: string): Promise<LineRow> {
  const [line] = await db.select().from(scheduleLines).where(eq(scheduleLines.id, id));
  if (!line) throw notFound('schedule line');
  return line;
}

/** Checks `ability`, acquires the community's lock, and returns the line as of that lock. */
export async function lockLine(tx: Db, caller: Caller, id: string, ability: Ability) {
  const { communityId } = await getLine(tx, id);
  requireMembership(caller, communityId, ability);
  await lockCommunity(tx, communityId);
  return getLine(tx, id);
}

export function requireActiveLine(line: LineRow) {
  if (line.deletedAt) throw notFound('schedule line');
}
