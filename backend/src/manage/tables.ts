import type { Language } from '@asara/contract/rules/language';
import type { Theme } from '@asara/contract/schemas/communities';
import { index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../accounts/tables';
import { communities } from '../communities/tables';
import { timestampColumn, primaryId } from '../db/columns';
import type { Sheet } from '../roster/import/sheet';

/** What lets a browser in. Each hangs on a sign-in, and ends with it. */
export const managementPasses = pgTable(
  'management_passes',
  {
    secretHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** A ticket is good only to be exchanged, once, for the cookie of the app's web view. */
    kind: text().$type<'ticket' | 'app' | 'browser'>().notNull(),
    language: text().$type<Language>(),
    theme: text().$type<Theme>(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index('management_passes_by_session').on(table.sessionId)],
);

/** A spreadsheet between its upload and its confirmation, which any of the servers may receive. */
export const rosterUploads = pgTable('roster_uploads', {
  id: primaryId(),
  communityId: uuid()
    .notNull()
    .references(() => communities.id),
  fileName: text().notNull(),
  sheets: json().$type<Sheet[]>().notNull(),
  expiresAt: timestampColumn().notNull(),
});
