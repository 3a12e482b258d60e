import type { AnswerState } from '@asara/contract/rules/minyan';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDelayedFlag } from '@/hooks/useDelayedFlag';

const LOOKS = {
  confirmed: { name: 'checkmark-circle', colour: 'secured' },
  onTheWay: { name: 'walk', colour: 'brassText' },
  declined: { name: 'close-circle-outline', colour: 'quiet' },
} as const;

interface MyAnswerProps {
  state: AnswerState;
  isWaiting: boolean;
}

export const MyAnswer = ({ state, isWaiting }: MyAnswerProps) => {
  const { t } = useTranslation();
  const showsWait = useDelayedFlag(isWaiting);
  const { name, colour } = LOOKS[state];
  return (
    <View style={styles.answer}>
      <Icon name={showsWait ? 'time-outline' : name} colour={colour} size={22} />
      <View style={styles.words}>
        <Text variant="label" colour={colour}>
          {t(`minyan.mine.${state}`)}
        </Text>
        {showsWait && (
          <Text variant="caption" colour="quiet">
            {t('minyan.waiting')}
          </Text>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  answer: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  words: { flexShrink: 1 },
});
