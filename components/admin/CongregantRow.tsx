import type { Attendee, Congregant } from '@asara/contract/schemas/minyan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/theme';
import { useAnswerOnBehalf } from '@/hooks/minyan/useServiceChange';
import { useFormat } from '@/hooks/useFormat';
import { PersonSheet } from './PersonSheet';

interface CongregantRowProps {
  serviceId: string;
  person: Congregant & Partial<Attendee>;
}

/** One tap confirms the person. A tap on the name offers the other answers. */
export const CongregantRow = ({ serviceId, person }: CongregantRowProps) => {
  const { t } = useTranslation();
  const format = useFormat();
  const answer = useAnswerOnBehalf(serviceId, person.personId);
  const [isOpen, setIsOpen] = useState(false);
  const isConfirmed = person.state === 'confirmed';
  return (
    <Card role="group" aria-label={person.name} style={styles.card}>
      <View style={styles.name}>
        <Row
          title={person.name}
          subtitle={format.line(
            person.state && t(`minyan.states.${person.state}`),
            !person.countsTowardMinyan && t('minyan.notCounted'),
          )}
          trailing={isConfirmed && <Icon name="checkmark-circle" colour="secured" size={26} />}
          onPress={() => setIsOpen(true)}
        />
      </View>
      {!isConfirmed && (
        <Button
          compact
          variant="soft"
          label={t('admin.onBehalf.confirm')}
          hint={person.name}
          busy={answer.isPending}
          onPress={() => answer.mutate({ state: 'confirmed' })}
          style={styles.confirm}
        />
      )}
      <PersonSheet
        person={person}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onAnswer={answer.mutate}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  confirm: { marginEnd: space.sm },
});
