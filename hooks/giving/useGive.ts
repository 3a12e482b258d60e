import type { NewDonation } from '@asara/contract/schemas/giving';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useId, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import { ApiError } from '@/lib/api/apiError';
import { toRequest, type GiftDraft } from '@/lib/giving/giftDraft';
import { refetchGiving } from '@/lib/giving/givingQueries';
import { sendGift } from '@/lib/giving/sendGift';
import { haptics } from '@/lib/haptics';
import { getErrorMessage } from '@/lib/i18n';

interface Submission {
  draft: GiftDraft;
  request: NewDonation;
  signal: AbortSignal;
}

export type Giving = ReturnType<typeof useGive>;

export function useGive() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const mutationKey = ['give', useId()];
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const { mutate, variables, data, error, isPending } = useMutation({
    mutationKey,
    mutationFn: ({ draft, request, signal }: Submission) =>
      sendGift(runtime, request, { communityName: draft.community.name, signal }),
    async onSettled(result) {
      const refetch = refetchGiving(runtime.queries);
      // Stay pending until the box includes the released coins.
      if (result?.gift.status === 'failed') await refetch;
    },
  });

  const hasFailed = data?.gift.status === 'failed';
  const declinedMessage = hasFailed && !data.wasDismissed ? t('giving.give.declined') : undefined;
  // The form already explains an expired sign-in, and this error would outlast the next sign-in.
  const isSignInError = error instanceof ApiError && error.status === 401;
  return {
    /** Its gift reserves the coins, so the form renders this draft instead of the current box. */
    submittedDraft: isPending || (data && !hasFailed) ? variables?.draft : undefined,
    errorMessage: error && !isSignInError ? getErrorMessage(error) : declinedMessage,
    submitDraft(draft: GiftDraft) {
      const request = toRequest(draft);
      // A second tap can arrive before the button is rendered as busy.
      if (!request || runtime.queries.isMutating({ mutationKey })) return;
      haptics.tap();
      abortController.current = new AbortController();
      mutate(
        { draft, request, signal: abortController.current.signal },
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
