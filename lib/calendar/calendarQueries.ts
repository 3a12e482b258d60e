import { DAY } from '@asara/contract/rules/time';
import type { Community } from '@asara/contract/schemas/communities';
import type { CalendarDay } from '@asara/contract/schemas/zmanim';
import { queryOptions } from '@tanstack/react-query';
import type { Api } from '../api/api';
import { communityKey } from '../communities/memberships';
import { firstDayOf, lastDayOf } from './months';

const calendarKey = (communityId: string) => [...communityKey(communityId), 'calendar'];

/** In the key, so that times of a former place or custom are never shown. */
const basisOf = (community: Community) => [
  community.latitude,
  community.longitude,
  community.timezone,
  community.inIsrael,
];

export const monthDaysQuery = (api: Api, community: Community, month: string) =>
  queryOptions({
    queryKey: [...calendarKey(community.id), 'days', month, basisOf(community)],
    staleTime: DAY,
    queryFn: () =>
      api.get<CalendarDay[]>(`/communities/${community.id}/zmanim/range`, {
        from: firstDayOf(month),
        to: lastDayOf(month),
      }),
  });
