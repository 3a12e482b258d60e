import { inArray } from 'drizzle-orm';
import { people } from '../communities/tables';
import type { Store } from '../context';
import { announceRefetch } from '../live/announce';

export function setNotify(store: Store, personIds: string[], notify: boolean) {
  return store.transaction(async (tx) => {
    await tx.update(people).set({ notify }).where(inArray(people.id, personIds));
    await announceRefetch(tx, { personIds }, 'memberships');
  });
}
