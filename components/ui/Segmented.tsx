import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { haptics } from '@/lib/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

const RIM = 2;

interface SegmentedProps<Choice> {
  /** What is being chosen, for screen readers. */
  label: string;
  choices: readonly Choice[];
  chosen: Choice;
  labelOf(choice: Choice): string;
  onChoose(choice: Choice): void;
}

/** A few choices side by side. With large text they wrap, so that no word is cut. */
export const Segmented = <Choice extends string>({
  label,
  choices,
  chosen,
  labelOf,
  onChoose,
}: SegmentedProps<Choice>) => {
  const { colors, raised } = useTheme();
  const choose = (choice: Choice) => {
    haptics.choose();
    onChoose(choice);
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, raised, { backgroundColor: colors.card }]}
    >
      {choices.map((choice) => {
        const isChosen = choice === chosen;
        return (
          <Touchable
            key={choice}
            role="radio"
            aria-checked={isChosen}
            onPress={() => choose(choice)}
            style={[styles.segment, isChosen && { backgroundColor: colors.blue }]}
          >
            <Text
              variant={isChosen ? 'label' : 'small'}
              colour={isChosen ? 'onBlue' : 'text'}
              centred
            >
              {labelOf(choice)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: RIM, borderRadius: radius.control },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: size.target,
    paddingHorizontal: space.xs,
    borderRadius: radius.control - RIM,
  },
});
