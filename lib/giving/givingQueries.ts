import type {
  AcceptedMeans,
  Donation,
  DonationDetail,
  Pledge,
} from '@asara/contract/schemas/giving';
import type { Receipt } from '@asara/contract/schemas/receipts';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { Api } from '../api/api';
import { refetchInBackground } from '../backgroundRefetch';
import { MEMORY_ONLY } from '../readCache';
import { cacheTransfer } from './transferCache';

const PAGE = 500;

async function readAll<Item extends { id: string }>(
  api: Api,
  path: string,
  before?: string,
): Promise<Item[]> {
  const page = await api.get<Item[]>(path, { limit: PAGE, before });
  const last = page[PAGE - 1];
  return last ? [...page, ...(await readAll<Item>(api, path, last.id))] : page;
}

export const donationsQuery = (api: Api) =>
  queryOptions({
    queryKey: ['giving', 'donations'],
    queryFn: () => readAll<Donation>(api, '/me/donations'),
  });

export const pledgesQuery = (api: Api) =>
  queryOptions({
    queryKey: ['giving', 'pledges'],
    queryFn: () => readAll<Pledge>(api, '/me/pledges'),
  });

export const receiptsQuery = (api: Api) =>
  queryOptions({
    queryKey: ['receipts'],
    queryFn: () => readAll<Receipt>(api, '/me/receipts'),
  });

export const acceptedMeansQuery = (api: Api) =>
  queryOptions({
    queryKey: ['giving', 'means'],
    queryFn: () => api.get<AcceptedMeans[]>('/me/payment-means'),
  });

/** Refetches the queries that a gift can change. */
export const refetchGiving = (queries: QueryClient) =>
  Promise.all(['giving', 'box'].map((key) => refetchInBackground(queries, { queryKey: [key] })));

export const isCardPaymentPending = (gift: Donation) =>
  gift.status === 'pending' && gift.means === 'card';

/** Reading a card payment makes the server ask the provider, so this asks until it is settled. */
export const giftQuery = (api: Api, id: string, askEvery: number) =>
  queryOptions({
    ...MEMORY_ONLY,
    queryKey: ['gift', id],
    staleTime: 0,
    async queryFn({ client }) {
      const gift = await api.get<DonationDetail>(`/donations/${encodeURIComponent(id)}`);
      const listed = client
        .getQueryData(donationsQuery(api).queryKey)
        ?.find((known) => known.id === id);
      cacheTransfer(client, gift);
      if (listed && listed.status !== gift.status) void refetchGiving(client);
      return gift;
    },
    refetchInterval: ({ state }) => !!state.data && isCardPaymentPending(state.data) && askEvery,
  });

/** Caches the response to a write, so that the gift's screen opens without a request. */
export function cacheGift(queries: QueryClient, gift: DonationDetail) {
  queries.setQueryDefaults(['gift'], MEMORY_ONLY);
  queries.setQueryData(['gift', gift.id], gift);
  cacheTransfer(queries, gift);
  return gift;
}
