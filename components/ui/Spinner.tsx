import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import type { Colour } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface SpinnerProps {
  label?: string;
  size?: number;
  colour?: Colour;
}

export const Spinner = ({ label, size = 22, colour = 'blue' }: SpinnerProps) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size={size}
      color={colors[colour]}
      aria-label={label ?? t('common.loading')}
    />
  );
};
