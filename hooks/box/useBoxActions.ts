import type { BoxSettings } from '@asara/contract/rules/box';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { useActiveMembership } from '@/contexts/CommunityContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { haptics } from '@/lib/haptics';
import { FALL_TIME } from './useCoinMotion';

/** The writes to the box. Each tells the user if the phone could not store it. */
export function useBoxActions() {
  const { t } = useTranslation();
  const { box, prompts } = useRuntime();
  const { inIsrael } = useActiveMembership().community;
  const isStill = useReducedMotion();

  const tellNotSaved = () => prompts.showToast({ tone: 'problem', message: t('box.notSaved') });
  const change = (changes: Partial<BoxSettings>) =>
    void box.changeSettings(changes).catch(tellNotSaved);

  function feelTheFall() {
    if (!isStill) haptics.tap();
    setTimeout(haptics.succeed, isStill ? 0 : FALL_TIME);
  }

  return {
    change,
    keepRestDays(isOn: boolean) {
      const localCustom = inIsrael ? 'israel' : 'diaspora';
      change({ restDays: isOn ? localCustom : 'off' });
    },
    dropCoin: (onAlreadyIn: () => void) =>
      void box
        .dropCoin(Date.now())
        .then((isNew) => (isNew ? feelTheFall() : onAlreadyIn()), tellNotSaved),
  };
}
