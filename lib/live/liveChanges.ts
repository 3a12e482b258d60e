import type { Service } from '@asara/contract/schemas/minyan';
import type { CountsEvent } from '@asara/contract/schemas/notices';
import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import { listKey, storeService } from '../minyan/serviceQueries';

/** A read that is under way may predate the change, so another follows it. A burst shares that one. */
export async function readAgain(queries: QueryClient, filters: QueryFilters = {}) {
  const shared = { cancelRefetch: false };
  await Promise.all(
    queries
      .getQueryCache()
      .findAll(filters)
      .map(async ({ queryKey, promise, state }) => {
        if (state.fetchStatus === 'fetching') await Promise.allSettled([promise]);
        await queries.invalidateQueries({ queryKey, exact: true }, shared);
      }),
  );
}

/** Every query about services, of one community or of all. */
export const aboutServices = (communityId?: string): QueryFilters => ({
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
  else void readAgain(queries, aboutServices(communityId));
}
