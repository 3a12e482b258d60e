import type { IncomingHttpHeaders } from 'node:http';
import type { Failure } from '@asara/contract/rules/giving';
import { MINUTE, SECOND } from '@asara/contract/rules/time';
import type { PaymentSession } from '@asara/contract/schemas/giving';
import { and, eq, lte } from 'drizzle-orm';
import { wallClockIn } from '../communities/zones';
import type { Context } from '../context';
import { sanitizeError } from '../internalErrors';
import type { Job } from '../jobs/job';
import { RequestError } from '../requestError';
import { findGift, selectGifts, type Gift } from './findGift';
import type { PaymentProvider, PaymentState } from './paymentProvider';
import { markFailed, markPaid } from './settle';
import { donations } from './tables';

export const PAYMENT_LIFE = 30 * MINUTE;
/** Under the app's request timeout, so that it hears from us first. */
const PROVIDER_TIMEOUT_MS = 10 * SECOND;

export const createProviderTimeoutError = () =>
  new RequestError(502, 'provider_unavailable', 'The payment provider is not answering.');

/** The provider's answer, or undefined when it gives none. */
async function ask<Answer>(
  { payments, log }: Context,
  question: (provider: PaymentProvider) => Promise<Answer>,
): Promise<Answer | undefined> {
  let timer: NodeJS.Timeout | undefined;
  const silence = new Promise<undefined>((resolve) => {
    timer = setTimeout(() => resolve(undefined), PROVIDER_TIMEOUT_MS);
  });
  try {
    return await Promise.race([payments && question(payments), silence]);
  } catch (error) {
    log.error({ fault: sanitizeError(error) }, 'payment provider failed');
    return undefined;
  } finally {
    clearTimeout(timer);
  }
}

async function settle(context: Context, gift: Gift, state: PaymentState, failure: Failure) {
  if (state.status === 'pending') return;
  const now = context.clock.now();
  await context.transaction((tx) =>
    state.status === 'paid'
      ? markPaid(tx, gift, { receivedOn: wallClockIn(gift.timezone, state.paidAt).date, now })
      : markFailed(tx, gift, failure, now),
  );
}

/** Null if the gift was settled while the provider was being asked. */
export async function openPayment(context: Context, gift: Gift): Promise<PaymentSession | null> {
  const { id: donationId, communityId, amountCents } = gift;
  const session = await ask(context, (provider) =>
    provider.open({ donationId, communityId, amountCents, currency: 'EUR' }),
  );
  if (!session) {
    if (!gift.paymentRef) await cancelPayment(context, gift, 'withdrawn');
    throw createProviderTimeoutError();
  }
  const { paymentRef, clientSecret } = session;
  const { rowCount } = await context.db
    .update(donations)
    .set({ paymentRef })
    .where(and(eq(donations.id, donationId), eq(donations.status, 'pending')));
  return rowCount ? { paymentRef, clientSecret } : null;
}

/** Makes up for a confirmation that is late or lost. */
export async function checkPayment(context: Context, gift: Gift) {
  const state = await ask(context, (provider) => provider.check(gift.paymentRef));
  if (state) await settle(context, gift, state, 'declined');
}

/** Cancels with the provider, and only then frees the coins. Says whether the provider answered. */
export async function cancelPayment(context: Context, gift: Gift, failure: Failure) {
  // Until the reference is stored, no phone has been given a session to pay with.
  const state: PaymentState | undefined = gift.paymentRef
    ? await ask(context, (provider) => provider.cancel(gift.paymentRef))
    : { status: 'failed' };
  if (state) await settle(context, gift, state, failure);
  return state !== undefined;
}

export async function confirmPayments(
  context: Context,
  body: Buffer,
  headers: IncomingHttpHeaders,
) {
  const confirmations = await context.payments?.readConfirmations(body, headers);
  if (!confirmations) throw new RequestError(403, 'forbidden', 'The provider did not sign this.');
  for (const confirmation of confirmations) {
    const gift = await findGift(context.db, confirmation.donationId);
    if (gift?.means === 'card') await settle(context, gift, confirmation, 'declined');
  }
}

export const expirePayments: Job = {
  name: 'expire_payments',
  cron: '*/5 * * * *',
  async run(context) {
    const overdue = await selectGifts(context.db).where(
      and(
        eq(donations.status, 'pending'),
        eq(donations.means, 'card'),
        lte(donations.createdAt, new Date(context.clock.now().getTime() - PAYMENT_LIFE)),
      ),
    );
    for (const gift of overdue) await cancelPayment(context, gift, 'expired');
  },
};
