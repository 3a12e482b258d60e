import type { ScheduleLine } from '@asara/contract/schemas/schedule';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import { getErrorMessage } from '@/lib/i18n';
import { evictLine } from '@/lib/schedule/scheduleQueries';
import { useServiceLabels } from '../minyan/useServiceLabels';

/** Returns a function that asks for confirmation, deletes the line and calls `onDeleted`. */
export function useDeleteLine(onDeleted: () => void) {
  const { api, queries, prompts } = useRuntime();
  const { t } = useTranslation();
  const words = useServiceLabels();
  const deletion = useMutation({
    mutationFn: (line: ScheduleLine) => api.delete(`/schedule-lines/${line.id}`),
    onSuccess: (_response, line) => evictLine(queries, line),
    onError: (error) =>
      prompts.showToast({
        tone: 'problem',
        message: t('admin.notSaved', { reason: getErrorMessage(error) }),
      }),
  });

  return async (line: ScheduleLine) => {
    const isConfirmed = await prompts.ask({
      title: t('schedule.delete.title', { name: words.name(line) }),
      message: t('schedule.delete.message'),
      yes: t('schedule.delete.yes'),
      no: t('schedule.delete.no'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate(line, { onSuccess: onDeleted });
  };
}
