import { memo, type ReactNode, useDeferredValue, useState } from 'react';

import { ChartCard } from '../../component/chart/ChartCard';
import { QueryResult } from '../../component/feedback/QueryResult';
import { Section } from '../../component/layout/Section';
import { useGetSecondaryChartDataQuery } from '../../redux/insights/insightsEndpoints';
import type { DateRange } from '../../utils/date/types';
import {
  defineFatigueRatingChart,
  defineSleepChart,
  defineTestResultCharts,
} from '../../utils/insights/chartDefinitions';
import { hasValues } from '../../utils/insights/chartValues';
import type { ChartDefinition, SecondaryChartData } from '../../utils/insights/types';
import { useIsTabSelected } from '../hooks/useIsTabSelected';
import { OrganTimelineSection } from './OrganTimelineSection';
import { TriggerSection } from './TriggerSection';

export interface SecondarySectionsProps {
  range: DateRange;
  /** Repeated under the test results. */
  doseChart: ChartDefinition | undefined;
}

interface LoadedSectionsProps extends Pick<SecondarySectionsProps, 'doseChart'> {
  data: SecondaryChartData;
}

function ChartSection({ title, charts }: { title: string; charts: ChartDefinition[] }): ReactNode {
  return (
    charts.some(hasValues) && (
      <Section title={title}>
        <ChartCard name={title} charts={charts} />
      </Section>
    )
  );
}

const LoadedSections = memo(function LoadedSections({ data, doseChart }: LoadedSectionsProps): ReactNode {
  const testCharts = defineTestResultCharts(data);
  return (
    <>
      {data.organTimeline.rows.length > 0 && <OrganTimelineSection timeline={data.organTimeline} />}
      <ChartSection title="Sleep" charts={[defineSleepChart(data)]} />
      <TriggerSection triggerCounts={data.triggerCounts} />
      <ChartSection title="Fatigue ratings" charts={[defineFatigueRatingChart(data)]} />
      {testCharts.length > 0 && <ChartSection title="Test results" charts={testCharts.concat(doseChart ?? [])} />}
    </>
  );
});

/** The sections below the timeline that have data in `range`. */
export const SecondarySections = memo(function SecondarySections({
  range,
  doseChart,
}: SecondarySectionsProps): ReactNode {
  const query = useGetSecondaryChartDataQuery(range, { skip: !useIsTabSelected() });
  const { currentData } = query;
  // While another range loads, the previous data stays paired with the dose chart of its own range.
  const [loadedProps, setLoadedProps] = useState<LoadedSectionsProps>();
  if (currentData && (currentData !== loadedProps?.data || doseChart !== loadedProps.doseChart)) {
    setLoadedProps({ data: currentData, doseChart });
  }
  const deferredProps = useDeferredValue(loadedProps);
  return <QueryResult query={{ ...query, data: deferredProps }}>{props => <LoadedSections {...props} />}</QueryResult>;
});
