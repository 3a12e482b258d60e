import type { ServiceType } from '@asara/contract/rules/minyan';
import {
  isShabbatLine,
  MAX_OFFSET_MINUTES,
  type RoundingMode,
  type SunEvent,
} from '@asara/contract/rules/schedule';
import type { LineFields, LineTime } from '@asara/contract/schemas/schedule';
import { hashKey } from '@tanstack/react-query';
import { FIRST_TIMES } from '../minyan/serviceDraft';
import { MONDAY_TO_FRIDAY } from './weekdays';

/** Holds the inputs of both time kinds, so that switching between them loses nothing. */
export interface TimeDraft {
  timeKind: LineTime['kind'];
  localTime: string;
  event: SunEvent;
  direction: 'before' | 'after';
  minutesText: string;
  rounding: RoundingMode;
}

export type LineDraft = Omit<LineFields, 'time'> & TimeDraft;

const DEFAULT_SUN_INPUTS: Record<ServiceType, Omit<TimeDraft, 'timeKind' | 'localTime'>> = {
  shacharit: { event: 'sunrise', direction: 'before', minutesText: '30', rounding: 'down5' },
  mincha: { event: 'sunset', direction: 'before', minutesText: '20', rounding: 'down5' },
  maariv: { event: 'nightfall', direction: 'after', minutesText: '0', rounding: 'up5' },
  other: { event: 'sunset', direction: 'before', minutesText: '0', rounding: 'down5' },
};

function toTimeDraft(time: LineTime): Partial<TimeDraft> {
  if (time.kind === 'fixed') return { timeKind: 'fixed', localTime: time.localTime };
  return {
    timeKind: 'sun',
    event: time.event,
    direction: time.offsetMinutes < 0 ? 'before' : 'after',
    minutesText: String(Math.abs(time.offsetMinutes)),
    rounding: time.rounding,
  };
}

/** Returns null if `minutesText` is not an integer from 0 to `MAX_OFFSET_MINUTES`. */
export function parseLineTime(draft: TimeDraft): LineTime | null {
  const { timeKind, localTime, event, direction, minutesText, rounding } = draft;
  if (timeKind === 'fixed') return { kind: 'fixed', localTime };
  const minutes = Number(minutesText);
  if (!/^\d+$/.test(minutesText.trim()) || minutes > MAX_OFFSET_MINUTES) return null;
  return {
    kind: 'sun',
    event,
    offsetMinutes: direction === 'before' ? -minutes : minutes,
    rounding,
  };
}

/** Applies the user's `edits` over the `existing` line, over the defaults of the prayer. */
export function buildLineDraft(
  edits: Partial<LineDraft>,
  defaultLocation: string,
  existing?: LineFields,
): LineDraft {
  const values = { ...existing, ...(existing && toTimeDraft(existing.time)), ...edits };
  const { type = 'shacharit', weekdays = MONDAY_TO_FRIDAY } = values;
  return {
    type,
    name: '',
    weekdays,
    timeKind: 'fixed',
    localTime: FIRST_TIMES[type],
    ...DEFAULT_SUN_INPUTS[type],
    location: defaultLocation,
    note: '',
    includesFestivals: isShabbatLine({ type, weekdays }),
    callOutMinutes: null,
    startsOn: null,
    ...values,
  };
}

export function toLineFields(draft: Omit<LineFields, 'time'>, time: LineTime): LineFields {
  const { type, weekdays, includesFestivals, callOutMinutes, startsOn } = draft;
  return {
    type,
    name: draft.name.trim(),
    weekdays,
    time,
    location: draft.location.trim(),
    note: draft.note.trim(),
    includesFestivals,
    callOutMinutes,
    startsOn,
  };
}

/** Only changed fields are sent, so that a concurrent edit of other fields is preserved. */
export function getLineChanges(saved: LineFields, edited: LineFields): Partial<LineFields> | null {
  const changedEntries = Object.entries(edited).filter(
    ([field, value]) => hashKey([value]) !== hashKey([saved[field as keyof LineFields]]),
  );
  return changedEntries.length > 0 ? Object.fromEntries(changedEntries) : null;
}
