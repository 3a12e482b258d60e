import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/lib/i18n';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Draws a query's data, cached or fresh. With none, it draws the wait or the reason. */
export const Loaded = <Data,>({ query, children }: LoadedProps<Data>) => {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Skeleton />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.couldNotLoad')}
      message={getErrorMessage(query.error)}
      action={{ label: t('common.tryAgain'), onPress: query.refetch }}
    />
  );
};
