import { isEmail, normalizeEmail } from '@asara/contract/rules/signIn';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useRuntime, useSetting } from '@/contexts/RuntimeContext';
import { useAccountStatus } from '@/hooks/account/useAccountStatus';
import { errorCode, localError } from '@/lib/api/apiError';
import { getErrorMessage } from '@/lib/i18n';
import type { AwaitedCode } from '@/lib/settings';

interface EmailFormProps {
  purpose: AwaitedCode['purpose'];
  defaultEmail?: string;
}

export const EmailForm = ({ purpose, defaultEmail = '' }: EmailFormProps) => {
  const { t } = useTranslation();
  const { signIn, settings } = useRuntime();
  const hasMembership = useAccountStatus() === 'member';
  const awaitedCode = useSetting('awaitedCode');
  const pendingEmail = awaitedCode?.purpose === purpose ? awaitedCode.email : undefined;
  const [input, setInput] = useState(pendingEmail ?? defaultEmail);

  const request = useMutation({
    async mutationFn() {
      const email = normalizeEmail(input);
      if (!isEmail(email)) throw localError('not_an_email');
      const isOwnEmail = settings.get().user?.emails.includes(email);
      if (purpose === 'addAddress' && isOwnEmail && hasMembership)
        throw localError('already_yours');
      await signIn.requestCode(email, purpose);
    },
    onSuccess: () => router.navigate('/code'),
  });

  const changeInput = (text: string) => {
    setInput(text);
    if (request.isError) request.reset();
  };
  return (
    <>
      <TextField
        label={t('account.emailLabel')}
        placeholder={t('account.emailExample')}
        value={input}
        onChangeText={changeInput}
        onSubmitEditing={() => request.mutate()}
        problem={request.error ? getErrorMessage(request.error) : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {errorCode(request.error) === 'unknown_email' && (
        <Text variant="small" colour="quiet">
          {t('account.askTheOffice')}
        </Text>
      )}
      <Button label={t('account.sendCode')} busy={request.isPending} onPress={request.mutate} />
      {pendingEmail !== undefined && (
        <Button
          compact
          variant="plain"
          label={t('account.haveCode')}
          onPress={() => router.navigate('/code')}
        />
      )}
    </>
  );
};
