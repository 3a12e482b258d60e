import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { useActiveMembership } from '@/contexts/CommunityContext';
import { useCommunityTime } from '@/hooks/communities/useCommunityTime';
import { useFormat } from '@/hooks/useFormat';
import { MinyanPanel } from './MinyanPanel';
import { NewServiceButton } from './NewServiceButton';
import { OfficialsOnly } from './OfficialsOnly';

export const ManageMinyanScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const membership = useActiveMembership();
  const { zoneNote } = useCommunityTime(membership.community);
  return (
    <OfficialsOnly membership={membership}>
      <Screen
        leave="back"
        refreshable
        title={t('admin.manage')}
        subtitle={format.line(membership.community.name, zoneNote)}
      >
        <NewServiceButton />
        <MinyanPanel membership={membership} />
      </Screen>
    </OfficialsOnly>
  );
};
