import type { Donation, Pledge } from '@asara/contract/schemas/giving';

/** Those that wait come first. A payment that was only begun and dropped is no part of the record. */
export function giftsToShow(gifts: Donation[]): Donation[] {
  const rank = (gift: Donation) => (gift.status === 'pending' ? `9${gift.date}` : gift.date);
  return gifts
    .filter(({ failure }) => failure !== 'withdrawn' && failure !== 'expired')
    .sort((a, b) => Number(rank(a) < rank(b)) - Number(rank(a) > rank(b)));
}

export const openFirst = (pledges: Pledge[]) => [
  ...pledges.filter(({ status }) => status === 'open'),
  ...pledges.filter(({ status }) => status !== 'open'),
];

export const yearOf = (gift: Donation) => Number(gift.date.slice(0, 4));

/** The last year in which anything was given. */
export function latestYear(gifts: Donation[]) {
  const paid = gifts.filter(({ status }) => status === 'paid');
  if (paid.length === 0) return null;
  const year = paid.reduce((latest, gift) => Math.max(latest, yearOf(gift)), 0);
  const ofYear = paid.filter((gift) => yearOf(gift) === year);
  return {
    year,
    totalCents: ofYear.reduce((total, gift) => total + gift.amountCents, 0),
    communityCount: new Set(ofYear.map((gift) => gift.communityId)).size,
  };
}
