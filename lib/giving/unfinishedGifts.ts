import { formatEuros } from '@asara/contract/rules/money';
import { MINUTE, SECOND } from '@asara/contract/rules/time';
import type { Donation, DonationDetail } from '@asara/contract/schemas/giving';
import { queryOptions } from '@tanstack/react-query';
import { isPermanentError } from '../api/apiError';
import { currentLanguage, i18n } from '../i18n';
import { MEMORY_ONLY } from '../readCache';
import type { Runtime } from '../runtime';
import { cacheGift, refetchGiving } from './givingQueries';

type Dependencies = Pick<Runtime, 'api' | 'queries' | 'prompts' | 'database' | 'transport'>;

/** A gift is unfinished until its payment sheet is submitted or its bank details are received. */
const KEY_PREFIX = 'unfinishedGift-';
const RETRY_INTERVAL = 15 * SECOND;
/** How long after it was sent a timed-out `POST /donations` may still create its gift. */
const MAX_REQUEST_DELAY = 5 * MINUTE;

/** Unfinished gifts that `sendGift` is still processing, and that must not be withdrawn. */
export const activeGiftIds = new Set<string>();

export const markUnfinished = ({ database, transport }: Dependencies, id: string) =>
  database.run((sql) =>
    sql.runAsync('replace into cache values (?, ?)', [
      KEY_PREFIX + id,
      String(transport.clock.now()),
    ]),
  );

export const markFinished = ({ database }: Dependencies, id: string) =>
  database.run((sql) => sql.runAsync('delete from cache where key = ?', [KEY_PREFIX + id]));

async function listAbandonedGifts({ database }: Dependencies) {
  const rows = await database.run((sql) =>
    sql.getAllAsync<{ key: string; value: string }>(
      'select key, value from cache where key glob ?',
      [`${KEY_PREFIX}*`],
    ),
  );
  return rows
    .map(({ key, value }) => ({ id: key.slice(KEY_PREFIX.length), sentAt: Number(value) }))
    .filter(({ id }) => !activeGiftIds.has(id));
}

/** Returns the resulting gift. One that was paid in the meantime stays paid. */
export async function withdrawGift(dependencies: Dependencies, id: string) {
  const { api, queries } = dependencies;
  const gift = cacheGift(queries, await api.post<DonationDetail>(`/donations/${id}/cancel`));
  await markFinished(dependencies, id);
  return gift;
}

/** For a gift whose own screen will not be opened. */
export function showGiftStatusToast({ prompts }: Dependencies, { status, amountCents }: Donation) {
  const amount = formatEuros(amountCents, currentLanguage());
  prompts.showToast({ message: i18n.t(`giving.unfinished.${status}`, { amount }) });
}

/**
 * Withdraws the gifts abandoned by a killed app, a lost response or a closed screen.
 * Returns true if any of them needs another attempt.
 */
export async function settleUnfinishedGifts(dependencies: Dependencies) {
  let needsRetry = false;
  for (const { id, sentAt } of await listAbandonedGifts(dependencies)) {
    try {
      showGiftStatusToast(dependencies, await withdrawGift(dependencies, id));
      void refetchGiving(dependencies.queries);
    } catch (error) {
      const isRequestExpired = dependencies.transport.clock.now() - sentAt > MAX_REQUEST_DELAY;
      if (isPermanentError(error) && isRequestExpired) await markFinished(dependencies, id);
      else needsRetry = true;
    }
  }
  return needsRetry;
}

/** As a query, the settling runs at launch, at each refresh and until it is done. */
export const settlingQuery = (dependencies: Dependencies) =>
  queryOptions({
    ...MEMORY_ONLY,
    queryKey: ['settlingGifts'],
    queryFn: () => settleUnfinishedGifts(dependencies),
    refetchInterval: ({ state }) => !!state.data && RETRY_INTERVAL,
  });
