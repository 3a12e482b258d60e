import type { BoxSettings } from '@asara/contract/rules/box';
import { date, index, integer, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';
import { timestampColumn } from '../db/columns';

export const boxEntries = pgTable(
  'box_entries',
  {
    userId: ownerId(),
    date: date().notNull(),
    /** Chosen by the phone, so that sending it twice records once. */
    id: text().notNull(),
    amountCents: integer().notNull(),
    /** Rises with each write to one user's box. A phone asks for those above the last that it saw. */
    revision: integer().notNull(),
    syncedAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ name: 'box_entries_one_a_date', columns: [table.userId, table.date] }),
    uniqueIndex('box_entries_by_id').on(table.userId, table.id),
    // With the amount in it, a total is read from the index alone.
    index('box_entries_by_revision').on(table.userId, table.revision, table.amountCents),
  ],
);

export const boxSettings = pgTable('box_settings', {
  userId: ownerId().primaryKey(),
  coinCents: integer().notNull(),
  restDays: text().$type<BoxSettings['restDays']>(),
});
