import type { IncomingHttpHeaders } from 'node:http';
import type { PaymentSession } from '@asara/contract/schemas/giving';

/** `failed` means that the payment can no longer be made. */
export type PaymentState = { status: 'pending' | 'failed' } | { status: 'paid'; paidAt: Date };

export interface PaymentRequest {
  donationId: string;
  communityId: string;
  amountCents: number;
  currency: 'EUR';
}

export type Confirmation = PaymentState & { donationId: string };

/** Takes card payments. A call that rejects or takes too long means "unknown", never "failed". */
export interface PaymentProvider {
  /** Asked twice for one donation, it must give the same payment. */
  open(request: PaymentRequest): Promise<PaymentSession>;
  check(paymentRef: string): Promise<PaymentState>;
  /** Gives `failed` once cancelled, or the state of a payment that has gone too far for that. */
  cancel(paymentRef: string): Promise<PaymentState>;
  /** What a call to `POST /payments/confirmations` says. Null unless the provider signed it. */
  readConfirmations(body: Buffer, headers: IncomingHttpHeaders): Promise<Confirmation[] | null>;
}
