import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Card } from './Card';
import { Spinner } from './Spinner';

const LINE_WIDTHS = ['40%', '25%', '100%'] as const;
const FADING = [1, 0.7, 0.4];

export const Skeleton = () => {
  const { colors } = useTheme();
  return (
    <View style={styles.stack}>
      <Spinner />
      {FADING.map((opacity) => (
        <Card key={opacity} padded style={{ opacity }}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width, backgroundColor: colors.line }]} />
          ))}
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { gap: space.md, paddingTop: space.sm },
  line: { height: 14, marginVertical: 2, borderRadius: radius.round },
});
