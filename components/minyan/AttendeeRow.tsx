import { isComing, takesAnswers, type ServiceStatus } from '@asara/contract/rules/minyan';
import type { Attendee } from '@asara/contract/schemas/minyan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonSheet } from '@/components/admin/PersonSheet';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useAnswerOnBehalf } from '@/hooks/minyan/useServiceChange';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

interface AttendeeRowProps {
  serviceId: string;
  status: ServiceStatus;
  attendee: Attendee;
}

export const AttendeeRow = ({ serviceId, status, attendee }: AttendeeRowProps) => {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { personId, name, state, kaddish, byOfficial, hasEmail, updatedAt } = attendee;
  const answer = useAnswerOnBehalf(serviceId, personId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        initialsOf={name}
        title={name}
        subtitle={format.line(
          byOfficial && t('minyan.byOfficial'),
          !hasEmail && t('minyan.noEmail'),
        )}
        value={state === 'onTheWay' ? format.ago(updatedAt, now) : undefined}
        trailing={kaddish && isComing(state) ? <Badge label={t('minyan.kaddish')} /> : undefined}
        onPress={takesAnswers(status) ? () => setIsOpen(true) : undefined}
      />
      <PersonSheet
        person={attendee}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onAnswer={answer.mutate}
      />
    </>
  );
};
