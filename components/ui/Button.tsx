import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size, space, type Colour } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'main' | 'soft' | 'plain' | 'danger';

const LOOKS: Record<Variant | 'disabled', { fill?: Colour; ink: Colour }> = {
  main: { fill: 'blue', ink: 'onBlue' },
  soft: { fill: 'blueWash', ink: 'blue' },
  plain: { ink: 'blue' },
  danger: { fill: 'danger', ink: 'onBlue' },
  disabled: { fill: 'line', ink: 'quiet' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Variant;
  icon?: IconName;
  /** For use inside a card or a bar. */
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** Tells a screen reader what the button acts on, where the label alone does not. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'main',
  icon,
  compact,
  disabled,
  busy,
  hint,
  style,
}: ButtonProps) => {
  const { colors } = useTheme();
  const { fill, ink } = LOOKS[disabled ? 'disabled' : variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-label={label}
      aria-busy={busy}
      accessibilityHint={hint}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {busy ? (
        <Spinner size={18} colour={ink} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} colour={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} colour={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.button,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.target, gap: 6, paddingHorizontal: 14, borderRadius: 12 },
  label: { flexShrink: 1 },
});
