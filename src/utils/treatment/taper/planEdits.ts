import { addDays } from '../../date/localDate';
import type { DateRange, LocalDate } from '../../date/types';
import { shiftRegimen } from '../dose/regimen';
import type { TaperStep } from '../dose/types';

/** Returns the first and last day of the ordered `steps`, or null if there are none. */
export function getPlanRange(steps: readonly TaperStep[]): DateRange | null {
  const startDate = steps[0]?.startDate;
  const endDate = steps.at(-1)?.endDate;
  return startDate && endDate ? { startDate, endDate } : null;
}

/** Returns the part of the plan up to and including `lastDate`. */
export function truncatePlan(steps: readonly TaperStep[], lastDate: LocalDate): TaperStep[] {
  return steps
    .filter(step => step.startDate <= lastDate)
    .map(step => (step.endDate > lastDate ? { ...step, endDate: lastDate } : step));
}

/** Splits the plan at its last gap, which "Replace plan" leaves if its date is after the plan's end. */
export function splitAtLastGap(steps: readonly TaperStep[]): [earlierSteps: TaperStep[], lastSteps: TaperStep[]] {
  const followsGap = steps.map((step, index) => steps[index - 1]?.endDate !== addDays(step.startDate, -1));
  const splitIndex = followsGap.lastIndexOf(true);
  return [steps.slice(0, splitIndex), steps.slice(splitIndex)];
}

/**
 * Lengthens the step at `heldIndex` by `dayCount` days and moves the later steps. Alternate-day steps that directly
 * follow a held alternate-day step keep their calendar parity, so that an odd hold never joins two high-dose days.
 */
export function holdStep(steps: readonly TaperStep[], heldIndex: number, dayCount: number): TaperStep[] {
  let isAlternating = true;
  return steps.map((step, index) => {
    if (index < heldIndex) return step;
    isAlternating &&= step.alternateDoseMg !== null;
    const endDate = addDays(step.endDate, dayCount);
    if (index === heldIndex) return { ...step, endDate };
    return {
      ...shiftRegimen(step, isAlternating ? dayCount : 0),
      startDate: addDays(step.startDate, dayCount),
      endDate,
    };
  });
}
