import type { AnswerState, ServiceStatus, ServiceType } from '@asara/contract/rules/minyan';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { communities, people } from '../communities/tables';
import { timestampColumn, primaryId } from '../db/columns';
import { scheduleLines } from '../schedule/tables';
import type { Override } from './overrides';

export const services = pgTable(
  'services',
  {
    id: primaryId(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    type: text().$type<ServiceType>().notNull(),
    name: text().notNull().default(''),
    startsAt: timestampColumn().notNull(),
    location: text().notNull(),
    note: text().notNull().default(''),
    /** As of the last count. Whether it is past by now is the clock's to say: see `statusAt`. */
    status: text().$type<ServiceStatus>().notNull().default('scheduled'),
    guestCount: integer().notNull().default(0),
    /** These counts are written by `updateCounts` alone, under this row's lock. */
    confirmedCount: integer().notNull().default(0),
    onTheWayCount: integer().notNull().default(0),
    uncountedCount: integer().notNull().default(0),
    kaddishCount: integer().notNull().default(0),
    revision: integer().notNull().default(0),
    lastCallOutAt: timestampColumn(),
    lineId: uuid().references(() => scheduleLines.id),
    /** The date of the line that this service covers. It is unchanged when the service is moved. */
    lineDate: date(),
    /** The fields that an edit of the line must not overwrite. */
    overrides: text().array().$type<Override[]>().notNull().default([]),
    /** When the automatic call-out was evaluated, whether or not it was sent. */
    autoCallOutCheckedAt: timestampColumn(),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index('services_by_start').on(table.communityId, table.startsAt),
    index('services_by_creator')
      .on(table.createdBy)
      .where(sql`created_by is not null`),
    uniqueIndex('services_one_per_line_date').on(table.lineId, table.lineDate),
    index('services_pending_auto_call_out')
      .on(table.startsAt)
      .where(sql`line_id is not null and auto_call_out_checked_at is null`),
  ],
);
export type ServiceRow = typeof services.$inferSelect;

export const attendance = pgTable(
  'attendance',
  {
    serviceId: uuid()
      .notNull()
      .references(() => services.id, { onDelete: 'cascade' }),
    personId: uuid()
      .notNull()
      .references(() => people.id),
    /** Null after "Undo". The row stays, so that an older tap cannot bring the answer back. */
    state: text().$type<AnswerState>(),
    /** Counts only while the person is coming. */
    kaddish: boolean().notNull().default(false),
    byOfficial: boolean().notNull().default(false),
    /** Generated from a standing answer. Any tap replaces it, whatever its `tappedAt`. */
    isStanding: boolean().notNull().default(false),
    tappedAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ name: 'attendance_pkey', columns: [table.serviceId, table.personId] }),
    index('attendance_by_person').on(table.personId),
  ],
);

export const hasComingState = sql`${attendance.state} in ('confirmed', 'onTheWay')`;

export const callOuts = pgTable(
  'call_outs',
  {
    id: primaryId(),
    serviceId: uuid()
      .notNull()
      .references(() => services.id, { onDelete: 'cascade' }),
    /** Null when the server sent it by itself. */
    sentBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    sentAt: timestampColumn().notNull(),
    words: text().notNull(),
    recipientsCount: integer().notNull(),
    /** No reference, since the call-out outlives its notice. */
    noticeId: uuid().notNull(),
  },
  (table) => [
    index('call_outs_by_service').on(table.serviceId, table.sentAt),
    index('call_outs_by_sender').on(table.sentBy),
  ],
);
