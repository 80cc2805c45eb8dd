import { countDays } from '../../date/dateRange';
import { listDates } from '../../date/listDates';
import { addDays, getDayDifference } from '../../date/localDate';
import type { DateRange, LocalDate } from '../../date/types';
import { isSameRegimen, shiftRegimen } from '../dose/regimen';
import { toPrednisoneEquivalent } from '../dose/steroidDrugs';
import type { DailyAmount, DoseRegimen, TaperStep } from '../dose/types';

/** Returns the regimen of `step` as it reads on `date`. */
export function getPlannedRegimen(step: TaperStep, date: LocalDate): DoseRegimen {
  return shiftRegimen(step, getDayDifference(step.startDate, date));
}

/**
 * Returns one amount for each day of `range` that has a step. `steps` are ordered by start date. A restore can merge
 * overlapping plans, in which case the step that started first applies.
 */
export function listPlannedDoses(steps: readonly TaperStep[], range: DateRange): DailyAmount[] {
  const plannedDoses: DailyAmount[] = [];
  const dates = steps.length > 0 ? listDates(range) : [];
  let dateIndex = 0;
  for (const step of steps) {
    const startIndex = getDayDifference(range.startDate, step.startDate);
    dateIndex = Math.max(dateIndex, startIndex);
    for (const localDate of dates.slice(dateIndex, Math.max(startIndex + countDays(step), 0))) {
      const { drug, doseMg } = shiftRegimen(step, dateIndex++ - startIndex);
      plannedDoses.push({ localDate, drug, doseMg, prednisoneEquivalentMg: toPrednisoneEquivalent(drug, doseMg) });
    }
  }
  return plannedDoses;
}

/** Returns the `steps` on whose start date the planned dose changes, omitting those that only continue the previous. */
export function listPlanChanges<Step extends TaperStep>(steps: readonly Step[]): Step[] {
  return steps.filter((step, index) => {
    const previous = steps[index - 1];
    return (
      previous?.endDate !== addDays(step.startDate, -1) ||
      !isSameRegimen(getPlannedRegimen(previous, step.startDate), step)
    );
  });
}
