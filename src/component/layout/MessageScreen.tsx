import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { EmptyState, type EmptyStateProps } from '../feedback/EmptyState';
import { ContentColumn } from './Flex';

const Background = styled(SafeAreaView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

/** A full-screen message with its actions as children, for states in which the journal cannot be shown. */
export function MessageScreen(props: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <Background>
      <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <ContentColumn>
          <EmptyState isHeading {...props} />
        </ContentColumn>
      </ScrollView>
    </Background>
  );
}
