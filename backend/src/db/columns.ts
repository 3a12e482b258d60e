import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Has no default: the time comes from the clock that is handed in. */
export const timestampColumn = () => timestamp({ withTimezone: true, precision: 3 });
