import { MAX_GUESTS } from '@asara/contract/rules/minyan';
import type { AnswerOnBehalf, Service, ServiceDetail } from '@asara/contract/schemas/minyan';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { Api } from '@/lib/api/api';
import { haptics } from '@/lib/haptics';
import { getErrorMessage } from '@/lib/i18n';
import { serviceDetailQuery, storeServiceDetail } from '@/lib/minyan/serviceQueries';
import { useChangeAudience } from './useChangeAudience';
import { useServiceLabels } from './useServiceLabels';

/** An official's one-tap change to a service. Changes go in order, and a failure is told. */
function useServiceChange<Input>(
  serviceId: string,
  send: (api: Api, input: Input) => Promise<ServiceDetail>,
) {
  const { api, queries, prompts } = useRuntime();
  const { t } = useTranslation();
  return useMutation({
    scope: { id: serviceId },
    mutationFn: (input: Input) => send(api, input),
    onMutate: haptics.tap,
    onSuccess: (service) => storeServiceDetail(queries, service),
    onError: (error) =>
      prompts.showToast({
        tone: 'problem',
        message: t('admin.notSaved', { reason: getErrorMessage(error) }),
      }),
  });
}

export function useGuests({ id, guestCount }: Service) {
  const change = useServiceChange(id, (api, count: number) =>
    api.put(`/services/${id}/guests`, { count }),
  );
  // Quick taps come before the next draw, so each builds on the number last asked for.
  const asked = useRef<number>(undefined);
  const addGuests = (step: number) => {
    asked.current = Math.min(MAX_GUESTS, Math.max(0, (asked.current ?? guestCount) + step));
    change.mutate(asked.current, { onSettled: () => (asked.current = undefined) });
  };
  return { count: change.isPending ? change.variables : guestCount, addGuests };
}

export const useAnswerOnBehalf = (serviceId: string, personId: string) =>
  useServiceChange(serviceId, (api, answer: AnswerOnBehalf) =>
    api.put(`/services/${serviceId}/attendance/${personId}`, answer),
  );

export function useCancelService(service: Service, today: string) {
  const { api, queries, prompts } = useRuntime();
  const { t } = useTranslation();
  const words = useServiceLabels();
  const describeAudience = useChangeAudience();
  const cancellation = useServiceChange<void>(service.id, () =>
    api.post(`/services/${service.id}/cancel`),
  );

  async function confirmAndCancel({ attendees }: ServiceDetail) {
    const audienceText = describeAudience(attendees) || t('admin.cancel.nobodyTold');
    const isConfirmed = await prompts.ask({
      title: t('admin.cancel.title', { service: words.nameAndStart(service, today) }),
      message: `${audienceText} ${t('admin.cancel.irreversible')}`,
      yes: t('admin.cancel.yes'),
      no: t('admin.cancel.no'),
      destructive: true,
    });
    // `useServiceChange` reports the error.
    if (isConfirmed && (await cancellation.mutateAsync().catch(() => null)))
      prompts.showToast({ tone: 'done', message: t('admin.cancel.done') });
  }

  const detailRequest = useMutation({
    mutationFn: () => queries.fetchQuery(serviceDetailQuery(api, service.id)),
    onError: (error) => prompts.showToast({ tone: 'problem', message: getErrorMessage(error) }),
  });
  return {
    isPending: detailRequest.isPending || cancellation.isPending,
    cancelService: () => detailRequest.mutate(undefined, { onSuccess: confirmAndCancel }),
  };
}
