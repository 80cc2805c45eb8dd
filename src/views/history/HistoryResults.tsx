import { memo, type ReactNode, useId, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '../../component/feedback/EmptyState';
import { QueryResult } from '../../component/feedback/QueryResult';
import { Button } from '../../component/form/Button';
import { SearchTermsContext } from '../../component/history/HighlightedText';
import { useListHistoryInfiniteQuery } from '../../redux/history/historyEndpoints';
import { listSearchAlternatives } from '../../utils/history/listSearchAlternatives';
import {
  type HistoryFilter,
  type HistoryPageRequest,
  type HistoryPosition,
  NEWEST_PAGE,
} from '../../utils/history/types';
import { HistoryList, type HistoryListProps } from './HistoryList';

interface HistoryResultsProps extends Pick<HistoryListProps, 'expandedKeys' | 'onPositionChange' | 'onToggle'> {
  filter: HistoryFilter;
  getPosition(): HistoryPosition | null;
  onClearFilter(): void;
}

/** Loads and lists the rows of one `filter`, starting at the position that `getPosition` returns when it mounts. */
export const HistoryResults = memo(function HistoryResults({
  filter,
  getPosition,
  onClearFilter,
  ...listProps
}: HistoryResultsProps): ReactNode {
  const [initialPosition] = useState(getPosition);
  const [initialPageParam] = useState<HistoryPageRequest>(
    initialPosition ? { direction: 'around', cursor: initialPosition.cursor } : NEWEST_PAGE,
  );
  const query = useListHistoryInfiniteQuery(
    { filter, listId: useId() },
    { initialPageParam, selectFromResult: ({ data, isError }) => ({ data, isError }) },
  );
  const searchTerms = useMemo(() => listSearchAlternatives(filter.searchText).flat(), [filter.searchText]);

  const emptyState = Object.values(filter).some(Boolean) ? (
    <EmptyState icon="search-x" title="Nothing matches these filters.">
      <Button variant="secondary" label="Clear filters" onPress={onClearFilter} />
    </EmptyState>
  ) : (
    <EmptyState icon="list" title="Your history is empty." message="Everything you log on Today is listed here." />
  );

  return (
    <QueryResult query={query}>
      {({ pages }) =>
        pages.every(page => page.items.length === 0) ? (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
            {emptyState}
          </ScrollView>
        ) : (
          <SearchTermsContext value={searchTerms}>
            <HistoryList
              {...listProps}
              pages={pages}
              initialPosition={initialPosition}
              onStartReached={query.fetchPreviousPage}
              onEndReached={query.fetchNextPage}
            />
          </SearchTermsContext>
        )
      }
    </QueryResult>
  );
});
