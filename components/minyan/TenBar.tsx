import { MINYAN } from '@asara/contract/rules/minyan';
import type { Service } from '@asara/contract/schemas/minyan';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { useServiceLabels } from '@/hooks/minyan/useServiceLabels';
import { Seats } from './Seats';

interface TenBarProps {
  service: Service;
}

export const TenBar = ({ service }: TenBarProps) => (
  <View
    accessible
    role="img"
    aria-label={useServiceLabels().spokenCount(service)}
    style={styles.bar}
  >
    <Seats service={service} shapeOf={() => styles.part} outlineWidth={1.5} />
    <Text
      variant="figure"
      maxFontSizeMultiplier={1.4}
      style={styles.count}
    >{`${service.confirmedCount}/${MINYAN}`}</Text>
  </View>
);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  part: { flex: 1, height: 8, borderRadius: radius.round },
  count: { minWidth: 50, paddingStart: space.xs, textAlign: 'right' },
});
