import { eq } from 'drizzle-orm';
import type { AccountMerge } from '../accounts/joinAccounts';
import type { Db } from '../db/database';
import { callOuts, services } from './tables';

/** When two accounts are joined. */
export async function moveMinyanAuthorship(tx: Db, { from, into }: AccountMerge) {
  await tx.update(services).set({ createdBy: into }).where(eq(services.createdBy, from));
  await tx.update(callOuts).set({ sentBy: into }).where(eq(callOuts.sentBy, from));
}
