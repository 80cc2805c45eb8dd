import { fromDayNumber, toDayNumber } from '../date/localDate';
import type { DateRange } from '../date/types';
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
  const firstDay = toDayNumber(range.startDate);
  const lastDay = toDayNumber(range.endDate);
  const dailyDoses: DailyDose[] = [];
  const runs: DoseRun[] = [];
  let run: DoseRun | undefined;
  let nextRecordDay: number | undefined;

  dayRecords.forEach((record, index) => {
    const next = dayRecords[index + 1];
    const recordDay = nextRecordDay ?? toDayNumber(record.localDate);
    nextRecordDay = next ? toDayNumber(next.localDate) : Infinity;

    for (let day = Math.max(recordDay, firstDay); day < nextRecordDay && day <= lastDay; day++) {
      const localDate = day === recordDay ? record.localDate : fromDayNumber(day);
      const status = getDayStatus(record, day - recordDay, next);
      const regimen = shiftRegimen(record, day - recordDay);
      const { drug, doseMg } = regimen;
      dailyDoses.push({
        localDate,
        drug,
        doseMg,
        prednisoneEquivalentMg: toPrednisoneEquivalent(drug, doseMg),
        status,
      });

      const isUnconfirmed = status === 'unconfirmed';
      if (run?.isUnconfirmed !== isUnconfirmed || !isSameRegimen(shiftRegimen(run, run.dayCount), regimen)) {
        run = {
          ...regimen,
          startDate: localDate,
          endDate: localDate,
          dayCount: 0,
          isUnconfirmed,
          lastRecordDate: localDate,
        };
        runs.push(run);
      }
      run.endDate = localDate;
      run.lastRecordDate = record.localDate;
      run.dayCount++;
    }
  });
  return { dailyDoses, runs };
}
