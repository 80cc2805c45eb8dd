import type { ReactNode } from 'react';
import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { Button } from '../form/Button';
import { Text } from '../theme/Text';
import { ContentColumn, Row, SplitRow } from './Flex';

export interface ScreenHeaderProps {
  title: string;
  /** Shows "Back", for a pushed screen. */
  onBack?(): void;
  /** Shows "Cancel", for a form. With neither handler the title is large, for a tab. */
  onCancel?(): void;
  /** A control beside a large title. */
  accessory?: ReactNode;
}

const LargeTitle = styled(ContentColumn)`
  padding-top: 20px;
  padding-bottom: 4px;
`;

const SideSlot = styled(View)`
  flex: 1;
  min-width: ${({ theme }) => 68 * theme.fontScale}px;
  align-items: flex-start;
`;

export function ScreenHeader({ title, onBack, onCancel, accessory }: ScreenHeaderProps): ReactNode {
  const { isLargeText } = useTheme();
  const onClose = onBack ?? onCancel;
  if (!onClose) {
    return (
      <LargeTitle>
        <SplitRow>
          <Text variant="title">{title}</Text>
          {accessory}
        </SplitRow>
      </LargeTitle>
    );
  }
  const closeButton = (
    <Button variant="text" label={onBack ? 'Back' : 'Cancel'} icon={onBack && 'chevron-left'} onPress={onClose} />
  );
  return (
    <ContentColumn>
      {isLargeText ? (
        <SplitRow>
          {closeButton}
          <Text variant="heading">{title}</Text>
        </SplitRow>
      ) : (
        <Row>
          <SideSlot>{closeButton}</SideSlot>
          <Text variant="heading" align="center">
            {title}
          </Text>
          <SideSlot />
        </Row>
      )}
    </ContentColumn>
  );
}
