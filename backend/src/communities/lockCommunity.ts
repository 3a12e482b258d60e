import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';

/**
 * Serializes a community's roster and schedule changes until the transaction ends. Both lock
 * several services, so this lock must be acquired before any service row lock.
 */
export async function lockCommunity(tx: Db, communityId: string) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('roster'), hashtext(${communityId}))`);
}
