import { useRuntime, useSetting, useStore } from '@/contexts/RuntimeContext';

/** Whether a call to the server can be expected to work, and if not, why. */
export function useConnection(): 'online' | 'offline' | 'expired' {
  const reachable = useStore(useRuntime().transport.reachable);
  const expired = useSetting('signInExpired');
  if (expired) return 'expired';
  return reachable ? 'online' : 'offline';
}
