import type { DateRange } from '../../utils/date/types';
import type { ChartData } from '../../utils/insights/types';
import type { SqlExecutor } from '../database/Database';
import { type DoseTimeline, loadDoseTimeline } from '../treatment/dose/loadDoseTimeline';
import { listFssPoints, listMmrcPoints } from './dailySeries';
import { listSeveritySeries } from './severitySeries';

export interface LoadedChartData extends ChartData {
  doseTimeline: DoseTimeline;
}

export async function loadChartData(
  executor: SqlExecutor,
  range: DateRange,
  symptomIds: readonly string[],
): Promise<LoadedChartData> {
  return {
    range,
    severitySeries: await listSeveritySeries(executor, range, symptomIds),
    fssPoints: await listFssPoints(executor, range),
    mmrcPoints: await listMmrcPoints(executor, range),
    doseTimeline: await loadDoseTimeline(executor, range),
  };
}
