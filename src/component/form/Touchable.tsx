import { type ReactNode, useContext, useRef } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { LastTapContext } from '../feedback/DoubleTapGuard';
import { usePlatform } from '../platform/PlatformProvider';

const PRESSED_OPACITY = 0.65;
const DISABLED_OPACITY = 0.45;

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
  const { components } = usePlatform();
  const viewRef = useRef<View>(null);
  const isPressedRef = useRef(false);

  // State would cost a React pass from the root for each touch.
  function setIsPressed(isPressed: boolean): void {
    if (!viewRef.current || isPressedRef.current === isPressed) return;
    isPressedRef.current = isPressed;
    components.setViewOpacity(viewRef.current, disabled ? DISABLED_OPACITY : isPressed ? PRESSED_OPACITY : 1);
  }

  function activateControl(event?: GestureResponderEvent): void {
    // A press from a keyboard or screen reader has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX && pageY && !isRepeatable) lastTap.set({ x: pageX, y: pageY });
    // After a short tap Pressable calls this render's `onPressOut` late, when `onPress` can have changed `disabled`.
    setIsPressed(false);
    onPress();
  }

  return (
    <Pressable
      ref={viewRef}
      role="button"
      disabled={disabled}
      onPress={activateControl}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={disabled ? [style, { opacity: DISABLED_OPACITY }] : style}
      {...props}
    />
  );
}
