import { countDays } from '../../utils/date/dateRange';
import type { LocalDate } from '../../utils/date/types';
import { type RangeSelection, resolveRangeSelection } from '../../utils/export/rangeSelection';
import { resolveChosenSymptomIds, type RowSelection } from '../../utils/insights/rowSelection';
import type { SymptomFrequency } from '../../utils/insights/types';
import type { DoseSpan } from '../../utils/treatment/doseReview/doseSpans';
import type { SqlExecutor } from '../database/Database';
import { getJournalRange } from '../database/getJournalRange';
import { loadSteroidRecords } from '../treatment/dose/loadSteroidRecords';
import { listReviewSpans } from '../treatment/doseReview/loadDoseSpans';
import { type LoadedTimelineData, loadTimelineData } from './loadTimelineData';
import { loadRowSelection } from './rowSelectionRepository';
import { listSymptomFrequencies } from './severitySeries';

export interface InsightsRequest {
  rangeSelection: RangeSelection;
  today: LocalDate;
}

export interface Insights extends LoadedTimelineData {
  /** Every symptom that has an entry in the journal. */
  symptoms: SymptomFrequency[];
  rangeSelection: RangeSelection;
  rowSelection: RowSelection;
  doseSpans: DoseSpan[];
}

/** Returns null while the journal has records on fewer than two days. */
export async function loadInsights(
  executor: SqlExecutor,
  { rangeSelection, today }: InsightsRequest,
): Promise<Insights | null> {
  const journalRange = await getJournalRange(executor);
  if (!journalRange || countDays(journalRange) < 2) return null;
  const range = resolveRangeSelection(rangeSelection, today, journalRange);
  const symptoms = await listSymptomFrequencies(executor, range);
  const rowSelection = await loadRowSelection(executor);
  const symptomIds = resolveChosenSymptomIds(symptoms, rowSelection);
  const steroid = await loadSteroidRecords(executor, range);
  const data = await loadTimelineData(executor, range, { ...rowSelection, symptomIds }, steroid);
  return { ...data, symptoms, rangeSelection, rowSelection, doseSpans: listReviewSpans(steroid, range, today) };
}
