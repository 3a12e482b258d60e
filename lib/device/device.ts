import type { Settings } from '../settings';
import type { Biometrics } from './biometrics';
import type { DatePicker } from './datePicker';
import type { Files } from './files';
import type { Notifier } from './notifier';
import type { PaymentSheet } from './paymentSheet';
import type { PushService } from './pushService';
import type { SecureStore } from './secureStore';
import type { WebView } from './webView';
import type { Widget } from './widget';

/** The parts that only a phone has. */
export interface PhoneParts {
  secureStore: SecureStore;
  biometrics: Biometrics;
  notifier: Notifier;
  files: Files;
  widget: Widget;
  WebView: WebView;
  DatePicker: DatePicker;
  /** Sets the colour scheme of native dialogs, menus and scroll bars. */
  setNativeTheme(theme: Settings['theme']): void;
}

/** All that the entry point hands to the app. */
export interface Device extends PhoneParts {
  apiUrl: string;
  push?: PushService;
  paymentSheet?: PaymentSheet;
}
