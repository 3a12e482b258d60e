import type { Language } from '@asara/contract/rules/language';
import type { PaymentSession } from '@asara/contract/schemas/giving';

export interface PaymentToMake extends PaymentSession {
  amountCents: number;
  communityName: string;
  language: Language;
}

/** Only how the sheet closed. Whether the gift is paid is for the server to say. */
export type SheetEnding = 'submitted' | 'failed' | 'dismissed';

/** The payment provider's own sheet. Card details never pass through Asara. */
export interface PaymentSheet {
  present(payment: PaymentToMake): Promise<SheetEnding>;
}
