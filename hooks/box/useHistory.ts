import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/contexts/RuntimeContext';
import { readHistory } from '@/lib/box/history';
import { MEMORY_ONLY } from '@/lib/readCache';
import { usePendingWrites } from '../usePendingWrites';
import { useBox } from './useBox';

/** Read from SQLite, and again whenever the box changes. */
export function useHistory() {
  const { database } = useRuntime();
  const { cursor } = useBox();
  const unsent = usePendingWrites('coin');
  return useQuery({
    ...MEMORY_ONLY,
    queryKey: ['boxHistory', cursor, unsent],
    queryFn: () => readHistory(database, unsent),
    placeholderData: keepPreviousData,
  });
}
