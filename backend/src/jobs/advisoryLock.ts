import { sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../db/database';

/**
 * Takes named work for the length of the transaction, unless another job has it.
 * A lock, unlike a lease, ends with a killed server's connection. The keep-alives end it too when
 * the whole machine vanishes.
 */
export async function tryAdvisoryLock(tx: Db, name: string): Promise<boolean> {
  const { rows } = await tx.execute<{ claimed: boolean }>(sql`
    select pg_try_advisory_xact_lock(hashtextextended(${name}, 0)) as claimed,
      set_config('tcp_keepalives_idle', '15', true),
      set_config('tcp_keepalives_interval', '5', true),
      set_config('tcp_keepalives_count', '3', true)`);
  return onlyRow(rows).claimed;
}
