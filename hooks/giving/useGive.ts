import type { NewDonation } from '@asara/contract/schemas/giving';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import { toRequest, type GiftDraft } from '@/lib/giving/giftDraft';
import { give } from '@/lib/giving/give';
import { rereadGiving } from '@/lib/giving/givingQueries';
import { haptics } from '@/lib/haptics';
import { explain } from '@/lib/i18n';

const mutationKey = ['give'];

export type Giving = ReturnType<typeof useGive>;

export function useGive() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const unanswered = useRef(new Map<string, string>());

  /** A transfer is retried under its id. An unfinished card payment is cancelled, and begun anew. */
  function idFor(request: NewDonation) {
    const key = JSON.stringify(request);
    const id = (request.means === 'transfer' && unanswered.current.get(key)) || randomUUID();
    unanswered.current.set(key, id);
    return id;
  }

  const { mutate, variables, data, error, isPending } = useMutation({
    mutationKey,
    mutationFn: ({ draft, request }: { draft: GiftDraft; request: NewDonation }) =>
      give(runtime, { ...request, id: idFor(request) }, draft.community.name),
    async onSettled(outcome) {
      if (outcome) unanswered.current.clear();
      const reread = rereadGiving(runtime.queries);
      // The form comes back only once the freed coins have.
      if (outcome?.gift.status === 'failed') await reread;
    },
  });

  const hasFailed = data?.gift.status === 'failed';
  const declined = hasFailed && !data.wasDismissed ? t('giving.give.declined') : undefined;
  return {
    /** The gift under way. It holds the coins, so the form shows it and not what the box has left. */
    sending: isPending || (data && !hasFailed) ? variables?.draft : undefined,
    problem: error ? explain(error) : declined,
    send(draft: GiftDraft) {
      const request = toRequest(draft);
      // A second tap can come before the button is drawn as busy.
      if (!request || runtime.queries.isMutating({ mutationKey })) return;
      haptics.tap();
      mutate(
        { draft, request },
        {
          onSuccess({ gift }) {
            if (gift.status === 'paid') haptics.succeed();
            if (gift.status !== 'failed') router.replace(`/gift/${gift.id}?isNew=1`);
          },
        },
      );
    },
  };
}
