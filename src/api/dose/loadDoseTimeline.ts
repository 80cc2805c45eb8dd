import type { DateRange } from '../../utils/date/types';
import { carryOverDoses } from '../../utils/dose/carryOver';
import { sumDailyDoses, type CumulativeDose } from '../../utils/dose/cumulativeDose';
import type { DailyAmount, DailyDose, DoseRun } from '../../utils/dose/types';
import { listPlannedDoses } from '../../utils/taper/plannedDoses';
import type { SqlExecutor } from '../database/Database';
import { listRegimensAround } from '../database/repositories/doseRepository';
import { listTaperSteps } from '../database/repositories/taperStepRepository';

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
