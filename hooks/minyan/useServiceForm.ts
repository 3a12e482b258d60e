import { wallClock } from '@asara/contract/rules/time';
import type { Community } from '@asara/contract/schemas/communities';
import type { Attendee, HeldService, Service } from '@asara/contract/schemas/minyan';
import type { ScheduleLine } from '@asara/contract/schemas/schedule';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import { haptics } from '@/lib/haptics';
import { getErrorMessage } from '@/lib/i18n';
import {
  getChangedFields,
  completeDraft,
  hasPassed,
  type ServiceDraft,
} from '@/lib/minyan/serviceDraft';
import type { Toast } from '@/lib/prompts';
import { useRepeat } from '../schedule/useRepeat';
import { useSaveLine } from '../schedule/useSaveLine';
import { useDiscardGuard } from '../useDiscardGuard';
import { useNow } from '../useNow';
import { useChangeAudience } from './useChangeAudience';
import { useSaveService } from './useSaveService';
import { useServiceLabels } from './useServiceLabels';

export interface ServiceFormSource {
  community: Community;
  known: HeldService[];
  /** The service being edited. */
  existing?: Service;
  attendees?: Attendee[];
}

export function useServiceForm(
  { community, known, existing, attendees }: ServiceFormSource,
  closeScreen: () => void,
) {
  const { t } = useTranslation();
  const { prompts } = useRuntime();
  const words = useServiceLabels();
  const describeAudience = useChangeAudience();
  const now = wallClock(community.utcOffsets, useNow());
  const [openedAt] = useState(now);
  const [edits, setEdits] = useState<Partial<ServiceDraft>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const serviceMutation = useSaveService(community.id, now.date, existing);
  const lineMutation = useSaveLine(community.id, now.date);

  const draft = existing ? { ...existing, ...edits } : completeDraft(edits, known, openedAt);
  const repeat = useRepeat(draft);
  const { lineFields } = repeat;
  const mutation = lineFields ? lineMutation : serviceMutation;
  const changes = getChangedFields(
    existing ?? completeDraft({ type: draft.type }, known, openedAt),
    draft,
  );
  const markSaved = useDiscardGuard(changes !== null || lineFields !== null);

  const isRetimed = changes?.localDate ?? changes?.localTime;
  const isPast = !lineFields && (!existing || isRetimed) && hasPassed(draft, now);
  const start = isPast ? t('admin.errors.starts_in_past') : undefined;
  const name =
    draft.type === 'other' && !draft.name.trim() ? t('admin.form.nameMissing') : undefined;
  const location = draft.location.trim() ? undefined : t('admin.form.whereMissing');
  const isValid = !name && !start && !location;

  function closeForm(message: string, action?: Toast['action']) {
    haptics.succeed();
    prompts.showToast({ tone: 'done', message, action });
    markSaved();
    closeScreen();
  }

  function handleServiceSaved(saved: Service | null) {
    if (!saved) return;
    const service = words.nameAndStart(saved, now.date);
    if (existing) return closeForm(t('admin.form.saved', { service }));
    closeForm(t('admin.form.created', { service }), {
      label: t('admin.form.open'),
      onPress: () => router.push(`/service/${saved.id}`),
    });
  }

  function handleLineSaved(saved: ScheduleLine | null) {
    if (!saved) return;
    closeForm(t('schedule.saved'), {
      label: t('admin.form.open'),
      onPress: () => router.push('/schedule'),
    });
  }

  // The invalid field may be scrolled out of view, so a summary is shown beside the button.
  const validationSummary = wasSubmitted && !isValid ? t('admin.form.incomplete') : undefined;
  return {
    draft,
    repeat,
    today: now.date,
    isSaving: serviceMutation.isPending || lineMutation.isPending,
    audienceText: describeAudience(attendees),
    isRetimed: isRetimed !== undefined,
    isRelocated: changes?.location !== undefined,
    errors: {
      start,
      ...(wasSubmitted && { name, location }),
      form: mutation.error ? getErrorMessage(mutation.error) : validationSummary,
    },
    updateDraft(edit: Partial<ServiceDraft>) {
      setEdits((previous) => ({ ...previous, ...edit }));
      if (mutation.isError) mutation.reset();
    },
    submitForm() {
      setWasSubmitted(true);
      if (!isValid) return;
      if (lineFields) lineMutation.mutate(lineFields, { onSuccess: handleLineSaved });
      else serviceMutation.mutate(draft, { onSuccess: handleServiceSaved });
    },
  };
}
