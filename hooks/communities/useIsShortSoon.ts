import type { Membership } from '@asara/contract/schemas/communities';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/contexts/RuntimeContext';
import { servicesQuery } from '@/lib/minyan/serviceQueries';
import { isStartingSoon, applyLocalState } from '@/lib/minyan/displayedService';
import { useNow } from '../useNow';
import { usePendingWrites } from '../usePendingWrites';

/** Whether a service that starts soon is below ten, counting this phone's queued answers. */
export function useIsShortSoon(membership: Membership): boolean {
  const { api } = useRuntime();
  const queuedAnswers = usePendingWrites('answer');
  const now = useNow();
  const { data: isShort = false } = useQuery({
    ...servicesQuery(api, membership.community.id),
    select: (services) =>
      services
        .filter((service) => isStartingSoon(service, now))
        .map((service) => applyLocalState(service, membership, queuedAnswers, now))
        .some((service) => service.status === 'scheduled'),
  });
  return isShort;
}
