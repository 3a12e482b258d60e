import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { useRuntime } from '@/contexts/RuntimeContext';
import { unsentWarning } from '@/lib/account/unsentWarning';

export const SignOutRow = () => {
  const { t } = useTranslation();
  const { account, outbox, prompts } = useRuntime();

  async function signOut() {
    const unsent = await unsentWarning(outbox);
    const isSure = await prompts.ask({
      title: t('settings.signOut.title'),
      message: unsent ? `${unsent} ${t('settings.signOut.unsent')}` : t('settings.signOut.message'),
      yes: t('settings.signOut.action'),
      no: t('common.notNow'),
      destructive: unsent !== null,
    });
    if (isSure) await account.signOut();
  }
  return <Row icon="log-out-outline" title={t('settings.signOut.action')} onPress={signOut} />;
};
