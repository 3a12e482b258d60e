import { createHmac, randomUUID } from 'node:crypto';
import type { Context } from '@asara/backend/context';
import type {
  PaymentProvider,
  PaymentRequest,
  PaymentState,
} from '@asara/backend/giving/paymentProvider';
import { formatEuros } from '@asara/contract/rules/money';
import { MINUTE } from '@asara/contract/rules/time';
import type { Bus } from '../bus';
import { BusButton } from '../panel/BusButton';
import type { PanelTool } from '../panel/tool';

const OUTCOMES = { paid: 'Paid', failed: 'Failed', slow: 'Slow' };
type Outcome = keyof typeof OUTCOMES;

const TOPIC = 'paymentOutcome';
const SLOW_BY = MINUTE;

interface Payment extends PaymentRequest {
  state: PaymentState;
  /** With the bank, and so past cancelling. */
  isSubmitted?: boolean;
}

/** A payment provider that keeps its payments in memory, and confirms them over HTTP as a real one does. */
export function createPaymentStandIn(bus: Bus) {
  const payments = new Map<string, Payment>();
  const key = randomUUID();
  const sign = (body: string | Buffer) => createHmac('sha256', key).update(body).digest('hex');
  const chosen = () => (bus.latest(TOPIC) as { outcome: Outcome } | undefined)?.outcome ?? 'paid';
  const check = async (paymentRef: string): Promise<PaymentState> =>
    payments.get(paymentRef)?.state ?? { status: 'failed' };

  const provider: PaymentProvider = {
    check,
    async open(request) {
      const paymentRef = `pay_${request.donationId}`;
      if (!payments.has(paymentRef))
        payments.set(paymentRef, { ...request, state: { status: 'pending' } });
      return { paymentRef, clientSecret: sign(paymentRef) };
    },
    cancel(paymentRef) {
      const payment = payments.get(paymentRef);
      if (payment && !payment.isSubmitted) payment.state = { status: 'failed' };
      return check(paymentRef);
    },
    async readConfirmations(body, headers) {
      if (headers['x-signature'] !== sign(body)) return null;
      const { paidAt, ...confirmation } = JSON.parse(body.toString());
      return [{ ...confirmation, paidAt: new Date(paidAt) }];
    },
  };

  function confirm({ publicUrl }: Context, paymentRef: string) {
    const payment = payments.get(paymentRef);
    const body = JSON.stringify({ donationId: payment?.donationId, ...payment?.state });
    const headers = { 'content-type': 'application/json', 'x-signature': sign(body) };
    return fetch(`${publicUrl}/payments/confirmations`, { method: 'POST', body, headers });
  }

  /** What "Pay" in the sheet does. `confirmed: false` loses the confirmation on its way. */
  async function pay(
    context: Context,
    paymentRef: string,
    { outcome = chosen(), confirmed = true } = {},
  ) {
    const payment = payments.get(paymentRef);
    if (payment?.state.status !== 'pending') return check(paymentRef);
    payment.isSubmitted = true;
    if (outcome === 'slow') {
      // The server may have stopped by then.
      const clear = () => pay(context, paymentRef, { outcome: 'paid' }).catch(() => {});
      setTimeout(clear, SLOW_BY).unref();
    } else {
      payment.state = { status: outcome, paidAt: context.clock.now() };
      if (confirmed) await confirm(context, paymentRef);
    }
    bus.publish('payment');
    return payment.state;
  }

  const tool: PanelTool = {
    title: 'Card payments',
    render: () => (
      <>
        <div className="buttons">
          {Object.entries(OUTCOMES).map(([outcome, label]) => (
            <BusButton
              key={outcome}
              topic={TOPIC}
              payload={{ outcome }}
              pressed={outcome === chosen()}
            >
              {label}
            </BusButton>
          ))}
        </div>
        <small>How the next payment ends. A slow one is paid after a minute.</small>
        {[...payments]
          .filter(([, { isSubmitted, state }]) => isSubmitted && state.status === 'pending')
          .map(([paymentRef, { amountCents }]) => (
            <div key={paymentRef} className="row">
              <b>{formatEuros(amountCents, 'en')} is with the bank</b>
              <form method="post" action={`/payments/${paymentRef}`} className="buttons">
                <button name="outcome" value="paid">
                  Accept now
                </button>
                <button name="outcome" value="failed">
                  Decline
                </button>
              </form>
            </div>
          ))}
      </>
    ),
    addRoutes(http, context) {
      http.post<{ Params: { ref: string }; Body: { outcome?: Outcome } }>(
        '/payments/:ref',
        async ({ params, body: { outcome } }, reply) => {
          const state = await pay(context, params.ref, { outcome });
          // The panel's own buttons name an outcome, and stay on their page.
          return outcome ? reply.code(204).send() : state;
        },
      );
    },
  };

  return {
    provider,
    tool,
    pay,
    confirm,
    sign,
    choose: (outcome: Outcome) => bus.publish(TOPIC, { outcome }),
  };
}
