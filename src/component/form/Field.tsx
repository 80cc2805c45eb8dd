import { type PropsWithChildren, type ReactNode, useContext, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { announceMessage } from '../feedback/announceMessage';
import { Row } from '../layout/Flex';
import { Section } from '../layout/Section';
import { Icon } from '../theme/Icon';
import { Text } from '../theme/Text';
import { ErrorScrollContext, InvalidSubmitCountContext } from './useErrorScroll';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** A value or text button at the end of the label line. */
  accessory?: ReactNode;
}

/** Screen readers announce `message` when it appears, and again after each refused submit. */
export function FieldError({ message }: { message: string }): ReactNode {
  const invalidSubmitCount = useContext(InvalidSubmitCountContext);
  useEffect(() => announceMessage(message), [message, invalidSubmitCount]);
  return (
    <Row gap={6}>
      <Icon glyph="circle-alert" color="error" size={18} />
      <Text variant="secondary" weight="semibold" color="error">
        {message}
      </Text>
    </Row>
  );
}

/** Labels a control and shows its error. The error precedes the control, so that it is visible after scrolling. */
export function Field({ label, hint, error, accessory, children }: PropsWithChildren<FieldProps>): ReactNode {
  const viewRef = useRef<View>(null);
  const invalidFields = useContext(ErrorScrollContext);
  const hasError = Boolean(error);

  useEffect(() => {
    const view = viewRef.current;
    if (!hasError || !view) return undefined;
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [hasError, invalidFields]);

  return (
    <Section ref={viewRef} title={label} accessory={accessory}>
      {error ? <FieldError message={error} /> : null}
      {children}
      {hint ? <Text variant="secondary">{hint}</Text> : null}
    </Section>
  );
}
