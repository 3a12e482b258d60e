import { statusAt } from '@asara/contract/rules/minyan';
import type { OwnAnswer, Service, ServiceCounts } from '@asara/contract/schemas/minyan';
import { eq, sql, type Column } from 'drizzle-orm';
import { communities } from '../communities/tables';
import type { Db } from '../db/database';
import { services } from './tables';

// PostgreSQL writes these faster than Node parses and prints them.
export const isoText = (column: Column) =>
  sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
const localStart = sql`${services.startsAt} at time zone ${communities.timezone}`;

export const countColumns = {
  confirmedCount: services.confirmedCount,
  onTheWayCount: services.onTheWayCount,
  guestCount: services.guestCount,
  uncountedCount: services.uncountedCount,
  kaddishCount: services.kaddishCount,
  revision: services.revision,
} satisfies Record<keyof ServiceCounts, Column>;

/** A service as the whole community sees it. The query joins `communities`. */
export const serviceColumns = {
  id: services.id,
  communityId: services.communityId,
  type: services.type,
  name: services.name,
  startsAt: sql<string>`${isoText(services.startsAt)}`,
  localDate: sql<string>`to_char(${localStart}, 'YYYY-MM-DD')`,
  localTime: sql<string>`to_char(${localStart}, 'HH24:MI')`,
  location: services.location,
  note: services.note,
  status: services.status,
  lineId: services.lineId,
  createdBy: services.createdBy,
  lastCallOutAt: sql<string | null>`${isoText(services.lastCallOutAt)}`,
  ...countColumns,
};

export type SharedService = Omit<Service, keyof OwnAnswer>;

/** Brings a row that was just read up to the clock. */
export function refreshStatus<Row extends SharedService>(now: Date, row: Row): Row {
  row.status = statusAt(row, now.getTime());
  return row;
}

export const selectService = (db: Db) =>
  db
    .select(serviceColumns)
    .from(services)
    .innerJoin(communities, eq(communities.id, services.communityId))
    .where(eq(services.id, sql.placeholder('id')));

export async function findService(
  db: Db,
  id: string,
  now: Date,
): Promise<SharedService | undefined> {
  const [row] = await selectService(db).execute({ id });
  return row && refreshStatus(now, row);
}
