import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useRuntime, useSetting } from '@/contexts/RuntimeContext';
import { confirmOwner } from '@/lib/lock/confirmOwner';
import { createLock } from '@/lib/lock/lock';

/**
 * Makes the lock and tells it when the app leaves and returns. It lives with the screens, since
 * Android can keep the runtime alive from one launch to the next.
 */
export function useLock() {
  const { device, settings, account, prompts } = useRuntime();
  const { biometrics } = device;
  const isEnabled = useSetting('lockEnabled');
  const [lock] = useState(() =>
    createLock({
      isEnabled: () => settings.get().lockEnabled,
      confirmOwner: () => confirmOwner(biometrics, 'unlock'),
      uptime: biometrics.uptime,
      async signOut() {
        prompts.question.get()?.answer(false);
        await account.signOut();
        prompts.toast.set(null);
      },
    }),
  );

  useEffect(() => {
    lock.follow(AppState.currentState);
    const changes = AppState.addEventListener('change', lock.follow);
    return () => changes.remove();
  }, [lock]);

  useEffect(() => {
    if (!isEnabled) return;
    void biometrics.hideInAppSwitcher(true);
    // Android refuses once the window is gone, and there is then nothing left to undo.
    return () => void biometrics.hideInAppSwitcher(false).catch(() => {});
  }, [isEnabled, biometrics]);

  return lock;
}
