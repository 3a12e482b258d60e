import type { Service, ServiceDetail } from '@asara/contract/schemas/minyan';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useRuntime } from '@/contexts/RuntimeContext';
import { getChangedFields, type ServiceDraft } from '@/lib/minyan/serviceDraft';
import { storeServiceDetail } from '@/lib/minyan/serviceQueries';
import { useDuplicateConfirmation } from './useDuplicateConfirmation';

/** Creates a service, or updates `existing`. Resolves to null if the user declines a duplicate. */
export function useSaveService(communityId: string, today: string, existing?: Service) {
  const { api, queries } = useRuntime();
  const saveWithConfirmation = useDuplicateConfirmation(today);
  const [newId] = useState(randomUUID);

  async function saveService(draft: ServiceDraft, refuseDuplicate: boolean): Promise<Service> {
    const stored =
      existing ??
      storeServiceDetail(
        queries,
        await api.post<ServiceDetail>('/services', {
          ...draft,
          id: newId,
          communityId,
          refuseDuplicate,
        }),
      );
    // A retried POST returns the service of the first attempt, so later edits need a PATCH.
    const changes = getChangedFields(stored, draft);
    if (!changes) return stored;
    return storeServiceDetail(
      queries,
      await api.patch<ServiceDetail>(`/services/${stored.id}`, { ...changes, refuseDuplicate }),
    );
  }

  return useMutation({
    mutationFn: (draft: ServiceDraft) =>
      saveWithConfirmation(draft.name, (refuseDuplicate) => saveService(draft, refuseDuplicate)),
  });
}
