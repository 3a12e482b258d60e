import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../accounts/tables';
import { communities, people } from '../communities/tables';
import { timestampColumn, primaryId } from '../db/columns';

export const notices = pgTable(
  'notices',
  {
    id: primaryId(),
    kind: text().notNull(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    payload: jsonb().notNull(),
    personIds: uuid().array().notNull(),
    createdAt: timestampColumn().notNull(),
    /** When its deliveries were written. */
    spreadAt: timestampColumn(),
    /** When there is next something to send. Null once every delivery is settled. */
    dueAt: timestampColumn(),
  },
  (table) => [
    index('notices_due')
      .on(table.dueAt)
      .where(sql`due_at is not null`),
    index('notices_by_age').on(table.createdAt),
  ],
);

export type DeliveryState = 'waiting' | 'sent' | 'failed' | 'dropped';

export const deliveries = pgTable(
  'deliveries',
  {
    noticeId: uuid()
      .notNull()
      .references(() => notices.id, { onDelete: 'cascade' }),
    personId: uuid()
      .notNull()
      .references(() => people.id),
    state: text().$type<DeliveryState>().notNull().default('waiting'),
    /** When a waiting one is next tried. By default, at once. */
    dueAt: timestampColumn()
      .notNull()
      .default(sql`'epoch'`),
  },
  (table) => [
    primaryKey({ name: 'deliveries_pkey', columns: [table.noticeId, table.personId] }),
    index('deliveries_by_person').on(table.personId),
  ],
);

/** A phone's push token. It belongs to one sign-in, and goes with it. */
export const devices = pgTable('devices', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull().unique('devices_token'),
  platform: text().notNull(),
  registeredAt: timestampColumn().notNull(),
});
