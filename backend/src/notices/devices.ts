import type { DeviceToken } from '@asara/contract/schemas/notices';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Caller } from '../accounts/caller';
import type { Store } from '../context';
import { devices } from './tables';

/** A sign-in has one token. A token that another sign-in held on the same phone moves to this one. */
export function registerDevice(store: Store, { sessionId }: Caller, device: DeviceToken) {
  const row = { ...device, registeredAt: store.clock.now() };
  return store.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('device'), hashtext(${row.token}))`);
    await tx
      .delete(devices)
      .where(and(eq(devices.token, row.token), ne(devices.sessionId, sessionId)));
    await tx
      .insert(devices)
      .values({ ...row, sessionId })
      .onConflictDoUpdate({ target: devices.sessionId, set: row });
  });
}

export async function forgetDevice({ db }: Store, { sessionId }: Caller) {
  await db.delete(devices).where(eq(devices.sessionId, sessionId));
}
