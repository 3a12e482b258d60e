import { ringDots } from '@asara/contract/rules/ring';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Circle, Path, Svg } from 'react-native-svg';
import { useTheme } from '@/contexts/ThemeContext';
import { COIN_SIZE } from './Coin';

const DOTS = ringDots(COIN_SIZE / 2, 36);
const ABOVE_THE_SLOT = 70;

interface SparksProps {
  /** 0 is in the slot, and 1 is where the coin was. */
  rise: SharedValue<number>;
}

/** Ten sparks leap from the slot, and stay as Asara's ring around a tick. */
export const Sparks = ({ rise }: SparksProps) => {
  const { colors } = useTheme();
  const rising = useAnimatedStyle(() => ({
    opacity: Math.min(1, rise.get() * 2),
    transform: [
      { translateY: (1 - rise.get()) * ABOVE_THE_SLOT },
      { rotate: `${(rise.get() - 1) * 110}deg` },
      { scale: 0.1 + rise.get() * 0.9 },
    ],
  }));
  return (
    <Animated.View style={[styles.ring, rising]}>
      <Svg width={COIN_SIZE} height={COIN_SIZE}>
        {DOTS.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={4.5} fill={colors.brass} />
        ))}
        <Path
          d="M31 45l9 9 18-20"
          fill="none"
          stroke={colors.brassText}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
};

const styles = StyleSheet.create({ ring: { position: 'absolute' } });
