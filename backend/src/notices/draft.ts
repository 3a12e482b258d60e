import type { Notice } from '@asara/contract/schemas/notices';
import { and, eq, gt, sql } from 'drizzle-orm';
import { communities } from '../communities/tables';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { NoticeContent, NoticeKind, NoticeWriter } from './noticeKind';
import { notices } from './tables';

export const selectNotices = (db: Db) =>
  db
    .select({
      id: notices.id,
      kind: notices.kind,
      payload: notices.payload,
      createdAt: notices.createdAt,
      spreadAt: notices.spreadAt,
      community: communities,
    })
    .from(notices)
    .innerJoin(communities, eq(communities.id, notices.communityId));

export type StoredNotice = Awaited<ReturnType<typeof selectNotices>>[number];

/** A notice that is still true, ready to be worded for each person. */
export interface Draft {
  id: string;
  communityId: string;
  kind: NoticeKind;
  write: NoticeWriter;
}

async function isSuperseded(db: Db, { name, collapseKey }: NoticeKind, notice: StoredNotice) {
  if (!collapseKey) return false;
  const newerCount = await db.$count(
    notices,
    and(
      gt(notices.createdAt, notice.createdAt),
      eq(notices.kind, name),
      sql`${notices.payload} -> ${collapseKey}::text = ${JSON.stringify(notice.payload)}::jsonb -> ${collapseKey}::text`,
    ),
  );
  return newerCount > 0;
}

export async function draftNotice(
  context: Context,
  kind: NoticeKind,
  notice: StoredNotice,
): Promise<Draft | null> {
  if (await isSuperseded(context.db, kind, notice)) return null;
  const { id, payload, community } = notice;
  const write = await kind.prepare(context, payload as never, community);
  return write && { id, communityId: community.id, kind, write };
}

/** Field by field, because the part for mail may hold amounts. */
export const toPushNotice = (
  { id, communityId }: Draft,
  { title, body, path, answerServiceId }: NoticeContent,
  userId: string,
): Notice => ({ id, userId, communityId, title, body, path, answerServiceId });
