import type { Language } from '@asara/contract/rules/language';
import { bigint, index, integer, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { timestampColumn, primaryId } from '../db/columns';

export const users = pgTable('users', {
  id: primaryId(),
  displayName: text().notNull(),
  language: text().$type<Language>().notNull(),
  /** Accounts joined into this one. A phone may still hold unsent taps under such an id. */
  formerIds: uuid().array().notNull().default([]),
  createdAt: timestampColumn().notNull(),
});

/** A column for what a user owns, and what goes when the account does. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const addresses = pgTable(
  'addresses',
  { email: text().primaryKey(), userId: ownerId(), verifiedAt: timestampColumn().notNull() },
  (table) => [index('addresses_by_user').on(table.userId)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: ownerId(),
    tokenHash: text().notNull().unique('sessions_token'),
    tokenExpiresAt: timestampColumn().notNull(),
    refreshHash: text().notNull().unique('sessions_refresh'),
    /** Lets a phone repeat a refresh whose reply it never got. */
    previousRefreshHash: text().unique('sessions_previous_refresh'),
    expiresAt: timestampColumn().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

/** One row an address. It outlives its code, to count the day's wrong tries. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text(),
  linkHash: text(),
  language: text().$type<Language>().notNull(),
  sentAt: timestampColumn().notNull(),
  wrongTries: integer().notNull().default(0),
  dayStartedAt: timestampColumn().notNull(),
  wrongTriesToday: integer().notNull().default(0),
});

/** The columns, in this order, are rate-limiter-flexible's. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
