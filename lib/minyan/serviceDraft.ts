import type { ServiceType } from '@asara/contract/rules/minyan';
import { daysBetween, shiftDate, weekdayOf } from '@asara/contract/rules/time';
import type { HeldService, Service } from '@asara/contract/schemas/minyan';

const FIELDS = ['type', 'name', 'localDate', 'localTime', 'location', 'note'] as const;
export type ServiceDraft = Pick<Service, (typeof FIELDS)[number]>;

/** For a community that has never held the prayer. */
export const FIRST_TIMES = { shacharit: '07:30', mincha: '13:30', maariv: '20:00', other: '19:00' };
const DAILY_PRAYERS = ['shacharit', 'mincha', 'maariv'] as const;
const PLACES_OFFERED = 4;
const DAYS_PER_WEEK = 7;

type KnownService = HeldService & Partial<Pick<Service, 'lineId'>>;

interface WallClock {
  date: string;
  time: string;
}

const startOf = ({ localDate, localTime }: HeldService) => localDate + localTime;

export const hasPassed = (service: HeldService, now: WallClock) =>
  startOf(service) <= now.date + now.time;

function nearestFirst(known: HeldService[], date: string) {
  const distance = ({ localDate }: HeldService) => Math.abs(daysBetween(date, localDate));
  return [...known].sort((a, b) => distance(a) - distance(b));
}

/** When and where a prayer is usually held on such a day. Sunday's is seldom Monday's. */
function usualOn(localDate: string, type: ServiceType, known: HeldService[]): HeldService {
  const nearest = nearestFirst(known, localDate);
  const alike = nearest.filter((service) => service.type === type);
  const model =
    alike.find((service) => weekdayOf(service.localDate) === weekdayOf(localDate)) ?? alike[0];
  return {
    type,
    localDate,
    localTime: model?.localTime ?? FIRST_TIMES[type],
    location: (model ?? nearest[0])?.location ?? '',
  };
}

function findNextSlot(
  type: ServiceType,
  known: KnownService[],
  now: WallClock,
  isTaken: (date: string) => boolean = () => false,
): HeldService {
  for (let date = now.date; ; date = shiftDate(date, 1)) {
    if (isTaken(date)) continue;
    const slot = usualOn(date, type, known);
    if (!hasPassed(slot, now)) return slot;
  }
}

/** Returns undefined if the weekly schedule holds the prayer on every weekday. */
function findFreeSlot(type: ServiceType, known: KnownService[], now: WallClock) {
  const services = known.filter((service) => service.type === type);
  const takenDates = new Set(services.map(({ localDate }) => localDate));
  // The schedule also covers the dates for which it has not generated services yet.
  const scheduledWeekdays = new Set(
    services.filter(({ lineId }) => lineId).map(({ localDate }) => weekdayOf(localDate)),
  );
  if (scheduledWeekdays.size === DAYS_PER_WEEK) return undefined;
  const isTaken = (date: string) => takenDates.has(date) || scheduledWeekdays.has(weekdayOf(date));
  return findNextSlot(type, known, now, isTaken);
}

function getDefaultType(known: KnownService[], now: WallClock): ServiceType {
  const heldTypes = DAILY_PRAYERS.filter((type) => known.some((service) => service.type === type));
  const types = heldTypes.length > 0 ? heldTypes : DAILY_PRAYERS;
  const freeSlots = types.flatMap((type) => findFreeSlot(type, known, now) ?? []);
  const slots =
    freeSlots.length > 0 ? freeSlots : types.map((type) => findNextSlot(type, known, now));
  return slots.reduce((first, other) => (startOf(other) < startOf(first) ? other : first)).type;
}

/** Fills in what the official has not chosen, from the community's recent and upcoming services. */
export function completeDraft(
  chosen: Partial<ServiceDraft>,
  known: KnownService[],
  now: WallClock,
): ServiceDraft {
  const type = chosen.type ?? getDefaultType(known, now);
  const usual = chosen.localDate
    ? usualOn(chosen.localDate, type, known)
    : (findFreeSlot(type, known, now) ?? findNextSlot(type, known, now));
  return { name: '', note: '', ...usual, ...chosen };
}

export function recentPlaces(known: HeldService[], today: string): string[] {
  const places = new Set(nearestFirst(known, today).map((service) => service.location));
  return [...places].slice(0, PLACES_OFFERED);
}

/** Only these are sent, so that an edit leaves alone what another official changed meanwhile. */
export function getChangedFields(
  saved: ServiceDraft,
  draft: ServiceDraft,
): Partial<ServiceDraft> | null {
  const changed = FIELDS.filter((field) => draft[field].trim() !== saved[field]);
  return changed.length > 0
    ? Object.fromEntries(changed.map((field) => [field, draft[field]]))
    : null;
}
