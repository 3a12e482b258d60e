import type { DateRange } from '@asara/contract/schemas/zmanim';
import { wallClockIn } from '../communities/zones';
import { getChangedFields } from '../minyan/overrides';
import type { ServiceRow } from '../minyan/tables';
import { DUPLICATE_WINDOW } from '../minyan/timing';
import type { Place } from '../zmanim/sunTimes';
import { getOccurrence, isLocationMissing, listDates } from './occurrences';
import type { LineRow } from './tables';

export interface ServiceUpdate {
  service: ServiceRow;
  /** `edited` changes neither time nor location. `linked` attaches a one-off service to the line. */
  kind: 'moved' | 'cancelled' | 'restored' | 'edited' | 'linked';
  patch: Partial<ServiceRow>;
}

/** A community's stored state that a plan is computed against. */
interface PlanInput {
  place: Place;
  storedServices: ServiceRow[];
  now: Date;
}

export function buildServiceFields(line: LineRow, lineDate: string, startsAt: Date) {
  const { id: lineId, communityId, type, location, note } = line;
  const name = type === 'other' ? line.name : '';
  return { communityId, lineId, lineDate, type, name, startsAt, location, note };
}
type ServiceFields = ReturnType<typeof buildServiceFields>;

function applyOverrides(expected: ServiceFields, service: ServiceRow): ServiceFields {
  const { overrides, type, name, startsAt, location, note } = service;
  return {
    ...expected,
    ...(overrides.includes('prayer') && { type, name }),
    ...(overrides.includes('startsAt') && { startsAt }),
    ...(overrides.includes('location') && { location }),
    ...(overrides.includes('note') && { note }),
  };
}

/** Returns null if the line no longer holds the service. */
function getExpectedStart(line: LineRow, service: ServiceRow, lineDate: string, input: PlanInput) {
  const { place, now } = input;
  if (line.deletedAt) return null;

  const isMovedToAnotherDate =
    service.overrides.includes('startsAt') &&
    wallClockIn(place.timezone, service.startsAt).date !== lineDate;
  if (isMovedToAnotherDate) return service.startsAt;

  const occurrence = getOccurrence(line, place, lineDate);
  // Clearing the coordinates must not cancel services that are already announced.
  if (occurrence && isLocationMissing(line.time, place)) return service.startsAt;
  if (!occurrence?.startsAt) return null;
  return occurrence.startsAt > now ? occurrence.startsAt : service.startsAt;
}

function planUpdate(line: LineRow, service: ServiceRow, input: PlanInput): ServiceUpdate | null {
  const { lineDate, overrides } = service;
  if (!lineDate || service.startsAt <= input.now || overrides.includes('status')) return null;

  const isCancelled = service.status === 'cancelled';
  const startsAt = getExpectedStart(line, service, lineDate, input);
  if (!startsAt)
    return isCancelled ? null : { service, kind: 'cancelled', patch: { status: 'cancelled' } };

  const patch = applyOverrides(buildServiceFields(line, lineDate, startsAt), service);
  if (isCancelled) {
    if (isLocationMissing(line.time, input.place)) return null;
    return { service, kind: 'restored', patch: { ...patch, status: 'scheduled' } };
  }

  const changedFields = getChangedFields(service, patch);
  if (changedFields.length === 0) return null;
  const isMoved = changedFields.includes('startsAt') || changedFields.includes('location');
  return { service, kind: isMoved ? 'moved' : 'edited', patch };
}

/** The updates that make the line's existing future services match the line. */
export function planUpdates(line: LineRow, input: PlanInput): ServiceUpdate[] {
  return input.storedServices
    .filter((service) => service.lineId === line.id)
    .flatMap((service) => planUpdate(line, service, input) ?? []);
}

type PrayerAndStart = Pick<ServiceFields, 'type' | 'name' | 'startsAt'>;

export const isDuplicateService = (a: PrayerAndStart, b: PrayerAndStart) =>
  a.type === b.type &&
  a.name.toLowerCase() === b.name.toLowerCase() &&
  Math.abs(a.startsAt.getTime() - b.startsAt.getTime()) < DUPLICATE_WINDOW;

const isOneOffDuplicate = (service: ServiceRow, expected: ServiceFields) =>
  service.lineId === null &&
  service.status !== 'cancelled' &&
  isDuplicateService(service, expected);

function listMissingServices(line: LineRow, range: DateRange, input: PlanInput): ServiceFields[] {
  const filledDates = new Set(
    input.storedServices.filter(({ lineId }) => lineId === line.id).map(({ lineDate }) => lineDate),
  );
  return listDates(range)
    .filter((date) => !filledDates.has(date))
    .flatMap((date) => {
      const startsAt = getOccurrence(line, input.place, date)?.startsAt;
      return startsAt && startsAt > input.now ? buildServiceFields(line, date, startsAt) : [];
    });
}

/** Covers each unfilled date in `range`: links a matching one-off service, or inserts a new one. */
export function planAdditions(lines: LineRow[], range: DateRange, input: PlanInput) {
  const inserts: ServiceFields[] = [];
  const links: ServiceUpdate[] = [];
  const missingServices = lines
    .filter((line) => !line.deletedAt)
    .flatMap((line) => listMissingServices(line, range, input));

  for (const expected of missingServices) {
    const service = input.storedServices.find(
      (stored) =>
        isOneOffDuplicate(stored, expected) && links.every((link) => link.service !== stored),
    );
    if (service) {
      const { lineId, lineDate } = expected;
      const overrides = getChangedFields(expected, service);
      links.push({ service, kind: 'linked', patch: { lineId, lineDate, overrides } });
    } else {
      inserts.push(expected);
    }
  }
  return { inserts, links };
}
