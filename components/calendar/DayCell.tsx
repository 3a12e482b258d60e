import { Pressable, StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { Text } from '@/components/ui/Text';
import { radius, size, type Colour } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** Two digits still fit in a seventh of the narrowest screen. */
const TEXT_GROWTH = 1.6;
const DOT = 4;

export interface DayMarks {
  selected?: boolean;
  today?: boolean;
  /** The day has services. */
  marked?: boolean;
  hebrewDay?: number;
  rests?: boolean;
  isFestival?: boolean;
  accessibilityLabel?: string;
}

interface DayCellProps {
  date?: DateData;
  marking?: DayMarks;
  onPress?(date?: DateData): void;
}

function lookOf({ selected, rests, isFestival }: DayMarks): { fill: Colour; ink?: Colour } {
  if (selected) return { fill: 'blue', ink: 'onBlue' };
  return { fill: rests ? 'brassWash' : 'card', ink: isFestival ? 'brassText' : undefined };
}

export const DayCell = ({ date, marking = {}, onPress }: DayCellProps) => {
  const { colors } = useTheme();
  const { fill, ink } = lookOf(marking);
  const borderColor = marking.today && !marking.selected ? colors.blue : colors.card;
  // A month of ripples would be slow to turn, so a day shows its press by its fill.
  return (
    <Pressable
      role="button"
      aria-label={marking.accessibilityLabel}
      aria-pressed={marking.selected}
      accessibilityState={{ selected: marking.selected }}
      onPress={() => onPress?.(date)}
      style={({ pressed }) => [
        styles.cell,
        { borderColor, backgroundColor: colors[pressed && !marking.selected ? 'line' : fill] },
      ]}
    >
      <Text
        variant={marking.isFestival || marking.selected ? 'strong' : 'body'}
        colour={ink}
        maxFontSizeMultiplier={TEXT_GROWTH}
        style={styles.civil}
      >
        {date?.day}
      </Text>
      <Text
        variant="badge"
        colour={ink ?? 'quiet'}
        maxFontSizeMultiplier={TEXT_GROWTH}
        style={styles.hebrew}
      >
        {marking.hebrewDay}
      </Text>
      {marking.marked && (
        <View
          style={[styles.dot, { backgroundColor: colors[marking.selected ? 'onBlue' : 'blue'] }]}
        />
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    minHeight: size.target,
    paddingTop: 3,
    paddingBottom: 2 * DOT,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
  civil: { lineHeight: 20 },
  hebrew: { fontWeight: '400', lineHeight: 14 },
  dot: { position: 'absolute', bottom: 3, width: DOT, height: DOT, borderRadius: radius.round },
});
