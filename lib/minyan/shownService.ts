import { statusAt, takesAnswers, type AnswerState } from '@asara/contract/rules/minyan';
import { HOUR, MINUTE } from '@asara/contract/rules/time';
import type { Membership } from '@asara/contract/schemas/communities';
import type { Service } from '@asara/contract/schemas/minyan';
import type { QueuedAnswer } from './sendAnswers';

const SOON = 3 * HOUR;
/** Services have no end time. Two that start closer than this cannot both be attended. */
const USUAL_LENGTH = 45 * MINUTE;

export interface ShownService extends Service {
  /** The user's answer has not reached the server yet. */
  answerWaiting: boolean;
}

/** A service as the server last gave it, with this phone's unsent tap and the clock applied. */
export function showService(
  service: Service,
  membership: Membership,
  waiting: QueuedAnswer[],
  now: number,
): ShownService {
  const tap = waiting.filter((answer) => answer.serviceId === service.id).pop();
  const myState = tap ? tap.state : service.myState;
  const myShare = (state: AnswerState) =>
    membership.countsTowardMinyan
      ? Number(myState === state) - Number(service.myState === state)
      : 0;

  const counted = {
    ...service,
    myState,
    confirmedCount: service.confirmedCount + myShare('confirmed'),
    onTheWayCount: service.onTheWayCount + myShare('onTheWay'),
    answerWaiting: tap !== undefined,
  };
  return { ...counted, status: statusAt(counted, now) };
}

export function isShortSoon(service: Service, now: number): boolean {
  return service.status === 'scheduled' && Date.parse(service.startsAt) - now <= SOON;
}

/** A service of another community that the user has confirmed for the same time. */
export function findClash<Other extends Service>(
  service: Service,
  others: Other[],
): Other | undefined {
  return others.find(
    (other) =>
      other.communityId !== service.communityId &&
      other.myState === 'confirmed' &&
      takesAnswers(other.status) &&
      Math.abs(Date.parse(other.startsAt) - Date.parse(service.startsAt)) < USUAL_LENGTH,
  );
}
