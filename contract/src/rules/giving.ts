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

/** The means that a donor can choose in the app, the preferred one first. */
export const APP_MEANS = ['card', 'transfer'] as const;
export type AppMeans = (typeof APP_MEANS)[number];

/** The means of a payment that an admin records. */
export const RECORDED_MEANS = ['cheque', 'cash', 'transfer'] as const;

export const PLEDGE_STATUSES = ['open', 'paid', 'cancelled'] as const;

export const GIFT_CENTS = { min: 1_00, max: 10_000_00 };

/** What can still be paid of a pledge: what is left, less the payments on their way. */
export const payableCents = (pledge: { leftCents: number; pendingCents: number }) =>
  Math.max(0, pledge.leftCents - pledge.pendingCents);

/** The last few cents of a pledge may be paid although they are under the smallest gift. */
export const pledgePaymentRange = (payable: number) => ({
  min: Math.min(GIFT_CENTS.min, payable),
  max: Math.min(GIFT_CENTS.max, payable),
});

/** An IBAN or a reference as it is printed. */
export const inGroupsOfFour = (code: string) => code.replace(/.{4}(?=.)/g, '$& ');
