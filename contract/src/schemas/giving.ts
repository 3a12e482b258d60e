import { z } from 'zod';
import {
  APP_MEANS,
  DONATION_METHODS,
  DONATION_STATUSES,
  FAILURES,
  GIFT_CENTS,
  PAYMENT_MEANS,
  PLEDGE_STATUSES,
  RECORDED_MEANS,
} from '../rules/giving';
import { calendarDate, id, instant, line, pageLimit } from './fields';

/** What an admin may record at once. */
export const MAX_RECORDED_CENTS = 1_000_000_00;
const recordedCents = z.int().min(1).max(MAX_RECORDED_CENTS);

export const givingPage = z.object({
  before: z
    .union([id, instant])
    .optional()
    .describe("The id of the previous page's last item, or a time"),
  limit: pageLimit(100),
});
export type GivingPage = z.infer<typeof givingPage>;

export const donation = z.object({
  id,
  userId: id,
  communityId: id,
  amountCents: z.int(),
  currency: z.literal('EUR'),
  method: z.enum(DONATION_METHODS),
  means: z.enum(PAYMENT_MEANS),
  paymentRef: z.string(),
  status: z.enum(DONATION_STATUSES),
  failure: z.enum(FAILURES).nullable(),
  boxCents: z.int().describe('What it takes from the charity box'),
  pledgeId: id.nullable(),
  eligible: z.boolean().describe('Whether it earns a tax receipt'),
  receiptId: id.nullable().describe('The live receipt that it is on'),
  date: calendarDate.describe("When it was received, or else begun, in the community's zone"),
  createdAt: instant,
});
export type Donation = z.infer<typeof donation>;

const transfer = z.object({
  holder: z.string(),
  iban: z.string(),
  bic: z.string(),
  reference: z.string().describe('ISO 11649'),
  qrSvg: z.string().describe('The EPC QR code'),
});
export type Transfer = z.infer<typeof transfer>;

export const donationDetail = donation.extend({
  transfer: transfer.nullable().describe('Where to send a transfer that is still awaited'),
});
export type DonationDetail = z.infer<typeof donationDetail>;

const paymentSession = z.object({
  paymentRef: z.string(),
  clientSecret: z.string().describe("Whatever the provider's payment sheet needs"),
});
export type PaymentSession = z.infer<typeof paymentSession>;

export const startedDonation = donationDetail.extend({
  paymentSession: paymentSession.nullable().describe('For a card payment that is still to be made'),
});
export type StartedDonation = z.infer<typeof startedDonation>;

export const newDonation = z
  .object({
    id: id.optional().describe('Chosen by the client, so that a retry makes one gift'),
    communityId: id,
    amountCents: z.int().min(1).max(GIFT_CENTS.max),
    method: z
      .enum(DONATION_METHODS)
      .optional()
      .describe('By default box. Any other leaves the charity box alone, as does a pledgeId'),
    means: z.enum(APP_MEANS).optional().describe('By default the first that the community takes'),
    pledgeId: id.optional(),
    boxCents: z
      .int32()
      .min(0)
      .optional()
      .describe('What to take from the box, by default all. Refused if it is not there'),
  })
  .refine((gift) => gift.pledgeId || gift.amountCents >= GIFT_CENTS.min, {
    path: ['amountCents'],
    message: `Must be at least ${GIFT_CENTS.min}`,
  });
export type NewDonation = z.infer<typeof newDonation>;

export const acceptedMeans = z.object({ communityId: id, means: z.array(z.enum(APP_MEANS)) });
export type AcceptedMeans = z.infer<typeof acceptedMeans>;

export const arrival = z.object({
  receivedOn: calendarDate.optional().describe("By default today, in the community's zone"),
});
export type Arrival = z.infer<typeof arrival>;

const bankCode = line(60).overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase());

export const bankAccount = z.object({
  holder: line(70).min(1),
  // Bank documents print the label in front of the number, so it is often pasted too.
  iban: bankCode.overwrite((text) => text.replace(/^IBAN:?/, '')),
  bic: bankCode.default(''),
});
export type BankAccount = z.infer<typeof bankAccount>;

export const pledge = z.object({
  id,
  userId: id,
  communityId: id,
  amountCents: z.int(),
  paidCents: z.int(),
  pendingCents: z.int().describe('Payments on their way'),
  leftCents: z.int().describe('0 unless it is open'),
  occasion: z.string(),
  pledgedOn: calendarDate,
  dueDate: calendarDate.nullable(),
  status: z.enum(PLEDGE_STATUSES),
  createdAt: instant,
});
export type Pledge = z.infer<typeof pledge>;

export const newPledge = z.object({
  id: id.describe('Chosen by the client, so that sending it twice records once'),
  personId: id,
  amountCents: recordedCents,
  occasion: line(120).optional(),
  pledgedOn: calendarDate.optional().describe("By default today, in the community's zone"),
  dueDate: calendarDate.nullish(),
  eligible: z.boolean().optional(),
});
export type NewPledge = z.infer<typeof newPledge>;

export const giftEdit = z.object({
  receivedOn: calendarDate,
  eligible: z.boolean(),
  note: line(200).default(''),
});
export type GiftEdit = z.infer<typeof giftEdit>;

/** Money received outside the app. `id` is the idempotency key. */
export const newPayment = giftEdit.extend({
  id,
  personId: id,
  amountCents: recordedCents,
  means: z.enum(RECORDED_MEANS),
  paymentRef: line(60).default(''),
  pledgeIds: z.array(id).max(500),
});
export type NewPayment = z.infer<typeof newPayment>;

export const reversal = z.object({ reason: line(200).min(1) });
