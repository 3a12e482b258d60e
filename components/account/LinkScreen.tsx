import { normalizeEmail } from '@asara/contract/rules/signIn';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GoHome } from '@/components/navigation/GoHome';
import { Screen } from '@/components/screen/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { useVerifyAddress } from '@/hooks/account/useVerifyAddress';
import { isPermanentError } from '@/lib/api/apiError';
import { getErrorMessage } from '@/lib/i18n';

/** Where the mail's "Open Asara" button lands. */
export const LinkScreen = () => {
  const { t } = useTranslation();
  const link = useLocalSearchParams();
  const email = normalizeEmail(String(link.email ?? ''));
  const code = String(link.code ?? '');
  const { mutate, error, isSuccess } = useVerifyAddress();
  const [hasGivenUp, setHasGivenUp] = useState(false);

  useEffect(() => mutate({ email, code }), [email, code, mutate]);

  if (isSuccess || hasGivenUp) return <GoHome />;
  return (
    <Screen sky="maariv" offlineMessage={false}>
      {error ? (
        <>
          <EmptyState
            icon="link-outline"
            title={t('account.link.failed')}
            message={getErrorMessage(error)}
          />
          {!isPermanentError(error) && (
            <Button label={t('common.tryAgain')} onPress={() => mutate({ email, code })} />
          )}
          <Button
            variant={isPermanentError(error) ? 'main' : 'plain'}
            label={t('account.link.goOn')}
            onPress={() => setHasGivenUp(true)}
          />
        </>
      ) : (
        <>
          <EmptyState icon="mail-open-outline" title={t('account.link.working')} message={email} />
          <Spinner />
        </>
      )}
    </Screen>
  );
};
