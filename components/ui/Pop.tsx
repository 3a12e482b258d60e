import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { springs } from '@/constants/theme';

interface PopProps {
  /** The scale that it grows from. */
  from?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Springs into place when first drawn. Reanimated skips the motion where the phone asks for less. */
export const Pop = ({ from = 0.3, style, children }: PopProps) => {
  const scale = useSharedValue(from);
  useEffect(() => scale.set(withSpring(1, springs.pop)), [scale]);
  const growing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, growing]}>{children}</Animated.View>;
};
