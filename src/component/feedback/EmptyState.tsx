import type { PropsWithChildren, ReactNode } from 'react';
import { styled } from 'styled-components/native';

import type { IconName } from '../../utils/tokens/icons';
import { Column } from '../layout/Flex';
import { Icon } from '../theme/Icon';
import { Text } from '../theme/Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Set it where the screen has no other heading. */
  isHeading?: boolean;
}

const Frame = styled(Column)`
  width: 100%;
  max-width: 380px;
  align-self: center;
  padding: 28px 8px;
`;

const IconCircle = styled.View`
  width: 72px;
  height: 72px;
  align-self: center;
  align-items: center;
  justify-content: center;
  border-radius: 36px;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
`;

/** `children` are the buttons that say what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  isHeading,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <Frame gap={16}>
      <IconCircle>
        <Icon glyph={icon} color="primary" size={32} />
      </IconCircle>
      <Column>
        <Text variant={isHeading ? 'heading' : 'label'} align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="control" color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {children && <Column>{children}</Column>}
    </Frame>
  );
}
