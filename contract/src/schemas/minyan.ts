import { z } from 'zod';
import {
  ANSWER_STATES,
  SERVICE_STATUSES,
  SERVICE_TEXT_LIMITS,
  SERVICE_TYPES,
} from '../rules/minyan';
import { calendarDate, id, instant, line, pageLimit, paragraph, timeOfDay } from './fields';

const answerState = z.enum(ANSWER_STATES);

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
  createdBy: id.nullable(),
  lastCallOutAt: instant.nullable(),
  confirmedCount: z.int(),
  onTheWayCount: z.int(),
  revision: z.int().describe('Rises with every change, so that a late reply can be told apart'),
  myState: answerState.nullable(),
});
export type Service = z.infer<typeof service>;

const attendee = z.object({
  personId: id,
  name: z.string(),
  state: answerState,
  countsTowardMinyan: z.boolean(),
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

export const newService = z.object({
  id: id.optional().describe('Chosen by the client, so that a retry makes one service'),
  communityId: id,
  type: z.enum(SERVICE_TYPES),
  name: line(SERVICE_TEXT_LIMITS.name).optional(),
  startsAt: instant,
  location: line(SERVICE_TEXT_LIMITS.location).min(1),
  note: paragraph(SERVICE_TEXT_LIMITS.note).optional(),
});
export type NewService = z.infer<typeof newService>;

export const tap = z.object({
  tappedAt: instant.optional().describe('When the person tapped. The latest tap wins'),
});
export const answer = tap.extend({ state: answerState });
