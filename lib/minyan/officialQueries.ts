import type { CallOutPreview, CallOutReport } from '@asara/contract/schemas/callOuts';
import type { Congregant, HeldService } from '@asara/contract/schemas/minyan';
import { queryOptions } from '@tanstack/react-query';
import type { Api } from '../api/api';
import { communityKey } from '../communities/memberships';
import { MEMORY_ONLY } from '../readCache';
import { callOutsKey, detailKey } from './serviceQueries';

export const recentServicesQuery = (api: Api, communityId: string) =>
  queryOptions({
    queryKey: [...communityKey(communityId), 'recentServices'],
    queryFn: () => api.get<HeldService[]>(`/communities/${communityId}/services/recent`),
  });

/** Holds names, so it is never written to the phone. */
export const congregationQuery = (api: Api, communityId: string) =>
  queryOptions({
    ...MEMORY_ONLY,
    queryKey: [...communityKey(communityId), 'congregation'],
    queryFn: () => api.get<Congregant[]>(`/communities/${communityId}/congregation`),
  });

export const callOutReportsQuery = (api: Api, communityId: string) =>
  queryOptions({
    queryKey: callOutsKey(communityId),
    queryFn: () => api.get<CallOutReport[]>(`/communities/${communityId}/callouts`),
  });

export const callOutPreviewQuery = (api: Api, serviceId: string) =>
  queryOptions({
    ...MEMORY_ONLY,
    staleTime: 0,
    queryKey: [...detailKey(serviceId), 'callOut'],
    queryFn: () => api.get<CallOutPreview>(`/services/${serviceId}/callout`),
  });
