import type { RefetchScope } from '@asara/contract/schemas/notices';
import { matchQuery, type QueryFilters, type QueryKey } from '@tanstack/react-query';

const matchKeyPrefixes = (...prefixes: QueryKey[]): QueryFilters => ({
  predicate: (query) => prefixes.some((queryKey) => matchQuery({ queryKey }, query)),
});

/** The queries that each scope of a `refetch` event invalidates. */
export const FILTERS_BY_SCOPE: Record<RefetchScope, QueryFilters> = {
  memberships: { queryKey: ['memberships'] },
  donations: matchKeyPrefixes(['giving', 'donations'], ['gift'], ['giving', 'pledges'], ['box']),
  pledges: { queryKey: ['giving', 'pledges'] },
  receipts: matchKeyPrefixes(['receipts'], ['giving', 'donations'], ['gift']),
  paymentMeans: matchKeyPrefixes(['giving', 'means'], ['gift']),
  // The key of a month's zmanim holds every setting that they depend on, so they cannot go stale.
  all: { predicate: ({ queryKey }) => !queryKey.includes('days') },
};
