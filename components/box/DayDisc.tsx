import type { DayMark } from '@asara/contract/rules/streak';
import { Circle, Path, Svg } from 'react-native-svg';
import type { Colour } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const TICK = 'M10.5 16.5l4 4 7.5-9';
const FLAME =
  'M16 8.5c.6 3.4 4.6 5.4 4.6 9.6a4.6 4.6 0 0 1-9.2 0c0-1.7.7-2.9 1.7-4 .4 1 .9 1.5 1.5 1.7-.2-2.6.1-5 1.4-7.3z';
const DASH = 'M13 16h6';

const LOOKS: Record<
  DayMark,
  { fill: Colour; sign?: { path: string; ink: Colour; width: number } }
> = {
  coin: { fill: 'brass', sign: { path: TICK, ink: 'onBlue', width: 2.2 } },
  rest: { fill: 'brassWash', sign: { path: FLAME, ink: 'brassText', width: 1.3 } },
  missed: { fill: 'blueWash', sign: { path: DASH, ink: 'quiet', width: 1.5 } },
  open: { fill: 'card' },
  ahead: { fill: 'blueWash' },
};

interface DayDiscProps {
  mark: DayMark;
  isRinged?: boolean;
}

export const DayDisc = ({ mark, isRinged }: DayDiscProps) => {
  const { colors } = useTheme();
  const { fill, sign } = LOOKS[mark];
  return (
    <Svg width={32} height={32}>
      <Circle
        cx={16}
        cy={16}
        r={15}
        fill={colors[fill]}
        stroke={colors[isRinged ? 'brass' : fill]}
        strokeWidth={2}
      />
      {sign && (
        <Path
          d={sign.path}
          fill="none"
          stroke={colors[sign.ink]}
          strokeWidth={sign.width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
};
