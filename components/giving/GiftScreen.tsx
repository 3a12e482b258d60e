import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { goBack } from '@/components/screen/TopBar';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { useGift } from '@/hooks/giving/useGift';
import { GiftStatus } from './GiftStatus';
import { TransferDetails } from './TransferDetails';

/** Where Give leads, and where a gift can be looked up later: "Receipt pending" once it is paid. */
export const GiftScreen = () => {
  const { t } = useTranslation();
  const { id, isNew } = useLocalSearchParams<{ id: string; isNew?: string }>();
  const { gift, transfer, withdrawal } = useGift(id);
  const isPending = gift.data?.status === 'pending';

  return (
    <Screen
      leave={isNew ? 'close' : 'back'}
      refreshable
      sky={gift.data?.status === 'paid' ? 'mincha' : 'other'}
      footer={isNew ? <Button label={t('common.done')} onPress={goBack} /> : undefined}
    >
      <Loaded query={gift}>{(loaded) => <GiftStatus gift={loaded} />}</Loaded>
      {isPending && gift.data?.means === 'transfer' && (
        <TransferDetails query={transfer} amountCents={gift.data.amountCents} />
      )}
      {isPending && <Button variant="plain" {...withdrawal} />}
    </Screen>
  );
};
