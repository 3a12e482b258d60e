import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useNoticePermission } from '@/hooks/notices/useNoticePermission';

export const NotificationsBanner = () => {
  const { t } = useTranslation();
  const { permission = 'granted', turnOn } = useNoticePermission();
  if (permission === 'granted') return null;
  return (
    <Banner
      icon="notifications-off-outline"
      message={t('notices.denied')}
      action={{ label: t('notices.turnOn'), onPress: turnOn }}
    />
  );
};
