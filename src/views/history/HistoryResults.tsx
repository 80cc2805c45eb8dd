import { memo, type ReactNode, useId, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '../../component/feedback/EmptyState';
import { QueryResult } from '../../component/feedback/QueryResult';
import { Button } from '../../component/form/Button';
import { useStableCallback } from '../../component/form/useStableCallback';
import { SearchTermsContext } from '../../component/history/HighlightedText';
import { useListHistoryInfiniteQuery } from '../../redux/history/historyEndpoints';
import { listSearchAlternatives } from '../../utils/history/listSearchAlternatives';
import {
  type HistoryFilter,
  type HistoryPage,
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

/** Loads and lists the rows of `filter`, starting at the position that `getPosition` returns when it mounts. */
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
    { initialPageParam, selectFromResult: ({ currentData, isError }) => ({ currentData, isError }) },
  );
  const loadNewerPage = useStableCallback(query.fetchPreviousPage);
  const loadOlderPage = useStableCallback(query.fetchNextPage);

  // While another filter loads, the previous pages stay paired with their own filter.
  const [loaded, setLoaded] = useState<{ filter: HistoryFilter; pages?: HistoryPage[] }>({ filter });
  if (query.currentData && query.currentData.pages !== loaded.pages)
    setLoaded({ filter, pages: query.currentData.pages });
  const { searchText } = loaded.filter;
  const searchTerms = useMemo(() => listSearchAlternatives(searchText).flat(), [searchText]);

  const emptyState = Object.values(loaded.filter).some(Boolean) ? (
    <EmptyState icon="search-x" title="Nothing matches these filters.">
      <Button variant="secondary" label="Clear filters" onPress={onClearFilter} />
    </EmptyState>
  ) : (
    <EmptyState icon="list" title="Your history is empty." message="Everything you log on Today is listed here." />
  );

  return (
    <QueryResult query={{ ...query, data: loaded.pages }}>
      {pages =>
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
              onStartReached={loadNewerPage}
              onEndReached={loadOlderPage}
            />
          </SearchTermsContext>
        )
      }
    </QueryResult>
  );
});
