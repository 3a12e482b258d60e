import { can } from '@asara/contract/rules/roles';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NotificationsBanner } from '@/components/notices/NotificationsBanner';
import { Screen } from '@/components/screen/Screen';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { useActiveMembership } from '@/contexts/CommunityContext';
import { useHebrewDate } from '@/hooks/calendar/useHebrewDate';
import { useCommunityTime } from '@/hooks/communities/useCommunityTime';
import { useServices } from '@/hooks/minyan/useServices';
import { useFormat } from '@/hooks/useFormat';
import { MinyanEntry } from './MinyanEntry';
import { NoServices } from './NoServices';

export const MinyanScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const hebrewDate = useHebrewDate();
  const membership = useActiveMembership();
  const services = useServices(membership);
  const { today, zoneNote } = useCommunityTime(membership.community);

  return (
    <Screen
      withChips
      refreshable
      title={t('minyan.title')}
      subtitle={zoneNote}
      titleAction={
        can(membership.roles, 'runMinyan') ? (
          <Button
            compact
            variant="soft"
            icon="megaphone-outline"
            label={t('admin.manage')}
            onPress={() => router.navigate('/manage-minyan')}
          />
        ) : (
          <Button
            compact
            variant="soft"
            icon="repeat"
            label={t('schedule.shortTitle')}
            onPress={() => router.navigate('/schedule')}
          />
        )
      }
      list={{
        identity: membership.community.id,
        data: services.data,
        initialNumToRender: 4,
        renderItem: ({ item, index }) => {
          const startsDay = item.localDate !== services.data?.[index - 1]?.localDate;
          return (
            <MinyanEntry
              service={item}
              dayTitle={
                startsDay
                  ? format.line(format.day(item.localDate, today), hebrewDate(item.localDate))
                  : undefined
              }
            />
          );
        },
      }}
    >
      <NotificationsBanner />
      <Loaded query={services}>{(loaded) => loaded.length === 0 && <NoServices />}</Loaded>
    </Screen>
  );
};
