import { payableCents } from '@asara/contract/rules/giving';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingGifts } from '@/components/box/PendingGifts';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Problem } from '@/components/ui/Problem';
import { useActiveMembership } from '@/contexts/CommunityContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useBox } from '@/hooks/box/useBox';
import type { GiftChoices } from '@/hooks/giving/useGiftDraft';
import { useGive } from '@/hooks/giving/useGive';
import { boxSyncQuery } from '@/lib/box/box';
import type { GiftPurpose } from '@/lib/giving/giftDraft';
import { pledgesQuery } from '@/lib/giving/givingQueries';
import { GiveForm } from './GiveForm';

/** Gives the box, or pays a pledge (`?pledgeId=`), or makes a gift that is neither (`?isPlain=1`). */
export const GiveScreen = () => {
  const { t } = useTranslation();
  const { pledgeId, isPlain } = useLocalSearchParams<{ pledgeId?: string; isPlain?: string }>();
  const { api, box } = useRuntime();
  const ledger = useBox();
  const boxSync = useQuery({ ...boxSyncQuery(box), notifyOnChangeProps: ['error'] });
  const pledges = useQuery(pledgesQuery(api));
  const giving = useGive();
  const { community } = useActiveMembership();
  // Held here because the form is unmounted while a pending gift reserves the whole amount.
  const [choices, setChoices] = useState<GiftChoices>({ communityId: community.id });

  function findPurpose(): GiftPurpose | undefined {
    if (isPlain) return { kind: 'plain' };
    if (!pledgeId) return { kind: 'box', wholeCents: ledger.freeCents };
    const pledge = pledges.data?.find(({ id }) => id === pledgeId);
    return pledge && { kind: 'pledge', pledge, wholeCents: payableCents(pledge) };
  }

  const purpose = giving.submittedDraft?.purpose ?? findPurpose();
  if (purpose && (purpose.kind === 'plain' || purpose.wholeCents > 0)) {
    return (
      <GiveForm
        purpose={purpose}
        giving={giving}
        choices={choices}
        onChoose={(changes) => setChoices((previous) => ({ ...previous, ...changes }))}
      />
    );
  }

  const source = pledgeId ? 'pledge' : 'box';
  const { error, refetch } = pledgeId ? pledges : boxSync;
  const isLoaded = pledgeId ? pledges.data !== undefined : ledger.isKnown;
  return (
    <Screen leave="close">
      <Problem message={giving.errorMessage} />
      <Loaded query={{ data: isLoaded || undefined, error, refetch }}>
        {() => (
          <EmptyState
            icon="heart-outline"
            {...t(`giving.give.nothing.${source}`, { returnObjects: true })}
            action={{
              label: t('giving.give.title.plain'),
              onPress: () => router.replace('/give?isPlain=1'),
            }}
          />
        )}
      </Loaded>
      {source === 'box' && <PendingGifts gifts={ledger.pendingGifts} />}
    </Screen>
  );
};
