import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Announcement } from '@/components/ui/Announcement';
import { Banner } from '@/components/ui/Banner';
import { useConnection } from '@/hooks/useConnection';

interface ConnectionBannerProps {
  offlineMessage?: string;
}

export const ConnectionBanner = ({ offlineMessage }: ConnectionBannerProps) => {
  const { t } = useTranslation();
  const connection = useConnection();
  const messages = {
    online: undefined,
    offline: offlineMessage ?? t('common.offline'),
    expired: t('account.expired.banner'),
  };
  return (
    <>
      <Announcement text={messages[connection]} />
      {connection === 'offline' && (
        <Banner icon="cloud-offline-outline" message={messages.offline} />
      )}
      {connection === 'expired' && (
        <Banner
          icon="key-outline"
          message={messages.expired}
          action={{ label: t('account.expired.action'), onPress: () => router.push('/verify') }}
        />
      )}
    </>
  );
};
