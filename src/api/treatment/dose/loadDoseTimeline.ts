import { countDays } from '../../../utils/date/dateRange';
import { getToday } from '../../../utils/date/recordTime';
import type { DateRange, LocalDate } from '../../../utils/date/types';
import { carryOverDoses } from '../../../utils/treatment/dose/carryOver';
import { type CumulativeDose, sumDailyDoses } from '../../../utils/treatment/dose/cumulativeDose';
import { findRegularDose } from '../../../utils/treatment/dose/effectiveDoses';
import { getElapsedRange } from '../../../utils/treatment/dose/steroidDay';
import type { DailyAmount, DailyDose, DoseRun, SteroidDose, SteroidRecords } from '../../../utils/treatment/dose/types';
import { listPlannedDoses } from '../../../utils/treatment/taper/plannedDoses';
import type { SqlExecutor } from '../../database/Database';
import { loadSteroidRecords } from './loadSteroidRecords';

export interface DoseTimeline {
  /** The days up to today that have a record or follow a regular dose. */
  dailyDoses: DailyDose[];
  /** Only the days that have a taper step. */
  plannedDoses: DailyAmount[];
  runs: DoseRun[];
  /** Null if `dailyDoses` is empty. */
  cumulativeDose: CumulativeDose | null;
  /** The latest regular dose up to the end of the range, as it was recorded. */
  lastDose: SteroidDose | null;
}

/** `records` must be loaded for `range`. */
export function createDoseTimeline(records: SteroidRecords, range: DateRange, today: LocalDate): DoseTimeline {
  const elapsedRange = getElapsedRange(records, range, today);
  const { dailyDoses, runs } = carryOverDoses(records, elapsedRange);
  return {
    dailyDoses,
    plannedDoses: listPlannedDoses(records.steps, range),
    runs,
    cumulativeDose: dailyDoses.length > 0 ? sumDailyDoses(dailyDoses, countDays(elapsedRange)) : null,
    lastDose: findRegularDose(records.doses, range.endDate),
  };
}

export async function loadDoseTimeline(executor: SqlExecutor, range: DateRange): Promise<DoseTimeline> {
  return createDoseTimeline(await loadSteroidRecords(executor, range), range, getToday(executor.clock));
}
