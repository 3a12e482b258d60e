import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { useSchedule } from '@/hooks/schedule/useSchedule';

interface ScheduleRowProps {
  communityId: string;
}

export const ScheduleRow = ({ communityId }: ScheduleRowProps) => {
  const { t } = useTranslation();
  const lines = useSchedule(communityId).data ?? [];
  const count = lines.reduce((total, { weekdays }) => total + weekdays.length, 0);
  return (
    <Row
      icon="repeat"
      title={t('schedule.title')}
      subtitle={count > 0 ? t('schedule.servicesPerWeek', { count }) : t('schedule.rowHint')}
      onPress={() => router.navigate('/schedule')}
    />
  );
};
