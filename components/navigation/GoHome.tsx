import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useAccountStatus } from '@/hooks/account/useAccountStatus';

/** Starts afresh at Home, or at Welcome, so that going back never returns to a spent code. */
export const GoHome = () => {
  const navigation = useNavigation();
  const name = useAccountStatus() === 'member' ? '(member)' : 'welcome';
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused)
      navigation.dispatch({ type: 'RESET', payload: { index: 0, routes: [{ name }] } });
  }, [isFocused, navigation, name]);
  return null;
};
