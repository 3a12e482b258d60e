import type { DonationDetail, NewDonation, StartedDonation } from '@asara/contract/schemas/giving';
import { randomUUID } from 'expo-crypto';
import { localError } from '../api/apiError';
import type { PaymentToMake } from '../device/paymentSheet';
import { currentLanguage } from '../i18n';
import type { Runtime } from '../runtime';
import { cacheGift } from './givingQueries';
import {
  activeGiftIds,
  markFinished,
  markUnfinished,
  settleUnfinishedGifts,
  settlingQuery,
  showGiftStatusToast,
  withdrawGift,
} from './unfinishedGifts';

interface SendGiftOptions {
  communityName: string;
  /** Aborted when the donor leaves the Give screen. */
  signal: AbortSignal;
}

// React Native's `AbortSignal` has no `throwIfAborted` method.
function throwIfAborted(signal: AbortSignal) {
  if (signal.aborted) throw localError('aborted');
}

async function payByCard(runtime: Runtime, pendingGift: DonationDetail, payment: PaymentToMake) {
  const { id } = pendingGift;
  const sheetResult = await runtime.device.paymentSheet?.present(payment).catch(() => 'failed');
  if (sheetResult === 'submitted') await markFinished(runtime, id);
  const response =
    sheetResult === 'submitted'
      ? runtime.api.get<DonationDetail>(`/donations/${id}`)
      : withdrawGift(runtime, id);
  // With no response the status is unknown. Reporting a failure would make the donor pay again.
  const gift = await response.catch(() => pendingGift);
  return { gift, wasDismissed: sheetResult === 'dismissed' };
}

/**
 * Creates a gift, and presents the payment sheet for a card. If this rejects, any gift that the
 * server created is withdrawn in the background, so a retry never duplicates it.
 */
export async function sendGift(
  runtime: Runtime,
  request: NewDonation,
  { communityName, signal }: SendGiftOptions,
) {
  const { api, queries, box } = runtime;
  await settleUnfinishedGifts(runtime);
  if (request.method === 'box') await box.sync();
  throwIfAborted(signal);

  const id = randomUUID();
  activeGiftIds.add(id);
  try {
    await markUnfinished(runtime, id);
    const { paymentSession, ...pendingGift } = await api.post<StartedDonation>('/donations', {
      ...request,
      id,
    });
    throwIfAborted(signal);
    if (!paymentSession) {
      await markFinished(runtime, id);
      return { gift: cacheGift(queries, pendingGift), wasDismissed: false };
    }

    const { gift, wasDismissed } = await payByCard(runtime, pendingGift, {
      ...paymentSession,
      amountCents: request.amountCents,
      communityName,
      language: currentLanguage(),
    });
    if (signal.aborted) showGiftStatusToast(runtime, gift);
    return { gift: cacheGift(queries, gift), wasDismissed };
  } finally {
    activeGiftIds.delete(id);
    void queries.invalidateQueries(settlingQuery(runtime));
  }
}
