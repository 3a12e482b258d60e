import type { AppMeans } from '@asara/contract/rules/giving';
import { useQuery } from '@tanstack/react-query';
import { useActiveMembership, useMemberships } from '@/contexts/CommunityContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { amountChoices, type GiftDraft, type GiftPurpose } from '@/lib/giving/giftDraft';
import { acceptedMeansQuery } from '@/lib/giving/givingQueries';

export interface GiftChoices {
  communityId?: string;
  amountCents?: number | null;
  means?: AppMeans;
  keepsRest?: boolean;
}

/** The donor's choices over defaults that follow the box, the pledge and the community. */
export function useGiftDraft(purpose: GiftPurpose, choices: GiftChoices) {
  const { api, device } = useRuntime();
  const active = useActiveMembership().community;
  const communities = useMemberships().map(({ community }) => community);
  const accepted = useQuery(acceptedMeansQuery(api));

  const communityId = purpose.kind === 'pledge' ? purpose.pledge.communityId : choices.communityId;
  const community = communities.find(({ id }) => id === communityId) ?? active;
  const offeredMeans = accepted.data
    ?.find((entry) => entry.communityId === community.id)
    ?.means.filter((means) => means !== 'card' || device.paymentSheet);
  const { presets, max } = amountChoices(purpose);
  const amountCents = choices.amountCents === undefined ? presets[0] : choices.amountCents;

  const draft: GiftDraft = {
    purpose,
    community,
    amountCents: amountCents && amountCents <= max ? amountCents : null,
    keepsRest: choices.keepsRest,
    offeredMeans,
    means: offeredMeans?.find((means) => means === choices.means) ?? offeredMeans?.[0],
  };
  return { draft, loadError: offeredMeans ? null : accepted.error };
}
