import type { ServiceType } from '@asara/contract/rules/minyan';
import { LinearGradient } from 'expo-linear-gradient';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';
import { useTheme } from '@/contexts/ThemeContext';

const star = (x: number, y: number) =>
  `M${x} ${y - 10}l8.66 15h-17.32zM${x} ${y + 10}l8.66-15h-17.32z`;
const MOTIF = star(16, 16) + star(48, 48);

interface SkyProps {
  prayer: ServiceType;
}

/** The colour tells the prayer. A faint motif of stars fades with it into the page. */
export const Sky = ({ prayer }: SkyProps) => {
  const { skies, colors } = useTheme();
  const motifId = useId();
  return (
    <View aria-hidden style={styles.sky}>
      <LinearGradient
        colors={skies[prayer]}
        locations={[0, 0.58]}
        style={StyleSheet.absoluteFill}
      />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id={motifId} width={64} height={64} patternUnits="userSpaceOnUse">
            <Path d={MOTIF} fill="none" stroke={colors.text} strokeOpacity={0.04} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${motifId})`} />
      </Svg>
      <LinearGradient
        colors={[`${colors.page}00`, colors.page]}
        locations={[0.58, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  sky: { position: 'absolute', top: 0, left: 0, right: 0, height: 480, pointerEvents: 'none' },
});
