import { listDates } from '../../date/listDates';
import { getDayDifference } from '../../date/localDate';
import type { DateRange } from '../../date/types';
import { isSameRegimen, isStopped, shiftRegimen } from './regimen';
import { toPrednisoneEquivalent } from './steroidDrugs';
import type { DailyDose, DatedRegimen, DoseRun } from './types';

export const MAX_CARRY_OVER_DAYS = 30;

/** Returns the status of the day `elapsedDays` after `record`. */
function getDayStatus(record: DatedRegimen, elapsedDays: number, next: DatedRegimen | undefined): DailyDose['status'] {
  if (elapsedDays === 0) return 'recorded';
  if (elapsedDays <= MAX_CARRY_OVER_DAYS || isStopped(record)) return 'carried-over';
  // The same two alternating amounts confirm a gap in either order.
  const isConfirmed = next && (isSameRegimen(record, next) || isSameRegimen(shiftRegimen(record, 1), next));
  return isConfirmed ? 'carried-over' : 'unconfirmed';
}

/**
 * Returns the dose in effect on each day of `range` from the first record on, and the same days grouped into runs.
 * `records` are in chronological order, and include the nearest recorded day on each side of `range`.
 */
export function carryOverDoses(
  records: readonly DatedRegimen[],
  range: DateRange,
): { dailyDoses: DailyDose[]; runs: DoseRun[] } {
  const dayRecords = records.filter((record, index) => record.localDate !== records[index + 1]?.localDate);
  const dailyDoses: DailyDose[] = [];
  const runs: DoseRun[] = [];
  let run: DoseRun | undefined;
  let nextIndex = dayRecords.filter(({ localDate }) => localDate < range.startDate).length;
  let record = dayRecords[nextIndex - 1];
  let elapsedDays = record ? getDayDifference(record.localDate, range.startDate) - 1 : 0;

  for (const localDate of listDates(range)) {
    elapsedDays++;
    if (dayRecords[nextIndex]?.localDate === localDate) {
      record = dayRecords[nextIndex++];
      elapsedDays = 0;
    }
    if (!record) continue;

    const status = getDayStatus(record, elapsedDays, dayRecords[nextIndex]);
    const regimen = shiftRegimen(record, elapsedDays);
    const { drug, doseMg } = regimen;
    dailyDoses.push({ localDate, drug, doseMg, prednisoneEquivalentMg: toPrednisoneEquivalent(drug, doseMg), status });

    const isUnconfirmed = status === 'unconfirmed';
    const lastRecordDate = record.localDate;
    if (run?.isUnconfirmed === isUnconfirmed && isSameRegimen(shiftRegimen(run, run.dayCount), regimen)) {
      run.endDate = localDate;
      run.lastRecordDate = lastRecordDate;
      run.dayCount++;
    } else {
      run = { ...regimen, startDate: localDate, endDate: localDate, dayCount: 1, isUnconfirmed, lastRecordDate };
      runs.push(run);
    }
  }
  return { dailyDoses, runs };
}
