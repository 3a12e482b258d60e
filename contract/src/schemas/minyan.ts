import { z } from 'zod';
import {
  ANSWER_STATES,
  MAX_GUESTS,
  SERVICE_STATUSES,
  SERVICE_TEXT_LIMITS,
  SERVICE_TYPES,
} from '../rules/minyan';
import { calendarDate, id, instant, line, pageLimit, paragraph, timeOfDay } from './fields';

const answerState = z.enum(ANSWER_STATES);

const serviceCounts = z.object({
  confirmedCount: z.int().describe('Those who count toward the ten, guests included'),
  onTheWayCount: z.int(),
  guestCount: z.int(),
  uncountedCount: z.int().describe('People who are coming and do not count toward the ten'),
  kaddishCount: z.int().describe('People who are coming and say Kaddish'),
  revision: z.int().describe('Rises with every change, so that a late reply can be told apart'),
});
export type ServiceCounts = z.infer<typeof serviceCounts>;

const ownAnswer = z.object({ myState: answerState.nullable(), myKaddish: z.boolean() });
export type OwnAnswer = z.infer<typeof ownAnswer>;

export const service = z.object({
  id,
  communityId: id,
  type: z.enum(SERVICE_TYPES),
  name: z.string().describe('What a service of type "other" is called'),
  startsAt: instant,
  localDate: calendarDate.describe("In the community's zone"),
  localTime: timeOfDay,
  location: z.string(),
  note: z.string(),
  status: z.enum(SERVICE_STATUSES),
  lineId: id.nullable().describe('The schedule line that the service belongs to'),
  createdBy: id.nullable(),
  lastCallOutAt: instant.nullable(),
  ...serviceCounts.shape,
  ...ownAnswer.shape,
});
export type Service = z.infer<typeof service>;

export const congregant = z.object({
  personId: id,
  name: z.string(),
  countsTowardMinyan: z.boolean(),
});
export type Congregant = z.infer<typeof congregant>;

const attendee = congregant.extend({
  state: answerState,
  kaddish: z.boolean(),
  byOfficial: z.boolean().describe('An official gave the answer for this person'),
  hasEmail: z.boolean().describe('A person without an email address gets no notice'),
  updatedAt: instant,
});
export type Attendee = z.infer<typeof attendee>;

export const serviceDetail = service.extend({
  attendees: z.array(attendee).optional().describe('For officials only'),
});
export type ServiceDetail = z.infer<typeof serviceDetail>;

export const serviceWindow = z.object({
  from: instant.optional().describe('By default, services that are not locked yet'),
  before: instant.optional(),
  limit: pageLimit(100),
});
export type ServiceWindow = z.infer<typeof serviceWindow>;

export const heldService = service.pick({
  type: true,
  localDate: true,
  localTime: true,
  location: true,
});
export type HeldService = z.infer<typeof heldService>;

const serviceFields = z.object({
  type: z.enum(SERVICE_TYPES),
  name: line(SERVICE_TEXT_LIMITS.name).optional(),
  startsAt: instant.optional().describe('Or else localDate and localTime'),
  localDate: calendarDate.optional().describe("In the community's zone"),
  localTime: timeOfDay.optional(),
  location: line(SERVICE_TEXT_LIMITS.location).min(1),
  note: paragraph(SERVICE_TEXT_LIMITS.note).optional(),
  refuseDuplicate: z
    .boolean()
    .optional()
    .describe('Answer 409 if the same prayer is already held less than an hour from then'),
});

export const newService = serviceFields.extend({
  id: id.optional().describe('Chosen by the client, so that a retry makes one service'),
  communityId: id,
});
export type NewService = z.infer<typeof newService>;

export const serviceEdit = serviceFields.partial();
export type ServiceEdit = z.infer<typeof serviceEdit>;

export const guests = z.object({ count: z.int().min(0).max(MAX_GUESTS) });

export const personAtService = z.object({ id, personId: id });

export const tap = z.object({
  tappedAt: instant.optional().describe('When the person tapped. The latest tap wins'),
});
export const answer = tap.extend({
  state: answerState,
  kaddish: z.boolean().optional().describe('Left as it was when omitted'),
});

export const answerOnBehalf = answer
  .pick({ kaddish: true })
  .extend({ state: answerState.nullable().describe('Null clears the answer') });
export type AnswerOnBehalf = z.infer<typeof answerOnBehalf>;
