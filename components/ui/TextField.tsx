import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { radius, size, space, typeScale } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Problem } from './Problem';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  problem?: string;
}

export const TextField = ({ label, problem, ...input }: TextFieldProps) => {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.blue : colors.fieldBorder;
  return (
    <View style={styles.field}>
      <Text variant="overline" colour="quiet" aria-hidden style={styles.label}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.quiet}
        cursorColor={colors.blue}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        // iOS scrolls a multiline input above the keyboard only if the input itself cannot scroll.
        scrollEnabled={false}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: problem ? colors.danger : borderColor,
          },
        ]}
        {...input}
      />
      <Problem message={problem} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: space.sm },
  label: { marginTop: space.sm, paddingHorizontal: space.xs },
  input: {
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1.5,
    borderRadius: radius.control,
    fontSize: typeScale.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
});
