import type { BoxEntry, BoxGift } from '@asara/contract/schemas/box';
import type { LocalDatabase } from '../database/localDatabase';

type Coin = Omit<BoxEntry, 'id'> & { isUnsent?: boolean };

export interface BoxMonth {
  firstDay: string;
  coins: Coin[];
  coinCents: number;
  gifts: BoxGift[];
}

/** Coins and gifts by month, the latest first, from this phone alone. */
export async function readHistory(database: LocalDatabase, unsent: BoxEntry[]) {
  const { row, gifts } = await database.run(async (sql) => ({
    row: await sql.getFirstAsync<{ coins: string }>(
      `select json_group_array(json_object('date', date, 'amountCents', amountCents)) as coins
       from box_coins`,
    ),
    gifts: await sql.getAllAsync<BoxGift>('select * from box_gifts order by date desc, rowid'),
  }));
  const stored: Coin[] = JSON.parse(row?.coins ?? '[]');
  const unsyncedCoins = unsent
    .filter((coin) => !stored.some(({ date }) => date === coin.date))
    .map((coin) => ({ ...coin, isUnsent: true }));

  const months = new Map<string, BoxMonth>();
  function getMonth(date: string) {
    const firstDay = `${date.slice(0, 7)}-01`;
    const month = months.get(firstDay) ?? { firstDay, coins: [], coinCents: 0, gifts: [] };
    months.set(firstDay, month);
    return month;
  }

  let setAsideCents = 0;
  for (const coin of [...stored, ...unsyncedCoins]) {
    const month = getMonth(coin.date);
    month.coins.push(coin);
    month.coinCents += coin.amountCents;
    setAsideCents += coin.amountCents;
  }
  let givenCents = 0;
  for (const gift of gifts) {
    getMonth(gift.date).gifts.push(gift);
    // `boxCents` exceeds `amountCents` when a smaller gift emptied the box.
    if (gift.status === 'paid') givenCents += Math.min(gift.boxCents, gift.amountCents);
  }

  return {
    setAsideCents,
    givenCents,
    months: [...months.values()].sort((a, b) => (a.firstDay < b.firstDay ? 1 : -1)),
  };
}
