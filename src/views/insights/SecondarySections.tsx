import { memo, type ReactNode, useDeferredValue } from 'react';

import { ChartCard } from '../../component/chart/ChartCard';
import { Section } from '../../component/layout/Section';
import {
  defineFatigueRatingChart,
  defineSleepChart,
  defineTestResultCharts,
} from '../../utils/insights/chartDefinitions';
import { hasValues } from '../../utils/insights/chartValues';
import type { ChartDefinition, SecondaryChartData } from '../../utils/insights/types';
import { OrganTimelineSection } from './OrganTimelineSection';
import { TriggerSection } from './TriggerSection';

export interface SecondarySectionsProps {
  data: SecondaryChartData;
  /** Repeated under the test results. */
  doseChart: ChartDefinition | undefined;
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

const SectionList = memo(function SectionList({ data, doseChart }: SecondarySectionsProps): ReactNode {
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

/** The sections below the timeline that have data. They render after it, and that render can be interrupted. */
export const SecondarySections = memo(function SecondarySections(props: SecondarySectionsProps): ReactNode {
  const deferredProps = useDeferredValue<SecondarySectionsProps | null>(props, null);
  return deferredProps && <SectionList {...deferredProps} />;
});
