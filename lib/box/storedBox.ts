import { DEFAULT_BOX_SETTINGS } from '@asara/contract/rules/box';
import type { BoxGift, BoxReply } from '@asara/contract/schemas/box';
import type { LocalDatabase } from '../database/localDatabase';

type Sql = Parameters<Parameters<LocalDatabase['run']>[0]>[0];

/** The server's last word on the box, as much of it as stays in memory. */
export interface StoredBox extends Pick<BoxReply, 'totalCents' | 'reservedCents' | 'settings'> {
  /** Missing until this phone has read the box once. */
  cursor?: string;
  /** Oldest first. */
  coinDates: string[];
  pendingGifts: BoxGift[];
}

export const UNREAD_BOX: StoredBox = {
  totalCents: 0,
  reservedCents: 0,
  settings: DEFAULT_BOX_SETTINGS,
  coinDates: [],
  pendingGifts: [],
};

export async function loadBox(sql: Sql): Promise<StoredBox> {
  // Years of dates cross from SQLite far faster as one text than as rows.
  const row = await sql.getFirstAsync<{ summary: string; dates: string }>(
    `select summary,
       (select json_group_array(date) from (select date from box_coins order by date)) as dates
     from box`,
  );
  if (!row) return UNREAD_BOX;
  const box: StoredBox = { ...UNREAD_BOX, ...JSON.parse(row.summary) };
  if (box.reservedCents > 0)
    box.pendingGifts = await sql.getAllAsync(`select * from box_gifts where status = 'pending'`);
  return { ...box, coinDates: JSON.parse(row.dates) };
}

export async function saveBox(sql: Sql, { entries, isComplete, gifts, ...summary }: BoxReply) {
  if (isComplete) await sql.execAsync('delete from box_coins');
  await sql.runAsync(
    `replace into box_coins (date, id, amountCents)
     select value ->> 'date', value ->> 'id', value ->> 'amountCents' from json_each(?)`,
    [JSON.stringify(entries)],
  );
  if (gifts) {
    await sql.execAsync('delete from box_gifts');
    await sql.runAsync(
      `insert into box_gifts (id, communityName, date, amountCents, boxCents, status)
       select value ->> 'id', value ->> 'communityName', value ->> 'date',
              value ->> 'amountCents', value ->> 'boxCents', value ->> 'status'
       from json_each(?)`,
      [JSON.stringify(gifts)],
    );
  }
  await sql.runAsync('replace into box (id, summary) values (1, ?)', [JSON.stringify(summary)]);
}
