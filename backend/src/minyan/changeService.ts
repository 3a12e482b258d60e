import type { ServiceEdit } from '@asara/contract/schemas/minyan';
import { eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Actor } from '../accounts/caller';
import type { Store } from '../context';
import type { Db } from '../db/database';
import { announceServices } from '../live/announce';
import { requireOpen } from './answers';
import { withManagedService } from './withManagedService';
import { lockService } from './count';
import { getChangedFields, type Override } from './overrides';
import { tellCancelled, tellIfMoved } from './serviceNotices';
import type { SharedService } from './serviceView';
import { services } from './tables';
import { refuseIfDuplicate, requestedStart, requireFuture } from './timing';

/** Updates a locked service and publishes it on the live stream. The caller queues any notice. */
export async function updateService(
  tx: Db,
  { id, communityId }: Pick<SharedService, 'id' | 'communityId'>,
  change: PgUpdateSetSource<typeof services>,
  now: Date,
): Promise<SharedService> {
  await tx
    .update(services)
    .set({ ...change, revision: sql`${services.revision} + 1` })
    .where(eq(services.id, id));
  await announceServices(tx, communityId);
  return lockService(tx, id, now);
}

const appendOverrides = (fields: Override[]) =>
  sql`array(select distinct unnest(${services.overrides} || ${sql.param(fields)}::text[]))`;

async function startAfterEdit(tx: Db, service: SharedService, edit: ServiceEdit) {
  if (edit.startsAt) return requestedStart(tx, service.communityId, edit);
  const { localDate = service.localDate, localTime = service.localTime } = edit;
  return localDate === service.localDate && localTime === service.localTime
    ? new Date(service.startsAt)
    : requestedStart(tx, service.communityId, { localDate, localTime });
}

export function editService(store: Store, actor: Actor, id: string, edit: ServiceEdit) {
  return withManagedService(store, actor, id, async (tx, before, now) => {
    requireOpen(before);
    const startsAt = await startAfterEdit(tx, before, edit);
    const isRetimed = startsAt.toISOString() !== before.startsAt;
    if (isRetimed) requireFuture(startsAt, now);

    const { type = before.type, location = before.location, note = before.note } = edit;
    const name = type === 'other' ? (edit.name ?? before.name) : '';
    const fields = { type, name, startsAt, location, note };
    const overrides = appendOverrides(getChangedFields(before, fields));
    const after = await updateService(tx, before, { ...fields, overrides }, now);
    if (edit.refuseDuplicate && (isRetimed || type !== before.type))
      await refuseIfDuplicate(tx, after);
    await tellIfMoved(tx, before, after, now);
    return after;
  });
}

export function cancelService(store: Store, actor: Actor, id: string) {
  return withManagedService(store, actor, id, async (tx, service, now) => {
    if (service.status === 'cancelled') return service;
    requireOpen(service);
    await tellCancelled(tx, service, now);
    const overrides = appendOverrides(['status']);
    return updateService(tx, service, { status: 'cancelled', overrides }, now);
  });
}
