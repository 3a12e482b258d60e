import { SERVICE_TEXT_LIMITS, SERVICE_TYPES } from '@asara/contract/rules/minyan';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { goBack } from '@/components/screen/TopBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Problem';
import { RowGroup } from '@/components/ui/RowGroup';
import { Segmented } from '@/components/ui/Segmented';
import { TextField } from '@/components/ui/TextField';
import { useSunHint } from '@/hooks/calendar/useSunHint';
import { useServiceForm, type ServiceFormSource } from '@/hooks/minyan/useServiceForm';
import { useServiceWords } from '@/hooks/minyan/useServiceWords';
import { useFormat } from '@/hooks/useFormat';
import { recentPlaces } from '@/lib/minyan/serviceDraft';
import { PickerRow } from './PickerRow';
import { PlaceField } from './PlaceField';

export const ServiceForm = (source: ServiceFormSource) => {
  const { community, known, existing } = source;
  const { t } = useTranslation();
  const format = useFormat();
  const words = useServiceWords();
  const { draft, today, choose, problems, peopleToTell, submit, isSaving } = useServiceForm(
    source,
    goBack,
  );
  const sunHint = useSunHint(community, draft.type, draft.localDate);

  return (
    <Screen
      leave="cancel"
      title={t(existing ? 'admin.editService' : 'admin.newService')}
      subtitle={format.line(community.name, t('common.zone', { city: community.city }))}
      offlineMessage={t('admin.form.offline')}
      footer={
        <>
          <Problem message={problems.saving} />
          {peopleToTell > 0 && (
            <Banner
              icon="notifications-outline"
              message={t('admin.form.willTell', { count: peopleToTell })}
            />
          )}
          <Button
            label={t(existing ? 'common.save' : 'admin.form.create')}
            busy={isSaving}
            onPress={submit}
          />
        </>
      }
    >
      <Segmented
        label={t('admin.form.prayer')}
        choices={SERVICE_TYPES}
        chosen={draft.type}
        labelOf={(type) => (type === 'other' ? t('admin.form.other') : words.name({ type }))}
        onChoose={(type) => choose({ type })}
      />
      {draft.type === 'other' && (
        <TextField
          label={t('admin.form.name')}
          placeholder={t('admin.form.nameHint')}
          value={draft.name}
          onChangeText={(name) => choose({ name })}
          maxLength={SERVICE_TEXT_LIMITS.name}
          problem={problems.name}
        />
      )}
      <RowGroup title={t('admin.form.when')} footnote={sunHint}>
        <PickerRow
          mode="date"
          label={t('admin.form.date')}
          value={draft.localDate}
          valueInWords={format.day(draft.localDate, today)}
          earliestDate={today}
          onChange={(localDate) => choose({ localDate })}
        />
        <PickerRow
          mode="time"
          label={t('admin.form.time')}
          hint={sunHint}
          value={draft.localTime}
          onChange={(localTime) => choose({ localTime })}
        />
      </RowGroup>
      <Problem message={problems.start} />
      <PlaceField
        place={draft.location}
        recent={recentPlaces(known, today)}
        problem={problems.location}
        onChange={(location) => choose({ location })}
      />
      <TextField
        multiline
        label={t('minyan.note')}
        placeholder={t('admin.form.noteHint')}
        value={draft.note}
        onChangeText={(note) => choose({ note })}
        maxLength={SERVICE_TEXT_LIMITS.note}
      />
    </Screen>
  );
};
