import { MINUTE } from '@asara/contract/rules/time';
import type { AppStateStatus } from 'react-native';
import { createStore } from '../store';

const LOCK_AFTER = 5 * MINUTE;

/**
 * - `sealed`: locked, with no screen mounted, as at launch.
 * - `locked`: the screens keep their state behind the lock.
 * - `covered`: the app is not in front, and whether it locks is decided when it returns.
 */
type Phase = 'sealed' | 'locked' | 'covered' | 'open';

interface LockParts {
  isEnabled(): boolean;
  confirmOwner(): Promise<boolean>;
  signOut(): Promise<void>;
  uptime(): number;
}

export type Lock = ReturnType<typeof createLock>;

export function createLock({ isEnabled, confirmOwner, signOut, uptime }: LockParts) {
  const phase = createStore<Phase>(isEnabled() ? 'sealed' : 'open');
  const isLocked = () => phase.get() === 'sealed' || phase.get() === 'locked';
  let appState: AppStateStatus = 'active';
  let leftAt: number | undefined;
  let isPromptDue = isLocked();
  let isPrompting = false;

  function open() {
    isPromptDue = false;
    leftAt = undefined;
    phase.set('open');
    if (appState === 'background') follow(appState);
  }

  async function unlock() {
    if (isPrompting) return;
    isPromptDue = false;
    isPrompting = true;
    const isOwner = await confirmOwner().finally(() => (isPrompting = false));
    if (isOwner) open();
  }

  function leave() {
    // Android's passcode screen sends the app to the background. Asking again would never end.
    if (isLocked()) isPromptDue ||= appState === 'background' && !isPrompting;
    else if (isEnabled()) {
      // Covering only on return would show the last frame first.
      phase.set('covered');
      if (appState === 'background') leftAt ??= uptime();
    }
  }

  function comeBack() {
    if (phase.get() === 'covered') {
      if (leftAt === undefined || uptime() - leftAt < LOCK_AFTER) return open();
      phase.set('locked');
      isPromptDue = true;
    }
    if (isPromptDue) void unlock();
  }

  function follow(next: AppStateStatus) {
    appState = next;
    if (next === 'background' || next === 'inactive') leave();
    else comeBack();
  }

  return {
    phase,
    follow,
    unlock,
    /** For a phone that can no longer check its owner. The screens go before the lock lifts. */
    async signOut() {
      phase.set('sealed');
      await signOut();
      open();
    },
  };
}
