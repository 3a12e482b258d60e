import { useIsFetching, type Query } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '@/components/ui/Card';
import { Spinner } from '@/components/ui/Spinner';
import { radius, size, space } from '@/constants/theme';
import { useConnection } from '@/hooks/useConnection';
import { useDelayedFlag } from '@/hooks/useDelayedFlag';
import { isBackgroundRefetch } from '@/lib/backgroundRefetch';

/** Memory-only queries are excluded because they poll, sync or have their own loading state. */
const isRefreshingCachedData = (query: Query) =>
  query.state.data !== undefined && !query.meta?.memoryOnly && !isBackgroundRefetch(query);

/** Shown over cached data during a slow refresh, until the timeout raises the offline banner. */
export const SlowCallSpinner = () => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isRefreshing = useIsFetching({ predicate: isRefreshingCachedData }) > 0;
  const isSlow = useDelayedFlag(useConnection() === 'online' && isRefreshing);
  return (
    isSlow && (
      <Card style={[styles.disc, { bottom: insets.bottom + size.tabBar + space.gutter }]}>
        <Spinner label={t('common.updating')} />
      </Card>
    )
  );
};

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    alignSelf: 'center',
    padding: space.sm,
    borderRadius: radius.round,
    pointerEvents: 'none',
    boxShadow: '0 2px 12px #0A132440',
  },
});
