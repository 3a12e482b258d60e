export const DONATION_STATUSES = ['pending', 'paid', 'failed'] as const;
export type DonationStatus = (typeof DONATION_STATUSES)[number];

/** Only a gift of method `box` touches the charity box. */
export const DONATION_METHODS = ['box', 'card', 'other'] as const;
export type DonationMethod = (typeof DONATION_METHODS)[number];

/** How the money travels, which a receipt must say. */
export const PAYMENT_MEANS = ['card', 'transfer', 'cheque', 'cash'] as const;
export type PaymentMeans = (typeof PAYMENT_MEANS)[number];

export const FAILURES = ['declined', 'withdrawn', 'expired', 'reversed'] as const;
export type Failure = (typeof FAILURES)[number];
