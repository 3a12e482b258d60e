import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: IconName;
  message: string;
  action?: { label: string; onPress(): void };
}

export const Banner = ({ icon, message, action }: BannerProps) => {
  const { colors } = useTheme();
  return (
    <View
      role="status"
      aria-live="polite"
      // View flattening would move the message out of the live region.
      collapsable={false}
      style={[styles.banner, { backgroundColor: colors.blueWash }, action && styles.withAction]}
    >
      <Icon name={icon} colour="text" />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {action && <Button compact variant="plain" style={styles.action} {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderRadius: 12,
  },
  withAction: { paddingEnd: 0 },
  message: { flex: 1, paddingVertical: space.sm },
  action: { maxWidth: '45%' },
});
