import { SECOND } from '@asara/contract/rules/time';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/contexts/RuntimeContext';
import { settleUnfinished } from '@/lib/giving/give';
import {
  acceptedMeansQuery,
  donationsQuery,
  giftQuery,
  isWithTheBank,
  pledgesQuery,
  receiptsQuery,
  rereadGiving,
} from '@/lib/giving/givingQueries';
import { MEMORY_ONLY } from '@/lib/readCache';

const ASK_EVERY = 30 * SECOND;

/** Keeps the donor's record on the phone for reading offline, and sees open payments to their end. */
export function useGivingUpkeep() {
  const { api, queries } = useRuntime();
  useQuery(pledgesQuery(api));
  useQuery(receiptsQuery(api));
  useQuery(acceptedMeansQuery(api));
  const { data: gifts = [] } = useQuery(donationsQuery(api));

  useQueries({
    queries: gifts.filter(isWithTheBank).map(({ id }) => giftQuery(api, id, ASK_EVERY)),
  });
  // As a query, it runs at launch and with each refresh.
  useQuery({
    ...MEMORY_ONLY,
    queryKey: ['settleUnfinished'],
    async queryFn() {
      if (await settleUnfinished({ api, queries })) await rereadGiving(queries);
      return null;
    },
  });
}
