import type { Notice } from '@asara/contract/schemas/notices';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useRuntime, useStore } from '@/contexts/RuntimeContext';
import { createStore } from '@/lib/store';
import { useIsLocked } from '../lock/useIsLocked';

/** Gives the function that opens a notice's screen, in its community, once the app is unlocked. */
export function useOpenNotice(): (notice: Notice) => void {
  const { settings } = useRuntime();
  const isLocked = useIsLocked();
  const [waiting] = useState(() => createStore<Notice | null>(null));
  const notice = useStore(waiting);

  useEffect(() => {
    if (!notice || isLocked) return;
    waiting.set(null);
    void settings.change({ activeCommunityId: notice.communityId });
    router.navigate(notice.path);
  }, [notice, isLocked, waiting, settings]);

  return waiting.set;
}
