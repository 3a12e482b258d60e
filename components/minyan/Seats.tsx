import { MINYAN, takesAnswers } from '@asara/contract/rules/minyan';
import type { Service } from '@asara/contract/schemas/minyan';
import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Pop } from '@/components/ui/Pop';
import { useTheme } from '@/contexts/ThemeContext';

interface SeatsProps {
  service: Service;
  shapeOf(seat: number): StyleProp<ViewStyle>;
  outlineWidth: number;
}

/** The ten places of a minyan: filled is confirmed, a brass outline is on the way, pale is open. */
export const Seats = ({
  service: { confirmedCount, onTheWayCount, status },
  shapeOf,
  outlineWidth,
}: SeatsProps) => {
  const { colors } = useTheme();
  // Only places that fill while the user watches are animated.
  const [filledAtFirst] = useState(confirmedCount);
  const openFill = status === 'secured' ? colors.secured : colors.blue;

  const filled = { backgroundColor: takesAnswers(status) ? openFill : colors.quiet };
  const outlined = { borderWidth: outlineWidth, borderColor: colors.brass };
  const pale = { backgroundColor: colors.openSeat };

  return Array.from({ length: MINYAN }, (_, seat) => {
    if (seat >= confirmedCount) {
      return (
        <View
          key={seat}
          style={[shapeOf(seat), seat < confirmedCount + onTheWayCount ? outlined : pale]}
        />
      );
    }
    const Seat = seat < filledAtFirst ? View : Pop;
    return <Seat key={seat} style={[shapeOf(seat), filled]} />;
  });
};
