import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { radius, springs } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const WIDTH = 28;

interface TabGlowProps {
  centre: number;
}

export const TabGlow = ({ centre }: TabGlowProps) => {
  const { colors } = useTheme();
  const position = useSharedValue(centre);
  useEffect(() => position.set(withSpring(centre, springs.glide)), [centre, position]);
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() - WIDTH / 2 }],
  }));
  return (
    <Animated.View
      style={[
        styles.glow,
        { backgroundColor: colors.activeTab, boxShadow: `0 4px 20px 8px ${colors.activeTab}24` },
        sliding,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    top: -2,
    left: 0,
    width: WIDTH,
    height: 4,
    borderRadius: radius.round,
  },
});
