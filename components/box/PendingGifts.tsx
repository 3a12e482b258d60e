import type { BoxGift } from '@asara/contract/schemas/box';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useFormat } from '@/hooks/useFormat';
import { donationsQuery } from '@/lib/giving/givingQueries';

const PendingGiftRow = ({ id, boxCents, communityName }: BoxGift) => {
  const { t } = useTranslation();
  const { euros } = useFormat();
  const { data: donations } = useQuery(donationsQuery(useRuntime().api));
  const isTransfer = donations?.find((donation) => donation.id === id)?.means === 'transfer';
  return (
    <Row
      icon="hourglass-outline"
      title={t('box.onItsWay', { amount: euros(boxCents) })}
      subtitle={t(isTransfer ? 'box.awaitingTransfer' : 'box.onItsWayTo', {
        community: communityName,
      })}
      onPress={() => router.push(`/gift/${id}`)}
    />
  );
};

interface PendingGiftsProps {
  gifts: BoxGift[];
}

/** The pending gifts that reserve coins of the box. */
export const PendingGifts = ({ gifts }: PendingGiftsProps) =>
  gifts.length > 0 && (
    <RowGroup>
      {gifts.map((gift) => (
        <PendingGiftRow key={gift.id} {...gift} />
      ))}
    </RowGroup>
  );
