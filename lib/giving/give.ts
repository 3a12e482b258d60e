import type { DonationDetail, NewDonation, StartedDonation } from '@asara/contract/schemas/giving';
import { currentLanguage } from '../i18n';
import type { Runtime } from '../runtime';
import { keepGift } from './givingQueries';
import {
  markFinished,
  markUnfinished,
  settleUnfinished,
  settlingQuery,
  underWay,
  withdrawGift,
} from './unfinishedGifts';

/** Takes a gift as far as this phone can: through the payment sheet, or to its bank details. */
export async function give(
  runtime: Runtime,
  request: NewDonation & { id: string },
  communityName: string,
) {
  const { api, queries, box, device } = runtime;
  const { id, amountCents } = request;
  await settleUnfinished(runtime);
  if (request.method === 'box') await box.sync();

  underWay.add(id);
  try {
    if (request.means === 'card') await markUnfinished(runtime, id);
    const { paymentSession, ...begun } = await api.post<StartedDonation>('/donations', request);
    if (!paymentSession) return { gift: keepGift(queries, begun), wasDismissed: false };

    const ending = await device.paymentSheet
      ?.present({ ...paymentSession, amountCents, communityName, language: currentLanguage() })
      .catch(() => 'failed');
    if (ending === 'submitted') await markFinished(runtime, id);
    const verdict =
      ending === 'submitted'
        ? api.get<DonationDetail>(`/donations/${id}`)
        : withdrawGift(runtime, id);
    // With no reply the payment is unknown, and must not look failed: the donor would pay again.
    const gift = await verdict.catch(() => begun);
    return { gift: keepGift(queries, gift), wasDismissed: ending === 'dismissed' };
  } finally {
    underWay.delete(id);
    void queries.invalidateQueries(settlingQuery(runtime));
  }
}
