import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: it requires an accessible name and dims while pressed or disabled. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }, disabled && { opacity: 0.45 }]}
      {...props}
    />
  );
}
