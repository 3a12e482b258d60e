import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { BoxMonth } from '@/lib/box/history';
import { MonthOfCoins } from './MonthOfCoins';

interface HistoryMonthProps {
  month: BoxMonth;
}

export const HistoryMonth = ({
  month: { firstDay, coins, coinCents, gifts },
}: HistoryMonthProps) => {
  const { t } = useTranslation();
  const { euros, date, line } = useFormat();
  const unsent = coins.filter((coin) => coin.isUnsent).length;
  const byAmount = [...new Set(coins.map((coin) => coin.amountCents))].map(
    (cents) =>
      `${coins.filter((coin) => coin.amountCents === cents).length}\u00A0×\u00A0${euros(cents)}`,
  );

  return (
    <RowGroup title={date(firstDay, 'monthYear')}>
      {coins.length > 0 && (
        <Row
          title={t('box.history.coins', { count: coins.length })}
          subtitle={line(...byAmount, unsent > 0 && t('box.history.unsent', { count: unsent }))}
          trailing={<Text variant="figure">{`+${euros(coinCents)}`}</Text>}
        />
      )}
      {gifts.map((gift) => (
        <Row
          key={gift.id}
          title={t(`box.history.gift.${gift.status}`, { community: gift.communityName })}
          subtitle={line(
            date(gift.date, 'dayMonth'),
            gift.amountCents !== gift.boxCents &&
              t('box.history.giftOf', { amount: euros(gift.amountCents) }),
          )}
          trailing={
            <Text variant="figure" colour={gift.status === 'paid' ? 'blue' : 'quiet'}>
              {`−${euros(gift.boxCents)}`}
            </Text>
          }
          onPress={() => router.push(`/gift/${gift.id}`)}
        />
      ))}
      {coins.length > 0 && <MonthOfCoins firstDay={firstDay} coins={coins} />}
    </RowGroup>
  );
};
