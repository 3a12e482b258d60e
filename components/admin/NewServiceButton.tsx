import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

export const NewServiceButton = () => {
  const { t } = useTranslation();
  return (
    <Button
      compact
      icon="add"
      label={t('admin.newService')}
      onPress={() => router.navigate('/service/new')}
    />
  );
};
