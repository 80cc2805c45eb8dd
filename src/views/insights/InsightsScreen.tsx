import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '../../component/feedback/EmptyState';
import { QueryResult } from '../../component/feedback/QueryResult';
import { Button } from '../../component/form/Button';
import { Column } from '../../component/layout/Flex';
import { Screen } from '../../component/layout/Screen';
import { useToday } from '../../component/platform/PlatformProvider';
import { useGetInsightsQuery } from '../../redux/insights/insightsEndpoints';
import type { RangeSelection } from '../../utils/export/rangeSelection';
import { createObservable } from '../../utils/state/observable';
import { useIsTabSelected } from '../hooks/useIsTabSelected';
import { ChooseRowsButton } from './ChooseRowsButton';
import { InsightsCharts } from './InsightsCharts';
import { RangeControl } from './RangeControl';

/** A smaller scroll offset reveals nothing that starts a window's height below the top of the timeline. */
const MAX_TOP_OFFSET = 60;

export function InsightsScreen(): ReactNode {
  const navigation = useNavigation();
  const [rangeSelection, setRangeSelection] = useState<RangeSelection>('30-days');
  const query = useGetInsightsQuery({ rangeSelection, today: useToday() }, { skip: !useIsTabSelected() });
  const [isScrolled] = useState(() => createObservable(false));

  return (
    <Screen
      title="Insights"
      onScroll={offset => offset > MAX_TOP_OFFSET && isScrolled.set(true)}
      accessory={query.data && <ChooseRowsButton insights={query.data} />}
    >
      <Column>
        <RangeControl selection={rangeSelection} range={query.data?.range} onChange={setRangeSelection} />
        <QueryResult query={query}>
          {insights =>
            insights ? (
              <InsightsCharts data={insights} isScrolled={isScrolled} />
            ) : (
              <EmptyState icon="chart-line" title="Log at least two days to see trends.">
                <Button
                  variant="secondary"
                  icon="plus"
                  label="Add an entry"
                  onPress={() => navigation.navigate('EntryForm')}
                />
              </EmptyState>
            )
          }
        </QueryResult>
      </Column>
    </Screen>
  );
}
