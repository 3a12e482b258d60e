import type { Membership } from '@asara/contract/schemas/communities';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import { membershipsQuery } from '@/lib/communities/memberships';
import { getErrorMessage } from '@/lib/i18n';

/** The switch moves at once, and moves back with the reason if the server cannot be told. */
export function useNotifySwitch({ community, notify }: Membership) {
  const { api, queries, prompts } = useRuntime();
  const { t } = useTranslation();
  const { queryKey } = membershipsQuery(api);
  const { mutate, isPending, variables } = useMutation({
    scope: { id: `notify ${community.id}` },
    mutationFn: (isOn: boolean) => api.patch(`/me/memberships/${community.id}`, { notify: isOn }),
    onSuccess(_reply, isOn) {
      queries.setQueryData(queryKey, (memberships) =>
        memberships?.map((one) =>
          one.community.id === community.id ? { ...one, notify: isOn } : one,
        ),
      );
      void queries.invalidateQueries({ queryKey });
    },
    onError: (error) =>
      prompts.showToast({
        tone: 'problem',
        message: t('notices.notSaved', { reason: getErrorMessage(error) }),
      }),
  });
  return { isOn: isPending ? variables : notify, onChange: (isOn: boolean) => mutate(isOn) };
}
