import { SERVICE_TEXT_LIMITS, SERVICE_TYPES } from '@asara/contract/rules/minyan';
import type { Service } from '@asara/contract/schemas/minyan';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/ui/Segmented';
import { TextField } from '@/components/ui/TextField';
import { useServiceLabels } from '@/hooks/minyan/useServiceLabels';

type Prayer = Pick<Service, 'type' | 'name'>;

interface PrayerFieldsProps extends Prayer {
  nameError?: string;
  onChange(edit: Partial<Prayer>): void;
}

export const PrayerFields = ({ type, name, nameError, onChange }: PrayerFieldsProps) => {
  const { t } = useTranslation();
  const words = useServiceLabels();
  return (
    <>
      <Segmented
        label={t('admin.form.prayer')}
        choices={SERVICE_TYPES}
        chosen={type}
        labelOf={(option) =>
          option === 'other' ? t('admin.form.other') : words.name({ type: option })
        }
        onChoose={(option) => onChange({ type: option })}
      />
      {type === 'other' && (
        <TextField
          label={t('admin.form.name')}
          placeholder={t('admin.form.nameHint')}
          value={name}
          onChangeText={(text) => onChange({ name: text })}
          maxLength={SERVICE_TEXT_LIMITS.name}
          problem={nameError}
        />
      )}
    </>
  );
};

interface NoteFieldProps {
  note: string;
  onChange(note: string): void;
}

export const NoteField = ({ note, onChange }: NoteFieldProps) => {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      label={t('minyan.note')}
      placeholder={t('admin.form.noteHint')}
      value={note}
      onChangeText={onChange}
      maxLength={SERVICE_TEXT_LIMITS.note}
    />
  );
};
