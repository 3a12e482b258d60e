import { SECOND } from '@asara/contract/rules/time';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import { donationsQuery, giftQuery, refetchGiving } from '@/lib/giving/givingQueries';
import { getCachedTransfer } from '@/lib/giving/transferCache';
import { withdrawGift } from '@/lib/giving/unfinishedGifts';
import { getErrorMessage } from '@/lib/i18n';

const POLL_INTERVAL = 3 * SECOND;

export function useGift(id: string) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { api, queries, prompts } = runtime;
  const { data: detail, error, refetch } = useQuery(giftQuery(api, id, POLL_INTERVAL));
  const listed = useQuery(donationsQuery(api)).data?.find((known) => known.id === id);
  const gift = detail ?? listed;

  const { mutate, isPending } = useMutation({
    mutationFn: () => withdrawGift(runtime, id),
    onSuccess({ status }) {
      void refetchGiving(queries);
      if (status !== 'failed') prompts.showToast({ message: t('giving.gift.tooLate') });
    },
    onError: (withdrawalError) =>
      prompts.showToast({ message: getErrorMessage(withdrawalError), tone: 'problem' }),
  });
  const means = gift?.means === 'card' ? 'card' : 'transfer';

  return {
    gift: { data: gift, error, refetch },
    transfer: { data: detail ? detail.transfer : getCachedTransfer(queries, id), error, refetch },
    withdrawal: {
      label: t(`giving.withdraw.${means}.label`),
      busy: isPending,
      async onPress() {
        const question = t(`giving.withdraw.${means}`, { returnObjects: true });
        if (await prompts.ask({ ...question, destructive: true })) mutate();
      },
    },
  };
}
