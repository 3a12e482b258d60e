import type { Community } from '@asara/contract/schemas/communities';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfficialsOnly } from '@/components/admin/OfficialsOnly';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { useActiveMembership } from '@/contexts/CommunityContext';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { LineForm } from './LineForm';

/** The membership at mount: a tapped notification can change the active one while a form is open. */
function useInitialMembership() {
  const [membership] = useState(useActiveMembership());
  return membership;
}

export const NewLineScreen = () => {
  const membership = useInitialMembership();
  return (
    <OfficialsOnly membership={membership}>
      <LineForm community={membership.community} />
    </OfficialsOnly>
  );
};

const ExistingLineForm = ({ community }: { community: Community }) => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const schedule = useSchedule(community.id);
  const cachedLine = schedule.data?.find((line) => line.id === id);
  // Outlives the cache entry, so that the form stays rendered while it closes after a deletion.
  const [line, setLine] = useState(cachedLine);
  if (cachedLine && cachedLine !== line) setLine(cachedLine);

  if (line) return <LineForm key={line.id} community={community} existing={line} />;
  return (
    <Screen leave="back">
      <Loaded query={schedule}>
        {() => (
          <EmptyState
            icon="repeat"
            title={t('schedule.notFound')}
            message={t('common.notFound.message')}
            action={{ label: t('schedule.title'), onPress: () => router.replace('/schedule') }}
          />
        )}
      </Loaded>
    </Screen>
  );
};

export const EditLineScreen = () => {
  const membership = useInitialMembership();
  return (
    <OfficialsOnly membership={membership}>
      <ExistingLineForm community={membership.community} />
    </OfficialsOnly>
  );
};
