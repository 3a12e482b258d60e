import { readCommunity } from '@asara/backend/communities/readCommunity';
import type { CommunityRow } from '@asara/backend/communities/tables';
import { wallClockIn } from '@asara/backend/communities/zones';
import type { Context } from '@asara/backend/context';
import { lockService, recount } from '@asara/backend/minyan/count';
import { attendance, services } from '@asara/backend/minyan/tables';
import { fillSchedules } from '@asara/backend/schedule/jobs';
import { listOccurrences } from '@asara/backend/schedule/occurrences';
import { buildServiceFields } from '@asara/backend/schedule/planLine';
import type { LineRow } from '@asara/backend/schedule/tables';
import { MINUTE, shiftDate } from '@asara/contract/rules/time';
import { recordPastCallOut } from './callOut';
import { COMMUNITIES, congregationOf, demoId, PLACES, type Place } from './cast';
import { resetDemoLines } from './schedule';

const DAYS_BACK = 28;
const DAYS_AHEAD = 3;
/** Counted from the next service, which always lacks only its tenth in Paris. */
const TURNOUT: Record<Place, number[]> = {
  paris: [9, 10, 6, 7, 12, 4, 11, 10],
  marseille: [7, 9, 10, 5, 3, 11, 10],
  antwerp: [9, 4, 10, 6, 2],
};
const NEXT_IN_PARIS = { guestCount: 1, note: 'Entrée par la cour pendant les travaux.' };

function buildTimetable(lines: LineRow[], community: CommunityRow, now: Date) {
  const today = wallClockIn(community.timezone, now).date;
  const range = { from: shiftDate(today, -DAYS_BACK), to: shiftDate(today, DAYS_AHEAD) };
  const buildServices = (line: LineRow) =>
    listOccurrences(line, community, range).flatMap(({ date, startsAt }) =>
      startsAt
        ? { ...buildServiceFields(line, date, startsAt), id: demoId(line.id, date), createdAt: now }
        : [],
    );
  return lines.flatMap(buildServices).sort((a, b) => a.startsAt.getTime() - b.startsAt.getTime());
}

/** Recreates the demo lines and their services around the current time, with sample answers. */
export async function resetServices(context: Context) {
  const now = context.clock.now();
  for (const place of PLACES) {
    await context.transaction(async (tx) => {
      const community = await readCommunity(tx, COMMUNITIES[place].id);
      const timetable = buildTimetable(await resetDemoLines(tx, place, now), community, now);
      const nextIndex = timetable.findIndex((service) => service.startsAt > now);

      for (const [index, service] of timetable.entries()) {
        const { id } = service;
        const isNext = index === nextIndex;
        const wasCalledOut = index === nextIndex + 2 && place === 'paris';
        const extras = isNext && place === 'paris' ? NEXT_IN_PARIS : { guestCount: 0 };
        const turnout = TURNOUT[place].at((index - nextIndex) % TURNOUT[place].length) ?? 0;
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
  await fillSchedules(context);
}
