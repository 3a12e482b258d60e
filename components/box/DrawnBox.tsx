import { useId } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Defs, Ellipse, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';
import { Text } from '@/components/ui/Text';

export const BOX = { width: 168, height: 126, slotFoot: 15 };

/** Enamel looks the same by day and by night. */
const ENAMEL = {
  lid: '#3B6FB6',
  lit: '#2A5B9E',
  shade: '#153668',
  dark: '#07101F',
  gilt: '#E6C265',
};

/** "Tzedakah", as it is written on every such box in any country. */
const INSCRIPTION = 'צדקה';

export const DrawnBox = () => {
  const bodyId = useId();
  return (
    <View style={styles.box}>
      <Svg width={BOX.width} height={BOX.height} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={bodyId} x1="0" y1="0" x2="1" y2="0.3">
            <Stop offset="0" stopColor={ENAMEL.lit} />
            <Stop offset="1" stopColor={ENAMEL.shade} />
          </LinearGradient>
        </Defs>
        <Ellipse cx={84} cy={119} rx={80} ry={6} fill={ENAMEL.dark} fillOpacity={0.14} />
        <Path d="M12 20h144v86a14 14 0 0 1-14 14H26a14 14 0 0 1-14-14z" fill={`url(#${bodyId})`} />
        <Rect x={12} y={22} width={144} height={6} fill={ENAMEL.dark} fillOpacity={0.22} />
        <Rect
          x={22.5}
          y={36.5}
          width={123}
          height={73}
          rx={7}
          fill="none"
          stroke={ENAMEL.gilt}
          strokeOpacity={0.35}
        />
        <Rect x={2} width={164} height={24} rx={10} fill={ENAMEL.lid} />
        <Rect x={46} y={BOX.slotFoot - 7} width={76} height={7} rx={3.5} fill={ENAMEL.dark} />
      </Svg>
      <Text allowFontScaling={false} centred style={styles.inscription}>
        {INSCRIPTION}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  box: { width: BOX.width, height: BOX.height },
  inscription: {
    marginTop: 44,
    color: ENAMEL.gilt,
    fontFamily: Platform.select({ ios: 'Times New Roman', default: 'serif' }),
    fontSize: 42,
    lineHeight: 54,
  },
});
