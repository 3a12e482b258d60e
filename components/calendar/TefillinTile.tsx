import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { HomeTile } from '@/components/home/HomeTile';
import { useActiveMembership } from '@/contexts/CommunityContext';
import { useCalendarDay } from '@/hooks/calendar/useCalendarDay';
import { useCommunityTime } from '@/hooks/communities/useCommunityTime';
import { useFormat } from '@/hooks/useFormat';
import { tefillinNoteOf } from '@/lib/calendar/tefillinNote';

const openToday = () => router.navigate({ pathname: '/calendar', params: { visit: Date.now() } });

export const TefillinTile = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { community } = useActiveMembership();
  const { today, zoneNote } = useCommunityTime(community);
  const { day, isCached, error } = useCalendarDay(community, today);
  const times = day?.times;

  function caption() {
    if (community.latitude === null) return t('calendar.errors.location_not_set');
    if (!times) return t(error ? 'calendar.timesNotLoaded' : 'common.loading');
    const note = tefillinNoteOf(today, community.inIsrael);
    return format.line(
      !times.tefillinTime && t('calendar.tefillin.noneToday'),
      note
        ? t(`calendar.tefillin.briefNotes.${note}`)
        : times.sunrise && `${t('calendar.times.sunrise')} ${times.sunrise}`,
      zoneNote,
      isCached && t('calendar.cached'),
    );
  }

  return (
    <HomeTile
      icon="sunny-outline"
      label={t(`calendar.tefillin.${times?.tefillinTime ? 'from' : 'title'}`)}
      figure={times?.tefillinTime ?? undefined}
      caption={caption()}
      onPress={openToday}
    />
  );
};
