import { dayKindOf } from '@asara/contract/rules/festivals';

/** Why tefillin may not be worn that morning, though the time is shown. */
export function tefillinNoteOf(date: string, inIsrael: boolean) {
  const kind = dayKindOf(date, inIsrael);
  if (kind === 'weekday') return undefined;
  return kind === 'cholHamoed' && inIsrael ? 'cholHamoedInIsrael' : kind;
}
