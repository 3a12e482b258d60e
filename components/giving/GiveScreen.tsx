import { payableCents } from '@asara/contract/rules/giving';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Problem } from '@/components/ui/Problem';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useBox } from '@/hooks/box/useBox';
import { useGive } from '@/hooks/giving/useGive';
import type { GiftPurpose } from '@/lib/giving/giftDraft';
import { pledgesQuery } from '@/lib/giving/givingQueries';
import { GiveForm } from './GiveForm';

/** Gives the box, or pays a pledge (`?pledgeId=`), or makes a gift that is neither (`?isPlain=1`). */
export const GiveScreen = () => {
  const { t } = useTranslation();
  const { pledgeId, isPlain } = useLocalSearchParams<{ pledgeId?: string; isPlain?: string }>();
  const box = useBox();
  const { data: pledges } = useQuery(pledgesQuery(useRuntime().api));
  const giving = useGive();

  function findPurpose(): GiftPurpose | undefined {
    if (isPlain) return { kind: 'plain' };
    if (!pledgeId) return { kind: 'box', wholeCents: box.freeCents };
    const pledge = pledges?.find(({ id }) => id === pledgeId);
    return pledge && { kind: 'pledge', pledge, wholeCents: payableCents(pledge) };
  }

  const purpose = giving.sending?.purpose ?? findPurpose();
  if (purpose && (purpose.kind === 'plain' || purpose.wholeCents > 0))
    return <GiveForm purpose={purpose} giving={giving} />;

  const source = pledgeId ? 'pledge' : 'box';
  return (
    <Screen leave="close">
      <Problem message={giving.problem} />
      {(pledgeId ? pledges : box.isKnown) ? (
        <EmptyState
          icon="heart-outline"
          {...t(`giving.give.nothing.${source}`, { returnObjects: true })}
          action={{
            label: t('giving.give.title.plain'),
            onPress: () => router.replace('/give?isPlain=1'),
          }}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
};
