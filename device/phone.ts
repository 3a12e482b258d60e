import { Appearance } from 'react-native';
import type { PhoneParts } from '@/lib/device/device';
import type { Runtime } from '@/lib/runtime';
import { registerBackgroundAnswers } from './backgroundAnswers';
import { biometrics } from './biometrics';
import { files } from './files';
import { notifier } from './notifier';
import { PhoneDatePicker } from './PhoneDatePicker';
import { PhoneWebView } from './PhoneWebView';
import { secureStore } from './secureStore';
import { registerWidget } from './widget/registerWidget';
import { widget } from './widget/widget';

export const phone: PhoneParts = {
  secureStore,
  biometrics,
  notifier,
  files,
  widget,
  WebView: PhoneWebView,
  DatePicker: PhoneDatePicker,
  setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};

/** Android starts this work without drawing the app, so the entry point registers it. */
export function registerBackgroundWork(runtime: Runtime) {
  registerBackgroundAnswers(runtime);
  registerWidget(runtime);
}
