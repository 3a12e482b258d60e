import { isComing } from '@asara/contract/rules/minyan';
import type { Attendee, Service } from '@asara/contract/schemas/minyan';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { AttendeeRow } from './AttendeeRow';

const GROUPS = ['onTheWay', 'confirmed', 'uncounted', 'declined'] as const;

const groupOf = ({ state, countsTowardMinyan }: Attendee) =>
  isComing(state) && !countsTowardMinyan ? 'uncounted' : state;

interface AttendeeListProps {
  service: Service;
  attendees: Attendee[];
}

export const AttendeeList = ({ service, attendees }: AttendeeListProps) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (attendees.length + service.guestCount === 0)
    return (
      <Text colour="quiet" centred>
        {t('minyan.noAnswers')}
      </Text>
    );

  return GROUPS.map((group) => {
    const named = attendees.filter((attendee) => groupOf(attendee) === group);
    const guests = group === 'confirmed' ? service.guestCount : 0;
    const total = named.length + guests;
    return (
      total > 0 && (
        <RowGroup key={group} title={format.line(t(`minyan.groups.${group}`), String(total))}>
          {named.map((attendee) => (
            <AttendeeRow
              key={attendee.personId}
              serviceId={service.id}
              status={service.status}
              attendee={attendee}
            />
          ))}
          {guests > 0 && (
            <Row icon="people-outline" title={t('minyan.guests', { count: guests })} />
          )}
        </RowGroup>
      )
    );
  });
};
