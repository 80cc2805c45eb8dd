import type { Instant } from '../../../utils/date/types';
import { extendCourseToPlan } from '../../../utils/treatment/course/courseRules';
import type { TreatmentCourse } from '../../../utils/treatment/course/types';
import type { TaperStep } from '../../../utils/treatment/dose/types';
import { truncatePlan } from '../../../utils/treatment/taper/planEdits';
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
