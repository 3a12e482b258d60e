import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/constants/theme';
import { useRuntime, useStore } from '@/contexts/RuntimeContext';
import { useIsLocked } from '@/hooks/lock/useIsLocked';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Toast } from '@/lib/prompts';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Pop } from './Pop';
import { Text } from './Text';

const ICONS = {
  plain: { name: 'information-circle', colour: 'blue' },
  done: { name: 'checkmark-circle', colour: 'secured' },
  problem: { name: 'alert-circle', colour: 'danger' },
} as const;

/** Added to the tab bar's height, it clears a footer button whose label wraps to two lines. */
const CLEARANCE = 36;

/** Long enough for a slow reader. */
const readingTime = ({ message, action }: Toast) => (action ? 8000 : 3000) + message.length * 70;

/** Draws what `prompts.tell` tells. */
export const ToastBar = () => {
  const { prompts } = useRuntime();
  const toast = useStore(prompts.toast);
  const bottomInset = useSafeAreaInsets().bottom + size.tabBar;
  const isLocked = useIsLocked();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast || isLocked) return;
    const timer = setTimeout(() => prompts.toast.set(null), readingTime(toast));
    return () => clearTimeout(timer);
  }, [toast, isLocked, prompts]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.layer}
    >
      <View
        aria-live="polite"
        collapsable={false}
        style={[!toast?.action && styles.untouchable, { marginBottom: bottomInset + CLEARANCE }]}
      >
        {toast && (
          <Pop key={toast.message} from={0.92}>
            <Card style={styles.toast}>
              <Icon size={24} {...ICONS[toast.tone ?? 'plain']} />
              <Text variant="small" style={styles.message}>
                {toast.message}
              </Text>
              {toast.action && (
                <Button
                  compact
                  variant="soft"
                  label={toast.action.label}
                  onPress={() => {
                    prompts.toast.set(null);
                    toast.action?.onPress();
                  }}
                />
              )}
            </Card>
          </Pop>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    boxShadow: '0 6px 24px #0A132440',
  },
  message: { flex: 1 },
});
