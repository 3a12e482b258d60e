import { z } from 'zod';
import { instant, line } from './fields';
import type { Service } from './minyan';

export const deviceToken = z.object({
  token: line(1024).regex(/^[!-~]+$/, 'Must be printable ASCII with no space'),
  platform: line(20).min(1),
});
export type DeviceToken = z.infer<typeof deviceToken>;

export const notifyChoice = z.object({ notify: z.boolean() });

export const liveQuery = z.object({
  since: instant.optional().describe('When the last stream broke. Later notices are sent first'),
});

/** What a phone gets, by push or on the live stream. */
export interface Notice {
  /** A notice can arrive twice, and then has the same id. */
  id: string;
  userId: string;
  communityId: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
  /** Offers "I'll be there" and "On my way" for this service. */
  answerServiceId?: string;
}

export interface CountsEvent {
  type: 'counts';
  communityId: string;
  serviceId: string;
  revision: number;
  /** What differs from the revision before, with the user's own answer if that was the cause. */
  change: Partial<Service>;
}

/** The data that a `refetch` event invalidates. */
export type RefetchScope =
  'memberships' | 'donations' | 'pledges' | 'receipts' | 'paymentMeans' | 'all';

export type LiveEvent =
  | { type: 'ready' }
  | CountsEvent
  | { type: 'services'; communityId: string }
  | { type: 'refetch'; scope: RefetchScope }
  | { type: 'notice'; notice: Notice };
