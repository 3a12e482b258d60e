import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { useTheme } from '@/contexts/ThemeContext';
import { haptics } from '@/lib/haptics';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'initialsOf'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
  disabled?: boolean;
}

export const SwitchRow = ({ isOn, onChange, disabled, ...row }: SwitchRowProps) => {
  const { colors } = useTheme();
  const change = (next: boolean) => {
    haptics.choose();
    onChange(next);
  };
  return (
    <Row
      {...row}
      trailing={
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={row.title}
          value={isOn}
          onValueChange={change}
          disabled={disabled}
          color={colors.switchThumb}
          thumbColor={isOn ? colors.switchThumb : colors.quiet}
          trackColor={{ true: colors.blue, false: colors.line }}
          style={disabled && styles.disabled}
          hitSlop={12}
        />
      }
    />
  );
};

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });
