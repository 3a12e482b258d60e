import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks a text when it changes. Android and browsers do that for `aria-live`; iOS does not. */
export function useAnnouncement(text: string | undefined, isOnScreen = true) {
  const spoken = useRef(text);
  useEffect(() => {
    if (text && text !== spoken.current && isOnScreen && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(text);
    spoken.current = text;
  }, [text, isOnScreen]);
}
