import { z } from 'zod';
import { isEmail, normalizeEmail } from '../rules/signIn';

export const id = z.uuid().toLowerCase();
export const idParams = z.object({ id });

/** Text that may run over several lines. PostgreSQL can store neither NUL nor half a character. */
export const paragraph = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !/[^\P{Cc}\t\n\r]|\p{Cs}/u.test(text), 'Must not hold control characters');

export const line = (maxLength: number) =>
  paragraph(maxLength).overwrite((text) => text.replace(/[\t\n\r]+/g, ' '));

export const email = z.string().overwrite(normalizeEmail).refine(isEmail, 'Not an email address');

const inThisCentury = [(text: string) => text.startsWith('20'), 'Must be in 2000–2099'] as const;
export const instant = z.iso.datetime({ offset: true }).refine(...inThisCentury);
export const calendarDate = z.iso.date().refine(...inThisCentury);
export const timeOfDay = z.iso.time({ precision: -1 });

export const pageLimit = (fallback: number) =>
  z.coerce.number().int().min(1).max(500).default(fallback);

export const noContent = z.null().describe('Done');

export const errorReply = z.looseObject({
  error: z.string(),
  message: z.string(),
  field: z.string().optional(),
  retryAfterSeconds: z.int().optional(),
});
export type ErrorReply = z.infer<typeof errorReply>;
