import type { CalendarDay, DateRange, ZmanimOfDay } from '@asara/contract/schemas/zmanim';
import { eq, sql } from 'drizzle-orm';
import { requireMembership, type Caller } from '../accounts/caller';
import { communities } from '../communities/tables';
import { wallClockIn } from '../communities/zones';
import type { Store } from '../context';
import { onlyRow, prepared, type Db } from '../db/database';
import { RequestError } from '../requestError';
import { calendarDayOf, calendarDaysOf } from './days';
import type { Place } from './sunTimes';

const { latitude, longitude, timezone, inIsrael, tefillinDegrees, candleLightingMinutes } =
  communities;

const placeById = prepared((db) =>
  db
    .select({ latitude, longitude, timezone, inIsrael, tefillinDegrees, candleLightingMinutes })
    .from(communities)
    .where(eq(communities.id, sql.placeholder('id')))
    .prepare('place_by_id'),
);

async function readPlace(db: Db, caller: Caller, id: string): Promise<Place> {
  requireMembership(caller, id);
  return onlyRow(await placeById(db).execute({ id }));
}

export async function readZmanim(
  { db, clock }: Store,
  caller: Caller,
  communityId: string,
  date?: string,
): Promise<ZmanimOfDay> {
  const place = await readPlace(db, caller, communityId);
  const { times, ...day } = calendarDayOf(
    place,
    date ?? wallClockIn(place.timezone, clock.now()).date,
  );
  if (!times) throw new RequestError(422, 'location_not_set', 'Location not set.');
  return { ...day, ...times };
}

export async function listCalendarDays(
  { db }: Store,
  caller: Caller,
  communityId: string,
  range: DateRange,
): Promise<CalendarDay[]> {
  return calendarDaysOf(await readPlace(db, caller, communityId), range);
}
