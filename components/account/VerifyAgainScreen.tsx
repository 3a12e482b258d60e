import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSetting } from '@/contexts/RuntimeContext';
import { EmailForm } from './EmailForm';

export const VerifyAgainScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen leave="close" title={t('account.expired.title')} offlineMessage={false}>
      <Text colour="quiet">{t('account.expired.about')}</Text>
      <EmailForm purpose="signIn" defaultEmail={useSetting('user')?.email} />
      <Button
        variant="soft"
        icon="archive-outline"
        label={t('account.expired.openBox')}
        onPress={() => router.dismissTo('/box')}
      />
    </Screen>
  );
};
