import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';

/** Asks before a screen with unsaved input is left. Call what it gives once the input is saved. */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const { t } = useTranslation();
  const { prompts } = useRuntime();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isSaved.current || (await prompts.ask(t('common.discard', { returnObjects: true }))))
      navigation.dispatch(data.action);
  });
  return () => void (isSaved.current = true);
}
