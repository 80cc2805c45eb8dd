import type { DateRange } from '../../../utils/date/types';
import { carryOverDoses } from '../../../utils/treatment/dose/carryOver';
import { type CumulativeDose, sumDailyDoses } from '../../../utils/treatment/dose/cumulativeDose';
import type { DailyAmount, DailyDose, DoseRun } from '../../../utils/treatment/dose/types';
import { listPlannedDoses } from '../../../utils/treatment/taper/plannedDoses';
import type { SqlExecutor } from '../../database/Database';
import { listTaperSteps } from '../course/taperStepRepository';
import { listRegimensAround } from './doseRepository';

export interface DoseTimeline {
  /** Consecutive days, from the start of the range or the first record, whichever is later, to its end. */
  dailyDoses: DailyDose[];
  /** Only the days that have a taper step. */
  plannedDoses: DailyAmount[];
  runs: DoseRun[];
  /** Null if `dailyDoses` is empty. */
  cumulativeDose: CumulativeDose | null;
}

/** The last dose carries over to `range.endDate`, so a range that ends in the future would count doses not yet taken. */
export async function loadDoseTimeline(executor: SqlExecutor, range: DateRange): Promise<DoseTimeline> {
  const { dailyDoses, runs } = carryOverDoses(await listRegimensAround(executor, range), range);
  return {
    dailyDoses,
    plannedDoses: listPlannedDoses(await listTaperSteps(executor, range), range),
    runs,
    cumulativeDose: dailyDoses.length > 0 ? sumDailyDoses(dailyDoses) : null,
  };
}
