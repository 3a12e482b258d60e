import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';

const pendingCounts = new WeakMap<Query, number>();
const getPendingCount = (query: Query) => pendingCounts.get(query) ?? 0;

/** True if `refetchInBackground` started the query's current fetch. */
export const isBackgroundRefetch = (query: Query) => getPendingCount(query) > 0;

async function refetchQuery(queries: QueryClient, query: Query) {
  // An in-flight fetch may predate the change, so another follows it. Concurrent calls share it.
  if (query.state.fetchStatus === 'fetching') await Promise.allSettled([query.promise]);
  pendingCounts.set(query, getPendingCount(query) + 1);
  await queries.invalidateQueries(
    { queryKey: query.queryKey, exact: true },
    { cancelRefetch: false },
  );
  pendingCounts.set(query, getPendingCount(query) - 1);
}

/** Invalidates the queries that match `filters`, and refetches the active ones without a spinner. */
export async function refetchInBackground(queries: QueryClient, filters: QueryFilters) {
  const matches = queries.getQueryCache().findAll(filters);
  await Promise.all(matches.map((query) => refetchQuery(queries, query)));
}
