import { takesAnswers } from '@asara/contract/rules/minyan';
import { can } from '@asara/contract/rules/roles';
import type { ScheduleLine } from '@asara/contract/schemas/schedule';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { useActiveMembership } from '@/contexts/CommunityContext';
import { useCommunityTime } from '@/hooks/communities/useCommunityTime';
import { useServices } from '@/hooks/minyan/useServices';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useFormat } from '@/hooks/useFormat';
import { LineCard } from './LineCard';

export const ScheduleScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const membership = useActiveMembership();
  const { community, roles } = membership;
  const { today, zoneNote } = useCommunityTime(community);
  const schedule = useSchedule(community.id);
  const services = useServices(membership).data;
  const canEdit = can(roles, 'runMinyan');
  const addAction = { label: t('schedule.add'), onPress: () => router.navigate('/schedule/new') };

  function formatNextStart({ id, startsOn }: ScheduleLine) {
    const next = services?.find(({ lineId, status }) => lineId === id && takesAnswers(status));
    if (next)
      return t('schedule.next', {
        day: format.day(next.localDate, today, 'brief'),
        time: next.localTime,
      });
    if (startsOn && startsOn > today)
      return t('schedule.startsOn', { date: format.date(startsOn, 'dayMonth') });
    return undefined;
  }

  return (
    <Screen
      leave="back"
      refreshable
      title={t('schedule.title')}
      subtitle={format.line(community.name, zoneNote)}
      footer={canEdit && !!schedule.data?.length && <Button icon="add" {...addAction} />}
    >
      <Loaded query={schedule}>
        {(lines) =>
          lines.length === 0 ? (
            <EmptyState
              icon="repeat"
              title={t('schedule.empty.title')}
              message={t(canEdit ? 'schedule.empty.forOfficials' : 'schedule.empty.forMembers')}
              action={canEdit ? addAction : undefined}
            />
          ) : (
            lines.map((line) => (
              <LineCard
                key={line.id}
                line={line}
                nextStart={formatNextStart(line)}
                canEdit={canEdit}
              />
            ))
          )
        }
      </Loaded>
    </Screen>
  );
};
