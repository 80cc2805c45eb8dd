import { getCurrentRecordTime } from '../../../utils/date/recordTime';
import type { DateRange } from '../../../utils/date/types';
import { countIntakes } from '../../../utils/treatment/medication/countIntakes';
import { isInfrequentSchedule } from '../../../utils/treatment/medication/schedule';
import type { MedicationOverview, MedicationSummary } from '../../../utils/treatment/medication/types';
import type { SqlExecutor } from '../../database/Database';
import { getLastTakenDate, listTakenDates } from './intakeQueries';
import { loadMedicationLog } from './loadMedicationLogs';
import { listMedications } from './medicationRepository';

/** Returns the medications that have a day in `range`. It reads no daily intake, however long `range` is. */
export async function loadMedicationOverviews(executor: SqlExecutor, range: DateRange): Promise<MedicationOverview[]> {
  const overviews: MedicationOverview[] = [];
  for (const medication of await listMedications(executor, range)) {
    const hasInfrequentPeriod = medication.periods.some(period => isInfrequentSchedule(period.schedule));
    overviews.push({
      medication,
      lastTakenDate: await getLastTakenDate(executor, medication.id, range.endDate),
      takenDates: hasInfrequentPeriod ? await listTakenDates(executor, medication.id, range) : [],
    });
  }
  return overviews;
}

/** Adds the counts of each medication's slots, for which it reads every intake of `range`. */
export async function loadMedicationSummaries(executor: SqlExecutor, range: DateRange): Promise<MedicationSummary[]> {
  const now = getCurrentRecordTime(executor.clock);
  const summaries: MedicationSummary[] = [];
  for (const overview of await loadMedicationOverviews(executor, range)) {
    const log = await loadMedicationLog(executor, overview.medication, range);
    summaries.push({ ...overview, ...countIntakes(log, range, now) });
  }
  return summaries;
}
