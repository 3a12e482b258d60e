import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space, springs } from '@/constants/theme';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useBackButton } from '@/hooks/useBackButton';
import { useCoverScreens } from './SheetHost';
import { Text } from './Text';

const LEAVING_TIME = 180;
const DRAG_TO_CLOSE = 90;

interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  message?: string;
  /** Keep a text field's state in here: state from above the portal arrives late and moves the caret. */
  children: ReactNode;
}

const Panel = ({ isOpen, onClose, title, message, children }: SheetProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const drop = useSharedValue(height);
  useCoverScreens(isOpen);
  useBackButton(onClose);

  useEffect(() => {
    drop.set(
      isOpen ? withSpring(0, springs.settle) : withTiming(height, { duration: LEAVING_TIME }),
    );
  }, [isOpen, height, drop]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      drop.set(withSpring(0, springs.settle));
      if (translationY > DRAG_TO_CLOSE) onClose();
    });
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const dimming = useAnimatedStyle(() => ({ opacity: 1 - drop.get() / height }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="dialog"
      aria-modal
      aria-label={title}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[styles.layer, { paddingTop: insets.top + size.target }, !isOpen && styles.leaving]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, dimming]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={styles.outside}
        />
      </Animated.View>
      <Animated.View
        style={[styles.sheet, { backgroundColor: colors.page, borderColor: colors.line }, sliding]}
      >
        <GestureDetector gesture={drag}>
          <View style={styles.head}>
            <View style={[styles.handle, { backgroundColor: colors.line }]} />
            <Text variant="heading" role="heading">
              {title}
            </Text>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + space.lg }]}
        >
          {!!message && <Text colour="quiet">{message}</Text>}
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
};

export const Sheet = (props: SheetProps) => {
  const { isOpen } = props;
  const { prompts } = useRuntime();
  const [isDrawn, setIsDrawn] = useState(isOpen);
  if (isOpen && !isDrawn) setIsDrawn(true);

  // Both would cover the sheet: KeyboardAvoidingView ignores a keyboard that is already open.
  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    prompts.toast.set(null);
  }, [isOpen, prompts]);

  useEffect(() => {
    if (isOpen || !isDrawn) return;
    const timer = setTimeout(() => setIsDrawn(false), LEAVING_TIME);
    return () => clearTimeout(timer);
  }, [isOpen, isDrawn]);

  return (
    isDrawn && (
      <Portal>
        <Panel {...props} />
      </Portal>
    )
  );
};

const styles = StyleSheet.create({
  layer: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  leaving: { pointerEvents: 'none' },
  outside: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  head: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  handle: { width: 38, height: 5, borderRadius: radius.round, alignSelf: 'center' },
  body: { gap: space.md, paddingHorizontal: space.gutter },
});
