import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { CONTROL_RADIUS } from '../../utils/tokens/metrics';
import { Button } from '../form/Button';
import { Row, SplitRow } from '../layout/Flex';
import { Icon } from '../theme/Icon';
import { Text } from '../theme/Text';

export interface ToastContent {
  message: string;
  isError?: boolean;
  /** A button such as "Undo" or "Retry". */
  action?: { label: string; onPress(): void };
}

const Frame = styled(SplitRow)`
  min-height: 52px;
  padding: 0 16px;
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.inverseSurface};
`;

const Message = styled(Row)`
  flex: 1 1 60%;
  padding: 15px 0;
`;

export function Toast({ message, isError, action, onDismiss }: ToastContent & { onDismiss(): void }): ReactNode {
  return (
    <Frame role={isError ? 'alert' : 'status'}>
      <Message onStartShouldSetResponder={() => true} onResponderRelease={onDismiss}>
        <Icon glyph={isError ? 'circle-alert' : 'circle-check'} color="inversePrimary" size={20} />
        <Text variant="control" color="onInverseSurface">
          {message}
        </Text>
      </Message>
      {action && (
        <Button
          variant="toast"
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </Frame>
  );
}
