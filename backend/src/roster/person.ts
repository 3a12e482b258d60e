import { ROLES, type Role } from '@asara/contract/rules/roles';
import { email, line } from '@asara/contract/schemas/fields';
import { z } from 'zod';

export const TEXT_LIMITS = {
  name: 120,
  phone: 60,
  street: 200,
  postalCode: 20,
  city: 120,
  country: 60,
};

export const personFields = z.object({
  name: line(TEXT_LIMITS.name).min(1),
  email: email.nullable(),
  phone: line(TEXT_LIMITS.phone).default(''),
  street: line(TEXT_LIMITS.street).default(''),
  postalCode: line(TEXT_LIMITS.postalCode).default(''),
  city: line(TEXT_LIMITS.city).default(''),
  country: line(TEXT_LIMITS.country).default(''),
  roles: z.array(z.enum(ROLES)).min(1, 'no_role').max(ROLES.length).overwrite(inRoleOrder),
  countsTowardMinyan: z.boolean(),
});

/** What a community says of a person. */
export type PersonFields = z.infer<typeof personFields>;
export type PersonField = keyof PersonFields;
export const PERSON_FIELDS = personFields.keyof().options;

export const NEW_MEMBER: PersonFields = {
  name: '',
  email: null,
  phone: '',
  street: '',
  postalCode: '',
  city: '',
  country: '',
  roles: ['member'],
  countsTowardMinyan: true,
};

export function inRoleOrder(roles: Role[]): Role[] {
  return ROLES.filter((role) => roles.includes(role));
}

export const changedFields = (before: PersonFields, after: PersonFields) =>
  PERSON_FIELDS.filter((field) =>
    field === 'roles'
      ? inRoleOrder(before.roles).join() !== inRoleOrder(after.roles).join()
      : before[field] !== after[field],
  );
