import type { ServiceEdit } from '@asara/contract/schemas/minyan';
import { eq, sql } from 'drizzle-orm';
import type { Actor } from '../accounts/caller';
import type { Store } from '../context';
import type { Db } from '../db/database';
import { announceServices } from '../live/announce';
import { requireOpen } from './answers';
import { asOfficial } from './asOfficial';
import { lockService } from './count';
import { tellCancelled, tellIfMoved } from './serviceNotices';
import type { SharedService } from './serviceView';
import { services } from './tables';
import { refuseIfDuplicate, requestedStart, requireFuture } from './timing';

/** Changes a locked service and tells the open apps. Sending people a notice is the caller's part. */
export async function updateService(
  tx: Db,
  { id, communityId }: SharedService,
  change: Partial<typeof services.$inferInsert>,
  now: Date,
): Promise<SharedService> {
  await tx
    .update(services)
    .set({ ...change, revision: sql`${services.revision} + 1` })
    .where(eq(services.id, id));
  await announceServices(tx, communityId);
  return lockService(tx, id, now);
}

async function startAfterEdit(tx: Db, service: SharedService, edit: ServiceEdit) {
  if (edit.startsAt) return requestedStart(tx, service.communityId, edit);
  const { localDate = service.localDate, localTime = service.localTime } = edit;
  return localDate === service.localDate && localTime === service.localTime
    ? new Date(service.startsAt)
    : requestedStart(tx, service.communityId, { localDate, localTime });
}

export function editService(store: Store, actor: Actor, id: string, edit: ServiceEdit) {
  return asOfficial(store, actor, id, async (tx, before, now) => {
    requireOpen(before);
    const startsAt = await startAfterEdit(tx, before, edit);
    const isRetimed = startsAt.toISOString() !== before.startsAt;
    if (isRetimed) requireFuture(startsAt, now);

    const { type = before.type, location, note } = edit;
    const name = type === 'other' ? edit.name : '';
    const after = await updateService(tx, before, { type, name, startsAt, location, note }, now);
    if (edit.refuseDuplicate && (isRetimed || type !== before.type))
      await refuseIfDuplicate(tx, after);
    await tellIfMoved(tx, before, after, now);
    return after;
  });
}

export function cancelService(store: Store, actor: Actor, id: string) {
  return asOfficial(store, actor, id, async (tx, service, now) => {
    if (service.status === 'cancelled') return service;
    requireOpen(service);
    await tellCancelled(tx, service, now);
    return updateService(tx, service, { status: 'cancelled' }, now);
  });
}
