import { isComing, statusAt, takesAnswers } from '@asara/contract/rules/minyan';
import { HOUR, MINUTE } from '@asara/contract/rules/time';
import type { Membership } from '@asara/contract/schemas/communities';
import type { OwnAnswer, Service } from '@asara/contract/schemas/minyan';
import type { QueuedAnswer } from './sendAnswers';

const SOON = 3 * HOUR;
/** Services have no end time. Two that start closer than this cannot both be attended. */
const USUAL_LENGTH = 45 * MINUTE;

export interface DisplayedService extends Service {
  /** The user's answer has not reached the server yet. */
  answerWaiting: boolean;
}

/** A service as the server last gave it, with this phone's unsent tap and the clock applied. */
export function applyLocalState(
  service: Service,
  { countsTowardMinyan: iCount }: Membership,
  waiting: QueuedAnswer[],
  now: number,
): DisplayedService {
  const taps = waiting.filter((answer) => answer.serviceId === service.id);
  if (taps.length === 0)
    return { ...service, answerWaiting: false, status: statusAt(service, now) };

  const mine = taps.reduce<OwnAnswer>(
    ({ myKaddish }, tap) => ({
      myState: tap.state,
      myKaddish: tap.state !== null && (tap.kaddish ?? myKaddish),
    }),
    service,
  );
  const myShare = (holds: (answer: OwnAnswer) => boolean) =>
    Number(holds(mine)) - Number(holds(service));

  const counted = {
    ...service,
    ...mine,
    confirmedCount:
      service.confirmedCount + myShare(({ myState }) => iCount && myState === 'confirmed'),
    onTheWayCount:
      service.onTheWayCount + myShare(({ myState }) => iCount && myState === 'onTheWay'),
    uncountedCount: service.uncountedCount + myShare(({ myState }) => !iCount && isComing(myState)),
    kaddishCount:
      service.kaddishCount + myShare(({ myState, myKaddish }) => myKaddish && isComing(myState)),
    answerWaiting: taps.length > 0,
  };
  return { ...counted, status: statusAt(counted, now) };
}

export function isStartingSoon(service: Service, now: number): boolean {
  return Date.parse(service.startsAt) - now <= SOON;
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
