import type { Community } from '@asara/contract/schemas/communities';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/contexts/RuntimeContext';
import { monthDaysQuery } from '@/lib/calendar/calendarQueries';
import { monthOf } from '@/lib/calendar/months';
import { useConnection } from '../useConnection';

/** The server's word on one date: its times and weekly portion. */
export function useCalendarDay(community: Community, date: string) {
  const { api } = useRuntime();
  const connection = useConnection();
  const { data, error, refetch } = useQuery(monthDaysQuery(api, community, monthOf(date)));
  return {
    day: data?.find((day) => day.date === date),
    isCached: connection !== 'online' || error !== null,
    error,
    refetch,
  };
}
