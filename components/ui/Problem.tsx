import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

interface ProblemProps {
  message?: string;
}

/** An error beside the thing that it is about. Draws nothing without a message. */
export const Problem = ({ message }: ProblemProps) => {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.problem}>
      <Icon name="alert-circle" colour="danger" />
      <Text
        role="alert"
        aria-live="assertive"
        variant="small"
        colour="danger"
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  problem: { flexDirection: 'row', gap: 6, paddingHorizontal: space.xs },
  message: { flex: 1 },
});
