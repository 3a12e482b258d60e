import type { Donation } from '@asara/contract/schemas/giving';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { MoneyRow } from './MoneyRow';

export const MEANS_ICONS = {
  box: 'archive-outline',
  card: 'card-outline',
  transfer: 'swap-horizontal-outline',
  cheque: 'create-outline',
  cash: 'cash-outline',
} as const;

interface GiftRowProps {
  gift: Donation;
}

export const GiftRow = ({ gift }: GiftRowProps) => {
  const { t } = useTranslation();
  const format = useFormat();
  const how = gift.method === 'box' ? 'box' : gift.means;
  const failure = gift.failure === 'reversed' ? 'reversed' : 'failed';
  const badges = {
    paid: undefined,
    pending: { label: t('giving.donations.pending') },
    failed: { label: t(`giving.donations.${failure}`), colour: 'danger' } as const,
  };
  return (
    <MoneyRow
      icon={MEANS_ICONS[how]}
      title={t(`giving.means.${how}`)}
      subtitle={format.date(gift.date, 'dayMonthYear')}
      cents={gift.amountCents}
      badge={badges[gift.status]}
      isVoid={gift.status === 'failed'}
      onPress={() => router.push(`/gift/${gift.id}`)}
    />
  );
};
