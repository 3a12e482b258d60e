import { CALL_OUT_WORDS_LIMIT } from '@asara/contract/rules/callOuts';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Problem';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCallOut } from '@/hooks/minyan/useCallOut';
import { getErrorMessage } from '@/lib/i18n';
import { callOutPreviewQuery } from '@/lib/minyan/officialQueries';
import { MessagePreview } from './MessagePreview';
import type { ServiceProps } from './serviceProps';

interface CallOutFormProps extends ServiceProps {
  /** Given when a call-out has become impossible since the sheet opened. */
  whyNot?: string;
  onClose(): void;
}

export const CallOutForm = ({ service, community, whyNot, onClose }: CallOutFormProps) => {
  const { t } = useTranslation();
  const [words, setWords] = useState('');
  const { message, share, send } = useCallOut(service, community, words, onClose);
  const preview = useQuery(callOutPreviewQuery(useRuntime().api, service.id));

  const count = preview.data?.recipientsCount;
  const audience = count
    ? t('admin.callOut.audience', { count })
    : t('admin.callOut.audienceUnknown');
  const sendLabel = count ? t('admin.callOut.sendTo', { count }) : t('admin.callOut.action');
  const obstacle = whyNot ?? (count === 0 ? t('admin.callOut.nobody') : undefined);
  const error = send.error ?? preview.error;
  return (
    <>
      <Text colour="quiet">
        {count === 0 ? t('admin.callOut.nobodyHint') : `${audience} ${t('admin.callOut.pause')}`}
      </Text>
      <MessagePreview {...message} />
      <TextField
        label={t('admin.callOut.words')}
        placeholder={t('admin.callOut.wordsHint')}
        value={words}
        onChangeText={setWords}
        maxLength={CALL_OUT_WORDS_LIMIT}
        enterKeyHint="done"
      />
      <Problem message={error ? getErrorMessage(error) : undefined} />
      <Button
        icon="megaphone-outline"
        label={obstacle ?? sendLabel}
        disabled={!!obstacle}
        busy={send.isPending}
        onPress={send.mutate}
      />
      <View style={styles.others}>
        <Button
          compact
          variant="plain"
          icon="share-outline"
          label={t('admin.callOut.share')}
          onPress={share}
          style={styles.other}
        />
        <Button
          compact
          variant="plain"
          label={t('common.notNow')}
          onPress={onClose}
          style={styles.other}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  others: { flexDirection: 'row', flexWrap: 'wrap' },
  other: { flexGrow: 1 },
});
