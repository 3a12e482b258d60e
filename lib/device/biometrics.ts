import type { ComponentType, PropsWithChildren } from 'react';

/** The best check of its owner that the phone has set up. */
export type OwnerCheck = 'biometrics' | 'passcode' | 'none';

export type PrivacyOverlayProps = PropsWithChildren<{ isActive: boolean }>;

/** What the lock needs from the phone. The app only ever learns yes or no. */
export interface Biometrics {
  enrolled(): Promise<OwnerCheck>;
  /** Asks for a face or a fingerprint, with the passcode as fallback. */
  confirmOwner(words: { reason: string; cancel: string }): Promise<boolean>;
  hideInAppSwitcher(isHidden: boolean): Promise<void>;
  /** Milliseconds on a clock that nobody can set, and that runs on while the phone sleeps. */
  uptime(): number;
  /** Takes its children from sight, touch and screen readers, and keeps their state. */
  PrivacyOverlay: ComponentType<PrivacyOverlayProps>;
}
