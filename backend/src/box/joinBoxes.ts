import { sql } from 'drizzle-orm';
import type { AccountMerge } from '../accounts/joinAccounts';
import type { Db } from '../db/database';

/** Pours one box into another. Coins of the same date are added together. */
export async function joinBoxes(tx: Db, { from, into }: AccountMerge) {
  await tx.execute(sql`
    insert into box_entries (user_id, date, id, amount_cents, revision, synced_at)
    select ${into}::uuid, moved.date,
           case when clash.id is null then moved.id else gen_random_uuid()::text end,
           moved.amount_cents, moved.revision, moved.synced_at
    from box_entries moved
    left join box_entries clash on clash.user_id = ${into} and clash.id = moved.id
    where moved.user_id = ${from}
    on conflict (user_id, date)
      do update set amount_cents = box_entries.amount_cents + excluded.amount_cents`);

  // Above all that the phones of either account have seen, so each reads the whole box again.
  await tx.execute(sql`
    update box_entries
    set revision = (select max(revision) + 1 from box_entries where user_id in (${from}, ${into}))
    where user_id = ${into}`);

  await tx.execute(sql`
    insert into box_settings (user_id, coin_cents, rest_days)
    select ${into}::uuid, coin_cents, rest_days from box_settings where user_id = ${from}
    on conflict (user_id)
      do update set rest_days = coalesce(box_settings.rest_days, excluded.rest_days)`);
}
