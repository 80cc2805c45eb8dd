import type { TestResult } from '../../../utils/care/testResult/types';
import { resolveRangePreset } from '../../../utils/date/dateRange';
import { getEarlierDate } from '../../../utils/date/localDate';
import type { DateRange, LocalDate } from '../../../utils/date/types';
import type { ChartedDoses, TestSeries } from '../../../utils/insights/types';
import type { SqlExecutor } from '../../database/Database';
import { getJournalRange } from '../../database/getJournalRange';
import { listTestSeries } from '../../insights/listTestSeries';
import { loadDoseTimeline } from '../../treatment/dose/loadDoseTimeline';
import { listMeasureResults } from './testResultRepository';

export interface MeasureHistoryRequest {
  measureId: string;
  today: LocalDate;
}

export interface MeasureHistory {
  /** The last 90 days, extended back to the first result. */
  range: DateRange;
  /** Newest first. */
  results: TestResult[];
  testSeries: TestSeries[];
  doseTimeline: ChartedDoses;
}

export async function loadMeasureHistory(
  executor: SqlExecutor,
  { measureId, today }: MeasureHistoryRequest,
): Promise<MeasureHistory> {
  const results = await listMeasureResults(executor, measureId);
  const { startDate, endDate } = resolveRangePreset('90-days', today, await getJournalRange(executor));
  const firstDate = results.at(-1)?.localDate ?? today;
  const range = { startDate: getEarlierDate(firstDate, startDate), endDate };
  return {
    range,
    results,
    testSeries: await listTestSeries(executor, range, measureId),
    doseTimeline: await loadDoseTimeline(executor, range),
  };
}
