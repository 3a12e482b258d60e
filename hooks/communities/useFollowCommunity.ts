import { useEffect } from 'react';
import { useRuntime } from '@/contexts/RuntimeContext';

/** For a screen that a link or a notice can open: its community becomes the active one. */
export function useFollowCommunity(communityId: string | undefined) {
  const { settings } = useRuntime();
  useEffect(() => {
    if (communityId) void settings.change({ activeCommunityId: communityId });
  }, [communityId, settings]);
}
