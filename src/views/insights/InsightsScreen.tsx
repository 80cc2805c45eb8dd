import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '../../component/feedback/EmptyState';
import { QueryResult } from '../../component/feedback/QueryResult';
import { Button } from '../../component/form/Button';
import { Column } from '../../component/layout/Flex';
import { Screen } from '../../component/layout/Screen';
import { useToday } from '../../component/platform/PlatformProvider';
import { useGetInsightsQuery } from '../../redux/insights/insightsEndpoints';
import type { RangeSelection } from '../../utils/export/rangeSelection';
import { useIsTabSelected } from '../hooks/useIsTabSelected';
import { ChooseRowsButton } from './ChooseRowsButton';
import { InsightsCharts } from './InsightsCharts';
import { RangeControl } from './RangeControl';

export function InsightsScreen(): ReactNode {
  const navigation = useNavigation();
  const [rangeSelection, setRangeSelection] = useState<RangeSelection>('30-days');
  const query = useGetInsightsQuery({ rangeSelection, today: useToday() }, { skip: !useIsTabSelected() });

  return (
    <Screen title="Insights" accessory={query.data && <ChooseRowsButton insights={query.data} />}>
      <Column>
        <RangeControl selection={rangeSelection} range={query.data?.range} onChange={setRangeSelection} />
        <QueryResult query={query}>
          {insights =>
            insights ? (
              <InsightsCharts data={insights} />
            ) : (
              <EmptyState icon={ChartLine} title="Log at least two days to see trends.">
                <Button
                  variant="secondary"
                  icon={Plus}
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
