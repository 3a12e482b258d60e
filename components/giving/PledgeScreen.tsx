import { payableCents } from '@asara/contract/rules/giving';
import type { Pledge } from '@asara/contract/schemas/giving';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCommunityName } from '@/hooks/giving/useCommunityName';
import { usePledge } from '@/hooks/giving/usePledge';
import { useFormat } from '@/hooks/useFormat';
import { giftsToShow } from '@/lib/giving/donorRecord';
import { donationsQuery } from '@/lib/giving/givingQueries';
import { GiftRow } from './GiftRow';
import { MoneyHero } from './MoneyHero';
import { MoneyRow } from './MoneyRow';
import { PLEDGE_COLOURS } from './PledgeRow';
import { RecordGroup } from './RecordGroup';

const SHARES = ['paidCents', 'pendingCents', 'leftCents'] as const;

const PledgeDetail = ({ pledge }: { pledge: Pledge }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const community = useCommunityName(pledge.communityId);
  const { data: gifts = [] } = useQuery(donationsQuery(useRuntime().api));
  const { status, pledgedOn, dueDate } = pledge;
  const shares = { ...pledge, leftCents: payableCents(pledge) };

  return (
    <>
      <MoneyHero
        icon="ribbon-outline"
        colour="brass"
        title={pledge.occasion || t('giving.pledge.title')}
        cents={pledge.amountCents}
        caption={t('giving.pledge.to', { community, date: format.date(pledgedOn, 'dayMonthYear') })}
      />
      <RowGroup>
        <Row
          title={t('giving.pledge.status')}
          trailing={
            <Badge label={t(`giving.pledges.status.${status}`)} colour={PLEDGE_COLOURS[status]} />
          }
        />
        {!!dueDate && (
          <Row title={t('giving.pledge.due')} value={format.date(dueDate, 'dayMonthYear')} />
        )}
        {SHARES.filter((share) => shares[share] > 0).map((share) => (
          <MoneyRow key={share} title={t(`giving.pledge.${share}`)} cents={shares[share]} />
        ))}
      </RowGroup>
      <RecordGroup
        title={t('giving.pledge.payments')}
        empty={t('giving.pledge.noPayments')}
        items={giftsToShow(gifts.filter((gift) => gift.pledgeId === pledge.id))}
      >
        {(gift) => <GiftRow gift={gift} />}
      </RecordGroup>
    </>
  );
};

export const PledgeScreen = () => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePledge(id);
  const canPay = query.data && payableCents(query.data) > 0;
  return (
    <Screen
      leave="back"
      refreshable
      sky="other"
      footer={
        canPay && (
          <Button
            label={t('giving.pledge.pay')}
            onPress={() => router.push(`/give?pledgeId=${id}`)}
          />
        )
      }
    >
      <Loaded query={query}>{(pledge) => <PledgeDetail pledge={pledge} />}</Loaded>
    </Screen>
  );
};
