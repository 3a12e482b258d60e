import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/contexts/RuntimeContext';
import { boxSyncQuery } from '@/lib/box/box';

export function useBoxSync() {
  useQuery(boxSyncQuery(useRuntime().box));
}
