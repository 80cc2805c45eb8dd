import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { Swipeable } from 'react-native-gesture-handler';
import { styled, useTheme } from 'styled-components/native';

import { HistoryRow } from '../../component/history/HistoryRow';
import { Icon } from '../../component/theme/Icon';
import type { HistoryItem } from '../../utils/history/types';
import type { HistoryActions } from './useHistoryActions';

const DeletePanel = styled.View`
  width: 88px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.errorContainer};
`;

/** A History row that asks to delete its record when swiped left. Each editor has a Delete button too. */
export function SwipeableRow({ item, actions }: { item: HistoryItem; actions: HistoryActions }): ReactNode {
  const { colors } = useTheme();
  const swipeableRef = useRef<Swipeable>(null);
  // Releasing a swipe over the row also fires its onPress.
  const isSwipingRef = useRef(false);
  // An SVG icon is several native views, and few rows are ever swiped.
  const [wasSwiped, setWasSwiped] = useState(false);

  // The list recycles rows, and another record must not inherit an open one.
  useEffect(() => {
    if (isSwipingRef.current) swipeableRef.current?.reset();
    isSwipingRef.current = false;
  }, [item.record.id]);

  const openUnlessSwiping = useCallback(
    (pressedItem: HistoryItem) => {
      if (!isSwipingRef.current) actions.openItem(pressedItem);
    },
    [actions],
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={() => <DeletePanel>{wasSwiped && <Icon glyph="trash" color="error" />}</DeletePanel>}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      onSwipeableOpenStartDrag={() => {
        isSwipingRef.current = true;
        setWasSwiped(true);
      }}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableWillOpen={async () => {
        // The closing animation of an earlier swipe can end during this one, and clear the flag.
        isSwipingRef.current = true;
        await actions.deleteItem(item);
        isSwipingRef.current = false;
        swipeableRef.current?.close();
      }}
    >
      <HistoryRow item={item} onPress={openUnlessSwiping} />
    </Swipeable>
  );
}
