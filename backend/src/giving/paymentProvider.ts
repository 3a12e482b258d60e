export interface PaymentProvider {
  cancel(paymentRef: string): Promise<void>;
}
