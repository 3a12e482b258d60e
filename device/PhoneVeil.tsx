import { StyleSheet, View } from 'react-native';
import type { VeilProps } from '@/lib/device/biometrics';

export const PhoneVeil = ({ isDown, children }: VeilProps) => (
  <View aria-hidden={isDown} collapsable={false} style={[styles.whole, isDown && styles.hidden]}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  whole: { flex: 1 },
  // `display: 'none'` would destroy the native views on iOS, and a web view's form with them.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
