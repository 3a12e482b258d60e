import { randomUUID } from 'node:crypto';
import type { NewService } from '@asara/contract/schemas/minyan';
import { authorize, type Actor } from '../accounts/caller';
import type { Store } from '../context';
import type { Db } from '../db/database';
import { announceServices } from '../live/announce';
import { RequestError } from '../requestError';
import { userIdOf } from './withManagedService';
import { lockService } from './count';
import type { SharedService } from './serviceView';
import { services } from './tables';
import { refuseIfDuplicate, requestedStart, requireFuture } from './timing';

/** Adds those of the services that are not there yet, and gives their ids. */
export async function insertServices(
  tx: Db,
  rows: (typeof services.$inferInsert)[],
): Promise<string[]> {
  const added = await tx
    .insert(services)
    .values(rows.map((row) => (row.type === 'other' ? row : { ...row, name: '' })))
    .onConflictDoNothing()
    .returning({ id: services.id, communityId: services.communityId });
  for (const communityId of new Set(added.map((row) => row.communityId)))
    await announceServices(tx, communityId);
  return added.map((row) => row.id);
}

export async function createService(
  store: Store,
  actor: Actor,
  input: NewService,
): Promise<SharedService> {
  const { id = randomUUID(), communityId, type, name, location, note } = input;
  authorize(actor, communityId, 'runMinyan');
  const now = store.clock.now();
  const createdBy = userIdOf(actor);
  const startsAt = await requestedStart(store.db, communityId, input);

  return store.transaction(async (tx) => {
    const added = await insertServices(tx, [
      { id, communityId, type, name, location, note, startsAt, createdBy, createdAt: now },
    ]);
    const service = await lockService(tx, id, now);
    if (service.communityId !== communityId || service.createdBy !== createdBy)
      throw new RequestError(409, 'id_taken', 'This id is in use. Choose another.');

    // A retry is not judged again: its time may have passed since.
    if (added.length > 0) {
      requireFuture(startsAt, now);
      if (input.refuseDuplicate) await refuseIfDuplicate(tx, service);
    }
    return service;
  });
}
