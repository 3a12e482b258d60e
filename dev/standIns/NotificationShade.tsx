import { NOTICE_ANSWERS } from '@asara/contract/rules/notices';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';
import { size, space, themes, typeScale } from '@/constants/theme';
import { useStore } from '@/contexts/RuntimeContext';
import { dismiss, shown, tapNotification, words } from './notifier';

/** Draws the newest notification over the app, as a phone would. */
export const NotificationShade = () => {
  const [notice] = useStore(shown);
  const labels = useStore(words)?.answers;
  const { colors } = themes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  if (!notice) return null;
  return (
    <View
      role="region"
      aria-label="Notification"
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.line }]}
    >
      <View style={styles.row}>
        <Pressable
          role="button"
          style={styles.message}
          onPress={() => tapNotification({ notice, answer: null, opensApp: true })}
        >
          <Text style={[typeScale.overline, { color: colors.brassText }]}>Asara</Text>
          <Text style={[typeScale.strong, { color: colors.text }]}>{notice.title}</Text>
          <Text style={[typeScale.small, { color: colors.quiet }]}>{notice.body}</Text>
        </Pressable>
        <Pressable
          role="button"
          aria-label="Dismiss"
          style={styles.close}
          onPress={() => dismiss(notice)}
        >
          <Ionicons aria-hidden name="close" size={20} color={colors.quiet} />
        </Pressable>
      </View>
      {!!notice.answerServiceId && (
        <View style={styles.row}>
          {NOTICE_ANSWERS.map((answer) => (
            <Pressable
              key={answer}
              role="button"
              style={[styles.answer, { borderColor: colors.line }]}
              onPress={() => tapNotification({ notice, answer, opensApp: false })}
            >
              <Text style={[typeScale.label, { color: colors.blue }]}>{labels?.[answer]}</Text>
            </Pressable>
          ))}
        </View>
      )}
    </View>
  );
};

const centred = { alignItems: 'center', justifyContent: 'center' } as const;
const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    borderRadius: 20,
    borderWidth: 1,
    boxShadow: '0 8px 32px #0005',
  },
  row: { flexDirection: 'row' },
  message: { flex: 1, gap: 2, paddingVertical: space.md, paddingStart: space.lg },
  close: { ...centred, width: size.target, height: size.target },
  answer: { ...centred, flex: 1, minHeight: size.target, borderTopWidth: 1 },
});
