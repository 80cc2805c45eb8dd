import { type ReactNode, useEffect } from 'react';
import { BackHandler, StatusBar } from 'react-native';
import { styled } from 'styled-components/native';

import { Button } from '../../../component/form/Button';
import { Column, ContentColumn } from '../../../component/layout/Flex';
import { usePlatform } from '../../../component/platform/PlatformProvider';
import { Logo } from '../../../component/theme/Logo';
import { Text } from '../../../component/theme/Text';
import { HEADER_GRADIENT } from '../../../utils/tokens/colors';

const Background = styled.View`
  position: absolute;
  width: 100%;
  height: 100%;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.header};
`;

const Content = styled(ContentColumn)`
  max-width: 340px;
  gap: 32px;
`;

const Heading = styled(Column)`
  align-items: center;
`;

/** Without `isLocked`, it is only the backdrop of a system dialog. */
export function LockScreen({ isLocked, onUnlock }: { isLocked: boolean; onUnlock(): void }): ReactNode {
  const { components, device } = usePlatform();
  const { GradientFill } = components;

  useEffect(() => {
    if (device.operatingSystem !== 'android') return undefined;
    // The back button would otherwise close the hidden screen.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [device]);

  return (
    <Background accessibilityViewIsModal>
      <StatusBar barStyle="light-content" />
      <GradientFill colors={HEADER_GRADIENT} />
      <Content>
        <Heading>
          <Logo size={88} />
          {isLocked && (
            <Text variant="title" color="onHeader" align="center">
              Firn is locked
            </Text>
          )}
        </Heading>
        {isLocked && <Button variant="headerPrimary" label="Unlock" icon="lock-open" onPress={onUnlock} />}
      </Content>
    </Background>
  );
}
