import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import List from 'lucide-react-native/icons/list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useCallback, useState } from 'react';
import { ScrollView } from 'react-native';
import { styled } from 'styled-components/native';

import { EmptyState } from '../../component/feedback/EmptyState';
import { QueryResult } from '../../component/feedback/QueryResult';
import { Button } from '../../component/form/Button';
import { SearchField } from '../../component/form/TextField';
import { ContentColumn } from '../../component/layout/Flex';
import { FixedScreen } from '../../component/layout/Screen';
import { useListHistoryInfiniteQuery } from '../../redux/history/historyEndpoints';
import type { HistoryFilter } from '../../utils/history/types';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useIsTabSelected } from '../hooks/useIsTabSelected';
import type { TabParams } from '../routes/routeParams';
import { HistoryFilterBar, KindFilter } from './HistoryFilterBar';
import { HistoryList } from './HistoryList';

const SEARCH_DELAY_MS = 200;

const Controls = styled(ContentColumn)`
  padding-top: 8px;
  padding-bottom: 4px;
`;

export function HistoryScreen({ route }: BottomTabScreenProps<TabParams, 'History'>): ReactNode {
  const requestedFilter = route.params?.filter;
  const [appliedRequest, setAppliedRequest] = useState(requestedFilter);
  const [filter, setFilter] = useState(requestedFilter ?? {});
  if (requestedFilter && requestedFilter !== appliedRequest) {
    setAppliedRequest(requestedFilter);
    setFilter(requestedFilter);
  }
  const updateFilter = useCallback(
    (changes: HistoryFilter) => setFilter(previous => ({ ...previous, ...changes })),
    [],
  );

  const debouncedSearchText = useDebouncedValue(filter.searchText, SEARCH_DELAY_MS);
  const queryFilter = { ...filter, searchText: filter.searchText && debouncedSearchText };
  const query = useListHistoryInfiniteQuery(queryFilter, { skip: !useIsTabSelected() });

  const emptyState = Object.values(queryFilter).some(Boolean) ? (
    <EmptyState icon={SearchX} title="Nothing matches these filters.">
      <Button variant="secondary" label="Clear filters" onPress={() => setFilter({})} />
    </EmptyState>
  ) : (
    <EmptyState icon={List} title="Your history is empty." message="Everything you log on Today is listed here." />
  );

  return (
    <FixedScreen title="History" accessory={<KindFilter filter={filter} onChange={updateFilter} />}>
      <Controls>
        <SearchField
          label="Search notes"
          value={filter.searchText ?? ''}
          onChange={searchText => updateFilter({ searchText })}
        />
        <HistoryFilterBar filter={filter} onChange={updateFilter} />
      </Controls>
      <QueryResult query={{ ...query, data: query.currentData }}>
        {({ pages }) =>
          pages.every(page => page.items.length === 0) ? (
            <ScrollView tabIndex={0}>{emptyState}</ScrollView>
          ) : (
            <HistoryList
              key={JSON.stringify(queryFilter)}
              pages={pages}
              onStartReached={() => query.hasPreviousPage && query.fetchPreviousPage()}
              onEndReached={() => query.hasNextPage && query.fetchNextPage()}
            />
          )
        }
      </QueryResult>
    </FixedScreen>
  );
}
