import { MINUTE } from './time';

export const MINYAN = 10;
export const LOCK_DELAY = 30 * MINUTE;

export const SERVICE_TYPES = ['shacharit', 'mincha', 'maariv', 'other'] as const;
export const SERVICE_STATUSES = ['scheduled', 'secured', 'cancelled', 'past'] as const;
export const ANSWER_STATES = ['confirmed', 'onTheWay', 'declined'] as const;

export type ServiceType = (typeof SERVICE_TYPES)[number];
export type ServiceStatus = (typeof SERVICE_STATUSES)[number];
export type AnswerState = (typeof ANSWER_STATES)[number];

export const SERVICE_TEXT_LIMITS = { name: 60, location: 120, note: 500 };
export const MAX_GUESTS = 99;

interface Standing {
  startsAt: string | Date;
  status: ServiceStatus;
  confirmedCount: number;
}

export function isLocked({ startsAt }: Pick<Standing, 'startsAt'>, now: number): boolean {
  return now >= new Date(startsAt).getTime() + LOCK_DELAY;
}

/** The status that the count and the clock give, whatever was stored or cached. */
export function statusAt(service: Standing, now: number): ServiceStatus {
  if (service.status === 'cancelled') return 'cancelled';
  if (isLocked(service, now)) return 'past';
  return service.confirmedCount >= MINYAN ? 'secured' : 'scheduled';
}

export function takesAnswers(status: ServiceStatus): boolean {
  return status === 'scheduled' || status === 'secured';
}

export function stillNeeded(confirmedCount: number): number {
  return Math.max(0, MINYAN - confirmedCount);
}

export function isComing(state: AnswerState | null): boolean {
  return state === 'confirmed' || state === 'onTheWay';
}
