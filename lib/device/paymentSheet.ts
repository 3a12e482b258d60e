export type PaymentSheet = object; // SLOT
