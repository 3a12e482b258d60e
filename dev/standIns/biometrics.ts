import type { Biometrics, OwnerCheck } from '@/lib/device/biometrics';
import { createStore } from '@/lib/store';
import { listen, postToPanel } from '../bus';
import { BrowserPrivacyOverlay } from './BrowserPrivacyOverlay';

const KEY = 'standIn.ownerCheck';
const enrolled = () => (localStorage.getItem(KEY) ?? 'biometrics') as OwnerCheck;
let skipped = 0;

export const openPrompt = createStore<{
  reason: string;
  cancel: string;
  check: OwnerCheck;
  answer(isOwner: boolean): void;
} | null>(null);

export const biometrics: Biometrics = {
  enrolled: async () => enrolled(),
  confirmOwner: (words) =>
    new Promise((resolve) => {
      if (enrolled() === 'none') return resolve(false);
      const answer = (isOwner: boolean) => {
        openPrompt.set(null);
        resolve(isOwner);
      };
      openPrompt.set({ ...words, check: enrolled(), answer });
    }),
  hideInAppSwitcher: async () => {},
  uptime: () => performance.now() + skipped,
  PrivacyOverlay: BrowserPrivacyOverlay,
};

/** In a browser, AppState follows the page's visibility. */
function leaveAndReturn(milliseconds: number) {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  skipped += milliseconds;
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}

if (process.env.EXPO_OS === 'web') {
  const tellPanel = () => postToPanel('/bus/ownerCheck', { check: enrolled() }).catch(() => {});
  if (enrolled() !== 'biometrics') void tellPanel();
  listen<{ check: OwnerCheck }>('setOwnerCheck', ({ check }) => {
    localStorage.setItem(KEY, check);
    leaveAndReturn(0);
    void tellPanel();
  });
  listen<{ minutes: string }>('leaveApp', ({ minutes }) =>
    leaveAndReturn(Number(minutes) * 60_000),
  );
}
