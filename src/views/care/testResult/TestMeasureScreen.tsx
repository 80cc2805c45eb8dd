import { memo, type ReactNode } from 'react';

import type { MeasureHistory } from '../../../api/care/testResult/loadMeasureHistory';
import { ChartCard } from '../../../component/chart/ChartCard';
import { DayCursorProvider } from '../../../component/chart/DayCursorProvider';
import { EmptyState } from '../../../component/feedback/EmptyState';
import { QueryResult } from '../../../component/feedback/QueryResult';
import { Button } from '../../../component/form/Button';
import { ListRow } from '../../../component/layout/ListRow';
import { PagedListCard } from '../../../component/layout/PagedListCard';
import { Screen } from '../../../component/layout/Screen';
import { Section } from '../../../component/layout/Section';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { useGetMeasureHistoryQuery, useListTestMeasuresQuery } from '../../../redux/care/testResultEndpoints';
import { formatTestValue } from '../../../utils/care/testResult/measureUnits';
import { defineTestResultCharts } from '../../../utils/insights/chartDefinitions';
import { findLastDay, hasValues } from '../../../utils/insights/chartValues';
import { defineDoseChart } from '../../../utils/insights/doseChart';
import type { RootScreenProps } from '../../routes/routeParams';
import { useSettings } from '../../settings/useSettings';
import { RenameMeasureButton } from './RenameMeasureButton';

const MeasureCharts = memo(function MeasureCharts({ history }: { history: MeasureHistory }): ReactNode {
  const testCharts = defineTestResultCharts(history);
  const doseChart = defineDoseChart(history.range, history.doseTimeline, useSettings().doseUnit);
  return (
    <DayCursorProvider range={history.range} defaultDay={findLastDay(testCharts)}>
      <ChartCard charts={[...testCharts, doseChart].filter(hasValues)} />
    </DayCursorProvider>
  );
});

export function TestMeasureScreen({ navigation, route }: RootScreenProps<'TestMeasure'>): ReactNode {
  const { measureId } = route.params;
  const { formatFullDate } = useDateFormatter();
  const measure = useListTestMeasuresQuery().data?.find(({ id }) => id === measureId);
  const query = useGetMeasureHistoryQuery({ measureId, today: useToday() });
  return (
    <Screen
      title={measure?.name ?? 'Test'}
      onBack={navigation.goBack}
      footer={
        <Button icon="plus" label="Add result" onPress={() => navigation.navigate('TestResultForm', { measureId })} />
      }
    >
      <QueryResult query={query}>
        {history =>
          history.results.length === 0 ? (
            <EmptyState icon="flask-conical" title="This test has no results." />
          ) : (
            <>
              <MeasureCharts history={history} />
              <Section title="Results">
                <PagedListCard
                  items={history.results}
                  pluralNoun="results"
                  renderItem={result => (
                    <ListRow
                      key={result.id}
                      title={formatTestValue(result)}
                      subtitle={formatFullDate(result.localDate)}
                      onPress={() => navigation.navigate('TestResultForm', { resultId: result.id })}
                    />
                  )}
                />
              </Section>
              {measure?.isCustom && <RenameMeasureButton measure={measure} />}
            </>
          )
        }
      </QueryResult>
    </Screen>
  );
}
