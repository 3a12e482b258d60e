export const PaymentSheetOverlay = () => null; // SLOT
