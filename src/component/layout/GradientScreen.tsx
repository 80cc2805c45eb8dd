import { type PropsWithChildren, type ReactNode, type Ref, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { HEADER_GRADIENT } from '../../utils/tokens/colors';
import { usePlatform } from '../platform/PlatformProvider';
import { ContentColumn, Fill } from './Flex';
import { ScreenContent } from './Screen';
import { ScreenFooter } from './ScreenFooter';

const Background = styled(Fill)`
  background-color: ${({ theme }) => theme.colors.background};
`;

const Header = styled.View`
  margin-bottom: 8px;
  padding-bottom: 16px;
  border-bottom-left-radius: 24px;
  border-bottom-right-radius: 24px;
  background-color: ${({ theme }) => theme.colors.header};
  overflow: hidden;
`;

const StatusBarBackdrop = styled.View`
  position: absolute;
  width: 100%;
  background-color: ${({ theme }) => theme.colors.header};
`;

/** A scrolling screen whose `header` lies on the gradient and extends under the status bar. */
export function GradientScreen({
  header,
  footer,
  scrollRef,
  children,
}: PropsWithChildren<{ header: ReactNode; footer?: ReactNode; scrollRef?: Ref<ScrollView> }>): ReactNode {
  const { GradientFill } = usePlatform().components;
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Background>
      <ScrollView
        ref={scrollRef}
        bounces={false}
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 8)}
      >
        <Header style={{ paddingTop: insets.top + 20 }}>
          <GradientFill colors={HEADER_GRADIENT} />
          <ContentColumn>{header}</ContentColumn>
        </Header>
        <ScreenContent>{children}</ScreenContent>
      </ScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
      {isScrolled && <StatusBarBackdrop style={{ height: insets.top }} />}
    </Background>
  );
}
