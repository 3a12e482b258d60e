import { eq } from 'drizzle-orm';
import type { AccountMerge } from '../accounts/joinAccounts';
import type { Db } from '../db/database';
import { donations } from './tables';

/** The gifts follow the coins that they took, or those coins would be back in the box. */
export async function moveDonations(tx: Db, { from, into }: AccountMerge) {
  await tx.update(donations).set({ userId: into }).where(eq(donations.userId, from));
}
