import type { Membership } from '@asara/contract/schemas/communities';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { Api } from '../api/api';

/** Starts the key of every query that holds one community's data. */
export const communityKey = (communityId: string) => ['community', communityId] as const;

export const membershipsQuery = (api: Api) =>
  queryOptions({
    queryKey: ['memberships'],
    queryFn: () => api.get<Membership[]>('/me/memberships'),
  });

/** Drops what is cached, in SQLite too, of communities that the user no longer belongs to. */
export function forgetOtherCommunities(queries: QueryClient, memberships: Membership[]) {
  queries.removeQueries({
    queryKey: ['community'],
    predicate: ({ queryKey }) => !memberships.some(({ community }) => community.id === queryKey[1]),
  });
}
