import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeTile } from '@/components/home/HomeTile';
import { useBox, usePhoneDate } from '@/hooks/box/useBox';
import { useFormat } from '@/hooks/useFormat';

export const BoxTile = () => {
  const { t } = useTranslation();
  const { euros } = useFormat();
  // Deferred so that the Box screen renders a new coin first.
  const { on, isKnown, totalCents } = useDeferredValue(useBox());
  const { streak, week } = on(usePhoneDate());
  const isCoinDue = week.some(({ mark }) => mark === 'open');
  const lines = [
    (streak > 0 || !isCoinDue) && t('box.streak', { count: streak }),
    isCoinDue && t('box.coinDue'),
  ];
  return (
    <HomeTile
      icon="archive-outline"
      label={t('box.title')}
      figure={isKnown || totalCents > 0 ? euros(totalCents) : '–'}
      caption={lines.filter(Boolean).join('\n')}
      onPress={() => router.navigate('/box')}
    />
  );
};
