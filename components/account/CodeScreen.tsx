import { useTranslation } from 'react-i18next';
import { GoHome } from '@/components/navigation/GoHome';
import { Screen } from '@/components/screen/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useSetting } from '@/contexts/RuntimeContext';
import { useVerifyAddress } from '@/hooks/account/useVerifyAddress';
import { CodeForm } from './CodeForm';

export const CodeScreen = () => {
  const { t } = useTranslation();
  const awaited = useSetting('awaitedCode');
  const prove = useVerifyAddress();
  if (prove.isSuccess || (!awaited && !prove.isPending)) return <GoHome />;
  return (
    <Screen leave="back" title={t('account.code.title')} offlineMessage={false}>
      {awaited ? <CodeForm awaited={awaited} prove={prove} /> : <Spinner />}
    </Screen>
  );
};
