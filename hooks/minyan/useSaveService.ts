import type { HeldService, Service, ServiceDetail } from '@asara/contract/schemas/minyan';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import { ApiError } from '@/lib/api/apiError';
import { changesTo, type ServiceDraft } from '@/lib/minyan/serviceDraft';
import { storeServiceDetail } from '@/lib/minyan/serviceQueries';
import { useServiceWords } from './useServiceWords';

/** Saves a draft, as a new service or over `existing`. Gives null if the user drops a duplicate. */
export function useSaveService(communityId: string, today: string, existing?: Service) {
  const { api, queries, prompts } = useRuntime();
  const { t } = useTranslation();
  const words = useServiceWords();
  const [newId] = useState(randomUUID);

  async function send(draft: ServiceDraft, refuseDuplicate: boolean): Promise<Service> {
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
    // After a lost reply, creating again gives the first attempt's service, whatever was typed since.
    const changes = changesTo(stored, draft);
    if (!changes) return stored;
    return storeServiceDetail(
      queries,
      await api.patch<ServiceDetail>(`/services/${stored.id}`, { ...changes, refuseDuplicate }),
    );
  }

  return useMutation({
    mutationFn: (draft: ServiceDraft) =>
      send(draft, true).catch(async (error: unknown) => {
        if (!(error instanceof ApiError) || error.code !== 'duplicate_service') throw error;
        const other = { ...(error.reply.duplicate as HeldService), name: draft.name };
        const wantsBoth = await prompts.ask({
          title: t('admin.duplicate.title'),
          message: t('admin.duplicate.message', {
            service: words.nameAndStart(other, today),
            place: other.location,
          }),
          yes: t('admin.duplicate.yes'),
          no: t('admin.duplicate.no'),
        });
        return wantsBoth ? send(draft, false) : null;
      }),
  });
}
