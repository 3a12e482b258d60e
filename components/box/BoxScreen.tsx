import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useBox, usePhoneDate } from '@/hooks/box/useBox';
import { useDelayedFlag } from '@/hooks/useDelayedFlag';
import { boxSyncQuery } from '@/lib/box/box';
import { CoinAmountRow } from './CoinAmountRow';
import { GiveTheBox } from './GiveTheBox';
import { PendingGifts } from './PendingGifts';
import { RestDayOffer } from './RestDayOffer';
import { TodaysCoin } from './TodaysCoin';
import { WeekStrip } from './WeekStrip';

/** Apart from the frame, so that a coin redraws only what it changes. */
const BoxContents = () => {
  const { t } = useTranslation();
  const ledger = useBox();
  const today = usePhoneDate();
  const day = ledger.on(today);
  const isStillUnread = useDelayedFlag(!ledger.isKnown);

  return (
    <>
      <TodaysCoin ledger={ledger} today={today} day={day} />
      {isStillUnread && <Banner icon="sync-outline" message={t('box.notLoaded')} />}
      <RowGroup>
        <WeekStrip day={day} />
        <CoinAmountRow />
      </RowGroup>
      <PendingGifts gifts={ledger.pendingGifts} />
      <GiveTheBox />
      {ledger.isKnown && ledger.settings.restDays === null && <RestDayOffer />}
    </>
  );
};

export const BoxScreen = () => {
  const { t } = useTranslation();
  // Another phone may have added a coin since this tab was last in view.
  useQuery({ ...boxSyncQuery(useRuntime().box), subscribed: useIsFocused() });
  return (
    <Screen
      refreshable
      sky="other"
      title={t('box.title')}
      offlineMessage={t('box.offline')}
      titleAction={
        <Button
          compact
          variant="plain"
          icon="time-outline"
          label={t('box.history.title')}
          onPress={() => router.navigate('/box-history')}
        />
      }
    >
      <BoxContents />
    </Screen>
  );
};
