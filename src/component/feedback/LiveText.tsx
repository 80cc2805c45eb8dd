import { Children, isValidElement, type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { Platform, Text, type TextProps } from 'react-native';

import { announceMessage } from './announceMessage';

function getTextContent(children: ReactNode): string {
  return Children.toArray(children)
    .map(child => (isValidElement<PropsWithChildren>(child) ? getTextContent(child.props.children) : String(child)))
    .join('');
}

/** Implements the `aria-live` of the themed Text. iOS has no live regions, and Android's Text does not read the prop. */
export function LiveText(props: TextProps): ReactNode {
  const message = props['aria-label'] ?? getTextContent(props.children);
  const spokenMessageRef = useRef(props['aria-live'] === 'assertive' ? null : message);
  useEffect(() => {
    if (Platform.OS === 'ios' && message !== spokenMessageRef.current) announceMessage(message);
    spokenMessageRef.current = message;
  }, [message]);
  return <Text accessibilityLiveRegion="polite" {...props} />;
}
