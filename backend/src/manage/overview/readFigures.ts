import { LOCK_DELAY, MINYAN } from '@asara/contract/rules/minyan';
import { DAY, weekdayOf } from '@asara/contract/rules/time';
import { and, eq, gt, isNull, lte, ne, sql, type SQL } from 'drizzle-orm';
import { people } from '../../communities/tables';
import { wallClockIn } from '../../communities/zones';
import { onlyRow } from '../../db/database';
import { services } from '../../minyan/tables';
import type { Visit } from '../frame/visit';

export const WEEKS_LOOKED_BACK = 8;

const countWhere = (condition: SQL) => sql<number>`(count(*) filter (where ${condition}))::int`;

export async function readFigures({ context: { db, clock }, community }: Visit) {
  const until = clock.now().getTime() - LOCK_DELAY;
  const isMember = sql`'member' = any(${people.roles})`;
  const ofCommunity = eq(services.communityId, community.id);
  const [roster, held, anyService] = await Promise.all([
    db
      .select({
        everyone: countWhere(sql`true`),
        members: countWhere(isMember),
        reachable: countWhere(sql`${isMember} and ${people.signsIn}`),
        officials: countWhere(sql`${people.roles} && '{official,admin}'`),
      })
      .from(people)
      .where(and(eq(people.communityId, community.id), isNull(people.removedAt))),
    db
      .select({
        type: services.type,
        startsAt: services.startsAt,
        confirmedCount: services.confirmedCount,
      })
      .from(services)
      .where(
        and(
          ofCommunity,
          ne(services.status, 'cancelled'),
          gt(services.startsAt, new Date(until - WEEKS_LOOKED_BACK * 7 * DAY)),
          lte(services.startsAt, new Date(until)),
        ),
      ),
    db.select({ id: services.id }).from(services).where(ofCommunity).limit(1),
  ]);
  return {
    ...onlyRow(roster),
    hasServices: anyService.length > 0,
    held: held.map(({ type, startsAt, confirmedCount }) => ({
      type,
      weekday: weekdayOf(wallClockIn(community.timezone, startsAt).date),
      reachedTen: confirmedCount >= MINYAN,
    })),
  };
}

export type CommunityFigures = Awaited<ReturnType<typeof readFigures>>;

export const countReached = (held: CommunityFigures['held']) =>
  held.filter(({ reachedTen }) => reachedTen).length;
