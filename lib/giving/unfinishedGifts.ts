import { formatEuros } from '@asara/contract/rules/money';
import { SECOND } from '@asara/contract/rules/time';
import type { DonationDetail } from '@asara/contract/schemas/giving';
import { queryOptions } from '@tanstack/react-query';
import { isRefusal } from '../api/apiError';
import { currentLanguage, i18n } from '../i18n';
import { MEMORY_ONLY } from '../readCache';
import type { Runtime } from '../runtime';
import { keepGift, rereadGiving } from './givingQueries';

type Parts = Pick<Runtime, 'api' | 'queries' | 'prompts'>;

/** Card gifts that this phone began and did not see through the sheet. They outlast a restart. */
const UNFINISHED = ['unfinishedGifts'];
const RETRY_EVERY = 15 * SECOND;

/** Those of them that this run of the app is still busy with. */
export const underWay = new Set<string>();

const unfinished = ({ queries }: Parts) => queries.getQueryData<string[]>(UNFINISHED) ?? [];
const leftBehind = (parts: Parts) => unfinished(parts).filter((id) => !underWay.has(id));

export function markUnfinished(parts: Parts, id: string) {
  parts.queries.setQueryData(UNFINISHED, [...unfinished(parts), id]);
}

export function markFinished(parts: Parts, id: string) {
  parts.queries.setQueryData(
    UNFINISHED,
    unfinished(parts).filter((other) => other !== id),
  );
}

/** Gives the gift as it then stands. One that was paid meanwhile stays paid. */
export async function withdrawGift(parts: Parts, id: string) {
  const gift = await parts.api.post<DonationDetail>(`/donations/${id}/cancel`);
  markFinished(parts, id);
  return keepGift(parts.queries, gift);
}

/** Settles what a killed app or a lost reply left behind, and tells the donor how it ended. */
export async function settleUnfinished(parts: Parts) {
  for (const id of leftBehind(parts)) {
    try {
      const { status, amountCents } = await withdrawGift(parts, id);
      const amount = formatEuros(amountCents, currentLanguage());
      parts.prompts.tell({ message: i18n.t(`giving.unfinished.${status}`, { amount }) });
      void rereadGiving(parts.queries);
    } catch (error) {
      if (isRefusal(error)) markFinished(parts, id);
    }
  }
}

/** Holds no data. As a query, the settling runs at launch, at each refresh and until it is done. */
export const settlingQuery = (parts: Parts) =>
  queryOptions({
    ...MEMORY_ONLY,
    queryKey: ['settlingGifts'],
    queryFn: () => settleUnfinished(parts).then(() => null),
    refetchInterval: () => leftBehind(parts).length > 0 && RETRY_EVERY,
  });
