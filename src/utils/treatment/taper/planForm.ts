import { toggleItem } from '../../collection/toggleItem';
import { addDays } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import { prefixRowErrors } from '../../form/rowErrors';
import type { ValidationResult } from '../../form/validation';
import { formatCount } from '../../text/format';
import type { RegimenPeriod, TaperStep } from '../dose/types';
import { createBlankPhaseValues, type PhaseField, type PhaseValues, toPhaseValues, validatePhase } from './phaseForm';
import { expandPhases, groupIntoPhases, listPhaseAmounts } from './phases';
import { splitAtLastGap, truncatePlan } from './planEdits';
import { MAX_PLAN_STEPS, type TaperPhase } from './types';
import { type PlanConstraints, validatePlanDates } from './validatePlan';

export interface PlanValues {
  /** Stored steps that the form does not edit. Their days before `startDate` stay in the plan. */
  retainedSteps: readonly TaperStep[];
  /** The recorded doses around the plan, whose alternate days it continues. */
  recordedPeriods: readonly RegimenPeriod[];
  startDate: LocalDate;
  phases: PhaseValues[];
}

/** A field of a phase is prefixed with the id of that phase. */
export type PlanField = 'startDate' | 'phases' | `${string}.${PhaseField}`;

interface PlanSources {
  steps: readonly TaperStep[];
  recordedPeriods: readonly RegimenPeriod[];
}

/** Returns a blank plan from `startDate` that replaces `steps` from that day on. */
export function createReplacementValues(
  { steps, recordedPeriods }: PlanSources,
  startDate: LocalDate,
  drug: string,
): PlanValues {
  return { retainedSteps: steps, recordedPeriods, startDate, phases: [createBlankPhaseValues(drug, 'decreasing')] };
}

/** Returns the form values of the last consecutive part of `steps`, or null if there are no steps. */
export function toPlanValues({ steps, recordedPeriods }: PlanSources): PlanValues | null {
  const [earlierSteps, editedSteps] = splitAtLastGap(steps);
  const startDate = editedSteps[0]?.startDate;
  const phases = groupIntoPhases(editedSteps, { earlierSteps, recordedPeriods }).map(toPhaseValues);
  return startDate ? { retainedSteps: earlierSteps, recordedPeriods, startDate, phases } : null;
}

/** Returns the valid `phases` with the first amount of their step at `stepIndex` swapped. Later steps follow its parity. */
export function swapStepAmounts(phases: readonly PhaseValues[], stepIndex: number): PhaseValues[] {
  let earlierStepCount = 0;
  return phases.map(phase => {
    const result = validatePhase(phase);
    const index = stepIndex - earlierStepCount;
    earlierStepCount += result.isValid ? listPhaseAmounts(result.value).length : 0;
    if (index < 0 || stepIndex >= earlierStepCount) return phase;
    return { ...phase, swappedStepIndexes: toggleItem(phase.swappedStepIndexes, index) };
  });
}

/** Returns every step of the resulting plan, the retained ones included. */
export function validatePlanForm(
  values: PlanValues,
  constraints: PlanConstraints,
): ValidationResult<TaperStep[], PlanField> {
  const phases: TaperPhase[] = [];
  const errors: Record<string, string | undefined> = {};
  for (const phaseValues of values.phases) {
    const result = validatePhase(phaseValues);
    if (result.isValid) phases.push(result.value);
    else Object.assign(errors, prefixRowErrors(result.errors, phaseValues.id));
  }
  if (phases.length < values.phases.length) return { isValid: false, errors };

  const earlierSteps = truncatePlan(values.retainedSteps, addDays(values.startDate, -1));
  const stepCount = phases.reduce((count, phase) => count + listPhaseAmounts(phase).length, earlierSteps.length);
  if (stepCount > MAX_PLAN_STEPS) {
    const error = `A plan cannot have more than ${MAX_PLAN_STEPS} steps. This one has ${formatCount(stepCount, 'step')}.`;
    return { isValid: false, errors: { phases: error } };
  }

  const steps = [
    ...earlierSteps,
    ...expandPhases(phases, values.startDate, { earlierSteps, recordedPeriods: values.recordedPeriods }),
  ];
  const dateError = validatePlanDates(steps, constraints);
  return dateError ? { isValid: false, errors: { startDate: dateError } } : { isValid: true, value: steps };
}
