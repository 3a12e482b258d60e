import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';
import { addresses } from './addresses';
import { BiometricPrompt } from './standIns/BiometricPrompt';
import { NotificationShade } from './standIns/NotificationShade';
import { PaymentSheetOverlay } from './standIns/PaymentSheetOverlay';

const WIDE = 760;

/** On a wide window, sets the app in a phone's frame with the dev panel beside it. */
export const DevFrame = ({ children }: PropsWithChildren) => {
  const isWide = useWindowDimensions().width >= WIDE && Platform.OS === 'web';
  const backgroundColor = useColorScheme() === 'dark' ? '#05090f' : '#dcd8cf';
  return (
    <View style={[styles.desk, { backgroundColor }]}>
      <View style={isWide ? styles.phone : styles.wholeWindow}>
        {children}
        <PaymentSheetOverlay />
        <BiometricPrompt />
        <NotificationShade />
      </View>
      {isWide && <iframe title="Dev panel" src={addresses.panel} style={panelStyle} />}
    </View>
  );
};

const panelStyle = { flex: '0 1 480px', minWidth: 0, border: 0 };
const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  wholeWindow: { flex: 1, overflow: 'hidden' },
  phone: {
    width: 390,
    height: '96%',
    maxHeight: 844,
    alignSelf: 'center',
    marginHorizontal: 16,
    borderRadius: 32,
    overflow: 'hidden',
    boxShadow: '0 0 0 1px #8884, 0 12px 40px #0003',
  },
});
