import { parseEuros } from '@asara/contract/rules/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { haptics } from '@/lib/haptics';
import { Card } from './Card';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

interface AmountTileProps {
  label: string;
  chosen: boolean;
  onPress(): void;
}

const AmountTile = ({ label, chosen, onPress }: AmountTileProps) => {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: chosen ? colors.blue : colors.blueWash }]}
    >
      <Text variant="label" colour={chosen ? 'onBlue' : 'blue'}>
        {label}
      </Text>
    </Touchable>
  );
};

interface AmountPickerProps {
  presets: readonly number[];
  /** Null while what is typed is no amount from `min` to `max`. All amounts are cents. */
  value: number | null;
  onChange(cents: number | null): void;
  min: number;
  max: number;
  caption?: string;
}

/** A large figure over a tile for each usual amount, and one to type another. */
export const AmountPicker = ({
  presets,
  value,
  onChange,
  min,
  max,
  caption,
}: AmountPickerProps) => {
  const { t } = useTranslation();
  const { euros } = useFormat();
  const [typed, setTyped] = useState<string | null>(null);
  const isOther = typed !== null || value === null || !presets.includes(value);
  const brief = (cents: number) => euros(cents).replace(/[.,]00(?!\d)/, '');
  const range = { min: brief(min), max: brief(max) };
  // "0," is on its way to being an amount.
  const isWrong = value === null && !/^0?[.,]?$/.test(typed ?? '');
  const fault = parseEuros(typed ?? '') === null ? 'unreadable' : 'outOfRange';

  const choose = (cents: number | null) => {
    haptics.choose();
    setTyped(cents === null ? '' : null);
    onChange(cents);
  };
  const type = (text: string) => {
    const cents = parseEuros(text);
    setTyped(text);
    onChange(cents !== null && cents >= min && cents <= max ? cents : null);
  };

  return (
    <Card padded>
      <View style={styles.figure}>
        <Text
          variant={(value ?? 0) < 1000_00 ? 'numeral' : 'hero'}
          colour={value === null ? 'quiet' : 'text'}
          maxFontSizeMultiplier={1.1}
          centred
        >
          {euros(value ?? 0)}
        </Text>
        {!!caption && (
          <Text variant="small" colour="quiet" centred>
            {caption}
          </Text>
        )}
      </View>
      <View role="radiogroup" aria-label={t('giving.amount.title')} style={styles.tiles}>
        {presets.map((cents) => (
          <AmountTile
            key={cents}
            label={brief(cents)}
            chosen={!isOther && cents === value}
            onPress={() => choose(cents)}
          />
        ))}
        <AmountTile
          label={t('giving.amount.other')}
          chosen={isOther}
          onPress={() => typed === null && choose(null)}
        />
      </View>
      {typed !== null && (
        <TextField
          autoFocus
          label={t('giving.amount.field')}
          placeholder={t('giving.amount.range', range)}
          problem={isWrong ? t(`giving.amount.${fault}`, range) : undefined}
          inputMode="decimal"
          returnKeyType="done"
          maxLength={16}
          value={typed}
          onChangeText={type}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  figure: { paddingVertical: space.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minWidth: '21%',
    minHeight: size.target,
    paddingHorizontal: space.sm,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
