import type { Db } from '@asara/backend/db/database';
import { services } from '@asara/backend/minyan/tables';
import { scheduleLines, standingAnswers, type LineRow } from '@asara/backend/schedule/tables';
import { ALL_WEEKDAYS } from '@asara/contract/rules/schedule';
import type { LineFields, LineTime } from '@asara/contract/schemas/schedule';
import { inArray } from 'drizzle-orm';
import { COMMUNITIES, congregationOf, demoId, type Place } from './cast';

type DemoLine = Pick<LineFields, 'type' | 'weekdays' | 'time' | 'location' | 'includesFestivals'>;

/** With nine regulars, every Mincha that the fill job creates is at 9 of 10. */
const REGULAR_COUNTS = { shacharit: 7, mincha: 9, maariv: 4, other: 0 };

const createFixedTime = (localTime: string): LineTime => ({ kind: 'fixed', localTime });

function buildLines(
  shacharitTime: LineTime,
  minchaTime: LineTime,
  maarivTime: LineTime,
): DemoLine[] {
  const mainHall = { location: 'Grande salle', includesFestivals: true };
  return [
    {
      type: 'shacharit',
      weekdays: [0, 1, 2, 3, 4, 5],
      time: shacharitTime,
      location: 'Beth midrash',
      includesFestivals: false,
    },
    { type: 'shacharit', weekdays: [6], time: createFixedTime('09:30'), ...mainHall },
    { type: 'mincha', weekdays: ALL_WEEKDAYS, time: minchaTime, ...mainHall },
    { type: 'maariv', weekdays: ALL_WEEKDAYS, time: maarivTime, ...mainHall },
  ];
}

/** Times differ between communities, so that one user can attend each. Antwerp has no coordinates. */
const DEMO_LINES: Record<Place, DemoLine[]> = {
  paris: buildLines(
    createFixedTime('07:45'),
    { kind: 'sun', event: 'sunset', offsetMinutes: -30, rounding: 'down5' },
    { kind: 'sun', event: 'nightfall', offsetMinutes: 0, rounding: 'up15' },
  ),
  marseille: buildLines(
    createFixedTime('08:45'),
    createFixedTime('15:45'),
    createFixedTime('20:30'),
  ),
  antwerp: buildLines(createFixedTime('09:45'), createFixedTime('14:45'), createFixedTime('21:30')),
};

/** Recreates a community's demo lines and their regulars, deleting the lines' services. */
export async function resetDemoLines(tx: Db, place: Place, now: Date): Promise<LineRow[]> {
  const rows = DEMO_LINES[place].map((line, index) => ({
    ...line,
    id: demoId(place, 'line', index),
    communityId: COMMUNITIES[place].id,
    createdAt: now,
  }));
  const lineIds = rows.map(({ id }) => id);
  await tx.delete(services).where(inArray(services.lineId, lineIds));
  await tx.delete(scheduleLines).where(inArray(scheduleLines.id, lineIds));

  const lines = await tx.insert(scheduleLines).values(rows).returning();
  const peopleWithEmail = congregationOf(place).filter(({ email }) => email !== null);
  await tx
    .insert(standingAnswers)
    .values(
      lines.flatMap(({ id: lineId, type, weekdays }) =>
        peopleWithEmail
          .slice(0, REGULAR_COUNTS[type])
          .flatMap(({ id: personId }) =>
            weekdays.map((weekday) => ({ lineId, personId, weekday })),
          ),
      ),
    );
  return lines;
}
