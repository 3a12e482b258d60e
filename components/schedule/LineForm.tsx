import { useTranslation } from 'react-i18next';
import { PlaceField } from '@/components/admin/PlaceField';
import { NoteField, PrayerFields } from '@/components/admin/ServiceFields';
import { Screen } from '@/components/screen/Screen';
import { goBack } from '@/components/screen/TopBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Problem } from '@/components/ui/Problem';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useLineForm, type LineFormSource } from '@/hooks/schedule/useLineForm';
import { useScheduleFormat } from '@/hooks/schedule/useScheduleFormat';
import { useFormat } from '@/hooks/useFormat';
import { DatePreview } from './DatePreview';
import { FestivalsRow } from './FestivalsRow';
import { TimeFields } from './TimeFields';
import { WeekdayPicker } from './WeekdayPicker';

const CALL_OUT_MINUTES_OPTIONS = [null, 15, 30, 60, 120, 180, 720];

export const LineForm = (source: LineFormSource) => {
  const { community, existing } = source;
  const { t } = useTranslation();
  const format = useFormat();
  const { formatLeadTime } = useScheduleFormat();
  const form = useLineForm(source, goBack);
  const { draft, errors, recurrence, updateDraft } = form;
  // Rendered below the changed field: in the footer, it would cover the field during typing.
  const moveBanner = <Banner icon="notifications-outline" message={t('schedule.form.willMove')} />;

  return (
    <Screen
      leave="cancel"
      title={t(existing ? 'schedule.form.editTitle' : 'schedule.form.newTitle')}
      subtitle={format.line(community.name, t('common.zone', { city: community.city }))}
      offlineMessage={t('admin.form.offline')}
      footer={
        <>
          <Problem message={errors.form} />
          <Button
            label={t(existing ? 'common.save' : 'schedule.form.create')}
            busy={form.isSaving}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <PrayerFields
        type={draft.type}
        name={draft.name}
        nameError={errors.name}
        onChange={updateDraft}
      />
      <Section title={t('schedule.form.days')}>
        <WeekdayPicker
          selected={draft.weekdays}
          onChange={(weekdays) => updateDraft({ weekdays })}
        />
        <Problem message={errors.weekdays} />
      </Section>
      <TimeFields draft={draft} minutesError={errors.minutes} onChange={updateDraft} />
      {recurrence && <DatePreview community={community} recurrence={recurrence} />}
      {form.isTimeChanged && moveBanner}
      <PlaceField
        place={draft.location}
        recent={form.recentLocations}
        problem={errors.location}
        onChange={(location) => updateDraft({ location })}
      />
      {form.isLocationChanged && !form.isTimeChanged && moveBanner}
      <RowGroup title={t('schedule.form.options')} footnote={t('schedule.callOut.hint')}>
        <FestivalsRow
          isOn={draft.includesFestivals}
          onChange={(includesFestivals) => updateDraft({ includesFestivals })}
        />
        <ChoiceRow
          icon="megaphone-outline"
          title={t('schedule.callOut.title')}
          choices={CALL_OUT_MINUTES_OPTIONS}
          chosen={draft.callOutMinutes}
          labelOf={(minutes) =>
            minutes === null ? t('schedule.callOut.off') : formatLeadTime(minutes)
          }
          onChoose={(callOutMinutes) => updateDraft({ callOutMinutes })}
        />
      </RowGroup>
      <NoteField note={draft.note} onChange={(note) => updateDraft({ note })} />
      {existing && (
        <RowGroup>
          <Row
            icon="trash-outline"
            colour="danger"
            title={t('schedule.delete.action')}
            onPress={() => form.deleteLine(existing)}
          />
        </RowGroup>
      )}
    </Screen>
  );
};
