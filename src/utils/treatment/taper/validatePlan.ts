import type { DateFormatter } from '../../date/dateFormatter';
import { countDays } from '../../date/dateRange';
import { MAX_LOCAL_DATE } from '../../date/localDate';
import type { ValidationResult } from '../../form/validation';
import { parseInteger } from '../../text/parseDecimal';
import type { TaperStep } from '../dose/types';
import { getPlanRange, holdStep } from './planEdits';
import { clipSteps } from './plannedDoses';
import { findPlanOverlap } from './planOverlap';
import { type CourseTaperStep, MAX_PLAN_YEARS } from './types';

const MAX_STEP_DAYS = 3650;
const DAYS_PER_YEAR = 365.25;

export interface PlanConstraints {
  /** The steps of every other course. */
  otherSteps: readonly CourseTaperStep[];
  formatRange: DateFormatter['formatRange'];
}

export function parseDayCount(
  text: string,
): { value: number; error?: undefined } | { value?: undefined; error: string } {
  const value = parseInteger(text);
  if (value === null) return { error: 'Enter a whole number of days.' };
  if (value === 0) return { error: 'The number of days cannot be 0.' };
  return value > MAX_STEP_DAYS ? { error: `The number of days cannot be more than ${MAX_STEP_DAYS}.` } : { value };
}

/** Returns the user-facing error for the dates of `steps`, or undefined if they are valid. */
export function validatePlanDates(
  steps: readonly TaperStep[],
  { otherSteps, formatRange }: PlanConstraints,
): string | undefined {
  const range = getPlanRange(steps);
  if (!range) return undefined;
  if (countDays(range) > MAX_PLAN_YEARS * DAYS_PER_YEAR) return `A plan cannot last more than ${MAX_PLAN_YEARS} years.`;
  if (range.endDate > MAX_LOCAL_DATE) return 'The plan ends too far in the future. Check its first day.';

  const conflict = otherSteps.find(other => clipSteps([other], range).length > 0 && findPlanOverlap([...steps, other]));
  const conflictRange = getPlanRange(otherSteps.filter(other => other.courseId === conflict?.courseId));
  if (!conflict || !conflictRange) return undefined;
  return `This overlaps the plan of “${conflict.courseName}” (${formatRange(conflictRange)}). End that course first, or change the dates.`;
}

export function validateHold(
  steps: readonly TaperStep[],
  heldIndex: number,
  dayCountText: string,
  constraints: PlanConstraints,
): ValidationResult<TaperStep[], 'dayCount'> {
  const dayCount = parseDayCount(dayCountText);
  const heldSteps = holdStep(steps, heldIndex, dayCount.value ?? 0);
  const error = dayCount.error ?? validatePlanDates(heldSteps, constraints);
  return error ? { isValid: false, errors: { dayCount: error } } : { isValid: true, value: heldSteps };
}
