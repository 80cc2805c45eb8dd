import type { DateFormatter } from '../../date/dateFormatter';
import { countDays } from '../../date/dateRange';
import type { LocalDate } from '../../date/types';
import { toValidationResult, type ValidationResult } from '../../form/validation';
import { formatCount, joinDetails } from '../../text/format';
import { normalizeName } from '../../text/names';
import type { TaperStep } from '../dose/types';
import { getPlanRange } from '../taper/planEdits';
import type { TreatmentCourse } from './types';

/** Returns `Since 10 October · day 90` for an active course, `Starts 1 March`, or the dates of an ended one. */
export function describeCourseProgress(
  { startDate, endDate }: TreatmentCourse,
  today: LocalDate,
  { formatDate, formatRange }: DateFormatter,
): string {
  if (startDate > today) return `Starts ${formatDate(startDate, today)}`;
  return joinDetails(
    endDate !== null && endDate < today
      ? [formatRange({ startDate, endDate }), formatCount(countDays({ startDate, endDate }), 'day')]
      : [`Since ${formatDate(startDate, today)}`, `day ${countDays({ startDate, endDate: today })}`],
  );
}

/** `steps` are the stored plan of `course`. */
export function validateCourse(
  course: TreatmentCourse,
  steps: readonly TaperStep[],
): ValidationResult<TreatmentCourse, 'name' | 'startDate' | 'endDate'> {
  const { startDate, endDate } = course;
  const name = normalizeName(course.name);
  return toValidationResult(
    {
      name: name === '' ? 'Enter a name for the course.' : undefined,
      startDate: steps.some(step => step.startDate < startDate)
        ? 'The start date is after the first day of the taper plan. Edit the plan first.'
        : undefined,
      endDate: endDate !== null && endDate < startDate ? 'The end date is before the start date.' : undefined,
    },
    () => ({ ...course, name, taperNotes: course.taperNotes.trim() }),
  );
}

/** Returns `course` with its dates widened to contain `steps`, or `course` itself if they already do. */
export function extendCourseToPlan(course: TreatmentCourse, steps: readonly TaperStep[]): TreatmentCourse {
  const range = getPlanRange(steps);
  let extended = course;
  if (range && range.startDate < course.startDate) extended = { ...extended, startDate: range.startDate };
  if (range && course.endDate !== null && range.endDate > course.endDate)
    extended = { ...extended, endDate: range.endDate };
  return extended;
}
