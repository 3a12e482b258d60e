import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewProps, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchableProps extends AccessibilityProps, Pick<ViewProps, 'onLayout' | 'testID'> {
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Shows on light and dark fills alike. */
const PRESS_TINT = '#7F8CA640';

/** Everything that can be tapped, so that it all shows a press the same way. */
export const Touchable = ({ role = 'button', onPress, children, ...rest }: TouchableProps) => (
  <TouchableRipple
    borderless
    role={role}
    rippleColor={PRESS_TINT}
    underlayColor={PRESS_TINT}
    onPress={() => onPress()}
    {...rest}
  >
    <>{children}</>
  </TouchableRipple>
);
