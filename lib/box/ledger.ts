import type { BoxSettings } from '@asara/contract/rules/box';
import { isRestDay } from '@asara/contract/rules/festivals';
import { boxDays, type BoxDay } from '@asara/contract/rules/streak';
import type { BoxEntry } from '@asara/contract/schemas/box';
import type { StoredBox } from './storedBox';

export interface Ledger extends StoredBox {
  /** False on a new phone, until it has read the box from the server. */
  isKnown: boolean;
  /** What a new gift can take: the total, less what pending gifts hold. */
  freeCents: number;
  /** The streak and week as seen on a date, past or to come, with the coins there are now. */
  on(date: string): BoxDay;
}

/** The box as the user sees it: the server's last word, with the unsent writes applied. */
export function ledgerOf(
  stored: StoredBox,
  unsentCoins: BoxEntry[],
  unsentSettings: Partial<BoxSettings>[],
): Ledger {
  const settings: BoxSettings = Object.assign({}, stored.settings, ...unsentSettings);
  const coinDates = [...stored.coinDates];
  let { totalCents } = stored;
  for (const { date, amountCents } of unsentCoins) {
    // The server has counted this date already: our own coin whose reply was lost, or another phone's.
    if (coinDates.includes(date)) continue;
    coinDates.push(date);
    totalCents += amountCents;
  }
  if (coinDates.length > stored.coinDates.length) coinDates.sort();

  const restDays = settings.restDays ?? 'off';
  return {
    ...stored,
    settings,
    coinDates,
    totalCents,
    isKnown: stored.cursor !== undefined,
    freeCents: Math.max(0, totalCents - stored.reservedCents),
    on: boxDays(coinDates, (date) => restDays !== 'off' && isRestDay(date, restDays === 'israel')),
  };
}
