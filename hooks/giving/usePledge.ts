import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useRuntime } from '@/contexts/RuntimeContext';
import { localError } from '@/lib/api/apiError';
import { pledgesQuery } from '@/lib/giving/givingQueries';

/** A notice can name a pledge that is newer than the list, so the list is read again first. */
export function usePledge(id: string) {
  const { data, error, refetch } = useQuery(pledgesQuery(useRuntime().api));
  const [lookedUp, setLookedUp] = useState<string>();
  useEffect(() => void refetch().then(() => setLookedUp(id)), [id, refetch]);
  return {
    data: data?.find((pledge) => pledge.id === id),
    error: lookedUp === id ? (error ?? localError('not_found')) : null,
    refetch,
  };
}
