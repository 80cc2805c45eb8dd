import { countDays, type RangePreset, resolveRangePreset } from '../../utils/date/dateRange';
import type { LocalDate } from '../../utils/date/types';
import { listFrequentSymptomIds } from '../../utils/insights/symptomSelection';
import type { SymptomFrequency } from '../../utils/insights/types';
import type { SqlExecutor } from '../database/Database';
import { getJournalRange } from '../database/getJournalRange';
import { loadChartData, type LoadedChartData } from './loadChartData';
import { listSymptomFrequencies } from './severitySeries';

export interface InsightsRequest {
  preset: RangePreset;
  today: LocalDate;
  /** Null charts the most frequent symptoms of the range. */
  symptomIds: string[] | null;
}

export interface Insights extends LoadedChartData {
  symptoms: SymptomFrequency[];
}

/** Returns null while the journal has records on fewer than two days. */
export async function loadInsights(
  executor: SqlExecutor,
  { preset, today, symptomIds }: InsightsRequest,
): Promise<Insights | null> {
  const journalRange = await getJournalRange(executor);
  if (!journalRange || countDays(journalRange) < 2) return null;
  const range = resolveRangePreset(preset, today, journalRange);
  const symptoms = await listSymptomFrequencies(executor, range);
  return { symptoms, ...(await loadChartData(executor, range, symptomIds ?? listFrequentSymptomIds(symptoms))) };
}
