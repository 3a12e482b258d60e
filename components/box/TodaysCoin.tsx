import type { BoxDay } from '@asara/contract/rules/streak';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useBoxActions } from '@/hooks/box/useBoxActions';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';
import type { Ledger } from '@/lib/box/ledger';
import { haptics } from '@/lib/haptics';
import { CoinDrop } from './CoinDrop';
import { RollingFigure } from './RollingFigure';

function hintFor({ hasCoin, week }: BoxDay, wasTappedAgain: boolean) {
  if (hasCoin) return wasTappedAgain ? 'already' : 'isIn';
  return week.some(({ isToday, mark }) => isToday && mark === 'rest') ? 'resting' : 'tapTheCoin';
}

interface TodaysCoinProps {
  ledger: Ledger;
  today: string;
  day: BoxDay;
}

export const TodaysCoin = ({ ledger, today, day }: TodaysCoinProps) => {
  const { t } = useTranslation();
  const { euros } = useFormat();
  const { dropCoin } = useBoxActions();
  const [tappedAgainOn, setTappedAgainOn] = useState<string>();

  const hint = hintFor(day, tappedAgainOn === today);
  const isRepeatTap = hint === 'already';
  const total = euros(ledger.totalCents);
  const spokenTotal = t('box.total', { amount: total });
  useAnnouncement(isRepeatTap ? t('box.already') : spokenTotal, useIsFocused());

  const sayAlreadyIn = () => {
    haptics.choose();
    setTappedAgainOn(today);
  };

  return (
    <View style={styles.block}>
      <CoinDrop
        amount={euros(ledger.settings.coinCents)}
        hasCoin={day.hasCoin}
        onPress={() => dropCoin(sayAlreadyIn)}
      />
      <View accessible role="status" aria-live="polite" aria-label={spokenTotal}>
        <RollingFigure figure={total} />
      </View>
      <Text
        variant={isRepeatTap ? 'label' : 'small'}
        colour={isRepeatTap ? 'brassText' : 'quiet'}
        aria-live="polite"
        centred
      >
        {t(`box.${hint}`)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({ block: { paddingBottom: space.sm } });
