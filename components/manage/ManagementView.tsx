import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ConnectionBanner } from '@/components/screen/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useManagementArea } from '@/hooks/manage/useManagementArea';
import { useConnection } from '@/hooks/useConnection';
import { getErrorMessage } from '@/lib/i18n';

interface ManagementViewProps {
  communityId: string;
  onRetry(): void;
}

/** One opening of the management area. Once it shows, a lost connection leaves the page as it is. */
export const ManagementView = ({ communityId, onRetry }: ManagementViewProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { WebView } = useRuntime().device;
  const connection = useConnection();
  const { url, error, isFetchingFile, takeOver } = useManagementArea(communityId);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed || (!url && (error || connection !== 'online'))) {
    const isWaiting = !hasFailed && connection === 'offline';
    const reason =
      connection === 'expired' ? t('common.errors.unauthorized') : t('manage.pageFailed');
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.inset}>
        {connection === 'expired' && <ConnectionBanner />}
        {isWaiting ? (
          <EmptyState
            icon="cloud-offline-outline"
            title={t('manage.offline.title')}
            message={t('manage.offline.message')}
          />
        ) : (
          <EmptyState
            icon="alert-circle-outline"
            title={t('common.couldNotLoad')}
            message={error ? getErrorMessage(error) : reason}
            action={{ label: t('common.tryAgain'), onPress: onRetry }}
          />
        )}
      </ScrollView>
    );
  }

  const wait = hasLoaded ? isFetchingFile && t('manage.fetchingFile') : t('manage.opening');
  return (
    <>
      <View style={styles.inset}>
        <ConnectionBanner offlineMessage={t('manage.offline.banner')} />
      </View>
      <View style={styles.fill}>
        {!!url && (
          <WebView
            url={url}
            title={t('manage.title')}
            takeOver={takeOver}
            onLoad={() => setHasLoaded(true)}
            onFail={() => setHasFailed(true)}
          />
        )}
        {!!wait && (
          <View style={[styles.cover, { backgroundColor: colors.page }]}>
            <Spinner size={32} label={wait} />
            <Text colour="quiet" centred aria-hidden>
              {wait}
            </Text>
          </View>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inset: { paddingHorizontal: space.gutter },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.gutter,
  },
});
