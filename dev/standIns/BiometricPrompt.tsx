import Ionicons from '@expo/vector-icons/Ionicons';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from '@/contexts/RuntimeContext';
import { openPrompt } from './biometrics';

/** Stands where the phone's own prompt would. */
export const BiometricPrompt = () => {
  const prompt = useStore(openPrompt);
  if (!prompt) return null;
  const hasBiometrics = prompt.check === 'biometrics';
  const choice = (label: string, isOwner: boolean) => (
    <Pressable role="button" onPress={() => prompt.answer(isOwner)} style={styles.choice}>
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
  return (
    <View role="alertdialog" aria-modal aria-label={prompt.reason} style={styles.layer}>
      <View style={styles.prompt}>
        <View style={styles.head}>
          <Ionicons
            name={hasBiometrics ? 'finger-print' : 'keypad'}
            size={44}
            color="#8DBBF2"
            aria-hidden
          />
          <Text style={styles.reason}>{prompt.reason}</Text>
          <Text style={styles.note}>Stand-in for the phone’s prompt</Text>
        </View>
        {hasBiometrics && choice('Recognise me', true)}
        {choice('Enter the passcode', true)}
        {choice(prompt.cancel, false)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    padding: 12,
    backgroundColor: '#0006',
  },
  prompt: { borderRadius: 22, backgroundColor: '#23262E' },
  head: { alignItems: 'center', gap: 6, padding: 18 },
  reason: { color: '#FFFFFF', fontSize: 18, fontWeight: '600', textAlign: 'center' },
  note: { color: '#B9BFCC', fontSize: 13 },
  choice: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: '#3A3F4B',
  },
  label: { color: '#8DBBF2', fontSize: 17 },
});
