import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useAccountStatus } from '@/hooks/account/useAccountStatus';
import { unsentWarning } from '@/lib/account/unsentWarning';

export const SignOutRow = () => {
  const { t } = useTranslation();
  const { account, outbox, prompts } = useRuntime();
  const hasMembership = useAccountStatus() === 'member';

  async function signOut() {
    const unsent = await unsentWarning(outbox);
    const warnings = [
      unsent && `${unsent} ${t('settings.signOut.unsent')}`,
      !hasMembership && t('settings.signOut.noCommunity'),
    ].filter(Boolean);
    const isConfirmed = await prompts.ask({
      title: t('settings.signOut.title'),
      message: warnings.join('\n\n') || t('settings.signOut.message'),
      yes: t('settings.signOut.action'),
      no: t('common.notNow'),
      destructive: warnings.length > 0,
    });
    if (isConfirmed) await account.signOut();
  }
  return <Row icon="log-out-outline" title={t('settings.signOut.action')} onPress={signOut} />;
};
