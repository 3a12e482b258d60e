import { z } from 'zod';
import { id, instant, line } from './fields';

export const receipt = z.object({
  id,
  userId: id,
  communityId: id,
  year: z.int(),
  number: z.string().describe('As printed, such as 2026-0042'),
  totalCents: z.int(),
  fileUrl: z.string().describe('The PDF, on this server. It needs the bearer token'),
  issuedAt: instant,
});
export type Receipt = z.infer<typeof receipt>;

/** A French tax receipt, or a plain yearly statement that cites no law. */
export const RECEIPT_FORMS = ['french', 'statement'] as const;
export type ReceiptForm = (typeof RECEIPT_FORMS)[number];

/** The kinds of body that a French receipt can name. */
export const CATEGORIES = ['worship', 'alsaceMoselle', 'generalInterest', 'publicUtility'] as const;
export type Category = (typeof CATEGORIES)[number];

export const SIGNATURE_MAX_LENGTH = 60_000;

const NEEDED_IN_FRANCE = ['postalCode', 'registration', 'purpose', 'signature'] as const;

export const issuer = z
  .object({
    form: z.enum(RECEIPT_FORMS),
    name: line(150).min(1),
    street: line(200).min(1),
    postalCode: line(20),
    city: line(80).min(1),
    country: line(60),
    registration: line(40),
    purpose: line(300),
    category: z.enum(CATEGORIES),
    wealthTax: z.boolean(),
    signerName: line(100).min(1),
    signerRole: line(60).min(1),
    signature: z
      .string()
      .max(SIGNATURE_MAX_LENGTH, 'invalid_signature')
      .regex(/^(data:image\/jpeg;base64,\/9j\/[A-Za-z0-9+/]+=*)?$/, 'invalid_signature'),
  })
  .superRefine((fields, context) => {
    for (const name of NEEDED_IN_FRANCE) {
      if (fields.form === 'french' && !fields[name])
        context.addIssue({ code: 'custom', path: [name], message: 'needed_in_france' });
    }
  });
export type Issuer = z.infer<typeof issuer>;

export const receiptYear = z.coerce.number().int().min(2000).max(2099);
