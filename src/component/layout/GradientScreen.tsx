import { createContext, type PropsWithChildren, type ReactNode, useCallback, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { HEADER_GRADIENT } from '../../utils/tokens/colors';
import { usePlatform } from '../platform/PlatformProvider';
import { ContentColumn, Fill } from './Flex';
import { SCREEN_CONTENT_STYLE } from './Screen';
import { ScreenFooter } from './ScreenFooter';

const SCROLL_MARGIN = 48;

/** Scrolls a descendant `view` of the enclosing `GradientScreen` to the top of the window. */
export const ScrollToViewContext = createContext<((view: View, onDone: () => void) => void) | null>(null);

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
  children,
}: PropsWithChildren<{ header: ReactNode; footer?: ReactNode }>): ReactNode {
  const { GradientFill } = usePlatform().components;
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const headerRef = useRef<View>(null);
  const scrollToView = useCallback(
    (view: View, onDone: () => void): void =>
      headerRef.current?.measureInWindow((_headerLeft, headerTop) =>
        view.measureInWindow((_left, top) => {
          scrollRef.current?.scrollTo({ y: top - headerTop - insets.top - SCROLL_MARGIN, animated: false });
          onDone();
        }),
      ),
    [insets.top],
  );
  return (
    <Background>
      <ScrollView
        ref={scrollRef}
        bounces={false}
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 8)}
      >
        <Header ref={headerRef} style={{ paddingTop: insets.top + 20 }}>
          <GradientFill colors={HEADER_GRADIENT} />
          <ContentColumn>{header}</ContentColumn>
        </Header>
        <ScrollToViewContext value={scrollToView}>
          <View style={SCREEN_CONTENT_STYLE}>{children}</View>
        </ScrollToViewContext>
      </ScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
      {isScrolled && <StatusBarBackdrop style={{ height: insets.top }} />}
    </Background>
  );
}
