import { addDays } from '../../utils/date/localDate';
import type { DateRange, LocalDate } from '../../utils/date/types';
import { resolveChartedMedicationIds, type RowSelection } from '../../utils/insights/rowSelection';
import type { TimelineData } from '../../utils/insights/types';
import { listEvents } from '../care/event/eventRepository';
import type { SqlExecutor } from '../database/Database';
import { type DoseTimeline, loadDoseTimeline } from '../treatment/dose/loadDoseTimeline';
import { loadMedicationOverviews } from '../treatment/medication/loadMedicationSummaries';
import { listLoggedDays, listMmrcPoints, loadFssSeries } from './dailySeries';
import { listSeveritySeries } from './severitySeries';

export interface LoadedTimelineData extends TimelineData {
  doseTimeline: DoseTimeline;
}

export async function loadTimelineData(
  executor: SqlExecutor,
  range: DateRange,
  selection: RowSelection & { symptomIds: string[] },
): Promise<LoadedTimelineData> {
  const medications = await loadMedicationOverviews(executor, range);
  const previousDate = addDays(range.startDate, -1);
  const firstEntry = await executor.queryRow<{ date: LocalDate | null }>(
    'SELECT min(local_date) AS date FROM symptom_entry',
  );
  return {
    range,
    firstEntryDate: firstEntry?.date ?? null,
    loggedDays: await listLoggedDays(executor, range),
    severitySeries: await listSeveritySeries(executor, range, selection.symptomIds),
    fssSeries: await loadFssSeries(executor, range),
    mmrcPoints: await listMmrcPoints(executor, range),
    doseTimeline: await loadDoseTimeline(executor, range),
    previousRegimen: (await loadDoseTimeline(executor, { startDate: previousDate, endDate: previousDate })).lastDose,
    medications,
    chartedMedicationIds: resolveChartedMedicationIds(
      medications.map(item => item.medication),
      range,
      selection,
    ),
    events: await listEvents(executor, range),
  };
}
