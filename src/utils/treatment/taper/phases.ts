import { countDays } from '../../date/dateRange';
import { addDays } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import { roundDose } from '../dose/parseDose';
import { createRegimen, shiftRegimen } from '../dose/regimen';
import type { TaperStep } from '../dose/types';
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

/** Returns the consecutive steps of `phases`. Alternation continues across the steps of one phase, whatever their length. */
export function expandPhases(phases: readonly TaperPhase[], firstDate: LocalDate): TaperStep[] {
  let nextDate = firstDate;
  return phases.flatMap(phase =>
    listPhaseAmounts(phase).map((doseMg, index) => {
      const startDate = nextDate;
      nextDate = addDays(startDate, phase.stepDayCount);
      const regimen = createRegimen(phase.drug, doseMg, phase.alternateDoseMg);
      return { ...shiftRegimen(regimen, index * phase.stepDayCount), startDate, endDate: addDays(nextDate, -1) };
    }),
  );
}

/** Returns by how much `next` lowers `step`, or 0 if they are not daily doses of one drug for equally many days. */
function getDecrement(step: TaperStep | undefined, next: TaperStep | undefined): number {
  if (!step || !next || step.alternateDoseMg !== null || next.alternateDoseMg !== null) return 0;
  if (step.drug !== next.drug || countDays(step) !== countDays(next)) return 0;
  return Math.max(roundDose(step.doseMg - next.doseMg), 0);
}

/** The inverse of `expandPhases`, for editing a stored plan. `steps` must be consecutive. */
export function groupIntoPhases(steps: readonly TaperStep[]): TaperPhase[] {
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
    phases.push({ drug, doseMg, alternateDoseMg, stepDayCount: countDays(step), decrease });
    nextIndex = index + (decrease ? stepCount : 1);
  }
  return phases;
}
