import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

const ROOM_FOR_ONE_LINE = 380;

interface RowAmountProps {
  cents: number;
  badge?: ComponentProps<typeof Badge>;
  /** Money that does not count. */
  isVoid?: boolean;
}

export const RowAmount = ({ cents, badge, isVoid }: RowAmountProps) => {
  const { euros } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const isTight = width / fontScale < ROOM_FOR_ONE_LINE || cents >= 1000_00;
  return (
    <View style={isTight ? styles.stacked : styles.inLine}>
      <Text variant="figure" colour={isVoid ? 'quiet' : 'text'} style={isVoid && styles.struck}>
        {euros(cents)}
      </Text>
      {badge && <Badge {...badge} />}
    </View>
  );
};

const styles = StyleSheet.create({
  inLine: { flexDirection: 'row-reverse', alignItems: 'center', gap: space.sm },
  stacked: { alignItems: 'flex-end', gap: 2 },
  struck: { textDecorationLine: 'line-through' },
});
