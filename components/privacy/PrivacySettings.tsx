import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Spinner } from '@/components/ui/Spinner';
import { useRuntime } from '@/contexts/RuntimeContext';
import { unsentWarning } from '@/lib/account/unsentWarning';
import { getErrorMessage } from '@/lib/i18n';

const DATA_FILE = 'asara.json';

export const PrivacySettings = () => {
  const { t } = useTranslation();
  const { api, account, device, outbox, prompts } = useRuntime();

  const download = useMutation({
    async mutationFn() {
      await outbox.flush();
      await device.files.save(DATA_FILE, JSON.stringify(await api.get('/me/data'), null, 2));
      await device.files.share(DATA_FILE, 'application/json');
    },
    onError: (error) => prompts.showToast({ tone: 'problem', message: getErrorMessage(error) }),
  });

  async function deleteLocalData() {
    const unsent = await unsentWarning(outbox);
    const loss = unsent ? `${unsent} ${t('privacy.deleteLocal.unsent')}\n\n` : '';
    const isSure = await prompts.ask({
      title: t('privacy.deleteLocal.title'),
      message: loss + t('privacy.deleteLocal.message'),
      yes: t('privacy.deleteLocal.action'),
      no: t('common.notNow'),
      destructive: true,
    });
    if (isSure) await account.deleteLocalData();
  }

  return (
    <RowGroup title={t('privacy.title')} footnote={t('privacy.lead')}>
      <Row
        icon="shield-checkmark-outline"
        title={t('privacy.statementRow')}
        onPress={() => router.push('/privacy')}
      />
      <Row
        icon="download-outline"
        title={t('privacy.download')}
        trailing={download.isPending ? <Spinner /> : undefined}
        onPress={() => download.isPending || download.mutate()}
      />
      <Row
        icon="phone-portrait-outline"
        title={t('privacy.deleteLocal.action')}
        onPress={deleteLocalData}
      />
      <Row
        icon="trash-outline"
        colour="danger"
        title={t('privacy.deleteAccount.action')}
        onPress={() => router.push('/delete-account')}
      />
    </RowGroup>
  );
};
