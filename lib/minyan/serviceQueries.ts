import type { Service, ServiceDetail } from '@asara/contract/schemas/minyan';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { Api } from '../api/api';
import { refetchInBackground } from '../backgroundRefetch';
import { communityKey } from '../communities/memberships';
import { MEMORY_ONLY } from '../readCache';

export const listKey = (communityId: string) => [...communityKey(communityId), 'services'];
export const callOutsKey = (communityId: string) => [...listKey(communityId), 'callOuts'];
export const detailKey = (id: string) => ['service', id];

export const servicesQuery = (api: Api, communityId: string) =>
  queryOptions({
    queryKey: listKey(communityId),
    async queryFn({ client, queryKey }) {
      const cached = () => client.getQueryData<Service[]>(queryKey) ?? [];
      const before = new Map(cached().map(({ id, revision }) => [id, revision]));
      const fetched = await api.get<Service[]>(`/communities/${communityId}/services`);
      // A slow list must not undo an answer or a live count that overtook it.
      return cached()
        .filter(({ id, revision }) => before.get(id) !== revision)
        .reduce(withService, fetched);
    },
  });

/** Holds names for officials, so it is never written to the phone. */
export const serviceDetailQuery = (api: Api, id: string) =>
  queryOptions({
    ...MEMORY_ONLY,
    staleTime: 0,
    queryKey: detailKey(id),
    queryFn: () => api.get<ServiceDetail>(`/services/${encodeURIComponent(id)}`),
  });

const sortKey = (service: Service) => service.startsAt + service.id;

function withService(list: Service[], service: Service): Service[] {
  if (list.some((other) => other.id === service.id && other.revision > service.revision))
    return list;
  return [...list.filter((other) => other.id !== service.id), service].sort((a, b) =>
    sortKey(a) < sortKey(b) ? -1 : 1,
  );
}

function storeInList(queries: QueryClient, { attendees: _names, ...service }: ServiceDetail) {
  queries.setQueryData<Service[]>(
    listKey(service.communityId),
    (list) => list && withService(list, service),
  );
  if (service.lastCallOutAt)
    void refetchInBackground(queries, { queryKey: callOutsKey(service.communityId) });
}

/** Caches the latest revision of a service. */
export function storeService(queries: QueryClient, service: Service) {
  storeInList(queries, service);
  const queryKey = detailKey(service.id);
  const detail = queries.getQueryData<ServiceDetail>(queryKey);
  // Only `attendees`, which members do not get, needs a request.
  if (!detail || detail.attendees) void refetchInBackground(queries, { queryKey });
  else if (detail.revision < service.revision) queries.setQueryData(queryKey, service);
}

/** Takes in the reply to an official's change, which has the names too. */
export function storeServiceDetail(queries: QueryClient, detail: ServiceDetail): ServiceDetail {
  storeInList(queries, detail);
  // Only an entry that the query made is filled: a new one would be written to the phone.
  queries.setQueryData<ServiceDetail>(detailKey(detail.id), (held) =>
    held && held.revision < detail.revision ? detail : held,
  );
  return detail;
}
