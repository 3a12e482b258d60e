import { MINUTE, SECOND } from '@asara/contract/rules/time';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '@/contexts/RuntimeContext';
import { refetchInBackground } from '@/lib/backgroundRefetch';
import { membershipsQuery } from '@/lib/communities/memberships';
import { useConnection } from './useConnection';

const RETRY_EVERY = 10 * SECOND;
const CHECK_ROLES_EVERY = MINUTE;

/** Refreshes at launch, on return to the app, and whenever the server can be reached again. */
export function useAutoRefresh() {
  const { refresh, transport, outbox, queries, api } = useRuntime();
  const connection = useConnection();

  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refresh();
    });
    const network = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) void refresh();
      else transport.reachable.set(false);
    });
    return () => {
      foreground.remove();
      network.remove();
    };
  }, [refresh, transport]);

  useEffect(() => {
    if (connection === 'expired') return;
    const timer = setInterval(
      () => {
        void outbox.flush();
        void refetchInBackground(queries, { queryKey: membershipsQuery(api).queryKey });
      },
      connection === 'online' ? CHECK_ROLES_EVERY : RETRY_EVERY,
    );
    return () => clearInterval(timer);
  }, [connection, outbox, queries, api]);

  const isSignedIn = connection !== 'expired';
  useEffect(() => {
    if (!isSignedIn) return;
    void refresh();
    let caughtUpAt = -Infinity;
    return transport.reachable.subscribe(() => {
      // When some calls fail and others work, each catching up would set off the next.
      if (!transport.reachable.get() || Math.abs(Date.now() - caughtUpAt) < RETRY_EVERY) return;
      caughtUpAt = Date.now();
      void refresh();
    });
  }, [isSignedIn, refresh, transport]);
}
