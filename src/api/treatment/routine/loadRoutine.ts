import type { LocalDate } from '../../../utils/date/types';
import type { Routine } from '../../../utils/treatment/routine/describeSlot';
import type { TreatmentRecords } from '../../../utils/treatment/routine/getTreatmentDay';
import type { SqlExecutor } from '../../database/Database';
import { listFutureIntakes } from '../medication/intakeQueries';
import { loadCurrentLogs } from '../medication/loadMedicationLogs';

/** Loads what decides each treatment day from yesterday on. Its size does not grow with the journal's. */
export async function loadTreatmentRecords(executor: SqlExecutor, today: LocalDate): Promise<TreatmentRecords> {
  return { logs: await loadCurrentLogs(executor, today) };
}

export async function loadRoutine(executor: SqlExecutor, today: LocalDate): Promise<Routine> {
  return { ...(await loadTreatmentRecords(executor, today)), futureIntakes: await listFutureIntakes(executor, today) };
}
