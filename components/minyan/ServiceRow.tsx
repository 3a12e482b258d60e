import type { Service } from '@asara/contract/schemas/minyan';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useServiceLabels } from '@/hooks/minyan/useServiceLabels';
import { TenBar } from './TenBar';

interface ServiceRowProps {
  service: Service;
  when: string;
}

/** A service in one line of a `RowGroup`. */
export const ServiceRow = ({ service, when }: ServiceRowProps) => {
  const words = useServiceLabels();
  return (
    <Touchable role="link" onPress={() => router.push(`/service/${service.id}`)} style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong">{words.name(service)}</Text>
        <Text variant="caption" colour="quiet">
          {when}
        </Text>
      </View>
      {service.status === 'cancelled' ? (
        <Badge label={words.standing(service)} colour="danger" />
      ) : (
        <View style={styles.bar}>
          <TenBar service={service} />
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  bar: { width: '53%' },
});
