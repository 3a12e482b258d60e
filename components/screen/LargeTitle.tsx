import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

interface LargeTitleProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export const LargeTitle = ({ title, subtitle, action }: LargeTitleProps) => (
  <View style={styles.block}>
    <View style={styles.line}>
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
    {!!subtitle && (
      <Text variant="small" colour="quiet">
        {subtitle}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  block: { gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  title: { maxWidth: '100%' },
});
