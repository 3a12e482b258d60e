import type { PreviewDate, Recurrence, ScheduleLine } from '@asara/contract/schemas/schedule';
import { keepPreviousData, queryOptions, type QueryClient } from '@tanstack/react-query';
import type { Api } from '../api/api';
import { refetchInBackground } from '../backgroundRefetch';
import { communityKey } from '../communities/memberships';
import { createServiceQueryFilter } from '../live/liveChanges';
import { listKey } from '../minyan/serviceQueries';
import { MEMORY_ONLY } from '../readCache';

/** Nested under the service list's key, so that the live `services` event refetches it. */
const getScheduleKey = (communityId: string) => [...listKey(communityId), 'schedule'];

export const createScheduleQuery = (api: Api, communityId: string) =>
  queryOptions({
    queryKey: getScheduleKey(communityId),
    queryFn: () => api.get<ScheduleLine[]>(`/communities/${communityId}/schedule`),
  });

export const createPreviewQuery = (api: Api, communityId: string, recurrence: Recurrence) =>
  queryOptions({
    ...MEMORY_ONLY,
    queryKey: [...communityKey(communityId), 'schedulePreview', recurrence],
    queryFn: () =>
      api.post<PreviewDate[]>(`/communities/${communityId}/schedule/preview`, recurrence),
    placeholderData: keepPreviousData,
  });

function updateCachedLines(
  queries: QueryClient,
  communityId: string,
  update: (lines: ScheduleLine[]) => ScheduleLine[],
) {
  queries.setQueryData<ScheduleLine[]>(
    getScheduleKey(communityId),
    (lines) => lines && update(lines),
  );
  void refetchInBackground(queries, createServiceQueryFilter(communityId));
}

/** Caches a saved line, and refetches the services that it may have changed. */
export function cacheLine(queries: QueryClient, line: ScheduleLine): ScheduleLine {
  updateCachedLines(queries, line.communityId, (lines) =>
    lines.some(({ id }) => id === line.id)
      ? lines.map((cached) => (cached.id === line.id ? line : cached))
      : [...lines, line],
  );
  return line;
}

export function evictLine(queries: QueryClient, line: ScheduleLine) {
  updateCachedLines(queries, line.communityId, (lines) => lines.filter(({ id }) => id !== line.id));
}
