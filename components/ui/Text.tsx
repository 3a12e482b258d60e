import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, type Colour } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  colour?: Colour;
  centred?: boolean;
  'aria-live'?: 'polite' | 'assertive';
}

/** Large type is legible already, and doubling it would push the rest off the screen. */
const growthLimit = (fontSize: number) => (fontSize > 20 ? 1.3 : 2);

export const Text = ({ variant = 'body', colour = 'text', centred, style, ...rest }: TextProps) => {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={growthLimit(typeScale[variant].fontSize)}
      style={[styles[variant], { color: colors[colour] }, centred && styles.centred, style]}
      // The native Text ignores `aria-live`.
      accessibilityLiveRegion={rest['aria-live']}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({ ...typeScale, centred: { textAlign: 'center' } });
