import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsLocked } from './lock/useIsLocked';

/** Replaces Android's back action with `onPress`, except in a component that the lock hides. */
export function useBackButton(onPress: () => void) {
  const isLocked = useIsLocked();
  useEffect(() => {
    if (Platform.OS !== 'android' || isLocked) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress, isLocked]);
}
