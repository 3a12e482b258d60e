import type { GivingPage } from '@asara/contract/schemas/giving';
import { desc, sql } from 'drizzle-orm';
import { getPersonIds, type Caller } from '../accounts/caller';
import type { donations, pledges } from './tables';

type MoneyTable = typeof donations | typeof pledges;

export const belongsToCaller = (table: MoneyTable) =>
  sql`${table.personId} = any(${sql.placeholder('personIds')})`;

export const newestFirst = (table: MoneyTable) => [desc(table.createdAt), desc(table.id)];

/** A batch shares one time, so only an id can mark a place inside it. */
export function isOnPage(table: MoneyTable) {
  const [id, time] = [sql.placeholder('beforeId'), sql.placeholder('beforeTime')];
  return sql`${table.createdAt} < ${time}::timestamptz and (${id}::uuid is null or
    (${table.createdAt}, ${table.id}) < (select mark.created_at, mark.id from ${table} mark where mark.id = ${id}))`;
}

export function pageValues(caller: Caller, { before, limit }: GivingPage) {
  const isTime = before?.includes(':');
  return {
    userId: caller.userId,
    personIds: getPersonIds(caller),
    beforeId: isTime ? null : (before ?? null),
    beforeTime: isTime ? before : 'infinity',
    limit,
  };
}
