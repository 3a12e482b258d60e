import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useIsLocked } from './lock/useIsLocked';

/** Speaks a text when it changes. Android and browsers do that for `aria-live`; iOS does not. */
export function useAnnouncement(text: string | undefined, isOnScreen = true) {
  const maySpeak = !useIsLocked() && isOnScreen;
  const spoken = useRef(text);
  useEffect(() => {
    if (text && text !== spoken.current && maySpeak && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(text);
    spoken.current = text;
  }, [text, maySpeak]);
}
