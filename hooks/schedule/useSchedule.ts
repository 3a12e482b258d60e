import type { Recurrence, ScheduleLine } from '@asara/contract/schemas/schedule';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/contexts/RuntimeContext';
import { cacheLine, createPreviewQuery, createScheduleQuery } from '@/lib/schedule/scheduleQueries';

export function useSchedule(communityId: string) {
  const { data, error, refetch } = useQuery(createScheduleQuery(useRuntime().api, communityId));
  return { data, error, refetch };
}

export function usePreviewDates(communityId: string, recurrence: Recurrence) {
  const { data, error, isPlaceholderData } = useQuery(
    createPreviewQuery(useRuntime().api, communityId, recurrence),
  );
  return { data, error, isPlaceholderData };
}

export function useSaveStandingAnswer(lineId: string) {
  const { api, queries } = useRuntime();
  return useMutation({
    mutationFn: (weekdays: number[]) =>
      api.put<ScheduleLine>(`/schedule-lines/${lineId}/attendance`, { weekdays }),
    onSuccess: (line) => cacheLine(queries, line),
  });
}
