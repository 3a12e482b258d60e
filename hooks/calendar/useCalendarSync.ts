import { HOUR, wallClock } from '@asara/contract/rules/time';
import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMemberships } from '@/contexts/CommunityContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { forgetBrowsedMonths, monthDaysQuery } from '@/lib/calendar/calendarQueries';
import { getCachedMonths } from '@/lib/calendar/months';
import { useNow } from '../useNow';

/** Keeps the coming days' times of every community on the phone. */
export function useCalendarSync() {
  const { api, queries } = useRuntime();
  const endOfHour = useNow(HOUR) + HOUR;
  const kept = useMemberships().map(({ community }) => ({
    community,
    months: getCachedMonths(wallClock(community.utcOffsets, endOfHour).date),
  }));

  useQueries({
    queries: kept.flatMap(({ community, months }) =>
      months.map((month) => ({
        ...monthDaysQuery(api, community, month),
        notifyOnChangeProps: [],
      })),
    ),
  });
  useEffect(() => {
    for (const { community, months } of kept) forgetBrowsedMonths(queries, community, months);
  }, [kept, queries]);
}
