import type { ScheduleLine } from '@asara/contract/schemas/schedule';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Problem';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useSaveStandingAnswer } from '@/hooks/schedule/useSchedule';
import { haptics } from '@/lib/haptics';
import { getErrorMessage } from '@/lib/i18n';
import { WeekdayPicker } from './WeekdayPicker';

interface StandingAnswerFormProps {
  line: ScheduleLine;
  initialWeekdays: number[];
  onClose(): void;
}

export const StandingAnswerForm = ({ line, initialWeekdays, onClose }: StandingAnswerFormProps) => {
  const { t } = useTranslation();
  const { prompts } = useRuntime();
  const mutation = useSaveStandingAnswer(line.id);
  const [selection, setSelection] = useState(initialWeekdays);
  // An official can drop a weekday from the line while the sheet is open.
  const selected = selection.filter((weekday) => line.weekdays.includes(weekday));
  const isStopping = mutation.isPending && mutation.variables.length === 0;

  const saveWeekdays = (weekdays: number[]) =>
    mutation.mutate(weekdays, {
      onSuccess() {
        haptics.succeed();
        const message = t(
          weekdays.length > 0 ? 'schedule.standing.saved' : 'schedule.standing.stopped',
        );
        prompts.showToast({ tone: 'done', message });
        onClose();
      },
    });
  return (
    <>
      <WeekdayPicker options={line.weekdays} selected={selected} onChange={setSelection} />
      <Problem message={mutation.error ? getErrorMessage(mutation.error) : undefined} />
      <Button
        label={t('schedule.standing.confirm')}
        disabled={selected.length === 0}
        busy={mutation.isPending && !isStopping}
        onPress={() => saveWeekdays(selected)}
      />
      {line.myWeekdays.length > 0 ? (
        <Button
          variant="plain"
          label={t('schedule.standing.stop')}
          busy={isStopping}
          onPress={() => saveWeekdays([])}
        />
      ) : (
        <Button variant="plain" label={t('common.notNow')} onPress={onClose} />
      )}
    </>
  );
};
