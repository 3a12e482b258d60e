import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { RowGroup } from '@/components/ui/RowGroup';
import { useActiveMembership, useMemberships } from '@/contexts/CommunityContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useFormat } from '@/hooks/useFormat';
import { latestYear } from '@/lib/giving/donorRecord';
import { donationsQuery } from '@/lib/giving/givingQueries';
import { CommunityGiving } from './CommunityGiving';
import { GiftRow } from './GiftRow';

export const GivingScreen = () => {
  const { t } = useTranslation();
  const { euros } = useFormat();
  const { data, error, refetch } = useQuery(donationsQuery(useRuntime().api));
  const active = useActiveMembership().community;
  const others = useMemberships()
    .map(({ community }) => community)
    .filter(({ id }) => id !== active.id);
  const communities = [active, ...others];

  const latest = data && latestYear(data);
  // A gift to a community that the user has left may still hold their coins.
  const stranded = data?.filter(
    (gift) => gift.status === 'pending' && !communities.some(({ id }) => id === gift.communityId),
  );

  return (
    <Screen
      refreshable
      title={t('giving.title')}
      subtitle={
        latest
          ? t('giving.summary', {
              amount: euros(latest.totalCents),
              year: latest.year,
              count: latest.communityCount,
            })
          : t('giving.about')
      }
      titleAction={
        <Button
          compact
          variant="soft"
          icon="heart-outline"
          label={t('giving.give.title.plain')}
          onPress={() => router.push('/give?isPlain=1')}
        />
      }
      list={{
        data: data && communities,
        initialNumToRender: 1,
        renderItem: ({ item }) => <CommunityGiving community={item} />,
      }}
    >
      <Loaded query={{ data: stranded, error, refetch }}>
        {(gifts) =>
          gifts.length > 0 && (
            <RowGroup title={t('giving.formerCommunity')}>
              {gifts.map((gift) => (
                <GiftRow key={gift.id} gift={gift} />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Screen>
  );
};
