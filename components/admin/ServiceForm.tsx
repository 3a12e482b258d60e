import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DatePreview } from '@/components/schedule/DatePreview';
import { FestivalsRow } from '@/components/schedule/FestivalsRow';
import { RepeatRow } from '@/components/schedule/RepeatRow';
import { Screen } from '@/components/screen/Screen';
import { goBack } from '@/components/screen/TopBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Problem';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSunHint } from '@/hooks/calendar/useSunHint';
import { useServiceForm, type ServiceFormSource } from '@/hooks/minyan/useServiceForm';
import { useFormat } from '@/hooks/useFormat';
import { recentPlaces } from '@/lib/minyan/serviceDraft';
import { PickerRow } from './PickerRow';
import { PlaceField } from './PlaceField';
import { NoteField, PrayerFields } from './ServiceFields';

export const ServiceForm = (source: ServiceFormSource) => {
  const { community, known, existing } = source;
  const { t } = useTranslation();
  const format = useFormat();
  const form = useServiceForm(source, goBack);
  const { draft, repeat, today, updateDraft, errors, audienceText, submitForm, isSaving } = form;
  const { recurrence } = repeat;
  const createLabel = t(recurrence ? 'schedule.form.create' : 'admin.form.create');
  const sunHint = useSunHint(community, draft.type, draft.localDate);
  // Rendered below the changed field: in the footer, it would cover the field during typing.
  const audienceBanner = !!audienceText && (
    <Banner icon="notifications-outline" message={audienceText} />
  );

  return (
    <Screen
      leave="cancel"
      title={t(existing ? 'admin.editService' : 'admin.newService')}
      subtitle={format.line(community.name, t('common.zone', { city: community.city }))}
      offlineMessage={t('admin.form.offline')}
      footer={
        <>
          <Problem message={errors.form} />
          <Button
            label={existing ? t('common.save') : createLabel}
            busy={isSaving}
            onPress={submitForm}
          />
        </>
      }
    >
      {!!existing?.lineId && (
        <Banner
          icon="repeat"
          message={t('schedule.thisDateOnly')}
          action={{
            label: t('schedule.editAllDates'),
            onPress: () => router.replace(`/schedule/${existing.lineId}`),
          }}
        />
      )}
      <PrayerFields
        type={draft.type}
        name={draft.name}
        nameError={errors.name}
        onChange={updateDraft}
      />
      <RowGroup title={t('admin.form.when')} footnote={sunHint}>
        <PickerRow
          mode="date"
          label={t(recurrence ? 'schedule.repeat.from' : 'admin.form.date')}
          value={draft.localDate}
          valueInWords={format.day(draft.localDate, today)}
          earliestDate={today}
          onChange={(localDate) => updateDraft({ localDate })}
        />
        <PickerRow
          mode="time"
          label={t('admin.form.time')}
          hint={sunHint}
          value={draft.localTime}
          onChange={(localTime) => updateDraft({ localTime })}
        />
        {!existing && (
          <RepeatRow mode={repeat.mode} firstDate={draft.localDate} onChange={repeat.setMode} />
        )}
        {recurrence && (
          <FestivalsRow
            isOn={recurrence.includesFestivals}
            onChange={repeat.setIncludesFestivals}
          />
        )}
      </RowGroup>
      <Problem message={errors.start} />
      {form.isRetimed && audienceBanner}
      {recurrence && <DatePreview community={community} recurrence={recurrence} />}
      <PlaceField
        place={draft.location}
        recent={recentPlaces(known, today)}
        problem={errors.location}
        onChange={(location) => updateDraft({ location })}
      />
      {form.isRelocated && !form.isRetimed && audienceBanner}
      <NoteField note={draft.note} onChange={(note) => updateDraft({ note })} />
    </Screen>
  );
};
