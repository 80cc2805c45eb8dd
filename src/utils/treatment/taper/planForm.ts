import { addDays } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import type { FieldErrors, ValidationResult } from '../../form/validation';
import { formatCount } from '../../text/format';
import type { TaperStep } from '../dose/types';
import { createBlankPhaseValues, type PhaseField, type PhaseValues, toPhaseValues, validatePhase } from './phaseForm';
import { expandPhases, groupIntoPhases, listPhaseAmounts } from './phases';
import { splitAtLastGap, truncatePlan } from './planEdits';
import { MAX_PLAN_STEPS, type TaperPhase } from './types';
import { type PlanConstraints, validatePlanDates } from './validatePlan';

export interface PlanValues {
  /** Stored steps that the form does not edit. Their days before `startDate` stay in the plan. */
  retainedSteps: readonly TaperStep[];
  startDate: LocalDate;
  phases: PhaseValues[];
}

/** A field of a phase is prefixed with the id of that phase. */
export type PlanField = 'startDate' | 'phases' | `${string}.${PhaseField}`;

/** Returns a blank plan from `startDate` that replaces `steps` from that day on. */
export function createReplacementValues(steps: readonly TaperStep[], startDate: LocalDate, drug: string): PlanValues {
  return { retainedSteps: steps, startDate, phases: [createBlankPhaseValues(drug, 'decreasing')] };
}

/** Returns the form values of the last consecutive part of `steps`, or null if there are no steps. */
export function toPlanValues(steps: readonly TaperStep[]): PlanValues | null {
  const [retainedSteps, editedSteps] = splitAtLastGap(steps);
  const startDate = editedSteps[0]?.startDate;
  return startDate ? { retainedSteps, startDate, phases: groupIntoPhases(editedSteps).map(toPhaseValues) } : null;
}

export function getPhaseErrors(errors: FieldErrors<PlanField>, phaseId: string): FieldErrors<PhaseField> {
  const prefix = `${phaseId}.`;
  return Object.fromEntries(
    Object.entries(errors).flatMap(([key, error]) =>
      key.startsWith(prefix) ? [[key.slice(prefix.length), error]] : [],
    ),
  );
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
    else for (const [field, error] of Object.entries(result.errors)) errors[`${phaseValues.id}.${field}`] = error;
  }
  if (phases.length < values.phases.length) return { isValid: false, errors };

  const earlierSteps = truncatePlan(values.retainedSteps, addDays(values.startDate, -1));
  const stepCount = phases.reduce((count, phase) => count + listPhaseAmounts(phase).length, earlierSteps.length);
  if (stepCount > MAX_PLAN_STEPS) {
    const error = `A plan cannot have more than ${MAX_PLAN_STEPS} steps. This one has ${formatCount(stepCount, 'step')}.`;
    return { isValid: false, errors: { phases: error } };
  }

  const steps = [...earlierSteps, ...expandPhases(phases, values.startDate)];
  const dateError = validatePlanDates(steps, constraints);
  return dateError ? { isValid: false, errors: { startDate: dateError } } : { isValid: true, value: steps };
}
