import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { typeScale } from '@/constants/theme';

const ROLL_TIME = 900;
const LONGEST_NUMERAL = 8;

interface GlyphProps {
  glyph: string;
  variant: 'numeral' | 'hero';
}

const Glyph = ({ glyph, variant }: GlyphProps) => (
  // Android would clip a lone glyph that has negative letter spacing.
  <Text
    variant={variant}
    maxFontSizeMultiplier={1.1}
    style={[styles.glyph, glyph.trim() === '' && styles.space]}
  >
    {glyph}
  </Text>
);

interface WheelProps extends GlyphProps {
  former: string;
  /** From the right. Wheels further left are heavier, as on a counter. */
  place: number;
}

const Wheel = ({ glyph, former, place, variant }: WheelProps) => {
  const turn = useSharedValue(0);
  const travel = typeScale[variant].lineHeight * 0.6;
  useLayoutEffect(() => {
    turn.set(withSpring(1, { damping: 17, stiffness: 150, mass: 0.7 + place * 0.15 }));
  }, [turn, place]);

  const arriving = useAnimatedStyle(() => ({
    opacity: 0.3 + turn.get() * 0.7,
    transform: [{ translateY: (1 - turn.get()) * travel }],
  }));
  const leaving = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - turn.get() * 1.3),
    transform: [{ translateY: -turn.get() * travel }],
  }));
  return (
    <View>
      <Animated.View style={arriving}>
        <Glyph glyph={glyph} variant={variant} />
      </Animated.View>
      <Animated.View style={[styles.former, leaving]}>
        <Glyph glyph={former} variant={variant} />
      </Animated.View>
    </View>
  );
};

interface RollingFigureProps {
  figure: string;
}

/** A large figure in which the digits that change roll up. */
export const RollingFigure = ({ figure }: RollingFigureProps) => {
  const isStill = useReducedMotion();
  const [roll, setRoll] = useState({ from: figure, to: figure });
  if (roll.to !== figure) setRoll({ from: isStill ? figure : roll.to, to: figure });

  useLayoutEffect(() => {
    if (roll.from === roll.to) return;
    const timer = setTimeout(() => setRoll({ ...roll, from: roll.to }), ROLL_TIME);
    return () => clearTimeout(timer);
  }, [roll]);

  const variant = figure.length > LONGEST_NUMERAL ? 'hero' : 'numeral';
  return (
    <View style={styles.figure}>
      {[...figure].map((glyph, index) => {
        const place = figure.length - 1 - index;
        const former = roll.from.charAt(roll.from.length - 1 - place);
        return former === glyph ? (
          <Glyph key={place} glyph={glyph} variant={variant} />
        ) : (
          <Wheel key={`${place} ${figure}`} {...{ glyph, former, place, variant }} />
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: typeScale.numeral.lineHeight,
    overflow: 'hidden',
  },
  glyph: { letterSpacing: 0, marginHorizontal: -0.75 },
  // The negative margin would cancel the narrow space that separates thousands in French.
  space: { width: 10 },
  former: { position: 'absolute' },
});
