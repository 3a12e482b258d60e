import type { BoxSettings } from '@asara/contract/rules/box';
import { MINUTE } from '@asara/contract/rules/time';
import { useSyncExternalStore } from 'react';
import { useRuntime, useStore } from '@/contexts/RuntimeContext';
import { phoneDate } from '@/lib/box/phoneDate';
import { useClock } from '../useNow';

/** The ledger, with the coins that are not sent yet. */
export const useBox = () => useStore(useRuntime().box.ledger);

/** Unlike `useBox`, this does not re-render when a coin is added. */
export function useBoxSetting<Key extends keyof BoxSettings>(key: Key) {
  const { ledger } = useRuntime().box;
  return useSyncExternalStore(ledger.subscribe, () => ledger.get().settings[key]);
}

/** Today by this phone's own clock and zone. It turns over at midnight. */
export const usePhoneDate = () => phoneDate(useClock(Date, MINUTE));
