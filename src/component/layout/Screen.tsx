import type { PropsWithChildren, ReactNode, RefObject } from 'react';
import { type ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { FormScrollView } from '../form/FormScrollView';
import { ErrorScrollContext, InvalidSubmitCountContext, useErrorScroll } from '../form/useErrorScroll';
import { flexStyles } from './Flex';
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

/** Spaces the sections of a screen. */
export const SCREEN_CONTENT_STYLE = [flexStyles.contentColumn, { paddingTop: 8, paddingBottom: 32, gap: 20 }];

/** A screen whose children fill the space between header and footer, for a virtualized list. */
export function FixedScreen({ footer, children, ...headerProps }: PropsWithChildren<FixedScreenProps>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoider style={{ flex: 1, backgroundColor: useTheme().colors.background }}>
      <View
        style={{ flex: 1, paddingTop: Math.max(insets.top, 4), paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <ScreenHeader {...headerProps} />
        {children}
      </View>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </KeyboardAvoider>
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
            <View style={SCREEN_CONTENT_STYLE} ref={errorScroll.contentRef} collapsable={false}>
              {children}
            </View>
          </InvalidSubmitCountContext>
        </ErrorScrollContext>
      </FormScrollView>
    </FixedScreen>
  );
}
