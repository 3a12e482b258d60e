import { eq, inArray } from 'drizzle-orm';
import { joinBoxes } from '../box/joinBoxes';
import type { Db } from '../db/database';
import { moveDonations } from '../giving/moveDonations';
import { moveMinyanAuthorship } from '../minyan/moveAuthorship';
import { RequestError } from '../requestError';
import { addresses, sessions, users } from './tables';

export interface AccountMerge {
  from: string;
  into: string;
}

/** Moves all that one user owns to another, and deletes the first. Its phones stay signed in. */
export async function joinAccounts(tx: Db, { from, into }: AccountMerge) {
  const both = await tx
    .select()
    .from(users)
    .where(inArray(users.id, [from, into]))
    .orderBy(users.id)
    .for('update');
  if (both.length < 2)
    throw new RequestError(409, 'try_again', 'One of the accounts has just changed. Try again.');

  await tx.update(addresses).set({ userId: into }).where(eq(addresses.userId, from));
  await tx.update(sessions).set({ userId: into }).where(eq(sessions.userId, from));
  for (const move of [joinBoxes, moveDonations, moveMinyanAuthorship])
    await move(tx, { from, into });

  const formerIds = [from, ...both.flatMap((user) => user.formerIds)];
  await tx.update(users).set({ formerIds }).where(eq(users.id, into));
  await tx.delete(users).where(eq(users.id, from));
}
