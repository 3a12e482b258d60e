import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { Text } from '@/components/ui/Text';
import { EmailForm } from './EmailForm';

export const AddCommunityScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen leave="cancel" title={t('account.add.title')} offlineMessage={t('account.add.offline')}>
      <Text colour="quiet">{t('account.add.about')}</Text>
      <EmailForm purpose="addAddress" />
    </Screen>
  );
};
