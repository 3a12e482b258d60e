import { GIFT_CENTS, pledgePaymentRange, type AppMeans } from '@asara/contract/rules/giving';
import type { Community } from '@asara/contract/schemas/communities';
import type { NewDonation, Pledge } from '@asara/contract/schemas/giving';

/** Multiples of eighteen, "life", as is the custom, after a round ten. */
const USUAL_CENTS = [10_00, 18_00, 36_00, 72_00, 180_00, 360_00, 1800_00];
const PLAIN_PRESETS = [18_00, 36_00, 180_00];

/** `wholeCents` is all that is free in the box, or all that can be paid of the pledge. */
export type GiftPurpose =
  | { kind: 'box'; wholeCents: number }
  | { kind: 'pledge'; wholeCents: number; pledge: Pledge }
  | { kind: 'plain' };

/** The first preset is the default. */
export function amountChoices(purpose: GiftPurpose) {
  if (purpose.kind === 'plain') return { ...GIFT_CENTS, presets: PLAIN_PRESETS };
  const { min, max } = purpose.kind === 'box' ? GIFT_CENTS : pledgePaymentRange(purpose.wholeCents);
  const whole = Math.min(Math.max(purpose.wholeCents, min), max);
  const others =
    purpose.kind === 'box'
      ? USUAL_CENTS.filter((cents) => cents > whole)
      : USUAL_CENTS.filter((cents) => cents < whole).reverse();
  return { min, max, presets: [whole, ...others.slice(0, 2)] };
}

export interface GiftDraft {
  purpose: GiftPurpose;
  community: Community;
  amountCents: number | null;
  /** Undefined until the donor has chosen. */
  keepsRest?: boolean;
  /** Undefined until the server has said. */
  offeredMeans?: AppMeans[];
  means?: AppMeans;
}

/** What the box or the pledge holds beyond the amount. */
export const getRemainderCents = ({ purpose, amountCents }: GiftDraft) =>
  purpose.kind === 'plain' || amountCents === null
    ? 0
    : Math.max(0, purpose.wholeCents - amountCents);

/** Null while the draft cannot be sent. */
export function toRequest(draft: GiftDraft): NewDonation | null {
  const { purpose, community, amountCents, means, keepsRest } = draft;
  if (amountCents === null || !means) return null;
  const gift = { communityId: community.id, amountCents, means };
  if (purpose.kind === 'pledge') return { ...gift, pledgeId: purpose.pledge.id };
  if (purpose.kind === 'plain') return { ...gift, method: means === 'card' ? 'card' : 'other' };
  return {
    ...gift,
    method: 'box',
    boxCents: purpose.wholeCents - (keepsRest ? getRemainderCents(draft) : 0),
  };
}
