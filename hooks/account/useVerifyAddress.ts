import type { CodeProof } from '@asara/contract/schemas/accounts';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import { errorCode, localError } from '@/lib/api/apiError';
import { membershipsQuery } from '@/lib/communities/memberships';

/** Sends a code or a link's secret, to sign in or to add an address. */
export function useVerifyAddress() {
  const { signIn, prompts, queries, api, settings } = useRuntime();
  const { t } = useTranslation();

  const getCommunityIds = () =>
    queries.getQueryData(membershipsQuery(api).queryKey)?.map(({ community }) => community.id) ??
    [];

  async function activateAddedCommunity(previousIds: string[]) {
    await queries.invalidateQueries();
    const activeCommunityId = getCommunityIds().find((id) => !previousIds.includes(id));
    if (activeCommunityId) await settings.change({ activeCommunityId });
  }

  async function offerToJoin(proof: CodeProof) {
    const join = await prompts.ask({
      title: t('account.join.title'),
      message: t('account.join.message', { email: proof.email }),
      yes: t('account.join.yes'),
      no: t('common.notNow'),
    });
    if (join) await signIn.prove({ ...proof, join });
    return join;
  }

  return useMutation({
    async mutationFn(proof: CodeProof) {
      const purpose = signIn.purposeFor(proof.email);
      if (purpose === 'alreadyIn') return;
      if (purpose === 'notAskedFor') throw localError('link_not_asked_for', 400);

      // Read before the request: its live event can refetch memberships ahead of the response.
      const previousIds = getCommunityIds();
      const isProven = await signIn.prove(proof).then(
        () => true,
        (error: unknown) =>
          errorCode(error) === 'join_required' ? offerToJoin(proof) : Promise.reject(error),
      );
      if (purpose === 'signIn') {
        await queries.prefetchQuery({ ...membershipsQuery(api), staleTime: 0 });
      } else if (isProven) {
        await activateAddedCommunity(previousIds);
        prompts.showToast({ tone: 'done', message: t('account.add.done', { email: proof.email }) });
      }
    },
  });
}
