import type { LineFields, ScheduleLine } from '@asara/contract/schemas/schedule';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useRuntime } from '@/contexts/RuntimeContext';
import { getLineChanges } from '@/lib/schedule/lineDraft';
import { cacheLine } from '@/lib/schedule/scheduleQueries';
import { useDuplicateConfirmation } from '../minyan/useDuplicateConfirmation';

/** Creates a line, or updates `existing`. Resolves to null if the user declines a duplicate. */
export function useSaveLine(communityId: string, today: string, existing?: ScheduleLine) {
  const { api, queries } = useRuntime();
  const saveWithConfirmation = useDuplicateConfirmation(today);
  const [newId] = useState(randomUUID);

  async function saveLine(fields: LineFields, refuseDuplicate: boolean) {
    const storedLine =
      existing ??
      cacheLine(
        queries,
        await api.post<ScheduleLine>('/schedule-lines', {
          ...fields,
          id: newId,
          communityId,
          refuseDuplicate,
        }),
      );
    // A retried POST returns the line of the first attempt, so later edits need a PATCH.
    const changes = getLineChanges(storedLine, fields);
    if (!changes) return storedLine;
    return cacheLine(
      queries,
      await api.patch<ScheduleLine>(`/schedule-lines/${storedLine.id}`, {
        ...changes,
        refuseDuplicate,
      }),
    );
  }

  return useMutation({
    mutationFn: (fields: LineFields) =>
      saveWithConfirmation(fields.name, (refuseDuplicate) => saveLine(fields, refuseDuplicate)),
  });
}
