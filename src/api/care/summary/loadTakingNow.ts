import type { TakingNow } from '../../../utils/care/summary/types';
import { MAX_LOCAL_DATE } from '../../../utils/date/localDate';
import type { LocalDate } from '../../../utils/date/types';
import { getSteroidDay } from '../../../utils/treatment/dose/steroidDay';
import type { TaperStep } from '../../../utils/treatment/dose/types';
import { listPlanChanges } from '../../../utils/treatment/taper/plannedDoses';
import type { SqlExecutor } from '../../database/Database';
import { loadSteroidRecords } from '../../treatment/dose/loadSteroidRecords';
import { loadSteroidSummary } from '../../treatment/dose/loadSteroidSummary';
import { loadMedicationOverviews } from '../../treatment/medication/loadMedicationSummaries';

async function loadPlannedStep(executor: SqlExecutor, date: LocalDate): Promise<TaperStep | null> {
  const records = await loadSteroidRecords(executor, { startDate: date, endDate: MAX_LOCAL_DATE });
  const { planOverlap, isPlanUnanswered, step } = getSteroidDay(records, date);
  if (planOverlap) return null;
  return isPlanUnanswered ? step : (listPlanChanges(records.steps).find(({ startDate }) => startDate > date) ?? null);
}

export async function loadTakingNow(executor: SqlExecutor, date: LocalDate): Promise<TakingNow> {
  return {
    date,
    steroid: await loadSteroidSummary(executor, date),
    plannedStep: await loadPlannedStep(executor, date),
    medications: await loadMedicationOverviews(executor, { startDate: date, endDate: date }),
  };
}
