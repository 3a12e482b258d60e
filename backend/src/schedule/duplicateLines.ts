import { shiftDate } from '@asara/contract/rules/time';
import { wallClockIn } from '../communities/zones';
import type { Db } from '../db/database';
import { RequestError } from '../requestError';
import type { Place } from '../zmanim/sunTimes';
import { listActiveLines } from './findLines';
import { getFillRange, listOccurrences } from './occurrences';
import { buildServiceFields, isDuplicateService } from './planLine';
import type { LineRow } from './tables';

function listWeekServices(line: LineRow, place: Place, from: string) {
  return listOccurrences(line, place, { from, to: shiftDate(from, 6) }).flatMap(
    ({ date, startsAt }) => (startsAt ? buildServiceFields(line, date, startsAt) : []),
  );
}

/**
 * Compares `line` with each other line over the first week in which both run. `refuseIfDuplicate`
 * compares stored services, and a `startsOn` beyond the fill range has none yet.
 */
export async function rejectFutureDuplicate(tx: Db, place: Place, line: LineRow, now: Date) {
  const lastFilledDate = getFillRange(place, now).to;
  for (const otherLine of await listActiveLines(tx, line.communityId)) {
    const from = [line.startsOn, otherLine.startsOn].filter(Boolean).sort().at(-1);
    if (otherLine.id === line.id || !from) continue;

    const ownServices = listWeekServices(line, place, from);
    const duplicate = listWeekServices(otherLine, place, from)
      .filter(({ lineDate }) => lineDate > lastFilledDate)
      .find((other) => ownServices.some((own) => isDuplicateService(own, other)));
    if (!duplicate) continue;

    const { type, location, startsAt } = duplicate;
    const { date, time } = wallClockIn(place.timezone, startsAt);
    throw new RequestError(409, 'duplicate_service', `The line duplicates line ${otherLine.id}.`, {
      duplicate: { type, localDate: date, localTime: time, location },
    });
  }
}
