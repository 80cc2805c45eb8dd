import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Touchable } from '../../../component/form/Touchable';
import { Icon } from '../../../component/theme/Icon';
import { Text } from '../../../component/theme/Text';
import type { IconName } from '../../../utils/tokens/icons';
import { MAX_CONTENT_WIDTH } from '../../../utils/tokens/metrics';
import type { TabParams } from '../../routes/routeParams';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Today: 'sun',
  History: 'list',
  Insights: 'chart-line',
  More: 'ellipsis',
};

const Bar = styled.View`
  flex-direction: row;
  justify-content: center;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Tab = styled(Touchable)`
  flex: 1;
  max-width: ${MAX_CONTENT_WIDTH / 4}px;
  min-height: 60px;
  padding: 4px 0;
  gap: 2px;
  align-items: center;
  justify-content: center;
`;

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  route: BottomTabBarProps['state']['routes'][number];
  isSelected: boolean;
}

const TabButton = memo(function TabButton({ navigation, route, isSelected }: TabButtonProps): ReactNode {
  const color = isSelected ? 'primary' : 'textSecondary';

  function selectTab(): void {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <Tab role="tab" aria-label={route.name} aria-selected={isSelected} onPress={selectTab}>
      <Icon glyph={TAB_ICONS[route.name as keyof TabParams]} color={color} size={24} />
      <Text variant="tab" weight={isSelected ? 'bold' : 'regular'} color={color}>
        {route.name}
      </Text>
    </Tab>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <Bar role="tablist" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map((route, index) => (
        <TabButton key={route.key} navigation={navigation} route={route} isSelected={index === state.index} />
      ))}
    </Bar>
  );
}
