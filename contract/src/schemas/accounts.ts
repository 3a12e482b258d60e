import { z } from 'zod';
import { LANGUAGES } from '../rules/language';
import { email, id, instant, line } from './fields';

const language = z.enum(LANGUAGES);

export const user = z.object({
  id,
  email: z.string(),
  emails: z.array(z.string()).describe('Every verified address, oldest first'),
  formerIds: z.array(id).describe('Accounts that were joined into this one'),
  displayName: z.string(),
  language,
  createdAt: instant,
});
export type User = z.infer<typeof user>;

export const codeRequest = z.object({ email, language: language.optional() });
export const codeSent = z.object({ resendAfterSeconds: z.int(), expiresInSeconds: z.int() });

export const codeProof = z.object({
  email,
  code: line(100).min(1).describe("The six digits, or the link's secret"),
});
export type CodeProof = z.infer<typeof codeProof>;

export const addressProof = codeProof.extend({
  join: z.boolean().optional().describe('Agrees to join the account that has this address'),
});
export type AddressProof = z.infer<typeof addressProof>;

export const refreshRequest = z.object({ refreshToken: line(100).min(1) });
export const tokens = z.object({ token: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

export const signedIn = tokens.extend({ user });
export type SignedIn = z.infer<typeof signedIn>;

export const userChange = z.object({ language });
