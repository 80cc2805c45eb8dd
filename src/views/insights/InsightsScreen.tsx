import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '../../component/feedback/EmptyState';
import { QueryResult } from '../../component/feedback/QueryResult';
import { Button } from '../../component/form/Button';
import { SegmentedControl } from '../../component/form/SegmentedControl';
import { Column } from '../../component/layout/Flex';
import { Screen } from '../../component/layout/Screen';
import { useToday } from '../../component/platform/PlatformProvider';
import { useGetInsightsQuery } from '../../redux/insights/insightsEndpoints';
import { RANGE_PRESET_OPTIONS, type RangePreset } from '../../utils/date/dateRange';
import { useIsTabSelected } from '../hooks/useIsTabSelected';
import { InsightsCharts } from './InsightsCharts';
import { SymptomChips } from './SymptomChips';

export function InsightsScreen(): ReactNode {
  const navigation = useNavigation();
  const [preset, setPreset] = useState<RangePreset>('30-days');
  const [symptomIds, setSymptomIds] = useState<string[] | null>(null);
  const query = useGetInsightsQuery({ preset, today: useToday(), symptomIds }, { skip: !useIsTabSelected() });

  return (
    <Screen title="Insights">
      <Column>
        <SegmentedControl<RangePreset>
          label="Range"
          options={RANGE_PRESET_OPTIONS}
          value={preset}
          onChange={setPreset}
        />
        <QueryResult query={query}>
          {insights =>
            insights ? (
              <>
                <SymptomChips symptoms={insights.symptoms} chosenIds={symptomIds} onChange={setSymptomIds} />
                <InsightsCharts data={insights} />
              </>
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
