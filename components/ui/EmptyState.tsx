import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export const EmptyState = ({ icon, title, message, action }: EmptyStateProps) => {
  const { colors } = useTheme();
  return (
    <View style={styles.empty}>
      <View style={[styles.halo, { backgroundColor: colors.blueWash }]}>
        <Icon name={icon} size={32} />
      </View>
      <Text variant="heading" role="heading" centred>
        {title}
      </Text>
      <Text centred>{message}</Text>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.sm, paddingVertical: 40, paddingHorizontal: space.md },
  halo: {
    width: 72,
    height: 72,
    marginBottom: space.sm,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: { marginTop: space.md, paddingHorizontal: space.xl },
});
