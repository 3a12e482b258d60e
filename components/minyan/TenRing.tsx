import { MINYAN } from '@asara/contract/rules/minyan';
import { ringDots } from '@asara/contract/rules/ring';
import type { Service } from '@asara/contract/schemas/minyan';
import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import { useServiceLabels } from '@/hooks/minyan/useServiceLabels';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Seats } from './Seats';

const SIZE = 184;
const DOT = 22;
const PLACES = ringDots((SIZE - DOT) / 2, (SIZE - DOT) / 2).map(({ x, y }) => ({
  left: x,
  top: y,
}));

interface TenRingProps {
  service: Service;
  caption: string;
}

export const TenRing = ({ service, caption }: TenRingProps) => {
  const spoken = `${useServiceLabels().spokenCount(service)}. ${caption}`;
  useAnnouncement(spoken, useIsFocused());
  return (
    <View accessible role="status" aria-live="polite" aria-label={spoken} style={styles.ring}>
      <Seats
        key={service.id}
        service={service}
        shapeOf={(seat) => [styles.dot, PLACES[seat]]}
        outlineWidth={2.5}
      />
      <Text variant="numeral" allowFontScaling={false}>
        {service.confirmedCount}
        <Text variant="numeral" allowFontScaling={false} style={styles.outOf}>{`/${MINYAN}`}</Text>
      </Text>
      <Text variant="caption" centred maxFontSizeMultiplier={1.2} style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { position: 'absolute', width: DOT, height: DOT, borderRadius: radius.round },
  outOf: { fontSize: 22, letterSpacing: -0.5 },
  caption: { maxWidth: 116, marginTop: -6, marginBottom: 8 },
});
