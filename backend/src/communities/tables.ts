import type { Language } from '@asara/contract/rules/language';
import type { Role } from '@asara/contract/rules/roles';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestampColumn, primaryId } from '../db/columns';
import { foldSqlText } from '../db/foldSqlText';

export const communities = pgTable('communities', {
  id: primaryId(),
  name: text().notNull(),
  city: text().notNull(),
  latitude: doublePrecision(),
  longitude: doublePrecision(),
  timezone: text().notNull(),
  inIsrael: boolean().notNull().default(false),
  tefillinDegrees: doublePrecision().notNull().default(11),
  candleLightingMinutes: integer().notNull().default(18),
  /** For mail to people who have no account to choose their own. */
  language: text().$type<Language>().notNull().default('fr'),
  /** Null stands for the management area of this server. */
  managementUrl: text(),
  createdAt: timestampColumn().notNull(),
});
export type CommunityRow = typeof communities.$inferSelect;

/** The roster. Answers and money hang on these rows, so they are marked removed, never deleted. */
export const people = pgTable(
  'people',
  {
    id: primaryId(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    name: text().notNull(),
    /** For searching and sorting. */
    foldedName: text()
      .notNull()
      .generatedAlwaysAs(foldSqlText(sql`name`)),
    email: text(),
    /** Of a community's rows that share an address, the one that the address signs in as. */
    signsIn: boolean().notNull().default(false),
    phone: text().notNull().default(''),
    street: text().notNull().default(''),
    postalCode: text().notNull().default(''),
    city: text().notNull().default(''),
    country: text().notNull().default(''),
    roles: text().array().$type<Role[]>().notNull(),
    countsTowardMinyan: boolean().notNull().default(true),
    notify: boolean().notNull().default(true),
    createdAt: timestampColumn().notNull(),
    removedAt: timestampColumn(),
  },
  (table) => [
    index('people_by_community').on(table.communityId, table.foldedName, table.id),
    // Removed rows keep their claim, so that a removal never hands sign-in to someone else.
    uniqueIndex('people_one_sign_in')
      .on(table.email, table.communityId)
      .where(sql`signs_in`),
  ],
);
export type PersonRow = typeof people.$inferSelect;

/** The rows that their address opens. */
export const canSignIn = sql`${people.signsIn} and ${people.removedAt} is null`;
