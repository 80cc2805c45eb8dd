import { memo, type ReactNode, useDeferredValue, useMemo } from 'react';

import type { LoadedChartData } from '../../api/insights/loadChartData';
import { ChartCard } from '../../component/chart/ChartCard';
import { DayCursorProvider } from '../../component/chart/DayCursorProvider';
import { Column } from '../../component/layout/Flex';
import { defineMainCharts } from '../../utils/insights/chartDefinitions';
import { findLastDay } from '../../utils/insights/chartValues';
import type { ChartDefinition } from '../../utils/insights/types';
import { useSettings } from '../settings/useSettings';
import { CumulativeDoseSection } from './CumulativeDoseSection';
import { SecondarySections } from './SecondarySections';

/** The lower sections neither query nor render until the main charts are on screen. */
function DeferredSections({ doseChart }: { doseChart: ChartDefinition }): ReactNode {
  const deferredDoseChart = useDeferredValue<ChartDefinition | null>(doseChart, null);
  return deferredDoseChart && <SecondarySections doseChart={deferredDoseChart} />;
}

export const InsightsCharts = memo(function InsightsCharts({ data }: { data: LoadedChartData }): ReactNode {
  const { doseUnit } = useSettings();
  const { severity, fss, mmrc, dose } = useMemo(() => defineMainCharts(data, doseUnit), [data, doseUnit]);
  const { cumulativeDose } = data.doseTimeline;
  return (
    <DayCursorProvider range={data.range} defaultDay={findLastDay([severity, fss, mmrc])}>
      <Column $gap={20}>
        <ChartCard charts={[severity, fss, mmrc, dose]} />
        {cumulativeDose && <CumulativeDoseSection cumulativeDose={cumulativeDose} range={data.range} />}
        <DeferredSections doseChart={dose} />
      </Column>
    </DayCursorProvider>
  );
});
