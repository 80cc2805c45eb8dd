import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import List from 'lucide-react-native/icons/list';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Touchable } from '../../../component/form/Touchable';
import { Icon } from '../../../component/theme/Icon';
import { Text } from '../../../component/theme/Text';
import { MAX_CONTENT_WIDTH } from '../../../utils/tokens/metrics';
import type { TabParams } from '../../routes/routeParams';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Today: Sun,
  History: List,
  Insights: ChartLine,
  More: Ellipsis,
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

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <Bar role="tablist" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Tab
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name, route.params);
            }}
          >
            <Icon glyph={TAB_ICONS[route.name as keyof TabParams]} color={color} size={24} />
            <Text variant="tab" weight={isSelected ? 'bold' : 'regular'} color={color}>
              {route.name}
            </Text>
          </Tab>
        );
      })}
    </Bar>
  );
}
