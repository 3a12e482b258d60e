import type { Service } from '@asara/contract/schemas/minyan';
import type { ScheduleLine } from '@asara/contract/schemas/schedule';
import { weekdayOf } from '@asara/contract/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useServiceLabels } from '@/hooks/minyan/useServiceLabels';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useScheduleFormat } from '@/hooks/schedule/useScheduleFormat';
import { StandingAnswerForm } from './StandingAnswerForm';

interface StandingAnswerRowProps {
  line: ScheduleLine;
  /** Preselected if the user has no standing answer yet. */
  suggestedWeekdays?: number[];
}

export const StandingAnswerRow = ({
  line,
  suggestedWeekdays = line.weekdays,
}: StandingAnswerRowProps) => {
  const { t } = useTranslation();
  const { formatWeekdays } = useScheduleFormat();
  const name = useServiceLabels().name(line);
  const [isOpen, setIsOpen] = useState(false);
  const isRegular = line.myWeekdays.length > 0;
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Row
        icon={isRegular ? 'checkmark-done' : 'repeat'}
        title={t(isRegular ? 'schedule.standing.active' : 'schedule.standing.title')}
        subtitle={isRegular ? formatWeekdays(line.myWeekdays) : undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('schedule.standing.title')}
        message={t('schedule.standing.message', { name })}
      >
        <StandingAnswerForm
          line={line}
          initialWeekdays={isRegular ? line.myWeekdays : suggestedWeekdays}
          onClose={closeSheet}
        />
      </Sheet>
    </>
  );
};

/** The standing answer for the line that `service` belongs to. */
export const ServiceStandingAnswer = ({ service }: { service: Service }) => {
  const line = useSchedule(service.communityId).data?.find(({ id }) => id === service.lineId);
  if (!line) return null;
  return (
    <RowGroup>
      <StandingAnswerRow line={line} suggestedWeekdays={[weekdayOf(service.localDate)]} />
    </RowGroup>
  );
};
