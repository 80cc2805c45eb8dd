import { type ReactNode, useMemo } from 'react';

import { toDayNumber } from '../../utils/date/localDate';
import type { DateRange } from '../../utils/date/types';
import { defineDoseChart } from '../../utils/insights/doseChart';
import type { ChartedDoses } from '../../utils/insights/types';
import type { DoseUnit } from '../../utils/treatment/dose/doseUnits';
import { useToday } from '../platform/PlatformProvider';
import { ChartCard } from './ChartCard';
import { DayCursorProvider } from './DayCursorProvider';

interface DoseChartCardProps extends ChartedDoses {
  range: DateRange;
  doseUnit: DoseUnit;
}

/** The dose chart alone, with its own cursor. */
export function DoseChartCard({ range, dailyDoses, plannedDoses, doseUnit }: DoseChartCardProps): ReactNode {
  const { startDate, endDate } = range;
  const charts = useMemo(
    () => [defineDoseChart({ startDate, endDate }, { dailyDoses, plannedDoses }, doseUnit)],
    [startDate, endDate, dailyDoses, plannedDoses, doseUnit],
  );
  return (
    <DayCursorProvider range={range} defaultDay={toDayNumber(useToday())}>
      <ChartCard charts={charts} />
    </DayCursorProvider>
  );
}
