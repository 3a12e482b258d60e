import { z } from 'zod';
import { id, instant } from './fields';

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
