import { isShabbatLine } from '@asara/contract/rules/schedule';
import type { LineTime } from '@asara/contract/schemas/schedule';
import { useState } from 'react';
import type { ServiceDraft } from '@/lib/minyan/serviceDraft';
import { toLineFields } from '@/lib/schedule/lineDraft';
import { getRepeatWeekdays, type RepeatMode } from '@/lib/schedule/weekdays';

/** The "Repeat" state of the service form. `recurrence` and `lineFields` are null for `never`. */
export function useRepeat(draft: ServiceDraft) {
  const [mode, setMode] = useState<RepeatMode>('never');
  const [festivalsChoice, setIncludesFestivals] = useState<boolean>();

  const { type, localDate, localTime } = draft;
  const weekdays = getRepeatWeekdays(mode, localDate);
  const time: LineTime = { kind: 'fixed', localTime };
  const includesFestivals = festivalsChoice ?? isShabbatLine({ type, weekdays });
  const recurrence =
    mode === 'never' ? null : { type, weekdays, time, includesFestivals, startsOn: localDate };
  const lineFields =
    recurrence && toLineFields({ ...draft, ...recurrence, callOutMinutes: null }, time);
  return { mode, setMode, setIncludesFestivals, recurrence, lineFields };
}
