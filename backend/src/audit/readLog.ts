import { and, desc, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { requireMembership, type Caller } from '../accounts/caller';
import { people } from '../communities/tables';
import type { Store } from '../context';
import { fetchPage } from '../db/paging';
import { auditLog, type AuditTopic } from './tables';

const actors = alias(people, 'actors');

interface LogFilter {
  page: number;
  topic?: AuditTopic;
  personId?: string;
}

/** Newest first. */
export function readLog(
  { db }: Store,
  caller: Caller,
  communityId: string,
  { page, topic, personId }: LogFilter,
) {
  requireMembership(caller, communityId, 'administer');
  const entries = db
    .select({
      at: auditLog.at,
      wording: auditLog.wording,
      actorName: actors.name,
      person: { id: people.id, name: people.name },
    })
    .from(auditLog)
    .leftJoin(actors, eq(actors.id, auditLog.actorId))
    .leftJoin(people, eq(people.id, auditLog.personId))
    .where(
      and(
        eq(auditLog.communityId, communityId),
        topic && eq(auditLog.topic, topic),
        personId ? eq(auditLog.personId, personId) : undefined,
      ),
    )
    .orderBy(desc(auditLog.id));
  return fetchPage(entries, page);
}

export type LogEntry = Awaited<ReturnType<typeof readLog>>['rows'][number];
