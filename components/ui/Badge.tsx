import { StyleSheet, View } from 'react-native';
import { radius, type Colour } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** Brass unless another is named. */
  colour?: Colour;
}

export const Badge = ({ label, colour }: BadgeProps) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colour ? colors.blueWash : colors.brassWash }]}>
      <Text variant="badge" colour={colour ?? 'brassText'} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 4, borderRadius: radius.round },
});
