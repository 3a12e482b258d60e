import { randomUUID } from 'node:crypto';
import type { NewService, ServiceDetail } from '@asara/contract/schemas/minyan';
import { requireSeat, type Caller } from '../accounts/caller';
import type { Store } from '../context';
import { invalidField } from '../refusal';
import { readService } from './readServices';
import { services } from './tables';

export async function createService(
  store: Store,
  caller: Caller,
  { id = randomUUID(), ...input }: NewService,
): Promise<ServiceDetail> {
  requireSeat(caller, input.communityId, 'runMinyan');
  const now = store.clock.now();
  const startsAt = new Date(input.startsAt);
  if (startsAt <= now) throw invalidField('startsAt', 'This time has passed', 'starts_in_past');

  await store.db
    .insert(services)
    .values({ ...input, id, startsAt, createdBy: caller.userId, createdAt: now })
    .onConflictDoNothing();
  return readService(store, caller, id);
}
