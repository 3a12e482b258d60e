import { DEFAULT_BOX_SETTINGS } from '@asara/contract/rules/box';
import type { BoxReply } from '@asara/contract/schemas/box';
import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { prepared, type Db } from '../db/database';
import { balanceColumns, createAccountChangedError, lastRevision, owner } from './balance';
import { settingColumns } from './changeSettings';
import { boxSettings } from './tables';

const changedEntries = sql<BoxReply['entries']>`(
  select coalesce(json_agg(entry order by date), '[]')
  from (select id, date, amount_cents as "amountCents" from box_entries
        where user_id = ${owner} and revision > ${sql.placeholder('revision')}) entry)`;

const isFromBox = sql`gift.user_id = ${owner} and gift.box_cents > 0 and gift.status <> 'failed'`;

// Gifts change in many places, so the cursor holds a digest of them and not a revision.
const giftsDigest = sql<string>`(
  select md5(coalesce(string_agg(concat(id, status, box_cents, '/', amount_cents), ' ' order by id), ''))
  from donations gift where ${isFromBox})`;

const changedGifts = sql<BoxReply['gifts']>`
  case when ${giftsDigest} <> ${sql.placeholder('digest')} then (
    select coalesce(json_agg(json_build_object(
      'id', gift.id,
      'communityName', community.name,
      'date', (gift.created_at at time zone community.timezone)::date,
      'amountCents', gift.amount_cents,
      'boxCents', gift.box_cents,
      'status', gift.status) order by gift.created_at desc, gift.id), '[]')
    from donations gift join communities community on community.id = gift.community_id
    where ${isFromBox}) end`;

// One statement, so that the total and the entries are of the same moment.
const snapshot = prepared((db) =>
  db
    .select({
      ...balanceColumns,
      entries: changedEntries,
      gifts: changedGifts,
      settings: settingColumns,
      revision: lastRevision,
      digest: giftsDigest,
    })
    .from(users)
    .leftJoin(boxSettings, eq(boxSettings.userId, users.id))
    .where(eq(users.id, owner))
    .prepare('box_snapshot'),
);

export async function readBox(db: Db, userId: string, since = '0.'): Promise<BoxReply> {
  const [seenRevision, seenDigest] = since.split('.');
  const seen = Number(seenRevision);
  const [row] = await snapshot(db).execute({ userId, revision: seen, digest: seenDigest });
  if (!row) throw createAccountChangedError();
  const { revision, digest, settings, ...box } = row;
  // The cursor is not of this box's past, as after a restore from a backup.
  if (seen > revision) return readBox(db, userId);
  return {
    ...box,
    isComplete: seen === 0,
    settings: settings ?? DEFAULT_BOX_SETTINGS,
    cursor: `${revision}.${digest}`,
  };
}
