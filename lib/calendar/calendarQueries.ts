import { DAY, shiftDate } from '@asara/contract/rules/time';
import type { Community } from '@asara/contract/schemas/communities';
import type { Service } from '@asara/contract/schemas/minyan';
import type { CalendarDay } from '@asara/contract/schemas/zmanim';
import { queryOptions, type Query, type QueryClient } from '@tanstack/react-query';
import type { Api } from '../api/api';
import { communityKey } from '../communities/memberships';
import { firstDayOf, lastDayOf } from './months';

const LARGEST_PAGE = 500;
const BROWSED_READS_KEPT = 6;

const calendarKey = (community: Community) => [...communityKey(community.id), 'calendar'];

/** Holds all that times depend on, so that those of a former place or custom are never shown. */
function monthKey(community: Community, month: string) {
  const { latitude, longitude, timezone, inIsrael, tefillinDegrees, candleLightingMinutes } =
    community;
  const basis = [latitude, longitude, timezone, inIsrael, tefillinDegrees, candleLightingMinutes];
  return [...calendarKey(community), basis.join(), month];
}

export const monthDaysQuery = (api: Api, community: Community, month: string) =>
  queryOptions({
    queryKey: [...monthKey(community, month), 'days'],
    staleTime: DAY,
    queryFn: () =>
      api.get<CalendarDay[]>(`/communities/${community.id}/zmanim/range`, {
        from: firstDayOf(month),
        to: lastDayOf(month),
      }),
  });

/** The key holds every input of a month's times, so a refresh would download the same data. */
export const isFreshMonthDays = (query: Query) =>
  query.queryKey.at(-1) === 'days' && !query.isStaleByTime(DAY);

async function readServices(
  api: Api,
  path: string,
  from: string,
  before: string,
): Promise<Service[]> {
  const page = await api.get<Service[]>(path, { from, before, limit: LARGEST_PAGE });
  const next = page[LARGEST_PAGE - 1]?.startsAt;
  if (!next || next === from) return page;
  const rest = await readServices(api, path, next, before);
  return [...page.filter(({ startsAt }) => startsAt !== next), ...rest];
}

/** Past ones too. A day more on each side covers the month in any zone. */
export const monthServicesQuery = (api: Api, community: Community, month: string) =>
  queryOptions({
    queryKey: [...monthKey(community, month), 'services'],
    queryFn: () =>
      readServices(
        api,
        `/communities/${community.id}/services`,
        `${shiftDate(firstDayOf(month), -1)}T00:00:00Z`,
        `${shiftDate(lastDayOf(month), 2)}T00:00:00Z`,
      ),
  });

/** The whole cache is read at launch, so only the `kept` months and the last few browsed stay in it. */
export function forgetBrowsedMonths(queries: QueryClient, community: Community, kept: string[]) {
  const cache = queries.getQueryCache();
  const needed = kept.flatMap((month) => cache.findAll({ queryKey: monthKey(community, month) }));
  cache
    .findAll({ queryKey: calendarKey(community), type: 'inactive' })
    .filter((query) => !needed.includes(query))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(BROWSED_READS_KEPT)
    .forEach((query) => cache.remove(query));
}
