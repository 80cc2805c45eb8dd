import { getDayDifference } from '../date/localDate';
import type { DateRange } from '../date/types';
import { isSameRegimen, isStopped, shiftRegimen } from '../treatment/dose/regimen';
import type { DoseRegimen } from '../treatment/dose/types';
import type { TimelineData } from './types';

/** Stands for every steroid where a medication has its id. */
export const STEROID_DRUG_ID = 'steroid';

export interface SteroidPeriod extends DoseRegimen, DateRange {
  isUnconfirmed: boolean;
  /** The days in the period that were skipped or had a dose of their own. */
  exceptionCount: number;
}

/** Returns whether both regimens are stops, or the same amounts of one drug in either order. */
export function hasEqualAmounts(left: DoseRegimen, right: DoseRegimen): boolean {
  return (
    (isStopped(left) && isStopped(right)) || isSameRegimen(left, right) || isSameRegimen(shiftRegimen(left, 1), right)
  );
}

/** Joins `runs` into periods on one regular dose. A single skipped or different day does not end a period. */
export function listSteroidPeriods({ doseTimeline: { runs }, previousRegimen }: TimelineData): SteroidPeriod[] {
  const periods: SteroidPeriod[] = [];
  for (const run of runs) {
    const { drug, doseMg, alternateDoseMg, endDate, isUnconfirmed, isSingleDay } = run;
    const period = periods.at(-1);
    if (period && (isSingleDay || (period.isUnconfirmed === isUnconfirmed && hasEqualAmounts(period, run)))) {
      period.endDate = endDate;
      if (isSingleDay) period.exceptionCount += run.dayCount;
    } else if (!isSingleDay) {
      // A period that began before the range includes the single-day runs with which the range starts.
      const { startDate } = (!period && previousRegimen && hasEqualAmounts(previousRegimen, run) && runs[0]) || run;
      const exceptionCount = getDayDifference(startDate, run.startDate);
      periods.push({ drug, doseMg, alternateDoseMg, startDate, endDate, isUnconfirmed, exceptionCount });
    }
  }
  return periods;
}
