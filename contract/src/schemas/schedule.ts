import { z } from 'zod';
import { FESTIVALS } from '../rules/festivals';
import { SERVICE_TEXT_LIMITS, SERVICE_TYPES } from '../rules/minyan';
import { ALL_WEEKDAYS, MAX_OFFSET_MINUTES, ROUNDING_MODES, SUN_EVENTS } from '../rules/schedule';
import { calendarDate, id, line, paragraph, timeOfDay } from './fields';
import { serviceEdit } from './minyan';

const weekdays = z
  .array(z.int().min(0).max(6))
  .max(7)
  .overwrite((values) => ALL_WEEKDAYS.filter((weekday) => values.includes(weekday)))
  .describe('0 is Sunday');

const lineTime = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('fixed'), localTime: timeOfDay }),
  z.object({
    kind: z.literal('sun'),
    event: z.enum(SUN_EVENTS),
    offsetMinutes: z
      .int()
      .min(-MAX_OFFSET_MINUTES)
      .max(MAX_OFFSET_MINUTES)
      .describe('Negative is before the event'),
    rounding: z.enum(ROUNDING_MODES),
  }),
]);
export type LineTime = z.infer<typeof lineTime>;

const lineFields = z.object({
  type: z.enum(SERVICE_TYPES),
  name: line(SERVICE_TEXT_LIMITS.name),
  weekdays: weekdays.min(1),
  time: lineTime,
  location: line(SERVICE_TEXT_LIMITS.location).min(1),
  note: paragraph(SERVICE_TEXT_LIMITS.note),
  includesFestivals: z.boolean().describe('Defaults to false, except for a Shabbat-only line'),
  callOutMinutes: z
    .int()
    .min(5)
    .max(24 * 60)
    .nullable()
    .describe('Lead time of the automatic call-out. Null, the default, disables it'),
  startsOn: calendarDate.nullable().describe('No service is created before this date'),
});
export type LineFields = z.infer<typeof lineFields>;

const lineInput = lineFields.extend({ refuseDuplicate: serviceEdit.shape.refuseDuplicate });

export const newScheduleLine = lineInput
  .partial({
    name: true,
    note: true,
    includesFestivals: true,
    callOutMinutes: true,
    startsOn: true,
  })
  .extend({
    id: id.optional().describe('Chosen by the client, so that a retry creates one line'),
    communityId: id,
  });
export type NewScheduleLine = z.infer<typeof newScheduleLine>;

export const scheduleLineEdit = lineInput.partial();
export type ScheduleLineEdit = z.infer<typeof scheduleLineEdit>;

export const recurrence = newScheduleLine.pick({
  type: true,
  weekdays: true,
  time: true,
  includesFestivals: true,
  startsOn: true,
});
export type Recurrence = z.infer<typeof recurrence>;

export const previewDate = z.object({
  localDate: z.iso.date(),
  localTime: timeOfDay
    .nullable()
    .describe('Null if the date is skipped, for a festival or because the sun event is absent'),
  skippedFestival: z.enum(FESTIVALS).nullable(),
});
export type PreviewDate = z.infer<typeof previewDate>;

export const scheduleLine = lineFields.extend({
  id,
  communityId: id,
  warning: z
    .enum(['noLocation', 'noSunEvent'])
    .nullable()
    .describe('Why some dates of the next two weeks have no time'),
  regularCount: z.int().describe('People with a standing answer on at least one weekday'),
  myWeekdays: weekdays.describe("The weekdays of the caller's standing answer"),
});
export type ScheduleLine = z.infer<typeof scheduleLine>;

export const standingAnswer = z.object({
  weekdays: weekdays.describe('0 is Sunday. An empty array ends the standing answer'),
});
