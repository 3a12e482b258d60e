import { instantIn, wallClockIn } from '@asara/backend/communities/zones';
import type { Context } from '@asara/backend/context';
import { lockService, recount } from '@asara/backend/minyan/count';
import { attendance, services } from '@asara/backend/minyan/tables';
import { MINUTE, shiftDate } from '@asara/contract/rules/time';
import { recordPastCallOut } from './callOut';
import { COMMUNITIES, congregationOf, demoId, PLACES, type Place } from './cast';

const DAYS_BACK = 28;
const DAYS_AHEAD = 3;
const DAILY = [
  { type: 'shacharit', time: '07:45', location: 'Beth midrash' },
  { type: 'mincha', time: '16:45', location: 'Grande salle' },
  { type: 'maariv', time: '19:30', location: 'Grande salle' },
] as const;
/** Counted from the next service, which always lacks only its tenth in Paris. */
const TURNOUT: Record<Place, number[]> = {
  paris: [9, 10, 6, 7, 12, 4, 11, 10],
  marseille: [7, 9, 10, 5, 3, 11, 10],
  antwerp: [9, 4, 10, 6, 2],
};
const NEXT_IN_PARIS = { guestCount: 1, note: 'Entrée par la cour pendant les travaux.' };

function timetableOf(place: Place, now: Date) {
  const { id: communityId, timezone } = COMMUNITIES[place];
  const firstDay = shiftDate(wallClockIn(timezone, now).date, -DAYS_BACK);
  // The three communities pray at different times, so one person can join each.
  const stagger = PLACES.indexOf(place) * 60 * MINUTE;
  return Array.from({ length: DAYS_BACK + DAYS_AHEAD + 1 }).flatMap((_, day) =>
    DAILY.map(({ time, ...service }) => ({
      ...service,
      id: demoId(place, day, service.type),
      communityId,
      startsAt: new Date(
        instantIn(timezone, shiftDate(firstDay, day), time).getTime() +
          (service.type === 'mincha' ? -stagger : stagger),
      ),
      createdAt: now,
    })),
  );
}

/** Replaces the demo's own services with ones laid around the present moment. */
export async function layServices({ transaction, pool, clock }: Context) {
  const now = clock.now();
  for (const place of PLACES) {
    const timetable = timetableOf(place, now);
    const next = timetable.findIndex((service) => service.startsAt > now);
    await pool.query('delete from services where id = any($1)', [timetable.map(({ id }) => id)]);

    await transaction(async (tx) => {
      for (const [index, service] of timetable.entries()) {
        const { id } = service;
        const isNext = index === next;
        const wasCalledOut = index === next + 2 && place === 'paris';
        const extras = isNext && place === 'paris' ? NEXT_IN_PARIS : { guestCount: 0 };
        const turnout = TURNOUT[place].at((index - next) % TURNOUT[place].length) ?? 0;
        const confirmed = turnout - extras.guestCount;
        const congregation = congregationOf(place).slice(index % 4);
        const answering = congregation.slice(0, confirmed + (isNext ? 1 : 0));

        await tx.insert(services).values({ ...service, ...extras });
        await tx.insert(attendance).values(
          answering.map((person, rank) => ({
            serviceId: id,
            personId: person.id,
            state: rank < confirmed ? ('confirmed' as const) : ('onTheWay' as const),
            kaddish: rank === 0 && (isNext || wasCalledOut) && place === 'paris',
            byOfficial: person.email === null,
            tappedAt: new Date(now.getTime() - (answering.length - rank) * 2 * MINUTE),
          })),
        );
        // It went five minutes ago, so the last two answers are replies to it.
        if (wasCalledOut)
          await recordPastCallOut(
            tx,
            service,
            congregation.slice(confirmed - 2),
            new Date(now.getTime() - 5 * MINUTE),
          );
        await recount(tx, await lockService(tx, id, now), now);
      }
    });
  }
}
