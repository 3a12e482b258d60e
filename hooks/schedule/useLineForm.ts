import { MAX_OFFSET_MINUTES } from '@asara/contract/rules/schedule';
import type { Community } from '@asara/contract/schemas/communities';
import type { ScheduleLine } from '@asara/contract/schemas/schedule';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import { haptics } from '@/lib/haptics';
import { getErrorMessage } from '@/lib/i18n';
import { recentPlaces } from '@/lib/minyan/serviceDraft';
import {
  buildLineDraft,
  getLineChanges,
  parseLineTime,
  toLineFields,
  type LineDraft,
} from '@/lib/schedule/lineDraft';
import { formatWeekday } from '@/lib/schedule/weekdays';
import { useCommunityTime } from '../communities/useCommunityTime';
import { useKnownServices } from '../minyan/useKnownServices';
import { useDiscardGuard } from '../useDiscardGuard';
import { useFormat } from '../useFormat';
import { useDeleteLine } from './useDeleteLine';
import { useSaveLine } from './useSaveLine';

export interface LineFormSource {
  community: Community;
  /** The line being edited. */
  existing?: ScheduleLine;
}

export function useLineForm({ community, existing }: LineFormSource, closeScreen: () => void) {
  const { t } = useTranslation();
  const { prompts } = useRuntime();
  const { language } = useFormat();
  const { today } = useCommunityTime(community);
  const recentLocations = recentPlaces(useKnownServices(community.id) ?? [], today);
  const [edits, setEdits] = useState<Partial<LineDraft>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const mutation = useSaveLine(community.id, today, existing);

  const draft = buildLineDraft(edits, recentLocations[0] ?? '', existing);
  const { type, weekdays, includesFestivals, startsOn } = draft;
  const time = parseLineTime(draft);
  const fields = time && toLineFields(draft, time);
  const changes = existing && fields && getLineChanges(existing, fields);
  const isDirty = existing && fields ? !!changes : Object.keys(edits).length > 0;
  const markSaved = useDiscardGuard(isDirty);

  function closeForm(message: string) {
    haptics.succeed();
    prompts.showToast({ tone: 'done', message });
    markSaved();
    closeScreen();
  }
  const deleteLine = useDeleteLine(() => closeForm(t('schedule.delete.done')));

  const name = type === 'other' && !draft.name.trim() ? t('admin.form.nameMissing') : undefined;
  const location = draft.location.trim() ? undefined : t('admin.form.whereMissing');
  const recurrence =
    time && weekdays.length > 0 ? { type, weekdays, time, includesFestivals, startsOn } : null;
  const isValid = !!recurrence && !name && !location;
  const validationSummary = wasSubmitted && !isValid ? t('admin.form.incomplete') : undefined;

  async function confirmDroppedWeekdays() {
    const droppedWeekdays = existing?.weekdays.filter((weekday) => !weekdays.includes(weekday));
    if (!droppedWeekdays?.length) return true;
    const days = droppedWeekdays.map((weekday) => formatWeekday(weekday, 'weekday', language));
    return prompts.ask({
      title: t('schedule.drop.title', { count: days.length }),
      message: t('schedule.drop.message', { days: days.join(', ') }),
      yes: t('schedule.drop.yes'),
      no: t('common.discard.no'),
      destructive: true,
    });
  }

  return {
    draft,
    /** Null while the weekdays or the time are invalid. */
    recurrence,
    recentLocations,
    isSaving: mutation.isPending,
    isTimeChanged: !!changes?.time,
    isLocationChanged: !!changes?.location,
    errors: {
      weekdays: weekdays.length > 0 ? undefined : t('schedule.form.daysMissing'),
      minutes: time ? undefined : t('schedule.form.minutesInvalid', { max: MAX_OFFSET_MINUTES }),
      ...(wasSubmitted && { name, location }),
      form: mutation.error ? getErrorMessage(mutation.error) : validationSummary,
    },
    deleteLine,
    updateDraft(edit: Partial<LineDraft>) {
      setEdits((previous) => ({ ...previous, ...edit }));
      if (mutation.isError) mutation.reset();
    },
    async submitForm() {
      setWasSubmitted(true);
      if (!fields || !isValid || !(await confirmDroppedWeekdays())) return;
      mutation.mutate(fields, {
        onSuccess: (savedLine) => savedLine && closeForm(t('schedule.saved')),
      });
    },
  };
}
