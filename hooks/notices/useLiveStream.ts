import type { Notice } from '@asara/contract/schemas/notices';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '@/contexts/RuntimeContext';
import { refetchInBackground } from '@/lib/backgroundRefetch';
import { createServiceQueryFilter, applyCounts } from '@/lib/live/liveChanges';
import { createLiveStream } from '@/lib/live/liveStream';
import { FILTERS_BY_SCOPE } from '@/lib/live/refetchScopes';
import { showNotice } from '@/lib/notices/showNotice';

/** Holds the app's one stream open while the app is in front, signed in and online. */
export function useLiveStream(openNotice: (notice: Notice) => void) {
  const runtime = useRuntime();
  useEffect(() => {
    const { api, device, transport, queries, settings } = runtime;
    let wasOpenBefore = false;

    const live = createLiveStream(
      { api, apiUrl: device.apiUrl, clock: transport.clock },
      (event) => {
        switch (event.type) {
          case 'ready':
            void refetchInBackground(
              queries,
              wasOpenBefore ? FILTERS_BY_SCOPE.all : createServiceQueryFilter(),
            );
            wasOpenBefore = true;
            return;
          case 'counts':
            return applyCounts(queries, event);
          case 'services':
            return refetchInBackground(queries, createServiceQueryFilter(event.communityId));
          case 'refetch':
            return refetchInBackground(queries, FILTERS_BY_SCOPE[event.scope]);
          case 'notice':
            return showNotice(runtime, event.notice, openNotice);
        }
      },
    );

    function follow() {
      const isInFront = AppState.currentState !== 'background';
      if (isInFront && transport.reachable.get() && !settings.get().signInExpired)
        return live.start();
      live.stop();
      // The app reads everything again by itself on its return.
      wasOpenBefore = false;
    }
    follow();
    const appState = AppState.addEventListener('change', follow);
    const stops = [transport.reachable.subscribe(follow), settings.subscribe(follow), live.stop];
    return () => {
      appState.remove();
      stops.forEach((stop) => stop());
    };
  }, [runtime, openNotice]);
}
