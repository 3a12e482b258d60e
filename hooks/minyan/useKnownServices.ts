import type { HeldService } from '@asara/contract/schemas/minyan';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useRuntime } from '@/contexts/RuntimeContext';
import { recentServicesQuery } from '@/lib/minyan/officialQueries';
import { servicesQuery } from '@/lib/minyan/serviceQueries';

/** The recent and upcoming services that the form takes its defaults from, once they are in. */
export function useKnownServices(communityId: string): HeldService[] | undefined {
  const { api } = useRuntime();
  const recent = useQuery(recentServicesQuery(api, communityId));
  const upcoming = useQuery(servicesQuery(api, communityId));
  // Kept as first seen, so that the defaults do not move under the official's finger.
  const [known, setKnown] = useState<HeldService[]>();
  if (!known && !recent.isPending && !upcoming.isPending)
    setKnown([...(recent.data ?? []), ...(upcoming.data ?? [])]);
  return known;
}
