import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, ThemeProvider, useTheme } from 'styled-components/native';

import { DARK_PALETTE } from '../../utils/tokens/colors';
import { Overlay } from '../feedback/Overlay';
import { IconButton } from '../form/Button';
import { ContentColumn, Fill, Row } from '../layout/Flex';
import { Text } from '../theme/Text';

interface PhotoOverlayProps {
  title: string;
  footer?: ReactNode;
  onClose(): void;
}

const Background = styled(Fill)`
  gap: 12px;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Footer = styled.ScrollView`
  flex-grow: 0;
  max-height: 60%;
`;

/** The full-screen frame of the camera and the photo viewers. It is dark in both themes. */
export function PhotoOverlay({ title, footer, onClose, children }: PropsWithChildren<PhotoOverlayProps>): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const theme = useTheme();
  const darkTheme = useMemo(() => ({ ...theme, ...DARK_PALETTE, isDark: true }), [theme]);
  return (
    <Overlay label={title} onClose={onClose}>
      <ThemeProvider theme={darkTheme}>
        <StatusBar barStyle="light-content" />
        <Background
          style={{ paddingTop: top + 8, paddingRight: right, paddingBottom: Math.max(bottom, 16), paddingLeft: left }}
        >
          <ContentColumn>
            <Row>
              <Fill>
                <Text variant="heading">{title}</Text>
              </Fill>
              <IconButton variant="secondary" label="Close" icon="x" onPress={onClose} />
            </Row>
          </ContentColumn>
          <Fill>{children}</Fill>
          {footer && (
            <Footer alwaysBounceVertical={false}>
              <ContentColumn>{footer}</ContentColumn>
            </Footer>
          )}
        </Background>
      </ThemeProvider>
    </Overlay>
  );
}
