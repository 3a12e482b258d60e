import { SECOND } from '@asara/contract/rules/time';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/contexts/RuntimeContext';
import {
  acceptedMeansQuery,
  donationsQuery,
  giftQuery,
  isCardPaymentPending,
  pledgesQuery,
  receiptsQuery,
} from '@/lib/giving/givingQueries';
import { settlingQuery } from '@/lib/giving/unfinishedGifts';

const ASK_EVERY = 30 * SECOND;

/** Keeps the donor's record on the phone for reading offline, and sees open payments to their end. */
export function useGivingSync() {
  const runtime = useRuntime();
  const { api } = runtime;
  useQuery(pledgesQuery(api));
  useQuery(receiptsQuery(api));
  useQuery(acceptedMeansQuery(api));
  const { data: gifts = [] } = useQuery(donationsQuery(api));

  useQueries({
    queries: gifts.filter(isCardPaymentPending).map(({ id }) => giftQuery(api, id, ASK_EVERY)),
  });
  useQuery(settlingQuery(runtime));
}
