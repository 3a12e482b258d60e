import { shiftDate } from '@asara/contract/rules/time';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

/** The Jewish week starts on Sunday, in any language. */
const A_SUNDAY = '2000-01-02';
const A_WEEK = Array.from({ length: 7 }, (_, index) => shiftDate(A_SUNDAY, index));

export const WeekdayLetters = () => {
  const format = useFormat();
  return (
    <View aria-hidden style={styles.week}>
      {A_WEEK.map((date) => (
        <Text key={date} variant="overline" colour="quiet" centred style={styles.letter}>
          {format.date(date, 'weekdayLetter')}
        </Text>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  week: { flexDirection: 'row', paddingVertical: space.xs },
  letter: { flex: 1 },
});
