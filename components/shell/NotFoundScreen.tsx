import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAccountStatus } from '@/hooks/account/useAccountStatus';

export const NotFoundScreen = () => {
  const { t } = useTranslation();
  const home = useAccountStatus() === 'member' ? '/' : '/welcome';
  return (
    <Screen sky="other" offlineMessage={false}>
      <EmptyState
        icon="compass-outline"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.goHome'), onPress: () => router.dismissTo(home) }}
      />
    </Screen>
  );
};
