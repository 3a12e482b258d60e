import type { ServiceType } from '@asara/contract/rules/minyan';
import type { LineTime } from '@asara/contract/schemas/schedule';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { communities, people } from '../communities/tables';
import { timestampColumn, primaryId } from '../db/columns';

export const scheduleLines = pgTable(
  'schedule_lines',
  {
    id: primaryId(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    type: text().$type<ServiceType>().notNull(),
    name: text().notNull().default(''),
    weekdays: integer().array().notNull(),
    time: jsonb().$type<LineTime>().notNull(),
    location: text().notNull(),
    note: text().notNull().default(''),
    includesFestivals: boolean().notNull(),
    callOutMinutes: integer(),
    startsOn: date(),
    /** The last local date for which services have been generated. */
    filledThrough: date(),
    createdAt: timestampColumn().notNull(),
    deletedAt: timestampColumn(),
  },
  (table) => [index('schedule_lines_by_community').on(table.communityId)],
);
export type LineRow = typeof scheduleLines.$inferSelect;

/** "Count me in every week": one row per line, person and weekday. */
export const standingAnswers = pgTable(
  'standing_answers',
  {
    lineId: uuid()
      .notNull()
      .references(() => scheduleLines.id, { onDelete: 'cascade' }),
    personId: uuid()
      .notNull()
      .references(() => people.id),
    weekday: integer().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'standing_answers_pkey',
      columns: [table.lineId, table.weekday, table.personId],
    }),
    index('standing_answers_by_person').on(table.personId),
  ],
);
