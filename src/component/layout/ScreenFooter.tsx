import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { useToastInset } from '../feedback/FeedbackProvider';
import { ContentColumn } from './Flex';

const Footer = styled.View<{ $bottomInset: number }>`
  padding: 10px 0 ${({ $bottomInset }) => Math.max($bottomInset, 12)}px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme }) => theme.colors.surface};
`;

export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Footer $bottomInset={insets.bottom} onLayout={useToastInset()}>
      <ContentColumn>{children}</ContentColumn>
    </Footer>
  );
}
