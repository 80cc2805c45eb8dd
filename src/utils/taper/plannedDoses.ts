import { addDays, fromDayNumber, getDayDifference, toDayNumber } from '../date/localDate';
import type { DateRange, LocalDate } from '../date/types';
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
  let day = toDayNumber(range.startDate);
  for (const step of steps) {
    const startDay = toDayNumber(step.startDate);
    const lastDay = toDayNumber(step.endDate < range.endDate ? step.endDate : range.endDate);
    for (day = Math.max(day, startDay); day <= lastDay; day++) {
      const { drug, doseMg } = shiftRegimen(step, day - startDay);
      const prednisoneEquivalentMg = toPrednisoneEquivalent(drug, doseMg);
      plannedDoses.push({ localDate: fromDayNumber(day), drug, doseMg, prednisoneEquivalentMg });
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
