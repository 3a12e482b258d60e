import { parseEuros } from '@asara/contract/rules/money';
import { line } from '@asara/contract/schemas/fields';
import { z } from 'zod';

export const MAX_SEARCH_LENGTH = 120;

/** Schemas for what browsers send, which is always text. A message is a key of `problems`. */
export const formFields = {
  checkbox: z.string().optional().transform(Boolean),

  /** Gives cents. */
  euros: z.string().max(30).transform(parseEuros).pipe(z.int('amount').positive('amount')),

  /** Takes a decimal point or a decimal comma. */
  number: (schema: z.ZodNumber) =>
    z
      .string()
      .trim()
      .regex(/^[+-]?\d{1,9}([.,]\d{1,20})?$/, 'number')
      .transform((figure) => Number(figure.replace(',', '.')))
      .pipe(schema),

  /** A field left empty gives null. */
  orBlank: <Schema extends z.ZodType>(schema: Schema) =>
    z.preprocess((value) => (String(value ?? '').trim() ? value : null), schema.nullable()),

  /** Fields that share a name, of which a browser sends none, one or several. */
  list: <Schema extends z.ZodArray>(schema: Schema) =>
    z.preprocess((value) => [value ?? []].flat(), schema),

  pageNumber: z.coerce.number().int().min(1).max(100_000).catch(1),

  search: line(MAX_SEARCH_LENGTH).optional(),
};
