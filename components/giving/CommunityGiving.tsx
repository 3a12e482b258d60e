import type { Community } from '@asara/contract/schemas/communities';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useRuntime } from '@/contexts/RuntimeContext';
import { giftsToShow, openFirst } from '@/lib/giving/donorRecord';
import { donationsQuery, pledgesQuery, receiptsQuery } from '@/lib/giving/givingQueries';
import { GiftRow } from './GiftRow';
import { PledgeRow } from './PledgeRow';
import { ReceiptRow } from './ReceiptRow';
import { RecordGroup } from './RecordGroup';

interface CommunityGivingProps {
  community: Community;
}

export const CommunityGiving = ({ community }: CommunityGivingProps) => {
  const { t } = useTranslation();
  const { api } = useRuntime();

  function section<Item extends { communityId: string }>(
    name: 'pledges' | 'donations' | 'receipts',
    { data, error }: UseQueryResult<Item[]>,
  ) {
    const unloaded = error ? 'common.couldNotLoad' : 'common.loading';
    return {
      title: t(`giving.${name}.title`),
      empty: data ? t(`giving.${name}.empty`) : t(unloaded),
      items: data?.filter((item) => item.communityId === community.id) ?? [],
    };
  }
  const pledges = section('pledges', useQuery(pledgesQuery(api)));
  const gifts = section('donations', useQuery(donationsQuery(api)));
  const receipts = section('receipts', useQuery(receiptsQuery(api)));

  return (
    <View role="group" aria-label={community.name} style={styles.community}>
      <Text variant="heading" role="heading" aria-level={2}>
        {community.name}
      </Text>
      <RecordGroup
        {...pledges}
        items={openFirst(pledges.items)}
        waitingCount={pledges.items.filter(({ status }) => status === 'open').length}
      >
        {(pledge) => <PledgeRow pledge={pledge} />}
      </RecordGroup>
      <RecordGroup
        {...gifts}
        items={giftsToShow(gifts.items)}
        waitingCount={gifts.items.filter(({ status }) => status === 'pending').length}
      >
        {(gift) => <GiftRow gift={gift} />}
      </RecordGroup>
      <RecordGroup {...receipts}>{(receipt) => <ReceiptRow receipt={receipt} />}</RecordGroup>
    </View>
  );
};

const styles = StyleSheet.create({ community: { gap: space.sm, paddingVertical: space.sm } });
