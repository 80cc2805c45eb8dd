import { type ReactNode, useMemo } from 'react';

import { DoseChartCard } from '../../../component/chart/DoseChartCard';
import { useToday } from '../../../component/platform/PlatformProvider';
import { useListDailyDosesQuery } from '../../../redux/treatment/doseEndpoints';
import { skipToken } from '../../../utils/libraries/reduxToolkit';
import type { DailyDose, TaperStep } from '../../../utils/treatment/dose/types';
import { getPlanRange, truncatePlan } from '../../../utils/treatment/taper/planEdits';
import { listPlannedDoses } from '../../../utils/treatment/taper/plannedDoses';
import { useSettings } from '../../settings/useSettings';

const NO_DAILY_DOSES: DailyDose[] = [];

/** Charts `steps`, which need not be stored, beside the doses recorded up to today. */
export function PlanChart({ steps }: { steps: readonly TaperStep[] }): ReactNode {
  const { doseUnit } = useSettings();
  const elapsedRange = getPlanRange(truncatePlan(steps, useToday()));
  const { currentData: dailyDoses = NO_DAILY_DOSES, isLoading } = useListDailyDosesQuery(elapsedRange ?? skipToken);
  const plan = useMemo(() => {
    const range = getPlanRange(steps);
    return range && { range, plannedDoses: listPlannedDoses(steps, range) };
  }, [steps]);
  if (isLoading) return null;
  return plan && <DoseChartCard {...plan} dailyDoses={dailyDoses} doseUnit={doseUnit} />;
}
