import { can } from '@asara/contract/rules/roles';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { useActiveMembership } from '@/contexts/CommunityContext';
import { useCommunityTime } from '@/hooks/communities/useCommunityTime';
import { MinyanPanel } from './MinyanPanel';
import { NewServiceButton } from './NewServiceButton';

export const AdminScreen = () => {
  const { t } = useTranslation();
  const membership = useActiveMembership();
  const { zoneNote } = useCommunityTime(membership.community);
  return (
    <Screen
      withChips
      refreshable
      title={t('admin.title')}
      subtitle={zoneNote}
      titleAction={<NewServiceButton />}
    >
      {can(membership.roles, 'runMinyan') && (
        <MinyanPanel key={membership.community.id} membership={membership} />
      )}
    </Screen>
  );
};
