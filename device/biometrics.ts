import { requireNativeModule } from 'expo';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { Biometrics } from '@/lib/device/biometrics';
import { PhonePrivacyOverlay } from './PhonePrivacyOverlay';

const FULL_BLUR = 1;

export const biometrics: Biometrics = {
  async enrolled() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    return level === SecurityLevel.SECRET ? 'passcode' : 'biometrics';
  },
  async confirmOwner({ reason, cancel }) {
    return (await authenticateAsync({ promptMessage: reason, cancelLabel: cancel })).success;
  },
  hideInAppSwitcher(isHidden) {
    if (Platform.OS === 'android')
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return isHidden
      ? enableAppSwitcherProtectionAsync(FULL_BLUR)
      : disableAppSwitcherProtectionAsync();
  },
  // From modules/uptime, because performance.now() stands still while the phone sleeps.
  uptime: () => requireNativeModule<{ now(): number }>('Uptime').now(),
  PrivacyOverlay: PhonePrivacyOverlay,
};
