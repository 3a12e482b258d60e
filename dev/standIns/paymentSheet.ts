import type { PaymentSheet } from '@/lib/device/paymentSheet';

export const paymentSheet: PaymentSheet = {}; // SLOT
