import { ROUNDING_MODES, SUN_EVENTS } from '@asara/contract/rules/schedule';
import { useTranslation } from 'react-i18next';
import { PickerRow } from '@/components/admin/PickerRow';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { TextField } from '@/components/ui/TextField';
import type { TimeDraft } from '@/lib/schedule/lineDraft';

const TIME_KINDS = ['fixed', 'sun'] as const;
const DIRECTIONS = ['before', 'after'] as const;

interface TimeFieldsProps {
  draft: TimeDraft;
  minutesError?: string;
  onChange(edit: Partial<TimeDraft>): void;
}

const SunTimeFields = ({ draft, minutesError, onChange }: TimeFieldsProps) => {
  const { t } = useTranslation();
  const eventName = t(`schedule.events.${draft.event}.inSentence`);
  return (
    <>
      <RowGroup>
        <ChoiceRow
          icon="sunny-outline"
          title={t('schedule.form.event')}
          choices={SUN_EVENTS}
          chosen={draft.event}
          labelOf={(event) => t(`schedule.events.${event}.name`)}
          onChoose={(event) => onChange({ event })}
        />
        <ChoiceRow
          icon="swap-horizontal"
          title={t('schedule.form.direction')}
          choices={DIRECTIONS}
          chosen={draft.direction}
          labelOf={(direction) => t(`schedule.form.directions.${direction}`)}
          onChoose={(direction) => onChange({ direction })}
        />
        <ChoiceRow
          icon="timer-outline"
          title={t('schedule.form.rounding')}
          choices={ROUNDING_MODES}
          chosen={draft.rounding}
          labelOf={(rounding) => t(`schedule.rounding.${rounding}`)}
          onChoose={(rounding) => onChange({ rounding })}
        />
      </RowGroup>
      <TextField
        label={t(`schedule.form.minutes.${draft.direction}`, { event: eventName })}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxLength={3}
        value={draft.minutesText}
        onChangeText={(minutesText) => onChange({ minutesText })}
        problem={minutesError}
      />
    </>
  );
};

export const TimeFields = (props: TimeFieldsProps) => {
  const { draft, onChange } = props;
  const { t } = useTranslation();
  return (
    <Section title={t('admin.form.time')}>
      <Segmented
        label={t('admin.form.time')}
        choices={TIME_KINDS}
        chosen={draft.timeKind}
        labelOf={(timeKind) => t(`schedule.form.timeKinds.${timeKind}`)}
        onChoose={(timeKind) => onChange({ timeKind })}
      />
      {draft.timeKind === 'sun' ? (
        <SunTimeFields {...props} />
      ) : (
        <RowGroup>
          <PickerRow
            mode="time"
            label={t('schedule.form.startsAt')}
            value={draft.localTime}
            onChange={(localTime) => onChange({ localTime })}
          />
        </RowGroup>
      )}
    </Section>
  );
};
