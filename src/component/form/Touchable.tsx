import { type ReactNode, useContext } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { ReportTapContext } from '../feedback/DoubleTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  /** Exempts a stepper from the double-tap guard. */
  isRepeatable?: boolean;
  onPress(): void;
}

/** The base of every control: it requires an accessible name and dims while pressed or disabled. */
export function Touchable({ style, disabled, isRepeatable, onPress, ...props }: TouchableProps): ReactNode {
  const reportTap = useContext(ReportTapContext);

  function activateControl(event?: GestureResponderEvent): void {
    // A press from a keyboard or screen reader has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX && pageY && !isRepeatable) reportTap?.({ x: pageX, y: pageY });
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={activateControl}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }, disabled && { opacity: 0.45 }]}
      {...props}
    />
  );
}
