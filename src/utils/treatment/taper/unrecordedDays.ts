import { fromDayNumber, toDayNumber } from '../../date/localDate';
import type { Clock, LocalDate } from '../../date/types';
import { createDose, getDefaultDoseTime } from '../dose/createDose';
import { isSameRegimen, shiftRegimen } from '../dose/regimen';
import type { DatedRegimen, DoseRegimen, SteroidDose, TaperStep } from '../dose/types';

export interface UnrecordedDay {
  localDate: LocalDate;
  planned: DoseRegimen;
  /** Null before the first dose record. */
  carried: DoseRegimen | null;
}

export type DoseChoice = 'planned' | 'carried';
export type DoseChoices = Record<LocalDate, DoseChoice | undefined>;

/** Returns the planned days up to `lastDate` that have no record, oldest first. Both lists are in date order. */
export function listUnrecordedDays(
  steps: readonly TaperStep[],
  records: readonly DatedRegimen[],
  lastDate: LocalDate,
): UnrecordedDay[] {
  const days: UnrecordedDay[] = [];
  const recordDays = records.map(record => toDayNumber(record.localDate));
  let recordIndex = -1;
  for (const step of steps) {
    const startDay = toDayNumber(step.startDate);
    const endDay = Math.min(toDayNumber(step.endDate), toDayNumber(lastDate));
    for (let day = startDay; day <= endDay; day++) {
      while ((recordDays[recordIndex + 1] ?? Infinity) <= day) recordIndex++;
      const record = records[recordIndex];
      const elapsedDays = day - (recordDays[recordIndex] ?? -Infinity);
      if (elapsedDays === 0) continue;
      days.push({
        localDate: fromDayNumber(day),
        planned: shiftRegimen(step, day - startDay),
        carried: record ? shiftRegimen(record, elapsedDays) : null,
      });
    }
  }
  return days;
}

export function isCarriedAsPlanned({ planned, carried }: UnrecordedDay): boolean {
  return carried !== null && isSameRegimen(planned, carried);
}

/** Returns `choice` for each of `days` that offers it. */
export function chooseForAllDays(days: readonly UnrecordedDay[], choice: DoseChoice): DoseChoices {
  return Object.fromEntries(days.filter(day => day[choice]).map(day => [day.localDate, choice]));
}

export function createChosenDoses(days: readonly UnrecordedDay[], choices: DoseChoices, clock: Clock): SteroidDose[] {
  return days.flatMap(day => {
    const choice = choices[day.localDate];
    const regimen = choice && day[choice];
    const isConfirmation = choice === 'carried' || isCarriedAsPlanned(day);
    return regimen ? [createDose(regimen, getDefaultDoseTime(day.localDate, clock), isConfirmation)] : [];
  });
}
