import { peopleComing } from '@asara/contract/rules/minyan';
import { wallClock } from '@asara/contract/rules/time';
import type { Community } from '@asara/contract/schemas/communities';
import type { HeldService, Service } from '@asara/contract/schemas/minyan';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import { haptics } from '@/lib/haptics';
import { explain } from '@/lib/i18n';
import { changesTo, completeDraft, hasPassed, type ServiceDraft } from '@/lib/minyan/serviceDraft';
import { useDiscardGuard } from '../useDiscardGuard';
import { useNow } from '../useNow';
import { useSaveService } from './useSaveService';
import { useServiceWords } from './useServiceWords';

export interface ServiceFormSource {
  community: Community;
  known: HeldService[];
  /** The service being edited. */
  existing?: Service;
}

export function useServiceForm(
  { community, known, existing }: ServiceFormSource,
  leave: () => void,
) {
  const { t } = useTranslation();
  const { prompts } = useRuntime();
  const words = useServiceWords();
  const now = wallClock(community.utcOffsets, useNow());
  const [openedAt] = useState(now);
  const [chosen, setChosen] = useState<Partial<ServiceDraft>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const save = useSaveService(community.id, now.date, existing);

  const draft = existing ? { ...existing, ...chosen } : completeDraft(chosen, known, openedAt);
  const changes = changesTo(
    existing ?? completeDraft({ type: draft.type }, known, openedAt),
    draft,
  );
  const markSaved = useDiscardGuard(changes !== null);

  const isRetimed = changes?.localDate ?? changes?.localTime;
  const isPast = (!existing || isRetimed) && hasPassed(draft, now);
  const start = isPast ? t('admin.errors.starts_in_past') : undefined;
  const name =
    draft.type === 'other' && !draft.name.trim() ? t('admin.form.nameMissing') : undefined;
  const location = draft.location.trim() ? undefined : t('admin.form.whereMissing');
  const firstProblem = name ?? start ?? location;

  function finish(saved: Service | null) {
    if (!saved) return;
    haptics.succeed();
    prompts.tell({
      tone: 'done',
      message: t(existing ? 'admin.form.saved' : 'admin.form.created', {
        service: words.nameAndStart(saved, now.date),
      }),
      action: existing
        ? undefined
        : { label: t('admin.form.open'), onPress: () => router.push(`/service/${saved.id}`) },
    });
    markSaved();
    leave();
  }

  // The field at fault may be scrolled out of sight, so the button gets a word too.
  const incomplete = wasSubmitted && firstProblem ? t('admin.form.incomplete') : undefined;
  return {
    draft,
    today: now.date,
    isSaving: save.isPending,
    peopleToTell: existing && (isRetimed ?? changes?.location) ? peopleComing(existing) : 0,
    problems: {
      start,
      ...(wasSubmitted && { name, location }),
      saving: save.error ? explain(save.error) : incomplete,
    },
    choose(choice: Partial<ServiceDraft>) {
      setChosen((earlier) => ({ ...earlier, ...choice }));
      if (save.isError) save.reset();
    },
    submit() {
      setWasSubmitted(true);
      if (!firstProblem) save.mutate(draft, { onSuccess: finish });
    },
  };
}
