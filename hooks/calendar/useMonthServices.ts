import { HORIZON_DAYS } from '@asara/contract/rules/schedule';
import { shiftDate } from '@asara/contract/rules/time';
import type { Membership } from '@asara/contract/schemas/communities';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/contexts/RuntimeContext';
import { monthServicesQuery } from '@/lib/calendar/calendarQueries';
import { servicesByDate } from '@/lib/calendar/servicesByDate';
import { servicesQuery } from '@/lib/minyan/serviceQueries';

/** A month's services by date, merged with the upcoming list, which receives answers and live counts. */
export function useMonthServices({ community }: Membership, month: string, today: string) {
  const { api } = useRuntime();
  const { data, error, refetch } = useQuery(monthServicesQuery(api, community, month));
  const { data: upcoming } = useQuery(servicesQuery(api, community.id));
  const upcomingUntil = upcoming?.[upcoming.length - 1]?.localDate ?? today;
  const hasSchedule = !!upcoming?.some(({ lineId, status }) => lineId && status !== 'cancelled');
  return {
    byDate: servicesByDate([...(data ?? []), ...(upcoming ?? [])]),
    /** Whether a date without services is known to have none. */
    covers: (date: string) => data !== undefined || (today < date && date <= upcomingUntil),
    /** Whether the weekly schedule has yet to create the services of `date`. */
    isUnfilled: (date: string) => hasSchedule && date > shiftDate(today, HORIZON_DAYS),
    error,
    refetch,
  };
}

export type MonthServices = ReturnType<typeof useMonthServices>;
