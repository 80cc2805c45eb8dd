import { getDayDifference } from '../../date/localDate';
import { MAX_CARRY_OVER_DAYS } from '../dose/carryOver';
import { hasOppositeParity } from '../dose/regimen';
import type { RegimenPeriod, TaperStep } from '../dose/types';
import { getPlannedRegimen } from './plannedDoses';

/** What the alternate days of new steps must continue. Both lists are in date order. */
export interface ParitySources {
  /** The steps of the plan before the new ones. */
  earlierSteps: readonly TaperStep[];
  /** The doses that the user has recorded. */
  recordedPeriods: readonly RegimenPeriod[];
}

function findReference(
  step: TaperStep,
  previousStep: TaperStep | undefined,
  { earlierSteps, recordedPeriods }: ParitySources,
): RegimenPeriod | undefined {
  if (previousStep && previousStep.alternateDoseMg !== null) return previousStep;
  const concurrentPeriod = recordedPeriods.find(
    period => period.alternateDoseMg !== null && period.startDate <= step.endDate && period.endDate >= step.startDate,
  );
  if (concurrentPeriod ?? previousStep) return concurrentPeriod;
  return [earlierSteps.at(-1), recordedPeriods.filter(period => period.startDate < step.startDate).at(-1)].find(
    period => period && getDayDifference(period.endDate, step.startDate) <= MAX_CARRY_OVER_DAYS,
  );
}

/** Returns whether `step` must swap its amounts, so that two higher or two lower days do not follow each other. */
export function hasParityMismatch(
  step: TaperStep,
  previousStep: TaperStep | undefined,
  sources: ParitySources,
): boolean {
  const reference = findReference(step, previousStep, sources);
  return reference !== undefined && hasOppositeParity(step, getPlannedRegimen(reference, step.startDate));
}
