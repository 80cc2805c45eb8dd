import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { styled, useTheme } from 'styled-components/native';

import type { IconName } from '../../utils/tokens/icons';
import { CONTROL_RADIUS } from '../../utils/tokens/metrics';
import { Fill, Row, WrappingRow } from '../layout/Flex';
import { Icon } from '../theme/Icon';
import { Text } from '../theme/Text';
import { announceMessage } from './announceMessage';

interface NoticeProps {
  message: string;
  isError?: boolean;
  /** Set it if the notice appears in response to an action. An error is always announced. */
  isAnnounced?: boolean;
  icon?: IconName;
}

const Frame = styled(Row)<{ $isError: boolean }>`
  padding: 12px 14px;
  gap: 10px;
  align-items: flex-start;
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme, $isError }) => ($isError ? theme.colors.errorContainer : theme.colors.primaryContainer)};
`;

const Actions = styled(WrappingRow)`
  margin-bottom: -10px;
  row-gap: 0;
  column-gap: 20px;
`;

/** An inline message. `children` are its text buttons. */
export function Notice({
  message,
  isError = false,
  isAnnounced = isError,
  icon,
  children,
}: PropsWithChildren<NoticeProps>): ReactNode {
  const { isLargeText } = useTheme();
  useEffect(() => {
    if (isAnnounced) announceMessage(message);
  }, [isAnnounced, message]);
  return (
    <Frame role={isAnnounced ? 'alert' : undefined} $isError={isError}>
      {!isLargeText && (
        <Icon glyph={icon ?? (isError ? 'circle-alert' : 'info')} color={isError ? 'error' : 'primary'} size={20} />
      )}
      <Fill>
        <Text variant="control">{message}</Text>
        {children && <Actions>{children}</Actions>}
      </Fill>
    </Frame>
  );
}
