import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useConnection } from '@/hooks/useConnection';

interface ConnectionBannerProps {
  offlineMessage?: string;
}

export const ConnectionBanner = ({ offlineMessage }: ConnectionBannerProps) => {
  const { t } = useTranslation();
  const connection = useConnection();
  if (connection === 'online') return null;
  if (connection === 'offline')
    return <Banner icon="cloud-offline-outline" message={offlineMessage ?? t('common.offline')} />;
  return (
    <Banner
      icon="key-outline"
      message={t('account.expired.banner')}
      action={{ label: t('account.expired.action'), onPress: () => router.push('/verify') }}
    />
  );
};
