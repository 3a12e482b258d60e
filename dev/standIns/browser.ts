import type { PhoneParts } from '@/lib/device/device';
import { biometrics } from './biometrics';
import { BrowserDatePicker } from './BrowserDatePicker';
import { files } from './files';
import { FrameWebView } from './FrameWebView';
import { notifier } from './notifier';
import { widget } from './widget';

export const browser: PhoneParts = {
  secureStore: {
    read: async (key) => localStorage.getItem(`secure.${key}`),
    write: async (key, value) => localStorage.setItem(`secure.${key}`, value),
    remove: async (key) => localStorage.removeItem(`secure.${key}`),
  },
  biometrics,
  notifier,
  files,
  widget,
  WebView: FrameWebView,
  DatePicker: BrowserDatePicker,
  setNativeTheme: () => {},
};
