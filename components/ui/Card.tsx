import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface CardProps extends ViewProps {
  padded?: boolean;
}

export const Card = ({ padded, style, ...rest }: CardProps) => {
  const { colors, raised } = useTheme();
  return (
    <View
      style={[
        styles.card,
        raised,
        { backgroundColor: colors.card },
        padded && styles.padded,
        style,
      ]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.sm },
});
