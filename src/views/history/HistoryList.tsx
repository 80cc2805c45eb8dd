import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';
import { styled } from 'styled-components/native';

import { Divider } from '../../component/layout/Card';
import { ContentColumn } from '../../component/layout/Flex';
import { useAnchorableData } from '../../component/layout/useAnchorableData';
import { useDateFormatter, useToday } from '../../component/platform/PlatformProvider';
import { Text } from '../../component/theme/Text';
import { getItemDate } from '../../utils/history/describeHistoryItem';
import type { HistoryItem, HistoryPage } from '../../utils/history/types';
import { CARD_RADIUS } from '../../utils/tokens/metrics';
import { SwipeableRow } from './SwipeableRow';
import { useHistoryActions } from './useHistoryActions';

interface HistoryListProps {
  pages: HistoryPage[];
  onStartReached(): void;
  onEndReached(): void;
}

interface DayRow {
  item: HistoryItem;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

const DayTitle = styled(Text)`
  margin-top: 16px;
`;

const CardSegment = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  border-top-left-radius: ${({ $isFirst }) => ($isFirst ? CARD_RADIUS : 0)}px;
  border-top-right-radius: ${({ $isFirst }) => ($isFirst ? CARD_RADIUS : 0)}px;
  border-bottom-left-radius: ${({ $isLast }) => ($isLast ? CARD_RADIUS : 0)}px;
  border-bottom-right-radius: ${({ $isLast }) => ($isLast ? CARD_RADIUS : 0)}px;
  background-color: ${({ theme }) => theme.colors.surface};
  overflow: hidden;
`;

function groupByDay(pages: HistoryPage[]): DayRow[] {
  const items = pages.flatMap(page => page.items);
  const dates = items.map(getItemDate);
  return items.map((item, index) => ({
    item,
    isFirstOfDay: dates[index] !== dates[index - 1],
    isLastOfDay: dates[index] !== dates[index + 1],
  }));
}

export function HistoryList({ pages, onStartReached, onEndReached }: HistoryListProps): ReactNode {
  const { formatRelativeDate } = useDateFormatter();
  const today = useToday();
  const actions = useHistoryActions();
  const rows = useAnchorableData(useMemo(() => groupByDay(pages), [pages]));

  const renderRow = useCallback(
    ({ item: row }: { item: DayRow | null }): ReactElement | null =>
      row && (
        <ContentColumn>
          {row.isFirstOfDay && (
            <DayTitle variant="heading">{formatRelativeDate(getItemDate(row.item), today)}</DayTitle>
          )}
          <CardSegment $isFirst={row.isFirstOfDay} $isLast={row.isLastOfDay}>
            {!row.isFirstOfDay && <Divider />}
            <SwipeableRow item={row.item} actions={actions} />
          </CardSegment>
        </ContentColumn>
      ),
    [actions, formatRelativeDate, today],
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row?.item.record.id ?? 'padding'}
      renderItem={renderRow}
      // Anchoring keeps the position when pages are evicted. On the first page it would hide a new record above the top.
      maintainVisibleContentPosition={{ disabled: pages.length === 1 }}
      onStartReached={onStartReached}
      onStartReachedThreshold={1}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: 32 }}
    />
  );
}
