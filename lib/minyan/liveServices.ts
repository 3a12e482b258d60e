import type { MinyanEvent, Service } from '@asara/contract/schemas/minyan';
import type { QueryClient } from '@tanstack/react-query';
import { detailKey, listKey, storeService } from './serviceQueries';

export function applyMinyanEvent(queries: QueryClient, event: MinyanEvent) {
  const queryKey = listKey(event.communityId);
  if (event.type === 'counts') {
    const { serviceId, counts, mine } = event;
    const known = queries.getQueryData<Service[]>(queryKey)?.find(({ id }) => id === serviceId);
    if (known && known.revision >= counts.revision) return;
    // After a gap the counts may hold an answer of the user's that this phone has not heard of.
    if (known?.revision === counts.revision - 1)
      return storeService(queries, { ...known, ...counts, ...mine });
  }
  void queries.invalidateQueries({ queryKey });
  void queries.invalidateQueries({ queryKey: detailKey() });
}
