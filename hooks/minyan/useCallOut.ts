import { SHARED_SERVICE_PATH } from '@asara/contract/rules/callOuts';
import { callOutMessage } from '@asara/contract/rules/serviceText';
import type { CallOut } from '@asara/contract/schemas/callOuts';
import type { Community } from '@asara/contract/schemas/communities';
import type { Service } from '@asara/contract/schemas/minyan';
import { useMutation, useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { useRuntime } from '@/contexts/RuntimeContext';
import { haptics } from '@/lib/haptics';
import { callOutReportsQuery } from '@/lib/minyan/officialQueries';
import { listKey } from '@/lib/minyan/serviceQueries';
import { useCommunityTime } from '../communities/useCommunityTime';
import { useFormat } from '../useFormat';

/** A call-out as members would read it, and the two ways to get it to them. */
export function useCallOut(
  service: Service,
  community: Community,
  words = '',
  onSent?: () => void,
) {
  const { api, queries, prompts, device } = useRuntime();
  const { t } = useTranslation();
  const { language } = useFormat();
  const { today } = useCommunityTime(community);
  const message = callOutMessage(
    { service, communityName: community.name, today, words },
    language,
  );

  function share() {
    const link = new URL(`${SHARED_SERVICE_PATH}/${service.id}`, device.apiUrl).href;
    const text = [message.title, message.body, link].join('\n');
    Share.share({ message: text }).catch(async () => {
      await setStringAsync(text);
      prompts.showToast({ message: t('admin.callOut.copied') });
    });
  }

  const send = useMutation({
    mutationFn: () => api.post<CallOut>(`/services/${service.id}/callout`, { words }),
    onSuccess({ recipientsCount }) {
      onSent?.();
      haptics.succeed();
      prompts.showToast({
        tone: 'done',
        message: t('admin.callOut.sent', { count: recipientsCount }),
        action: { label: t('admin.callOut.share'), onPress: share },
      });
    },
    onSettled: () => void queries.invalidateQueries({ queryKey: listKey(community.id) }),
  });
  return { message, share, send };
}

export function useCallOutReport({ id, communityId }: Service) {
  const { api } = useRuntime();
  const { data } = useQuery(callOutReportsQuery(api, communityId));
  return data?.find(({ serviceId }) => serviceId === id);
}
