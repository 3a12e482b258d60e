import type { ServiceType } from '@asara/contract/rules/minyan';
import type { Community } from '@asara/contract/schemas/communities';
import { eveningOf, isRestDay } from '@asara/contract/rules/festivals';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';
import { useCalendarDay } from './useCalendarDay';

const BEARING_ON = {
  shacharit: ['tefillinTime', 'sunrise', 'latestShema'],
  mincha: ['candleLighting', 'sunset'],
  maariv: ['sunset', 'nightfall'],
  other: ['sunrise', 'sunset'],
} as const;

/** "Sunset is at 17:15": the times that bear on a prayer. Undefined while none are known. */
export function useSunHint(community: Community, prayer: ServiceType, date: string) {
  const { t } = useTranslation();
  const format = useFormat();
  const times = useCalendarDay(community, date).day?.times;
  if (!times) return undefined;

  const lightsByDay = eveningOf(date, community.inIsrael) === 'candlesBeforeSunset';
  const hints = BEARING_ON[prayer]
    .filter((name) => name !== 'candleLighting' || lightsByDay)
    .filter((name) => name !== 'tefillinTime' || !isRestDay(date, community.inIsrael))
    .map((name) => times[name] && t(`calendar.hints.${name}`, { time: times[name] }));
  return format.line(...hints) || undefined;
}
