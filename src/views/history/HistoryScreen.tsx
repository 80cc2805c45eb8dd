import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { Button } from '../../component/form/Button';
import { SearchField } from '../../component/form/TextField';
import { useStableCallback } from '../../component/form/useStableCallback';
import { ContentColumn, Fill } from '../../component/layout/Flex';
import { FixedScreen } from '../../component/layout/Screen';
import { useToday } from '../../component/platform/PlatformProvider';
import { useIsMotionReduced } from '../../component/theme/useIsMotionReduced';
import type { HistoryPosition } from '../../utils/history/types';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useIsTabSelected } from '../hooks/useIsTabSelected';
import type { TabParams } from '../routes/routeParams';
import { CalendarDialog } from './CalendarDialog';
import { HistoryFilterBar } from './HistoryFilterBar';
import { HistoryResults } from './HistoryResults';
import { useHistoryState } from './useHistoryState';

const Controls = styled(ContentColumn)`
  padding-top: 8px;
  padding-bottom: 4px;
`;

/**
 * A view without layout loses its scroll offset, and FlashList would measure each row as 0. So the list is unmounted
 * whenever a navigator hides the screen, which a stack without animation does, and returns at its last position.
 */
function ListSlot({ children }: PropsWithChildren): ReactNode {
  const [hasLayout, setHasLayout] = useState(true);
  const [isFocused, isTabSelected, isMotionReduced] = [useIsFocused(), useIsTabSelected(), useIsMotionReduced()];

  function updateHasLayout({ nativeEvent }: LayoutChangeEvent): void {
    const hasWidth = nativeEvent.layout.width > 0;
    if (hasWidth !== hasLayout) setHasLayout(hasWidth);
  }

  return (
    <Fill onLayout={updateHasLayout}>{hasLayout && (isMotionReduced ? isFocused : isTabSelected) && children}</Fill>
  );
}

export function HistoryScreen({ navigation, route }: BottomTabScreenProps<TabParams, 'History'>): ReactNode {
  const today = useToday();
  const { listing, updateFilter, ...state } = useHistoryState(route.params, today);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const [{ isLargeText }, isKeyboardVisible] = [useTheme(), useIsKeyboardVisible()];

  const savePosition = useStableCallback(
    (position: HistoryPosition | null) => navigation.isFocused() && listing.setPosition(position),
  );

  // Pressing the selected tab returns to the top.
  useEffect(
    () => navigation.addListener('tabPress', () => navigation.isFocused() && listing.getPosition() && updateFilter({})),
    [navigation, listing, updateFilter],
  );

  return (
    <FixedScreen
      title="History"
      accessory={<Button variant="secondary" label="Calendar" isCompact onPress={() => setIsCalendarOpen(true)} />}
    >
      <Controls>
        <SearchField label="Search notes and names" value={state.searchText} onChange={state.setSearchText} />
        {/* Large filter buttons and the keyboard together would leave the results no room. */}
        {!(isLargeText && isKeyboardVisible) && <HistoryFilterBar filter={listing.filter} onChange={updateFilter} />}
      </Controls>
      <ListSlot>
        <HistoryResults
          key={`${listing.id} ${today}`}
          filter={listing.filter}
          expandedKeys={state.expandedKeys}
          getPosition={listing.getPosition}
          onPositionChange={savePosition}
          onToggle={state.toggleRow}
          onClearFilter={state.clearFilter}
        />
      </ListSlot>
      {isCalendarOpen && (
        <CalendarDialog
          filter={listing.filter}
          listedDate={listing.getPosition()?.cursor.localDate}
          onSelect={state.jumpToDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </FixedScreen>
  );
}
