import type { Membership } from '@asara/contract/schemas/communities';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/contexts/RuntimeContext';
import { servicesQuery } from '@/lib/minyan/serviceQueries';
import { isStartingSoon, showService } from '@/lib/minyan/shownService';
import { useNow } from '../useNow';
import { useWaiting } from '../useWaiting';

/** Whether a service that starts soon is below ten, counting this phone's queued answers. */
export function useIsShortSoon(membership: Membership): boolean {
  const { api } = useRuntime();
  const queuedAnswers = useWaiting('answer');
  const now = useNow();
  const { data: isShort = false } = useQuery({
    ...servicesQuery(api, membership.community.id),
    select: (services) =>
      services
        .filter((service) => isStartingSoon(service, now))
        .map((service) => showService(service, membership, queuedAnswers, now))
        .some((service) => service.status === 'scheduled'),
  });
  return isShort;
}
