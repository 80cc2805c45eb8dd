import { countDays } from '../../date/dateRange';
import { addDays } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import { roundDose } from '../dose/parseDose';
import { createRegimen, shiftRegimen } from '../dose/regimen';
import type { TaperStep } from '../dose/types';
import { hasParityMismatch, type ParitySources } from './parity';
import type { TaperPhase } from './types';

const MIN_STEPS_PER_DECREASE = 3;

/** Returns the amount of each step of `phase`. A decrement that overshoots ends on the target. */
export function listPhaseAmounts({ doseMg, decrease }: TaperPhase): number[] {
  if (!decrease) return [doseMg];
  const amounts: number[] = [];
  for (let amount = doseMg; amount > decrease.targetMg; amount = roundDose(amount - decrease.decrementMg)) {
    amounts.push(amount);
  }
  return [...amounts, decrease.targetMg];
}

/** Returns the consecutive steps of `phases`. Alternate days keep their parity, except where the user swapped a step. */
export function expandPhases(phases: readonly TaperPhase[], firstDate: LocalDate, sources: ParitySources): TaperStep[] {
  const steps: TaperStep[] = [];
  for (const phase of phases) {
    for (const [index, doseMg] of listPhaseAmounts(phase).entries()) {
      const previousStep = steps.at(-1);
      const startDate = previousStep ? addDays(previousStep.endDate, 1) : firstDate;
      const endDate = addDays(startDate, phase.stepDayCount - 1);
      const step = { ...createRegimen(phase.drug, doseMg, phase.alternateDoseMg), startDate, endDate };
      const shouldSwap = hasParityMismatch(step, previousStep, sources) !== phase.swappedStepIndexes.includes(index);
      steps.push({ ...step, ...shiftRegimen(step, Number(shouldSwap)) });
    }
  }
  return steps;
}

/** Returns by how much `next` lowers `step`, or 0 if they are not daily doses of one drug for equally many days. */
function getDecrement(step: TaperStep | undefined, next: TaperStep | undefined): number {
  if (!step || !next || step.alternateDoseMg !== null || next.alternateDoseMg !== null) return 0;
  if (step.drug !== next.drug || countDays(step) !== countDays(next)) return 0;
  return Math.max(roundDose(step.doseMg - next.doseMg), 0);
}

/** The inverse of `expandPhases`, for editing a stored plan. `steps` must be consecutive. */
export function groupIntoPhases(steps: readonly TaperStep[], sources: ParitySources): TaperPhase[] {
  const phases: TaperPhase[] = [];
  let nextIndex = 0;
  for (const [index, step] of steps.entries()) {
    if (index < nextIndex) continue;
    const { drug, doseMg, alternateDoseMg } = step;
    const decrementMg = getDecrement(step, steps[index + 1]);
    let stepCount = 1;
    while (decrementMg > 0 && getDecrement(steps[index + stepCount - 1], steps[index + stepCount]) === decrementMg) {
      stepCount++;
    }
    const targetMg = roundDose(doseMg - roundDose(decrementMg * (stepCount - 1)));
    const decrease = stepCount >= MIN_STEPS_PER_DECREASE ? { decrementMg, targetMg } : null;
    const swappedStepIndexes = hasParityMismatch(step, steps[index - 1], sources) ? [0] : [];
    phases.push({ drug, doseMg, alternateDoseMg, stepDayCount: countDays(step), decrease, swappedStepIndexes });
    nextIndex = index + (decrease ? stepCount : 1);
  }
  return phases;
}
