import { MINYAN } from '@asara/contract/rules/minyan';
import { ringDots } from '@asara/contract/rules/ring';
import { Circle, Svg } from 'react-native-svg';
import { useTheme } from '@/contexts/ThemeContext';

interface MarkProps {
  size: number;
}

/** Ten dots in a ring, the tenth in brass. */
export const Mark = ({ size }: MarkProps) => {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {ringDots(50, 41).map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={8}
          fill={index === MINYAN - 1 ? colors.brass : colors.blue}
        />
      ))}
    </Svg>
  );
};
