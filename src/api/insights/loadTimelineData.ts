import { addDays } from '../../utils/date/localDate';
import { getToday } from '../../utils/date/recordTime';
import type { DateRange, LocalDate } from '../../utils/date/types';
import { resolveChartedMedicationIds, type RowSelection } from '../../utils/insights/rowSelection';
import type { TimelineData } from '../../utils/insights/types';
import { findRegularDose } from '../../utils/treatment/dose/effectiveDoses';
import type { SteroidRecords } from '../../utils/treatment/dose/types';
import { listEvents } from '../care/event/eventRepository';
import type { SqlExecutor } from '../database/Database';
import { createDoseTimeline, type DoseTimeline } from '../treatment/dose/loadDoseTimeline';
import { loadSteroidRecords } from '../treatment/dose/loadSteroidRecords';
import { loadMedicationOverviews } from '../treatment/medication/loadMedicationSummaries';
import { listLoggedDays, listMmrcPoints, loadFssSeries } from './dailySeries';
import { listSeveritySeries } from './severitySeries';

export interface LoadedTimelineData extends TimelineData {
  doseTimeline: DoseTimeline;
}

/** A caller that has the steroid records of `range` passes them as `loadedSteroid`. */
export async function loadTimelineData(
  executor: SqlExecutor,
  range: DateRange,
  selection: RowSelection & { symptomIds: string[] },
  loadedSteroid?: SteroidRecords,
): Promise<LoadedTimelineData> {
  const steroid = loadedSteroid ?? (await loadSteroidRecords(executor, range));
  const medications = await loadMedicationOverviews(executor, range);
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
    doseTimeline: createDoseTimeline(steroid, range, getToday(executor.clock)),
    previousRegimen: findRegularDose(steroid.doses, addDays(range.startDate, -1)),
    medications,
    chartedMedicationIds: resolveChartedMedicationIds(
      medications.map(item => item.medication),
      range,
      selection,
    ),
    events: await listEvents(executor, range),
  };
}
