import { can } from '@asara/contract/rules/roles';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useMemberships } from '@/contexts/CommunityContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { localError } from '@/lib/api/apiError';
import { serviceDetailQuery, servicesQuery } from '@/lib/minyan/serviceQueries';
import { applyLocalState } from '@/lib/minyan/displayedService';
import { useNow } from '../useNow';
import { usePendingWrites } from '../usePendingWrites';

/** One service: at once from the cached lists, then with names if the user may see them. */
export function useService(id: string) {
  const { api } = useRuntime();
  const memberships = useMemberships();
  const waiting = usePendingWrites('answer');
  const now = useNow();
  const { data: detail, error, refetch } = useQuery(serviceDetailQuery(api, id));
  const listed = useQueries({
    queries: memberships.map(({ community }) => servicesQuery(api, community.id)),
    combine: (lists) =>
      lists.flatMap((list) => list.data ?? []).find((service) => service.id === id),
  });

  const newest = listed && (!detail || listed.revision > detail.revision) ? listed : detail;
  const membership = memberships.find(({ community }) => community.id === newest?.communityId);
  if (!newest || !membership)
    return { data: undefined, error: newest ? localError('not_a_member') : error, refetch };

  const data = {
    membership,
    service: applyLocalState(newest, membership, waiting, now),
    attendees: can(membership.roles, 'runMinyan') ? detail?.attendees : undefined,
  };
  return { data, error, refetch };
}
