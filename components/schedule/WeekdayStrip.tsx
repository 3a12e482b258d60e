import { ALL_WEEKDAYS } from '@asara/contract/rules/schedule';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { formatWeekday } from '@/lib/schedule/weekdays';

interface WeekdayStripProps {
  weekdays: number[];
}

/** Decorative: the card states the same weekdays in text. */
export const WeekdayStrip = ({ weekdays }: WeekdayStripProps) => {
  const { colors } = useTheme();
  const { language } = useFormat();
  return (
    <View aria-hidden style={styles.strip}>
      {ALL_WEEKDAYS.map((weekday) => {
        const isActive = weekdays.includes(weekday);
        return (
          <View
            key={weekday}
            style={[styles.disc, isActive && { backgroundColor: colors.blueWash }]}
          >
            <Text
              variant={isActive ? 'label' : 'caption'}
              colour={isActive ? 'blue' : 'quiet'}
              allowFontScaling={false}
            >
              {formatWeekday(weekday, 'weekdayLetter', language)}
            </Text>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-between' },
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
