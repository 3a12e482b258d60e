import type { BoxSettings } from '@asara/contract/rules/box';
import { isRestDay } from '@asara/contract/rules/festivals';
import { boxDays, getStreakRuns, type BoxDay, type Run } from '@asara/contract/rules/streak';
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

/** Keeps a tap as quick after ten years as after a week. */
const storedRuns = new WeakMap<StoredBox, { restDays: BoxSettings['restDays']; runs: Run[] }>();

/** The box as the user sees it: the server's last word, with the unsent writes applied. */
export function ledgerOf(
  stored: StoredBox,
  unsentCoins: BoxEntry[],
  unsentSettings: Partial<BoxSettings>[],
): Ledger {
  const settings: BoxSettings = Object.assign({}, stored.settings, ...unsentSettings);
  const { restDays } = settings;
  const rests = (date: string) =>
    restDays !== null && restDays !== 'off' && isRestDay(date, restDays === 'israel');

  const coinDates = [...stored.coinDates];
  const newDates: string[] = [];
  let { totalCents } = stored;
  for (const { date, amountCents } of unsentCoins) {
    const before = coinDates.findLastIndex((other) => other <= date);
    // The server has counted this date already: our own coin whose reply was lost, or another phone's.
    if (coinDates[before] === date) continue;
    coinDates.splice(before + 1, 0, date);
    newDates.push(date);
    totalCents += amountCents;
  }

  let known = storedRuns.get(stored);
  if (known?.restDays !== restDays) {
    known = { restDays, runs: getStreakRuns(stored.coinDates, rests) };
    storedRuns.set(stored, known);
  }

  return {
    ...stored,
    settings,
    coinDates,
    totalCents,
    isKnown: stored.cursor !== undefined,
    freeCents: Math.max(0, totalCents - stored.reservedCents),
    on: boxDays(coinDates, rests, getStreakRuns(newDates.sort(), rests, known.runs)),
  };
}
