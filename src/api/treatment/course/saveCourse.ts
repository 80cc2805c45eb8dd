import { addDays } from '../../../utils/date/localDate';
import type { Instant, LocalDate } from '../../../utils/date/types';
import { extendCourseToPlan } from '../../../utils/treatment/course/courseRules';
import type { TreatmentCourse } from '../../../utils/treatment/course/types';
import type { TaperStep } from '../../../utils/treatment/dose/types';
import { truncatePlan } from '../../../utils/treatment/taper/planEdits';
import { findPlanOverlap } from '../../../utils/treatment/taper/planOverlap';
import type { SqlExecutor } from '../../database/Database';
import { courseRepository } from './courseRepository';
import { listCourseSteps, replaceCourseSteps } from './taperStepRepository';

export interface TaperPlanUpdate {
  course: TreatmentCourse;
  steps: readonly TaperStep[];
}

/** Stores `course`, and ends its plan on its end date. */
export async function saveCourse(transaction: SqlExecutor, course: TreatmentCourse, now: Instant): Promise<void> {
  await courseRepository.saveRecord(transaction, course, now);
  if (course.endDate === null) return;
  const steps = await listCourseSteps(transaction, course.id);
  await replaceCourseSteps(transaction, course.id, truncatePlan(steps, course.endDate));
}

/** Stores `steps` as the whole plan of `course`, whose dates widen to contain them. Recorded doses are untouched. */
export async function saveTaperPlan(
  transaction: SqlExecutor,
  { course, steps }: TaperPlanUpdate,
  now: Instant,
): Promise<void> {
  await courseRepository.saveRecord(transaction, extendCourseToPlan(course, steps), now);
  await replaceCourseSteps(transaction, course.id, steps);
}

interface PlanEnd {
  courseId: string;
  date: LocalDate;
}

/** Removes the planned days of a course from `date` on. The course and every recorded dose stay. */
async function endPlanBefore(transaction: SqlExecutor, { courseId, date }: PlanEnd, now: Instant): Promise<void> {
  const course = await courseRepository.getById(transaction, courseId);
  if (!course) throw new Error(`courseId must be the id of a stored course, received ${courseId}`);
  const steps = truncatePlan(await listCourseSteps(transaction, courseId), addDays(date, -1));
  await saveTaperPlan(transaction, { course, steps }, now);
}

export interface PlanChoice {
  currentCourseId: string;
  otherCourseId: string;
}

/** Ends the plan of the other course before the first day that it shares with the current one. */
export async function keepCurrentPlan(
  transaction: SqlExecutor,
  { currentCourseId, otherCourseId }: PlanChoice,
  now: Instant,
): Promise<void> {
  const overlap = findPlanOverlap([
    ...(await listCourseSteps(transaction, currentCourseId)),
    ...(await listCourseSteps(transaction, otherCourseId)),
  ]);
  if (overlap) await endPlanBefore(transaction, { courseId: otherCourseId, date: overlap.startDate }, now);
}
