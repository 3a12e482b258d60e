import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { useScheduleFormat } from '@/hooks/schedule/useScheduleFormat';
import { getRepeatWeekdays, REPEAT_MODES, type RepeatMode } from '@/lib/schedule/weekdays';

interface RepeatRowProps {
  mode: RepeatMode;
  firstDate: string;
  onChange(mode: RepeatMode): void;
}

export const RepeatRow = ({ mode, firstDate, onChange }: RepeatRowProps) => {
  const { t } = useTranslation();
  const { formatWeekdays } = useScheduleFormat();
  const formatMode = (option: RepeatMode) =>
    option === 'never'
      ? t('schedule.repeat.never')
      : formatWeekdays(getRepeatWeekdays(option, firstDate));
  return (
    <ChoiceRow
      icon="repeat"
      title={t('schedule.repeat.title')}
      choices={REPEAT_MODES}
      chosen={mode}
      labelOf={formatMode}
      onChoose={onChange}
    />
  );
};
