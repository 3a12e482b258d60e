import { callOutObstacle } from '@asara/contract/rules/callOuts';
import { SECOND } from '@asara/contract/rules/time';
import type { CallOut } from '@asara/contract/schemas/callOuts';
import type { Actor } from '../accounts/caller';
import type { Store } from '../context';
import { onlyRow, type Db } from '../db/database';
import { queueNotice } from '../notices/queueNotice';
import { RequestError } from '../requestError';
import { requireOpen } from './answers';
import { withManagedService, userIdOf } from './withManagedService';
import { updateService } from './changeService';
import { callOutRecipients } from './congregation';
import { callOutColumns } from './readCallOuts';
import { callOutNotice } from './serviceNotices';
import type { SharedService } from './serviceView';
import { callOuts } from './tables';

function requireNoObstacle(service: SharedService, now: Date) {
  requireOpen(service);
  const obstacle = callOutObstacle(service, now.getTime());
  if (!obstacle) return;
  if (!('wait' in obstacle))
    throw new RequestError(409, 'service_secured', 'This service has its ten.');

  const wait = { retryAfterSeconds: Math.ceil(obstacle.wait / SECOND) };
  throw obstacle.reason === 'tooSoon'
    ? new RequestError(409, 'call_out_too_soon', 'A call-out went less than 15 minutes ago.', wait)
    : new RequestError(
        409,
        'call_out_too_early',
        'Call-outs open 24 hours before the start.',
        wait,
      );
}

/** Queues a call-out for a locked service, or refuses with the reason. */
export async function queueCallOut(
  tx: Db,
  service: SharedService,
  { sentBy, words }: { sentBy: string | null; words: string },
  now: Date,
): Promise<CallOut> {
  requireNoObstacle(service, now);
  await updateService(tx, service, { lastCallOutAt: now }, now);
  const notice = await queueNotice(tx, callOutNotice, {
    communityId: service.communityId,
    to: callOutRecipients(tx, service),
    payload: { serviceId: service.id, words, isAutomatic: sentBy === null },
    now,
  });
  return onlyRow(
    await tx
      .insert(callOuts)
      .values({ ...notice, serviceId: service.id, sentBy, sentAt: now, words })
      .returning(callOutColumns),
  );
}

export function sendCallOut(store: Store, actor: Actor, serviceId: string, words = '') {
  return withManagedService(store, actor, serviceId, (tx, service, now) =>
    queueCallOut(tx, service, { sentBy: userIdOf(actor), words }, now),
  );
}
