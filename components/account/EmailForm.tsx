import { isEmail, normalizeEmail } from '@asara/contract/rules/signIn';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useRuntime } from '@/contexts/RuntimeContext';
import { errorCode, localError } from '@/lib/api/apiError';
import { explain } from '@/lib/i18n';
import type { AwaitedCode } from '@/lib/settings';

interface EmailFormProps {
  purpose: AwaitedCode['purpose'];
  suggestion?: string;
}

export const EmailForm = ({ purpose, suggestion = '' }: EmailFormProps) => {
  const { t } = useTranslation();
  const { signIn, settings } = useRuntime();
  const [typed, setTyped] = useState(suggestion);

  const request = useMutation({
    async mutationFn() {
      const email = normalizeEmail(typed);
      if (!isEmail(email)) throw localError('not_an_email');
      if (purpose === 'addAddress' && settings.get().user?.emails.includes(email))
        throw localError('already_yours');
      await signIn.requestCode(email, purpose);
    },
    onSuccess: () => router.navigate('/code'),
  });

  const edit = (text: string) => {
    setTyped(text);
    if (request.isError) request.reset();
  };
  return (
    <>
      <TextField
        label={t('account.emailLabel')}
        placeholder={t('account.emailExample')}
        value={typed}
        onChangeText={edit}
        onSubmitEditing={() => request.mutate()}
        problem={request.error ? explain(request.error) : undefined}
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
    </>
  );
};
