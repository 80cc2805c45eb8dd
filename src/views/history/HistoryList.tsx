import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { HistoryCell } from '../../component/history/HistoryCell';
import { useRowSwipe } from '../../component/history/useRowSwipe';
import { useAnchorableData } from '../../component/layout/useAnchorableData';
import { isDeletable, type ListRow, listRows, resolvePosition } from '../../utils/history/listRows';
import type { HistoryPage, HistoryPosition } from '../../utils/history/types';
import { useHistoryActions } from './useHistoryActions';

export interface HistoryListProps {
  pages: HistoryPage[];
  expandedKeys: readonly string[];
  /** Null for the top of the list. */
  initialPosition: HistoryPosition | null;
  onPositionChange(position: HistoryPosition | null): void;
  onToggle(rowKey: string): void;
  onStartReached(): void;
  onEndReached(): void;
}

/** FlashList otherwise fills the first screen two rows per commit. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };
const DRAW_DISTANCE = 150;
const CONTENT_STYLE = { paddingBottom: 32 };

const getRowKey = (row: ListRow | null): string => row?.key ?? 'padding';

export const HistoryList = memo(function HistoryList({
  pages,
  expandedKeys,
  initialPosition,
  onPositionChange,
  onToggle,
  onStartReached,
  onEndReached,
}: HistoryListProps): ReactNode {
  const listRef = useRef<FlashListRef<ListRow | null>>(null);
  const { openItem, deleteItem } = useHistoryActions();
  const rows = useMemo(() => listRows(pages, expandedKeys), [pages, expandedKeys]);
  const [start] = useState(() => initialPosition && resolvePosition(rows, initialPosition));
  const hasNewerPage = Boolean(pages[0]?.newerPage);

  const deleteRow = useCallback((row: ListRow) => deleteItem(row.items[0]), [deleteItem]);
  const [swipedRow, swipe] = useRowSwipe(deleteRow);
  const touchRow = useCallback((row: ListRow) => swipe.setTouchedRow(isDeletable(row) ? row : null), [swipe]);
  const activateRow = useCallback(
    (row: ListRow) => {
      if (swipe.isSwiping()) return;
      if (row.isExpanded === undefined) openItem(row.items[0]);
      else onToggle(row.key);
    },
    [swipe, openItem, onToggle],
  );

  const renderRow = useCallback(
    ({ item: row }: { item: ListRow | null }): ReactElement | null =>
      row && (
        <HistoryCell
          row={row}
          swipeOffset={row.key === swipedRow?.key ? swipe.offset : undefined}
          onTouch={touchRow}
          onPress={activateRow}
          onDelete={deleteRow}
        />
      ),
    [swipedRow, swipe, touchRow, activateRow, deleteRow],
  );

  function reportPosition({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = listRef.current?.getFirstVisibleIndex() ?? 0;
    const [row, layout] = [rows[index], listRef.current?.getLayout(index)];
    if (contentOffset.y <= 0 && !hasNewerPage) onPositionChange(null);
    else if (row && layout)
      onPositionChange({ cursor: row.cursor, rowKey: row.key, offset: contentOffset.y - layout.y });
  }

  return (
    <FlashList
      ref={listRef}
      data={useAnchorableData(rows)}
      keyExtractor={getRowKey}
      overrideProps={OVERRIDE_PROPS}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderRow}
      renderScrollComponent={swipe.renderScrollView}
      initialScrollIndex={start?.index}
      initialScrollIndexParams={start && { viewOffset: start.offset }}
      // Anchoring keeps the position when pages come and go. On the first page it would hide a new record above the top.
      maintainVisibleContentPosition={{ disabled: pages.length === 1 && !start }}
      onScroll={reportPosition}
      onStartReached={hasNewerPage ? onStartReached : undefined}
      onStartReachedThreshold={1}
      onEndReached={pages.at(-1)?.olderPage ? onEndReached : undefined}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
    />
  );
});
