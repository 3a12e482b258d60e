import { useMutation } from '@tanstack/react-query';
import { router, type ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRuntime } from '@/contexts/RuntimeContext';
import { Providers } from './Providers';

const CrashMessage = ({ retry }: ErrorBoundaryProps) => {
  const { t } = useTranslation();
  const { transport, queries } = useRuntime();

  const recovery = useMutation({
    mutationFn: transport.ping,
    // A cached response may have caused the error. It is evicted only if it can be fetched again.
    onSuccess: () => queries.removeQueries(),
    async onSettled() {
      router.replace('/');
      await retry();
    },
  });

  return (
    <Screen sky="other" offlineMessage={false}>
      <EmptyState
        icon="construct-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      />
      <Button label={t('common.goHome')} busy={recovery.isPending} onPress={recovery.mutate} />
    </Screen>
  );
};

/** The root error boundary. It replaces `AppShell`, so it mounts its own providers. */
export const CrashScreen = (props: ErrorBoundaryProps) => (
  <Providers>
    <CrashMessage {...props} />
  </Providers>
);
