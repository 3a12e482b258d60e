import Ionicons from '@expo/vector-icons/Ionicons';
import type { Colour } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: Colour;
}

/** Decoration only: the words beside it carry the meaning. */
export const Icon = ({ name, size = 20, colour = 'blue' }: IconProps) => {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[colour]} aria-hidden />;
};
