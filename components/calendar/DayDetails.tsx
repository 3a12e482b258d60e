import { calendarNames } from '@asara/contract/rules/calendarNames';
import { isRestDay, isShabbat } from '@asara/contract/rules/festivals';
import type { Membership } from '@asara/contract/schemas/communities';
import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ServiceRow } from '@/components/minyan/ServiceRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCalendarDay } from '@/hooks/calendar/useCalendarDay';
import { useDayNames } from '@/hooks/calendar/useDayNames';
import { useHebrewDate } from '@/hooks/calendar/useHebrewDate';
import type { MonthServices } from '@/hooks/calendar/useMonthServices';
import { useCommunityTime } from '@/hooks/communities/useCommunityTime';
import { useFormat } from '@/hooks/useFormat';
import { usePendingWrites } from '@/hooks/usePendingWrites';
import { applyLocalState } from '@/lib/minyan/displayedService';
import { PlaceholderRow } from './PlaceholderRow';
import { TefillinRow } from './TefillinRow';
import { TimesOfDay } from './TimesOfDay';

interface DayDetailsProps {
  membership: Membership;
  date: string;
  services: MonthServices;
}

export const DayDetails = ({ membership, date, services }: DayDetailsProps) => {
  const { community } = membership;
  const { t } = useTranslation();
  const format = useFormat();
  const hebrewDate = useHebrewDate();
  const namesOf = useDayNames(community.inIsrael);
  const waiting = usePendingWrites('answer');
  const { now, zoneNote } = useCommunityTime(community);
  const { day, isCached, error, refetch } = useCalendarDay(community, date);
  // The list of times is below the fold, so it renders at a lower priority.
  const deferredDay = useDeferredValue(day, null);

  const names = format.line(...namesOf(date));
  const portion = day?.portions
    .map((name) => calendarNames[format.language].portions[name])
    .join(' – ');
  const listed = (services.byDate[date] ?? []).map((service) =>
    applyLocalState(service, membership, waiting, now),
  );
  const isLocated = community.latitude !== null;
  const isUnfilled = services.isUnfilled(date);

  return (
    <>
      <RowGroup
        title={format.line(format.date(date, 'weekdayDayMonth'), hebrewDate(date))}
        footnote={
          portion && !isShabbat(date) ? t('calendar.portionOfWeek', { name: portion }) : undefined
        }
      >
        {!!names && (
          <Row
            icon={isRestDay(date, community.inIsrael) ? 'flame-outline' : 'bookmark-outline'}
            colour="brassText"
            title={names}
            subtitle={
              portion && isShabbat(date) ? t('calendar.portion', { name: portion }) : undefined
            }
          />
        )}
        {!isLocated && (
          <Row
            icon="location-outline"
            title={t('calendar.errors.location_not_set')}
            subtitle={t('calendar.locationHint')}
          />
        )}
        {isLocated && !day && (
          <PlaceholderRow error={error} failure={t('calendar.timesNotLoaded')} onRetry={refetch} />
        )}
        {day?.times && (
          <TefillinRow
            date={date}
            times={day.times}
            inIsrael={community.inIsrael}
            zoneNote={zoneNote}
            isCached={isCached}
          />
        )}
        {listed.map((service) => (
          <ServiceRow
            key={service.id}
            service={service}
            when={format.line(
              service.localTime,
              service.status === 'past' && t('minyan.status.past'),
            )}
          />
        ))}
        {isUnfilled && (
          <Row
            icon="repeat"
            title={t('schedule.title')}
            subtitle={t('calendar.unfilledHint')}
            onPress={() => router.navigate('/schedule')}
          />
        )}
        {!isUnfilled &&
          listed.length === 0 &&
          (services.covers(date) ? (
            <Row title={t('calendar.noServices')} colour="quiet" />
          ) : (
            <PlaceholderRow
              error={services.error}
              failure={t('calendar.servicesNotLoaded')}
              onRetry={services.refetch}
            />
          ))}
      </RowGroup>
      {deferredDay?.times && (
        <TimesOfDay
          title={format.line(t('calendar.timesOfDay'), zoneNote)}
          community={community}
          date={deferredDay.date}
          times={deferredDay.times}
        />
      )}
    </>
  );
};
