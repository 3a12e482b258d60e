import type { Service } from '../schemas/minyan';
import { statusAt } from './minyan';
import { HOUR, MINUTE } from './time';

const CALL_OUT_PAUSE = 15 * MINUTE;
const CALL_OUT_HORIZON = 24 * HOUR;
export const CALL_OUT_WORDS_LIMIT = 140;
/** Followed by a service's id, on the server. Chat apps make no link of the app's own scheme. */
export const SHARED_SERVICE_PATH = '/open/service';

/** `wait` is in milliseconds. */
export type CallOutObstacle =
  { reason: 'secured' | 'cancelled' | 'past' } | { reason: 'tooEarly' | 'tooSoon'; wait: number };

/** Why no call-out can go now, or null if one can. */
export function callOutObstacle(
  service: Pick<Service, 'startsAt' | 'status' | 'confirmedCount' | 'lastCallOutAt'>,
  now: number,
): CallOutObstacle | null {
  const status = statusAt(service, now);
  if (status !== 'scheduled') return { reason: status };

  const untilNear = Date.parse(service.startsAt) - CALL_OUT_HORIZON - now;
  if (untilNear > 0) return { reason: 'tooEarly', wait: untilNear };

  const untilNext = service.lastCallOutAt
    ? Date.parse(service.lastCallOutAt) + CALL_OUT_PAUSE - now
    : 0;
  // The loser of a race may have read the clock before the winner did.
  return untilNext > 0 ? { reason: 'tooSoon', wait: Math.min(untilNext, CALL_OUT_PAUSE) } : null;
}
