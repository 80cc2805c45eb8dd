import { clipInterval } from '../../date/dateRange';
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

/** Returns the parts of `steps` that lie in `range`. */
export function clipSteps<Step extends TaperStep>(steps: readonly Step[], range: DateRange): Step[] {
  return steps
    .filter(step => step.endDate >= range.startDate && step.startDate <= range.endDate)
    .flatMap(step => {
      const clipped = clipInterval(step, range);
      return clipped ? { ...step, ...getPlannedRegimen(step, clipped.startDate), ...clipped } : [];
    });
}

/** Returns one amount for each day of `range` that has exactly one step. `steps` are ordered by start date. */
export function listPlannedDoses(steps: readonly TaperStep[], range: DateRange): DailyAmount[] {
  const amountsByDate = new Map<LocalDate, DailyAmount | null>();
  for (const step of clipSteps(steps, range)) {
    listDates(step).forEach((localDate, index) => {
      const { drug, doseMg } = shiftRegimen(step, index);
      const amount = { localDate, drug, doseMg, prednisoneEquivalentMg: toPrednisoneEquivalent(drug, doseMg) };
      amountsByDate.set(localDate, amountsByDate.has(localDate) ? null : amount);
    });
  }
  return [...amountsByDate.values()].filter(amount => amount !== null);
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

/** Returns each planned day that is followed by an unplanned one. `steps` are ordered by start date. */
export function listPlanEndDates(steps: readonly DateRange[]): LocalDate[] {
  const endDates: LocalDate[] = [];
  for (const { startDate, endDate } of steps) {
    const lastEndDate = endDates.at(-1);
    if (!lastEndDate || getDayDifference(lastEndDate, startDate) > 1) endDates.push(endDate);
    else if (endDate > lastEndDate) endDates[endDates.length - 1] = endDate;
  }
  return endDates;
}
