import type { Donation } from '@asara/contract/schemas/giving';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCommunityName } from '@/hooks/giving/useCommunityName';
import { useFormat } from '@/hooks/useFormat';
import { yearOf } from '@/lib/giving/donorRecord';
import { receiptsQuery } from '@/lib/giving/givingQueries';
import { MEANS_ICONS } from './GiftRow';
import { MoneyHero } from './MoneyHero';
import { ReceiptRow } from './ReceiptRow';

const MARKS = {
  paid: { icon: 'checkmark', colour: 'secured' },
  pending: { icon: 'hourglass-outline', colour: 'brass' },
  failed: { icon: 'close', colour: 'danger' },
} as const;

function standingOf({ status, failure, means }: Donation) {
  if (status === 'pending') return means === 'card' ? 'withBank' : 'awaited';
  return status === 'paid' ? 'paid' : (failure ?? 'declined');
}

interface GiftStatusProps {
  gift: Donation;
}

export const GiftStatus = ({ gift }: GiftStatusProps) => {
  const { t } = useTranslation();
  const format = useFormat();
  const community = useCommunityName(gift.communityId);
  const { data: receipts = [] } = useQuery(receiptsQuery(useRuntime().api));
  const standing = standingOf(gift);
  const receipt = receipts.find(({ id }) => id === gift.receiptId);
  const receiptState = gift.eligible ? 'pending' : 'none';
  const receiptRow = receipt ? (
    <ReceiptRow receipt={receipt} />
  ) : (
    <Row
      icon="document-text-outline"
      title={t(`giving.gift.receipt.${receiptState}.title`)}
      subtitle={t(`giving.gift.receipt.${receiptState}.message`, { year: yearOf(gift) })}
    />
  );

  return (
    <>
      <MoneyHero
        {...MARKS[gift.status]}
        title={t(`giving.gift.${standing}.title`)}
        cents={gift.amountCents}
        caption={format.line(community, format.date(gift.date, 'dayMonthYear'))}
      />
      <RowGroup>
        {standing === 'paid' && receiptRow}
        <Row
          icon={MEANS_ICONS[gift.means]}
          title={t(`giving.means.${gift.means}`)}
          subtitle={t(`giving.gift.${standing}.message`)}
        />
        {gift.boxCents > 0 && (
          <Row
            icon={MEANS_ICONS.box}
            title={t('giving.means.box')}
            subtitle={t(`giving.gift.coins.${gift.status}`, {
              amount: format.euros(gift.boxCents),
            })}
          />
        )}
      </RowGroup>
    </>
  );
};
