import { can } from '@asara/contract/rules/roles';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useActiveMembership } from '@/contexts/CommunityContext';
import { useRuntime } from '@/contexts/RuntimeContext';

export const NoServices = () => {
  const { t } = useTranslation();
  const { refresh } = useRuntime();
  const canAdd = can(useActiveMembership().roles, 'runMinyan');
  return (
    <EmptyState
      icon="people-outline"
      title={t('minyan.empty')}
      message={t(canAdd ? 'admin.emptyHint' : 'minyan.emptyHint')}
      action={
        canAdd
          ? { label: t('admin.newService'), onPress: () => router.navigate('/service/new') }
          : { label: t('minyan.checkAgain'), onPress: refresh }
      }
    />
  );
};
