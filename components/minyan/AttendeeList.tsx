import type { Attendee } from '@asara/contract/schemas/minyan';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

const GROUPS = ['onTheWay', 'confirmed', 'declined'] as const;

interface AttendeeListProps {
  attendees: Attendee[];
}

export const AttendeeList = ({ attendees }: AttendeeListProps) => {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  if (attendees.length === 0)
    return (
      <Text colour="quiet" centred>
        {t('minyan.noAnswers')}
      </Text>
    );

  return GROUPS.map((state) => {
    const group = attendees.filter((attendee) => attendee.state === state);
    return (
      group.length > 0 && (
        <RowGroup
          key={state}
          title={format.line(t(`minyan.groups.${state}`), String(group.length))}
        >
          {group.map(({ personId, name, updatedAt }) => (
            <Row
              key={personId}
              initialsOf={name}
              title={name}
              value={state === 'onTheWay' ? format.ago(updatedAt, now) : undefined}
            />
          ))}
        </RowGroup>
      )
    );
  });
};
