import type { Language } from '@asara/contract/rules/language';
import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { communities, people } from '../communities/tables';
import { timestampColumn } from '../db/columns';

export const AUDIT_TOPICS = ['people', 'roles', 'money', 'community'] as const;
export type AuditTopic = (typeof AUDIT_TOPICS)[number];

export const auditLog = pgTable(
  'audit_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    /** Null for the operator and for the server itself. */
    actorId: uuid().references(() => people.id),
    /** Whom the change concerns. */
    personId: uuid().references(() => people.id),
    topic: text().$type<AuditTopic>().notNull(),
    /** Stored as written, so that no later release can change what an entry says. */
    wording: jsonb().$type<Record<Language, string>>().notNull(),
    at: timestampColumn().notNull(),
  },
  (table) => [
    index('audit_log_by_community').on(table.communityId, table.id),
    index('audit_log_by_person').on(table.personId, table.id),
  ],
);
