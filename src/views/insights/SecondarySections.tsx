import { memo, type ReactNode, useDeferredValue, useMemo, useState } from 'react';

import { ChartCard } from '../../component/chart/ChartCard';
import { QueryResult } from '../../component/feedback/QueryResult';
import { Section } from '../../component/layout/Section';
import { useGetSecondaryChartDataQuery } from '../../redux/insights/insightsEndpoints';
import {
  defineFatigueRatingChart,
  defineSleepChart,
  defineTestResultCharts,
} from '../../utils/insights/chartDefinitions';
import { hasValues } from '../../utils/insights/chartValues';
import type { ChartDefinition, SecondaryChartData } from '../../utils/insights/types';
import { useIsTabSelected } from '../hooks/useIsTabSelected';
import { TimelineSection } from './TimelineSection';
import { TriggerSection } from './TriggerSection';

interface LoadedSectionsProps {
  data: SecondaryChartData;
  doseChart: ChartDefinition;
}

function ChartSection({ title, charts }: { title: string; charts: ChartDefinition[] }): ReactNode {
  return (
    <Section title={title}>
      <ChartCard name={title} charts={charts} />
    </Section>
  );
}

const LoadedSections = memo(function LoadedSections({ data, doseChart }: LoadedSectionsProps): ReactNode {
  const sleepChart = useMemo(() => defineSleepChart(data), [data]);
  const fatigueRatingChart = useMemo(() => defineFatigueRatingChart(data), [data]);
  const testCharts = useMemo(() => defineTestResultCharts(data), [data]);
  return (
    <>
      <TimelineSection timeline={data.organTimeline} />
      <ChartSection title="Sleep" charts={[sleepChart]} />
      <TriggerSection triggerCounts={data.triggerCounts} />
      {hasValues(fatigueRatingChart) && <ChartSection title="Fatigue ratings" charts={[fatigueRatingChart]} />}
      {testCharts.length > 0 && (
        <ChartSection title="Test results" charts={[...testCharts, doseChart].filter(hasValues)} />
      )}
    </>
  );
});

/** Everything below the main charts, for the range of `doseChart`, which is repeated under the test results. */
export const SecondarySections = memo(function SecondarySections({
  doseChart,
}: Pick<LoadedSectionsProps, 'doseChart'>): ReactNode {
  const query = useGetSecondaryChartDataQuery(doseChart.range, { skip: !useIsTabSelected() });
  const { currentData } = query;
  // While another range loads, the previous data stays paired with the dose chart of its own range.
  const [loadedProps, setLoadedProps] = useState<LoadedSectionsProps>();
  if (currentData && (currentData !== loadedProps?.data || doseChart !== loadedProps.doseChart)) {
    setLoadedProps({ data: currentData, doseChart });
  }
  const deferredProps = useDeferredValue(loadedProps);
  return <QueryResult query={{ ...query, data: deferredProps }}>{props => <LoadedSections {...props} />}</QueryResult>;
});
