import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { MIN_TARGET_SIZE } from '../../utils/tokens/metrics';
import { IconButton } from '../form/Button';
import { FormScrollView } from '../form/FormScrollView';
import { flexStyles } from '../layout/Flex';
import { KeyboardAvoider } from '../layout/KeyboardAvoider';
import { Text } from '../theme/Text';

export interface SheetProps {
  title: string;
  /** Buttons pinned below the scrolling content. */
  footer?: ReactNode;
  /** Keeps the sheet at full height, so that it does not resize while its content is filtered. */
  isTall?: boolean;
  /** `button` adds a Close button to `backdrop`. With `none`, only the footer closes the sheet. */
  dismissal?: 'button' | 'backdrop' | 'none';
  onClose(): void;
}

const Scrim = styled(KeyboardAvoider)`
  flex: 1;
  justify-content: flex-end;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Backdrop = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
`;

const Panel = styled.View<{ $isTall: boolean }>`
  flex-grow: ${({ $isTall }) => Number($isTall)};
  flex-shrink: 1;
  width: 100%;
  max-width: 560px;
  max-height: 760px;
  align-self: center;
  padding-top: 12px;
  gap: 4px;
  border-top-left-radius: 24px;
  border-top-right-radius: 24px;
  background-color: ${({ theme }) => theme.colors.background};
`;

/** The layout of a bottom sheet. Screens use it through `Dialog`. */
export function Sheet({
  title,
  footer,
  isTall = false,
  dismissal = 'button',
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Scrim>
      {dismissal !== 'none' && <Backdrop onStartShouldSetResponder={() => true} onResponderRelease={() => onClose()} />}
      <Panel $isTall={isTall} style={{ marginTop: insets.top + 16, paddingBottom: Math.max(insets.bottom, 16) }}>
        <View style={[flexStyles.contentColumn, flexStyles.row, styles.titleRow]}>
          <Text variant="heading" style={flexStyles.fill}>
            {title}
          </Text>
          {dismissal === 'button' && <IconButton label="Close" icon="x" onPress={onClose} />}
        </View>
        <FormScrollView>
          <View style={[flexStyles.contentColumn, styles.body]}>{children}</View>
        </FormScrollView>
        {footer && <View style={[flexStyles.contentColumn, styles.footer]}>{footer}</View>}
      </Panel>
    </Scrim>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: MIN_TARGET_SIZE },
  body: { paddingBottom: 16, gap: 16 },
  footer: { paddingTop: 8 },
});
