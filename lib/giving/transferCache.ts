import type { DonationDetail, Transfer } from '@asara/contract/schemas/giving';
import type { QueryClient } from '@tanstack/react-query';

const QUERY_KEY = ['pendingTransfers'];
const MAX_ENTRY_COUNT = 10;

interface Entry {
  giftId: string;
  transfer: Transfer;
}

const getEntries = (queries: QueryClient) => queries.getQueryData<Entry[]>(QUERY_KEY) ?? [];

/** Persists the bank details of a pending transfer for offline use, and evicts them once it is settled. */
export function cacheTransfer(queries: QueryClient, { id: giftId, transfer }: DonationDetail) {
  const otherEntries = getEntries(queries).filter((entry) => entry.giftId !== giftId);
  const entries = transfer ? [{ giftId, transfer }, ...otherEntries] : otherEntries;
  queries.setQueryData(QUERY_KEY, entries.slice(0, MAX_ENTRY_COUNT));
}

export const getCachedTransfer = (queries: QueryClient, giftId: string) =>
  getEntries(queries).find((entry) => entry.giftId === giftId)?.transfer;
