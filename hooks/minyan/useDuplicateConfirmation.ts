import type { HeldService } from '@asara/contract/schemas/minyan';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import { ApiError } from '@/lib/api/apiError';
import { useServiceLabels } from './useServiceLabels';

/**
 * Returns a function that calls `save(true)` and, on `duplicate_service`, asks the user before
 * calling `save(false)`. It resolves to null if the user declines.
 */
export function useDuplicateConfirmation(today: string) {
  const { prompts } = useRuntime();
  const { t } = useTranslation();
  const words = useServiceLabels();

  return <Saved>(serviceName: string, save: (refuseDuplicate: boolean) => Promise<Saved>) =>
    save(true).catch(async (error: unknown) => {
      if (!(error instanceof ApiError) || error.code !== 'duplicate_service') throw error;
      const duplicate = { ...(error.reply.duplicate as HeldService), name: serviceName };
      const isConfirmed = await prompts.ask({
        title: t('admin.duplicate.title'),
        message: t('admin.duplicate.message', {
          service: words.nameAndStart(duplicate, today),
          place: duplicate.location,
        }),
        yes: t('admin.duplicate.yes'),
        no: t('admin.duplicate.no'),
      });
      return isConfirmed ? save(false) : null;
    });
}
