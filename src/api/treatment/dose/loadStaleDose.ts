import type { LocalDate } from '../../../utils/date/types';
import { isDoseStale } from '../../../utils/treatment/dose/doseContext';
import type { SteroidDose } from '../../../utils/treatment/dose/types';
import type { SqlExecutor } from '../../database/Database';
import { listTaperSteps } from '../course/taperStepRepository';
import { getLatestDose } from './doseRepository';

export interface StaleDose {
  latestDose: SteroidDose;
  /** The last day of a taper plan that has ended since `latestDose`, or null. */
  planEndDate: LocalDate | null;
}

/** Returns the latest dose if the user should be asked whether they still take it, and otherwise null. */
export async function loadStaleDose(executor: SqlExecutor, today: LocalDate): Promise<StaleDose | null> {
  const latestDose = await getLatestDose(executor);
  if (!latestDose) return null;
  const lastStep = (await listTaperSteps(executor, { startDate: latestDose.time.localDate, endDate: today })).at(-1);
  const planEndDate = lastStep && lastStep.endDate < today ? lastStep.endDate : null;
  return isDoseStale(latestDose, today, planEndDate !== null) ? { latestDose, planEndDate } : null;
}
