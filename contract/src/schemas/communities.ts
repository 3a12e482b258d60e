import { z } from 'zod';
import { LANGUAGES } from '../rules/language';
import { ROLES } from '../rules/roles';
import { email, id, instant, line } from './fields';

function isTimezone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    // Intl also takes "+01:00" and "CET", which PostgreSQL reads another way.
    return name === 'UTC' || name.includes('/');
  } catch {
    return false;
  }
}

export const communityFields = {
  name: line(120).min(1),
  city: line(120).min(1),
  timezone: line(60).refine(isTimezone, 'Not a time zone such as Europe/Paris'),
  latitude: z.number().min(-90).max(90).nullable(),
  longitude: z.number().min(-180).max(180).nullable(),
  inIsrael: z.boolean(),
};

export const newCommunity = z
  .object({
    ...communityFields,
    language: z.enum(LANGUAGES).optional(),
    adminEmail: email,
    adminName: line(120).min(1).optional(),
  })
  .refine((input) => (input.latitude === null) === (input.longitude === null), {
    path: ['latitude'],
    message: 'Give both latitude and longitude, or neither',
  });
export type NewCommunity = z.infer<typeof newCommunity>;

const community = z.object({
  id,
  ...communityFields,
  tefillinDegrees: z.number(),
  candleLightingMinutes: z.int(),
  utcOffsets: z
    .array(z.object({ from: instant, minutes: z.int() }))
    .describe("The zone's offsets through this year and the next"),
  managementUrl: z.string(),
});
export type Community = z.infer<typeof community>;

export const membership = z.object({
  community,
  roles: z.array(z.enum(ROLES)),
  notify: z.boolean(),
  countsTowardMinyan: z.boolean(),
});
export type Membership = z.infer<typeof membership>;

const theme = z.enum(['light', 'dark']);
export type Theme = z.infer<typeof theme>;

export const managementLook = z.object({ language: z.enum(LANGUAGES), theme }).partial();
export type ManagementLook = z.infer<typeof managementLook>;

export const managementEntry = z.object({
  url: z.string(),
  hasTicket: z.boolean().describe('False when the management area is on another server'),
});
export type ManagementEntry = z.infer<typeof managementEntry>;
