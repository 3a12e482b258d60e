import { StyleSheet, View } from 'react-native';
import type { PrivacyOverlayProps } from '@/lib/device/biometrics';

export const PhonePrivacyOverlay = ({ isActive, children }: PrivacyOverlayProps) => (
  <View
    aria-hidden={isActive}
    collapsable={false}
    style={[styles.whole, isActive && styles.hidden]}
  >
    {children}
  </View>
);

const styles = StyleSheet.create({
  whole: { flex: 1 },
  // `display: 'none'` would destroy the native views on iOS, and a web view's form with them.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
