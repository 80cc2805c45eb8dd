import { type ReactNode, useContext, useRef, useState } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { LastTapContext } from '../feedback/DoubleTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  /** Exempts a stepper from the double-tap guard. */
  isRepeatable?: boolean;
  onPress(): void;
}

/** The base of every control: it requires an accessible name and dims while pressed or disabled. */
export function Touchable({ style, disabled, isRepeatable, onPress, ...props }: TouchableProps): ReactNode {
  const lastTap = useContext(LastTapContext);
  const [isPressed, setIsPressed] = useState(false);
  const isPressedRef = useRef(false);

  // Setting an equal state can still start a render at the root.
  function updateIsPressed(value: boolean): void {
    if (isPressedRef.current !== value) setIsPressed((isPressedRef.current = value));
  }

  function activateControl(event?: GestureResponderEvent): void {
    // A press from a keyboard or screen reader has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX && pageY && !isRepeatable) lastTap.set({ x: pageX, y: pageY });
    // Pressable delays `onPressOut` after a short tap, which would cost a commit of its own.
    updateIsPressed(false);
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={activateControl}
      onPressIn={() => updateIsPressed(true)}
      onPressOut={() => updateIsPressed(false)}
      style={disabled || isPressed ? [style, { opacity: disabled ? 0.45 : 0.65 }] : style}
      {...props}
    />
  );
}
