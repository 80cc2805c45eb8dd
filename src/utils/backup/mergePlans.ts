import { addDays, getLaterDate } from '../date/localDate';
import type { LocalDate } from '../date/types';
import { isSameJson } from '../form/isSameJson';
import { isSameRegimen } from '../treatment/dose/regimen';
import type { TaperStep } from '../treatment/dose/types';
import { truncatePlan } from '../treatment/taper/planEdits';
import { getPlannedRegimen } from '../treatment/taper/plannedDoses';
import { findPlanOverlap } from '../treatment/taper/planOverlap';
import type { RestoreSide } from './types';

/** The steps of one course on each side, or null on a side that lacks the course. */
export interface PlanVersions extends Record<RestoreSide, TaperStep[] | null> {
  courseId: string;
  /** The steps of the version that was edited last. */
  latest: TaperStep[];
}

/** Returns what `steps`, in date order, plan from `today` on. Adjoining steps of one regimen become one. */
export function listRemainingSteps(steps: readonly TaperStep[], today: LocalDate): TaperStep[] {
  const remainingSteps: TaperStep[] = [];
  for (const step of steps.filter(({ endDate }) => endDate >= today)) {
    const startDate = getLaterDate(step.startDate, today);
    const regimen = getPlannedRegimen(step, startDate);
    const previous = remainingSteps.at(-1);
    if (
      previous?.endDate === addDays(startDate, -1) &&
      isSameRegimen(getPlannedRegimen(previous, startDate), regimen)
    ) {
      previous.endDate = step.endDate;
    } else {
      remainingSteps.push({ ...regimen, startDate, endDate: step.endDate });
    }
  }
  return remainingSteps;
}

/**
 * Returns the steps of each course, such that no plan of one side overlaps one of the other. The current plans of
 * `pickedSide` stay whole and no other continues past yesterday. In the past, the backup's plans take precedence.
 */
export function mergePlans(
  plans: readonly PlanVersions[],
  pickedSide: RestoreSide | null,
  today: LocalDate,
): Map<string, TaperStep[]> {
  const isCurrent = (steps: TaperStep[] | null): boolean => steps?.some(step => step.endDate >= today) ?? false;
  const currentSide = pickedSide ?? (plans.some(plan => isCurrent(plan.phone)) ? 'phone' : 'backup');
  const candidates = plans.map(plan => {
    const steps = (pickedSide && (isCurrent(plan.phone) || isCurrent(plan.backup)) && plan[pickedSide]) || plan.latest;
    const sides = (['phone', 'backup'] as const).filter(side => isSameJson(plan[side], steps));
    const isProtected = isCurrent(plan[currentSide]);
    return {
      courseId: plan.courseId,
      sides,
      steps: isProtected ? steps : truncatePlan(steps, addDays(today, -1)),
      rank: isProtected ? 0 : sides.includes('backup') ? 1 : 2,
    };
  });
  candidates.sort((left, right) => left.rank - right.rank);
  for (const [index, candidate] of candidates.entries()) {
    // Plans that overlap within one side come from schema 1, and Today asks about them.
    for (const accepted of candidates
      .slice(0, index)
      .filter(({ sides }) => !sides.some(side => candidate.sides.includes(side)))) {
      const overlap = findPlanOverlap([...accepted.steps, ...candidate.steps]);
      if (overlap) candidate.steps = truncatePlan(candidate.steps, addDays(overlap.startDate, -1));
    }
  }
  return new Map(candidates.map(({ courseId, steps }) => [courseId, steps]));
}
