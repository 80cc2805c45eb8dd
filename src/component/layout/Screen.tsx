import type { PropsWithChildren, ReactNode, RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { FormScrollView } from '../form/FormScrollView';
import { ErrorScrollContext, InvalidSubmitCountContext, useErrorScroll } from '../form/useErrorScroll';
import { ContentColumn, Fill } from './Flex';
import { KeyboardAvoider } from './KeyboardAvoider';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface FixedScreenProps extends ScreenHeaderProps {
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
}

export interface ScreenProps extends FixedScreenProps {
  /** Each increase scrolls to the topmost `Field` that has an error. */
  invalidSubmitCount?: number;
  scrollRef?: RefObject<ScrollView | null>;
  onScroll?(offset: number): void;
}

const Background = styled(KeyboardAvoider)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

/** Spaces the sections of a screen. */
export const ScreenContent = styled(ContentColumn)`
  padding-top: 8px;
  padding-bottom: 32px;
  gap: 20px;
`;

/** A screen whose children fill the space between header and footer, for a virtualized list. */
export function FixedScreen({ footer, children, ...headerProps }: PropsWithChildren<FixedScreenProps>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Background>
      <Fill style={{ paddingTop: Math.max(insets.top, 4), paddingLeft: insets.left, paddingRight: insets.right }}>
        <ScreenHeader {...headerProps} />
        {children}
      </Fill>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </Background>
  );
}

/** A scrolling screen. Each child is one section. */
export function Screen({
  invalidSubmitCount = 0,
  scrollRef,
  onScroll,
  children,
  ...props
}: PropsWithChildren<ScreenProps>): ReactNode {
  const errorScroll = useErrorScroll(invalidSubmitCount, scrollRef);
  return (
    <FixedScreen {...props}>
      <FormScrollView scrollRef={errorScroll.scrollRef} onScroll={onScroll}>
        <ErrorScrollContext value={errorScroll.invalidFields}>
          <InvalidSubmitCountContext value={invalidSubmitCount}>
            <ScreenContent ref={errorScroll.contentRef} collapsable={false}>
              {children}
            </ScreenContent>
          </InvalidSubmitCountContext>
        </ErrorScrollContext>
      </FormScrollView>
    </FixedScreen>
  );
}
