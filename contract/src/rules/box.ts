import { shiftDate } from './time';

export const COIN_CENTS = { min: 10, max: 1000 };

/** Which days may pass without a coin. Festivals last a day longer outside Israel. */
export const REST_DAYS = ['off', 'diaspora', 'israel'] as const;

export interface BoxSettings {
  coinCents: number;
  /** Null is off too: the user has not been asked yet. */
  restDays: (typeof REST_DAYS)[number] | null;
}

export const DEFAULT_BOX_SETTINGS: BoxSettings = { coinCents: 100, restDays: null };

/** No zone on earth is more than a day ahead of UTC. */
export const latestCoinDate = (now: Date) => shiftDate(now.toISOString().slice(0, 10), 1);
