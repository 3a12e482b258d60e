import type { DonationDetail, NewDonation, StartedDonation } from '@asara/contract/schemas/giving';
import { isRefusal } from '../api/apiError';
import { currentLanguage } from '../i18n';
import type { Runtime } from '../runtime';
import { keepGift } from './givingQueries';

type Parts = Pick<Runtime, 'api' | 'queries'>;

/** Card gifts that this phone began and did not see through the sheet. They outlast a restart. */
const UNFINISHED = ['unfinishedGifts'];
const underWay = new Set<string>();

const unfinished = ({ queries }: Parts) => queries.getQueryData<string[]>(UNFINISHED) ?? [];

function markFinished(parts: Parts, id: string) {
  parts.queries.setQueryData(
    UNFINISHED,
    unfinished(parts).filter((other) => other !== id),
  );
}

/** Gives the gift as it then stands. One that was paid meanwhile stays paid. */
export async function withdrawGift(parts: Parts, id: string) {
  const gift = await parts.api.post<DonationDetail>(`/donations/${id}/cancel`);
  markFinished(parts, id);
  return keepGift(parts.queries, gift);
}

/** Settles what a killed app or a lost reply left behind. Says whether there was any. */
export async function settleUnfinished(parts: Parts) {
  const left = unfinished(parts).filter((id) => !underWay.has(id));
  for (const id of left)
    await withdrawGift(parts, id).catch((error) => isRefusal(error) && markFinished(parts, id));
  return left.length > 0;
}

export interface GiftOutcome {
  gift: DonationDetail;
  wasDismissed: boolean;
}

/** Takes a gift as far as this phone can: through the payment sheet, or to its bank details. */
export async function give(
  parts: Parts & Pick<Runtime, 'box' | 'device'>,
  request: NewDonation & { id: string },
  communityName: string,
): Promise<GiftOutcome> {
  const { api, queries, box, device } = parts;
  const { id, amountCents } = request;
  await settleUnfinished(parts);
  if (request.method === 'box') await box.sync();

  underWay.add(id);
  try {
    if (request.means === 'card') queries.setQueryData(UNFINISHED, [...unfinished(parts), id]);
    const { paymentSession, ...begun } = await api.post<StartedDonation>('/donations', request);
    const ending =
      paymentSession &&
      (await device.paymentSheet
        ?.present({ ...paymentSession, amountCents, communityName, language: currentLanguage() })
        .catch(() => 'failed'));
    if (paymentSession && ending !== 'submitted')
      return { gift: await withdrawGift(parts, id), wasDismissed: ending === 'dismissed' };

    markFinished(parts, id);
    // With no reply the payment is unknown, and must not look failed: the donor would pay again.
    const gift = paymentSession
      ? await api.get<DonationDetail>(`/donations/${id}`).catch(() => begun)
      : begun;
    return { gift: keepGift(queries, gift), wasDismissed: false };
  } finally {
    underWay.delete(id);
  }
}
