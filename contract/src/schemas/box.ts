import { z } from 'zod';
import { COIN_CENTS, REST_DAYS } from '../rules/box';
import { calendarDate, id, line } from './fields';

const coinCents = z.int().min(COIN_CENTS.min).max(COIN_CENTS.max);

export const boxEntry = z.object({
  id: line(64).min(1),
  date: calendarDate,
  amountCents: coinCents,
});
export type BoxEntry = z.infer<typeof boxEntry>;

export const offeredEntries = z
  .array(z.object({ id: z.string().max(64), date: z.string().max(64), amountCents: z.number() }))
  .max(1000)
  .describe('Each entry is checked by itself, so that a bad one does not hold back the others');

export const entriesOutcome = z.object({
  accepted: z.array(z.string()).describe('Ids that are in the box, since now or from before'),
  refused: z.array(
    z.object({
      id: z.string(),
      error: z.enum(['invalid_coin', 'future_coin', 'date_taken']),
      message: z.string(),
    }),
  ),
});
export type EntriesOutcome = z.infer<typeof entriesOutcome>;

export const boxSettings = z.object({ coinCents, restDays: z.enum(REST_DAYS).nullable() });

const boxGift = z.object({
  id,
  communityName: z.string(),
  date: calendarDate.describe("When the gift began, in the community's zone"),
  amountCents: z.int(),
  boxCents: z.int().describe('What the gift takes from the box'),
  status: z.enum(['pending', 'paid']),
});
export type BoxGift = z.infer<typeof boxGift>;

export const boxQuery = z.object({
  since: z
    .string()
    .regex(/^\d{1,9}\.[0-9a-f]{32}$/, 'Not a cursor that GET /box gave')
    .optional(),
});

export const boxReply = z.object({
  totalCents: z.int().describe('All coins, less the gifts that are paid'),
  reservedCents: z.int().describe('The part of the total that pending gifts hold'),
  entries: z.array(boxEntry.extend({ amountCents: z.int() })).describe('Oldest first'),
  isComplete: z.boolean().describe('False when `entries` has only those changed after `since`'),
  gifts: z.array(boxGift).nullable().describe('Newest first. Null when none changed after `since`'),
  settings: boxSettings,
  cursor: z.string().describe('Send it as `since` to read only what has changed'),
});
export type BoxReply = z.infer<typeof boxReply>;
