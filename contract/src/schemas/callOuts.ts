import { z } from 'zod';
import { CALL_OUT_WORDS_LIMIT } from '../rules/callOuts';
import { id, instant, line } from './fields';

export const newCallOut = z
  .object({ words: line(CALL_OUT_WORDS_LIMIT).optional().describe('Added to the message') })
  .nullish();

export const callOut = z.object({
  id,
  serviceId: id,
  sentBy: id.nullable(),
  sentAt: instant,
  recipientsCount: z.int(),
});
export type CallOut = z.infer<typeof callOut>;

export const callOutPreview = callOut.pick({ recipientsCount: true });
export type CallOutPreview = z.infer<typeof callOutPreview>;

export const callOutReport = callOut.extend({
  reachedCount: z.int().describe('Recipients whose push or email has gone'),
  waitingCount: z.int().describe('Recipients whose push or email has yet to go'),
  answeredCount: z.int().describe('Recipients who have answered since'),
  comingCount: z.int().describe('Of those, the confirmed and the ones on the way'),
});
export type CallOutReport = z.infer<typeof callOutReport>;
