import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';

/**
 * Pads its content by the keyboard's overlap. The first keyboard enables it, because an enabled `KeyboardAvoidingView`
 * renders again after mounting and after its first layout.
 */
export function KeyboardAvoider(props: ViewProps): ReactNode {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    if (isEnabled) return undefined;
    const subscription = Keyboard.addListener(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', event => {
      Keyboard.scheduleLayoutAnimation(event);
      setIsEnabled(true);
    });
    return () => subscription.remove();
  }, [isEnabled]);
  return <KeyboardAvoidingView behavior="padding" enabled={isEnabled} {...props} />;
}
