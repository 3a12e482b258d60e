import { CODE_LENGTH } from '@asara/contract/rules/signIn';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface CodeBoxesProps {
  digits: string;
  onChange(digits: string): void;
  isWrong: boolean;
}

/** One unseen field lies over the six boxes, so that paste and autofill fill them all. */
export const CodeBoxes = ({ digits, onChange, isWrong }: CodeBoxesProps) => {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const restingBorder = isWrong ? colors.danger : colors.fieldBorder;
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, place) => (
          <View
            key={place}
            style={[
              styles.box,
              {
                backgroundColor: colors.card,
                borderColor: place === digits.length ? colors.blue : restingBorder,
              },
            ]}
          >
            <Text variant="title">{digits[place]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('account.code.label')}
        value={digits}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={scheme}
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.unseen]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.sm, marginVertical: space.sm },
  box: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.control,
  },
  // iOS sends no touches to a view that is wholly transparent.
  unseen: {
    color: 'transparent',
    opacity: 0.02,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
