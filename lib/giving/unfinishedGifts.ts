import { formatEuros } from '@asara/contract/rules/money';
import { SECOND } from '@asara/contract/rules/time';
import type { DonationDetail } from '@asara/contract/schemas/giving';
import { queryOptions } from '@tanstack/react-query';
import { isRefusal } from '../api/apiError';
import { currentLanguage, i18n } from '../i18n';
import { MEMORY_ONLY } from '../readCache';
import type { Runtime } from '../runtime';
import { keepGift, rereadGiving } from './givingQueries';

type Parts = Pick<Runtime, 'api' | 'queries' | 'prompts' | 'database'>;

/** Marks the card gifts that this phone began and has not seen through the sheet. */
const KEY_PREFIX = 'unfinishedGift-';
const RETRY_EVERY = 15 * SECOND;

/** Those of them that this run of the app is still busy with. */
export const underWay = new Set<string>();

export const markUnfinished = ({ database }: Parts, id: string) =>
  database.run((sql) => sql.runAsync('replace into cache values (?, ?)', [KEY_PREFIX + id, id]));

export const markFinished = ({ database }: Parts, id: string) =>
  database.run((sql) => sql.runAsync('delete from cache where key = ?', [KEY_PREFIX + id]));

async function leftBehind({ database }: Parts) {
  const rows = await database.run((sql) =>
    sql.getAllAsync<{ value: string }>('select value from cache where key glob ?', [
      `${KEY_PREFIX}*`,
    ]),
  );
  return rows.map(({ value }) => value).filter((id) => !underWay.has(id));
}

/** Gives the gift as it then stands. One that was paid meanwhile stays paid. */
export async function withdrawGift(parts: Parts, id: string) {
  const gift = keepGift(
    parts.queries,
    await parts.api.post<DonationDetail>(`/donations/${id}/cancel`),
  );
  await markFinished(parts, id);
  return gift;
}

/** Settles what a killed app or a lost reply left behind, and says whether any is still open. */
export async function settleUnfinished(parts: Parts) {
  let isAnyOpen = false;
  for (const id of await leftBehind(parts)) {
    try {
      const { status, amountCents } = await withdrawGift(parts, id);
      const amount = formatEuros(amountCents, currentLanguage());
      parts.prompts.tell({ message: i18n.t(`giving.unfinished.${status}`, { amount }) });
      void rereadGiving(parts.queries);
    } catch (error) {
      if (isRefusal(error)) await markFinished(parts, id);
      else isAnyOpen = true;
    }
  }
  return isAnyOpen;
}

/** As a query, the settling runs at launch, at each refresh and until it is done. */
export const settlingQuery = (parts: Parts) =>
  queryOptions({
    ...MEMORY_ONLY,
    queryKey: ['settlingGifts'],
    queryFn: () => settleUnfinished(parts),
    refetchInterval: ({ state }) => !!state.data && RETRY_EVERY,
  });
