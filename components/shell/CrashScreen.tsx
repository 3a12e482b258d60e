import { router, type ErrorBoundaryProps } from 'expo-router';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { i18n } from '@/lib/i18n';
import { Providers } from './Providers';

/** Takes the place of the whole app, so it brings its own providers. */
export const CrashScreen = ({ retry }: ErrorBoundaryProps) => (
  <Providers>
    <Screen sky="other" offlineMessage={false}>
      <EmptyState
        icon="construct-outline"
        title={i18n.t('common.crash.title')}
        message={i18n.t('common.crash.message')}
        action={{
          label: i18n.t('common.goHome'),
          onPress: () => {
            router.replace('/');
            void retry();
          },
        }}
      />
    </Screen>
  </Providers>
);
