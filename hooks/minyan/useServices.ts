import { isLocked } from '@asara/contract/rules/minyan';
import type { Membership } from '@asara/contract/schemas/communities';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';
import { useRuntime } from '@/contexts/RuntimeContext';
import { servicesQuery } from '@/lib/minyan/serviceQueries';
import { applyLocalState } from '@/lib/minyan/displayedService';
import { useNow } from '../useNow';
import { usePendingWrites } from '../usePendingWrites';

/** A community's upcoming services, with this phone's unsent answers applied. */
export function useServices(membership: Membership) {
  const { api } = useRuntime();
  const waiting = usePendingWrites('answer');
  const now = useNow();
  // `select` keeps the identity of unchanged services, so their cards do not re-render.
  const { data, error, refetch } = useQuery({
    ...servicesQuery(api, membership.community.id),
    select: (services) =>
      services
        .filter((service) => !isLocked(service, now))
        .map((service) => applyLocalState(service, membership, waiting, now)),
  });
  // A hidden screen renders at low priority, so that it does not delay the focused one.
  const deferredData = useDeferredValue(data);
  return { data: useIsFocused() ? data : deferredData, error, refetch };
}
