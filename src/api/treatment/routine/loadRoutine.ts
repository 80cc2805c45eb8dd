import { addDays, MAX_LOCAL_DATE } from '../../../utils/date/localDate';
import type { LocalDate } from '../../../utils/date/types';
import type { Routine } from '../../../utils/treatment/routine/describeSlot';
import type { TreatmentRecords } from '../../../utils/treatment/routine/getTreatmentDay';
import type { SqlExecutor } from '../../database/Database';
import { excludeFutureDated, OLDEST_FIRST } from '../../database/timeColumns';
import { doseRepository } from '../dose/doseRepository';
import { loadSteroidRecords } from '../dose/loadSteroidRecords';
import { listFutureIntakes } from '../medication/intakeQueries';
import { loadCurrentLogs } from '../medication/loadMedicationLogs';

/** Loads what decides each treatment day from yesterday on. Its size does not grow with the journal's. */
export async function loadTreatmentRecords(executor: SqlExecutor, today: LocalDate): Promise<TreatmentRecords> {
  const steroid = await loadSteroidRecords(executor, { startDate: addDays(today, -1), endDate: MAX_LOCAL_DATE });
  return { steroid, logs: await loadCurrentLogs(executor, today) };
}

/** A caller that has found no future-dated record passes `mayHaveFutureDated` false, which spares two statements. */
export async function loadRoutine(
  executor: SqlExecutor,
  today: LocalDate,
  mayHaveFutureDated = true,
): Promise<Routine> {
  const records = await loadTreatmentRecords(executor, today);
  if (!mayHaveFutureDated) return { ...records, futureIntakes: [], futureDoseTime: undefined };
  const [futureDose] = await doseRepository.selectRecords(
    executor,
    `WHERE local_date >= ? AND NOT ${excludeFutureDated(executor)} ORDER BY ${OLDEST_FIRST} LIMIT 1`,
    [addDays(today, -1)],
  );
  return {
    ...records,
    futureIntakes: await listFutureIntakes(executor, today),
    futureDoseTime: futureDose?.time,
  };
}
