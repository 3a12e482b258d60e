import { payableCents } from '@asara/contract/rules/giving';
import type { Pledge } from '@asara/contract/schemas/giving';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePhoneDate } from '@/hooks/box/useBox';
import { useFormat } from '@/hooks/useFormat';
import { MoneyRow } from './MoneyRow';

export const PLEDGE_COLOURS = { open: undefined, paid: 'secured', cancelled: 'quiet' } as const;

interface PledgeRowProps {
  pledge: Pledge;
}

export const PledgeRow = ({ pledge }: PledgeRowProps) => {
  const { t } = useTranslation();
  const format = useFormat();
  const thisYear = usePhoneDate().slice(0, 4);
  const { status, dueDate, amountCents, pendingCents } = pledge;
  const remainingCents = payableCents(pledge);
  const isPartlyPaid = remainingCents > 0 && remainingCents < amountCents;
  const formatDate = (date: string) =>
    format.date(date, date.startsWith(thisYear) ? 'dayMonth' : 'dayMonthYear');

  const lines = [
    status === 'open' && dueDate
      ? t('giving.pledges.due', { date: formatDate(dueDate) })
      : formatDate(pledge.pledgedOn),
    pendingCents > 0 && t('giving.pledges.pending', { amount: format.euros(pendingCents) }),
    isPartlyPaid && t('giving.pledges.left', { amount: format.euros(remainingCents) }),
  ];
  return (
    <MoneyRow
      icon="ribbon-outline"
      title={pledge.occasion || t('giving.pledge.title')}
      subtitle={lines.filter(Boolean).join('\n')}
      cents={amountCents}
      badge={{ label: t(`giving.pledges.status.${status}`), colour: PLEDGE_COLOURS[status] }}
      isVoid={status === 'cancelled'}
      onPress={() => router.push(`/pledge/${pledge.id}`)}
    />
  );
};
