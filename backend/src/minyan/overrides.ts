import type { Service } from '@asara/contract/schemas/minyan';

/** A part of a service that was set individually. `prayer` covers `type` and `name`. */
export type Override = 'prayer' | 'startsAt' | 'location' | 'note' | 'status';

type EditableFields = Pick<Service, 'type' | 'name' | 'location' | 'note'> & {
  startsAt: Date | string;
};

export function getChangedFields(before: EditableFields, after: EditableFields): Override[] {
  const changedFields: Override[] = [];
  if (before.type !== after.type || before.name !== after.name) changedFields.push('prayer');
  if (new Date(before.startsAt).getTime() !== new Date(after.startsAt).getTime())
    changedFields.push('startsAt');
  if (before.location !== after.location) changedFields.push('location');
  if (before.note !== after.note) changedFields.push('note');
  return changedFields;
}
