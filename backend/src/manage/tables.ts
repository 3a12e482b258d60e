import type { Language } from '@asara/contract/rules/language';
import type { Theme } from '@asara/contract/schemas/communities';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../accounts/tables';
import { moment } from '../db/columns';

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
    expiresAt: moment().notNull(),
  },
  (table) => [index('management_passes_by_session').on(table.sessionId)],
);
