import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Problem';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRuntime, useSetting } from '@/contexts/RuntimeContext';
import { useConnection } from '@/hooks/useConnection';
import { membershipsQuery } from '@/lib/communities/memberships';
import { getErrorMessage } from '@/lib/i18n';

export const DeleteAccountScreen = () => {
  const { t } = useTranslation();
  const { api, account, prompts } = useRuntime();
  const emails = useSetting('user')?.emails;
  const isOnline = useConnection() === 'online';
  const { data: memberships = [] } = useQuery(membershipsQuery(api));
  const words = t('privacy.deleteAccount', { returnObjects: true });

  const deletion = useMutation({
    async mutationFn() {
      await api.delete('/me');
      await account.forgetDeletedUser();
    },
    onSuccess: () => prompts.showToast({ tone: 'done', message: words.done }),
  });

  async function confirm() {
    const { title, message, action } = words;
    if (
      await prompts.ask({ title, message, yes: action, no: t('common.notNow'), destructive: true })
    )
      deletion.mutate();
  }

  return (
    <Screen leave="cancel" title={words.action} offlineMessage={words.offline}>
      <RowGroup title={words.goes}>
        <Row icon="person-outline" title={words.addresses} subtitle={emails?.join(', ')} />
        <Row icon="archive-outline" title={words.box} subtitle={words.boxDetail} />
      </RowGroup>
      <RowGroup title={words.stays} footnote={words.toLeave}>
        <Row
          icon="people-outline"
          title={words.keeps}
          subtitle={memberships.map(({ community }) => community.name).join(', ')}
        />
      </RowGroup>
      <Problem message={deletion.error ? getErrorMessage(deletion.error) : undefined} />
      <Button
        variant="danger"
        label={words.action}
        disabled={!isOnline}
        busy={deletion.isPending}
        onPress={confirm}
      />
    </Screen>
  );
};
