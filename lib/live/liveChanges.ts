import type { Service } from '@asara/contract/schemas/minyan';
import type { CountsEvent } from '@asara/contract/schemas/notices';
import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import { refetchInBackground } from '../backgroundRefetch';
import { listKey, storeService } from '../minyan/serviceQueries';

/** Every query about services, of one community or of all. */
export const createServiceQueryFilter = (communityId?: string): QueryFilters => ({
  predicate: ({ queryKey }) =>
    queryKey[0] === 'service' ||
    (queryKey.includes('services') && (!communityId || queryKey.includes(communityId))),
});

/**
 * Takes in new counts only on top of the very revision that they follow. The user's own answer
 * changes in the same step as the count, so a tap that is still in the outbox never counts twice.
 */
export function applyCounts(queries: QueryClient, event: CountsEvent) {
  const { communityId, serviceId, revision, change } = event;
  const known = queries
    .getQueryData<Service[]>(listKey(communityId))
    ?.find(({ id }) => id === serviceId);
  if (known && known.revision >= revision) return;
  if (known?.revision === revision - 1) storeService(queries, { ...known, ...change, revision });
  else void refetchInBackground(queries, createServiceQueryFilter(communityId));
}
