import { CODE_LENGTH, CODE_LIFETIME, RESEND_WAIT } from '@asara/contract/rules/signIn';
import { SECOND } from '@asara/contract/rules/time';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Problem';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { useVerifyAddress } from '@/hooks/account/useVerifyAddress';
import { useClock } from '@/hooks/useNow';
import { errorCode } from '@/lib/api/apiError';
import { getErrorMessage } from '@/lib/i18n';
import type { AwaitedCode } from '@/lib/settings';
import { CodeBoxes } from './CodeBoxes';

interface CodeFormProps {
  awaited: AwaitedCode;
  prove: ReturnType<typeof useVerifyAddress>;
}

const minutesAndSeconds = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
const wasNotChecked = (error: unknown) =>
  ['unreachable', 'unavailable'].includes(errorCode(error) ?? '');

export const CodeForm = ({ awaited: { email, purpose, sentAt }, prove }: CodeFormProps) => {
  const { t } = useTranslation();
  const { signIn, prompts } = useRuntime();
  const [digits, setDigits] = useState('');
  const age = Math.max(0, useClock(Date, SECOND) - sentAt);
  const secondsToResend = Math.ceil((RESEND_WAIT - age) / SECOND);
  const secondsToLive = Math.ceil((CODE_LIFETIME - age) / SECOND);

  const resend = useMutation({
    mutationFn: () => signIn.requestCode(email, purpose),
    onSuccess() {
      setDigits('');
      prove.reset();
      prompts.showToast({ tone: 'done', message: t('account.code.resent') });
    },
  });

  function enter(code: string) {
    if (prove.isPending) return;
    setDigits(code);
    if (code.length < CODE_LENGTH) return;
    resend.reset();
    prove.mutate(
      { email, code },
      { onError: (error) => setDigits(wasNotChecked(error) ? code : '') },
    );
  }

  const error = resend.error ?? prove.error;
  const expiry = secondsToLive > 0 ? undefined : t('account.errors.code_expired');
  return (
    <>
      <Text colour="quiet">{t('account.code.sentTo', { email })}</Text>
      <CodeBoxes digits={digits} onChange={enter} isWrong={prove.isError && digits === ''} />
      <Problem message={error ? getErrorMessage(error) : expiry} />
      {wasNotChecked(prove.error) && (
        <Button label={t('common.tryAgain')} onPress={() => enter(digits)} />
      )}
      {prove.isPending ? (
        <Spinner label={t('account.code.checking')} size={20} />
      ) : (
        !expiry && (
          <Text variant="small" colour="quiet" role="timer" centred>
            {t('account.code.validFor', { time: minutesAndSeconds(secondsToLive) })}
          </Text>
        )
      )}
      <Button
        variant="soft"
        label={
          secondsToResend > 0
            ? t('account.code.resendIn', { seconds: secondsToResend })
            : t('account.code.resend')
        }
        disabled={secondsToResend > 0}
        busy={resend.isPending}
        onPress={resend.mutate}
      />
      <Text variant="small" colour="quiet" centred>
        {t('account.code.spam')}
      </Text>
    </>
  );
};
