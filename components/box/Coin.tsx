import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, LinearGradient, Stop, Svg } from 'react-native-svg';
import { Text } from '@/components/ui/Text';

export const COIN_SIZE = 88;
const CENTRE = { cx: COIN_SIZE / 2, cy: COIN_SIZE / 2 };

/** Metal looks the same by day and by night. */
const GOLD = { shine: '#F8E3A1', shade: '#D1A135', edge: '#9A7217', stamp: '#33250A' };

interface CoinProps {
  amount: string;
}

export const Coin = ({ amount }: CoinProps) => {
  const faceId = useId();
  return (
    <View style={styles.coin}>
      <Svg width={COIN_SIZE} height={COIN_SIZE} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={faceId} x1="0.1" y1="0" x2="0.9" y2="1">
            <Stop offset="0" stopColor={GOLD.shine} />
            <Stop offset="1" stopColor={GOLD.shade} />
          </LinearGradient>
        </Defs>
        <Circle
          {...CENTRE}
          r={43.5}
          fill={`url(#${faceId})`}
          stroke={GOLD.edge}
          strokeOpacity={0.7}
        />
        <Circle
          {...CENTRE}
          r={40.1}
          fill="none"
          stroke={GOLD.edge}
          strokeOpacity={0.3}
          strokeWidth={3}
          strokeDasharray="1 2.5"
        />
        <Circle {...CENTRE} r={36.5} fill="none" stroke={GOLD.edge} strokeOpacity={0.45} />
      </Svg>
      <Text
        variant="figure"
        allowFontScaling={false}
        style={[styles.stamp, amount.length <= 6 && styles.large]}
      >
        {amount}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  coin: { width: COIN_SIZE, height: COIN_SIZE, alignItems: 'center', justifyContent: 'center' },
  stamp: { color: GOLD.stamp },
  large: { fontSize: 19, lineHeight: 24 },
});
