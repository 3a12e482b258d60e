import { can } from '@asara/contract/rules/roles';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { useActiveMembership } from '@/contexts/CommunityContext';

export const ManagementRow = () => {
  const { t } = useTranslation();
  const { roles } = useActiveMembership();
  return (
    <Row
      icon="briefcase-outline"
      title={t('manage.title')}
      subtitle={t(can(roles, 'administer') ? 'manage.forAdmins' : 'manage.forOfficials')}
      onPress={() => router.push('/manage')}
    />
  );
};
