import { ALL_WEEKDAYS } from '@asara/contract/rules/schedule';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { capitalize } from '@/lib/dates';
import { haptics } from '@/lib/haptics';
import { formatWeekday, toggleWeekday } from '@/lib/schedule/weekdays';

const SINGLE_ROW_MIN_WIDTH = 7 * size.target + 6 * space.xs + 2 * space.gutter;

interface WeekdayPickerProps {
  options?: number[];
  selected: number[];
  onChange(weekdays: number[]): void;
}

export const WeekdayPicker = ({
  options = ALL_WEEKDAYS,
  selected,
  onChange,
}: WeekdayPickerProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const needsTwoRows = width / fontScale < SINGLE_ROW_MIN_WIDTH;

  const handlePress = (weekday: number) => {
    haptics.choose();
    onChange(toggleWeekday(selected, weekday));
  };
  return (
    <View role="group" aria-label={t('schedule.form.days')} style={styles.row}>
      {options.map((weekday) => {
        const isSelected = selected.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={capitalize(formatWeekday(weekday, 'weekday', language))}
            onPress={() => handlePress(weekday)}
            style={[
              styles.option,
              needsTwoRows && styles.quarterWidth,
              isSelected
                ? { backgroundColor: colors.blue, borderColor: colors.blue }
                : { backgroundColor: colors.card, borderColor: colors.line },
            ]}
          >
            <Text variant="label" colour={isSelected ? 'onBlue' : 'text'}>
              {capitalize(formatWeekday(weekday, 'weekdayShort', language)).replace('.', '')}
            </Text>
            <Icon
              name={isSelected ? 'checkmark' : 'ellipse-outline'}
              size={16}
              colour={isSelected ? 'onBlue' : 'quiet'}
            />
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  option: {
    flexGrow: 1,
    flexBasis: size.target,
    minWidth: size.target,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: 12,
  },
  quarterWidth: { flexBasis: '22%' },
});
