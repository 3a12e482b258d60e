import { eq } from 'drizzle-orm';
import type { Caller } from '../accounts/caller';
import { users } from '../accounts/tables';
import type { Store } from '../context';
import { announceRefetch } from '../live/announce';
import { deleteUserStandingAnswers } from '../schedule/standingAnswers';

/** Addresses, sign-ins, devices and the box go with the user. Rosters and money are the communities'. */
export function deleteAccount(store: Store, { userId }: Caller) {
  return store.transaction(async (tx) => {
    await deleteUserStandingAnswers(tx, userId, store.clock.now());
    await tx.delete(users).where(eq(users.id, userId));
    await announceRefetch(tx, { userIds: [userId] });
  });
}
