import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Row, type RowProps } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

const MIN_WIDTH_FOR_INLINE_BADGE = 380;

interface MoneyRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'onPress'> {
  cents: number;
  badge?: ComponentProps<typeof Badge>;
  /** Money that does not count. */
  isVoid?: boolean;
}

export const MoneyRow = ({ cents, badge, isVoid, ...row }: MoneyRowProps) => {
  const { euros } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const isTight = width / fontScale < MIN_WIDTH_FOR_INLINE_BADGE || cents >= 1000_00;
  const amount = (
    <View style={isTight ? styles.stacked : styles.inLine}>
      <Text variant="figure" colour={isVoid ? 'quiet' : 'text'} style={isVoid && styles.struck}>
        {euros(cents)}
      </Text>
      {badge && <Badge {...badge} />}
    </View>
  );
  return <Row {...row} trailing={amount} />;
};

const styles = StyleSheet.create({
  inLine: { flexDirection: 'row-reverse', alignItems: 'center', gap: space.sm },
  stacked: { alignItems: 'flex-end', gap: 2 },
  struck: { textDecorationLine: 'line-through' },
});
