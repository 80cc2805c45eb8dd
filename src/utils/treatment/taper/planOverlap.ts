import { getEarlierDate } from '../../date/localDate';
import type { DateRange } from '../../date/types';
import { findOverlap } from '../findOverlap';

/** Two steps, and the days that they share. */
export interface PlanOverlap<Step> extends DateRange {
  steps: [Step, Step];
}

/** Returns the earliest overlap among `steps`, which can belong to any courses and be in any order. */
export function findPlanOverlap<Step extends DateRange>(steps: readonly Step[]): PlanOverlap<Step> | null {
  const pair = findOverlap(steps);
  if (!pair) return null;
  const [earlier, later] = pair;
  const endDate = getEarlierDate(earlier.endDate, later.endDate);
  return { steps: [earlier, later], startDate: later.startDate, endDate };
}
