import type { Notice } from '@asara/contract/schemas/notices';
import type {
  NoticePermission,
  NoticeTap,
  Notifier,
  NotifierWords,
  TapHandler,
} from '@/lib/device/notifier';
import { createStore } from '@/lib/store';
import { listen } from '../bus';

const PERMISSION = 'standIn.permission';
const LAUNCH_TAP = 'standIn.launchTap';

/** What the browser's notification shade draws. */
export const shown = createStore<Notice[]>([]);
export const words = createStore<NotifierWords | null>(null);
const handlers = new Set<TapHandler>();

const permission = async () => (localStorage.getItem(PERMISSION) ?? 'granted') as NoticePermission;

export const dismiss = ({ id }: Notice) =>
  shown.set(shown.get().filter((other) => other.id !== id));

export function tapNotification(tap: NoticeTap) {
  dismiss(tap.notice);
  if (handlers.size === 0) sessionStorage.setItem(LAUNCH_TAP, JSON.stringify(tap));
  handlers.forEach((handler) => handler(tap));
}

if (process.env.EXPO_OS === 'web') {
  listen<{ permission: NoticePermission }>('noticePermission', (choice) => {
    localStorage.setItem(PERMISSION, choice.permission);
    // As a phone does on the return from its settings.
    document.dispatchEvent(new Event('visibilitychange'));
  });
  listen<Partial<NoticeTap>>('coldStartTap', ({ answer }) => {
    const [notice] = shown.get();
    if (!notice) return;
    sessionStorage.setItem(
      LAUNCH_TAP,
      JSON.stringify({ notice, answer: answer || null, opensApp: true }),
    );
    location.assign('/');
  });
}

export const notifier: Notifier = {
  prepare: async (given) => words.set(given),
  permission,
  askPermission: permission,
  openSettings: async () => localStorage.removeItem(PERMISSION),
  show: async (notice) => shown.set([notice, ...shown.get()]),
  dismissAll: async () => shown.set([]),
  onTap(handler) {
    handlers.add(handler);
    const launchTap = sessionStorage.getItem(LAUNCH_TAP);
    if (launchTap)
      void handler(JSON.parse(launchTap)).then(() => sessionStorage.removeItem(LAUNCH_TAP));
    return () => void handlers.delete(handler);
  },
};
