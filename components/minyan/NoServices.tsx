import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRuntime } from '@/contexts/RuntimeContext';

export const NoServices = () => {
  const { t } = useTranslation();
  const { refresh } = useRuntime();
  return (
    <EmptyState
      icon="people-outline"
      title={t('minyan.empty')}
      message={t('minyan.emptyHint')}
      action={{ label: t('minyan.checkAgain'), onPress: refresh }}
    />
  );
};
