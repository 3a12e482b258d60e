import { MINUTE } from '@asara/contract/rules/time';
import { useRuntime, useStore } from '@/contexts/RuntimeContext';
import { phoneDate } from '@/lib/box/phoneDate';
import { useClock } from '../useNow';

/** The ledger, with the coins that are not sent yet. */
export const useBox = () => useStore(useRuntime().box.ledger);

/** Today by this phone's own clock and zone. It turns over at midnight. */
export const usePhoneDate = () => phoneDate(useClock(Date, MINUTE));
