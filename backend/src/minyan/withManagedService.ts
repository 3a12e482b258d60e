import { authorize, OPERATOR, type Actor } from '../accounts/caller';
import type { Store } from '../context';
import type { Db } from '../db/database';
import { lockService } from './count';
import type { SharedService } from './serviceView';

export const userIdOf = (actor: Actor) => (actor === OPERATOR ? null : actor.userId);

/** Runs `work` in a transaction that holds the service's lock, if the actor runs its minyan. */
export function withManagedService<Result>(
  store: Store,
  actor: Actor,
  serviceId: string,
  work: (tx: Db, service: SharedService, now: Date) => Promise<Result>,
): Promise<Result> {
  const now = store.clock.now();
  return store.transaction(async (tx) => {
    const service = await lockService(tx, serviceId, now);
    authorize(actor, service.communityId, 'runMinyan');
    return work(tx, service, now);
  });
}
