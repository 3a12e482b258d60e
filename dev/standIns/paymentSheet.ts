import type { PaymentSheet, PaymentToMake, SheetEnding } from '@/lib/device/paymentSheet';
import { createStore } from '@/lib/store';
import { postToPanel } from '../bus';

type ShownPayment = PaymentToMake & { isPaying?: boolean; pay(): void; dismiss(): void };

export const shownPayment = createStore<ShownPayment | null>(null);

async function submit(paymentRef: string): Promise<SheetEnding> {
  const { status } = await (await postToPanel(`/payments/${paymentRef}`, {})).json();
  return status === 'failed' ? 'failed' : 'submitted';
}

export const paymentSheet: PaymentSheet = {
  present: (payment) =>
    new Promise<SheetEnding>((resolve) => {
      const shown: ShownPayment = {
        ...payment,
        dismiss: () => resolve('dismissed'),
        pay() {
          shownPayment.set({ ...shown, isPaying: true });
          resolve(submit(payment.paymentRef));
        },
      };
      shownPayment.set(shown);
    }).finally(() => shownPayment.set(null)),
};
