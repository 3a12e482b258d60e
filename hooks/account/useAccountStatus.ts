import { useQuery } from '@tanstack/react-query';
import { useRuntime, useSetting } from '@/contexts/RuntimeContext';
import { membershipsQuery } from '@/lib/communities/memberships';

/** Decides which screens exist. */
export function useAccountStatus(): 'signedOut' | 'noCommunity' | 'member' {
  const { api } = useRuntime();
  const isSignedIn = useSetting('user') !== null;
  const { data } = useQuery({ ...membershipsQuery(api), enabled: isSignedIn });
  if (!isSignedIn) return 'signedOut';
  return data?.length === 0 ? 'noCommunity' : 'member';
}
