import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { useHistory } from '@/hooks/box/useHistory';
import { useFormat } from '@/hooks/useFormat';
import { HistoryMonth } from './HistoryMonth';

export const HistoryScreen = () => {
  const { t } = useTranslation();
  const { euros } = useFormat();
  const { data, error, refetch } = useHistory();
  const summary = data?.months.length
    ? t('box.history.summary', {
        setAside: euros(data.setAsideCents),
        given: euros(data.givenCents),
      })
    : undefined;

  return (
    <Screen
      leave="back"
      title={t('box.history.title')}
      subtitle={summary}
      offlineMessage={t('box.offline')}
      list={{
        data: data?.months,
        initialNumToRender: 2,
        keyExtractor: (month) => month.firstDay,
        renderItem: ({ item }) => <HistoryMonth month={item} />,
      }}
    >
      <Loaded query={{ data, error, refetch }}>
        {({ months }) =>
          months.length === 0 && (
            <EmptyState
              icon="archive-outline"
              title={t('box.history.emptyTitle')}
              message={t('box.history.emptyMessage')}
              action={{
                label: t('box.history.emptyAction'),
                onPress: () => router.dismissTo('/box'),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
};
