import { SERVICE_TYPES } from '@asara/contract/rules/minyan';
import { shiftDate } from '@asara/contract/rules/time';
import type { PreviewDate, Recurrence, ScheduleLine } from '@asara/contract/schemas/schedule';
import { countDistinct, sql } from 'drizzle-orm';
import { requireMembership, type Caller } from '../accounts/caller';
import { readCommunity } from '../communities/readCommunity';
import { wallClockIn } from '../communities/zones';
import type { Store } from '../context';
import { onlyRow, prepared } from '../db/database';
import type { Place } from '../zmanim/sunTimes';
import { requireLocation } from './changeLines';
import { listActiveLines } from './findLines';
import { getFillRange, isLocationMissing, listOccurrences } from './occurrences';
import { standingAnswers, type LineRow } from './tables';

const PREVIEW_DATE_COUNT = 6;

const regularsQuery = prepared((db) => {
  const { lineId, personId, weekday } = standingAnswers;
  return db
    .select({
      lineId,
      regularCount: countDistinct(personId),
      myWeekdays: sql<number[] | null>`
        array_agg(${weekday} order by ${weekday}) filter (where ${personId} = ${sql.placeholder('personId')})`,
    })
    .from(standingAnswers)
    .where(sql`${lineId} = any(${sql.placeholder('lineIds')})`)
    .groupBy(lineId)
    .prepare('schedule_regulars');
});

function getWarning(line: LineRow, place: Place, now: Date): ScheduleLine['warning'] {
  if (line.time.kind === 'fixed') return null;
  if (isLocationMissing(line.time, place)) return 'noLocation';
  const lacksSunEvent = listOccurrences(line, place, getFillRange(place, now)).some(
    ({ startsAt, skippedFestival }) => !startsAt && !skippedFestival,
  );
  return lacksSunEvent ? 'noSunEvent' : null;
}

async function serializeLines(
  { db, clock }: Store,
  { communityId, personId }: { communityId: string; personId: string },
  lines: LineRow[],
): Promise<ScheduleLine[]> {
  const [community, regularsByLine] = await Promise.all([
    readCommunity(db, communityId),
    regularsQuery(db).execute({ personId, lineIds: lines.map((line) => line.id) }),
  ]);
  return lines.map((line) => {
    const { filledThrough: _filled, createdAt: _created, deletedAt: _deleted, ...fields } = line;
    const regulars = regularsByLine.find(({ lineId }) => lineId === line.id);
    return {
      ...fields,
      warning: getWarning(line, community, clock.now()),
      regularCount: regulars?.regularCount ?? 0,
      myWeekdays: regulars?.myWeekdays ?? [],
    };
  });
}

export async function serializeLine(store: Store, caller: Caller, line: LineRow) {
  return onlyRow(await serializeLines(store, requireMembership(caller, line.communityId), [line]));
}

/** Ordered by prayer, then by first weekday. */
export async function listLines(store: Store, caller: Caller, communityId: string) {
  const membership = requireMembership(caller, communityId);
  const lines = await listActiveLines(store.db, communityId);
  lines.sort((a, b) => SERVICE_TYPES.indexOf(a.type) - SERVICE_TYPES.indexOf(b.type));
  return serializeLines(store, membership, lines);
}

export async function previewDates(
  { db, clock }: Store,
  caller: Caller,
  communityId: string,
  recurrence: Recurrence,
): Promise<PreviewDate[]> {
  requireMembership(caller, communityId, 'runMinyan');
  const community = await readCommunity(db, communityId);
  requireLocation(recurrence.time, community);

  const now = clock.now();
  const today = wallClockIn(community.timezone, now).date;
  const from = recurrence.startsOn && recurrence.startsOn > today ? recurrence.startsOn : today;
  const weekCount = Math.ceil(PREVIEW_DATE_COUNT / recurrence.weekdays.length);
  return listOccurrences(recurrence, community, { from, to: shiftDate(from, weekCount * 7) })
    .filter(({ startsAt }) => !startsAt || startsAt > now)
    .slice(0, PREVIEW_DATE_COUNT)
    .map(({ date, startsAt, skippedFestival }) => {
      const start = startsAt && wallClockIn(community.timezone, startsAt);
      return { localDate: start?.date ?? date, localTime: start?.time ?? null, skippedFestival };
    });
}
