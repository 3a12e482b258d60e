import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSetting } from '@/contexts/RuntimeContext';

export const AccountSettings = () => {
  const { t } = useTranslation();
  const user = useSetting('user');
  return (
    <RowGroup title={t('settings.addresses')}>
      {user?.emails.map((email) => (
        <Row key={email} icon="mail-outline" title={email} />
      ))}
      <Row
        icon="add"
        colour="blue"
        title={t('account.add.title')}
        onPress={() => router.push('/add-community')}
      />
    </RowGroup>
  );
};
