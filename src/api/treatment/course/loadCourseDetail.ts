import { MAX_LOCAL_DATE, MIN_LOCAL_DATE } from '../../../utils/date/localDate';
import type { TreatmentCourse } from '../../../utils/treatment/course/types';
import { DEFAULT_STEROID_DRUG } from '../../../utils/treatment/dose/steroidDrugs';
import type { TaperStep } from '../../../utils/treatment/dose/types';
import type { CourseTaperStep } from '../../../utils/treatment/taper/types';
import type { SqlExecutor } from '../../database/Database';
import { getDoseInEffect } from '../dose/doseRepository';
import { courseRepository } from './courseRepository';
import { listTaperSteps } from './taperStepRepository';

export interface CourseDetail {
  course: TreatmentCourse;
  steps: TaperStep[];
  /** The steps of every other course, which this plan must not overlap. */
  otherSteps: CourseTaperStep[];
  /** The drug that a new plan starts with. */
  defaultDrug: string;
}

export async function loadCourseDetail(executor: SqlExecutor, courseId: string): Promise<CourseDetail | null> {
  const course = await courseRepository.getById(executor, courseId);
  if (!course) return null;
  const allSteps = await listTaperSteps(executor, { startDate: MIN_LOCAL_DATE, endDate: MAX_LOCAL_DATE });
  const steps = allSteps.filter(step => step.courseId === courseId);
  const latestRegimen = steps.at(-1) ?? (await getDoseInEffect(executor, { localDate: MAX_LOCAL_DATE }));
  return {
    course,
    steps,
    otherSteps: allSteps.filter(step => step.courseId !== courseId),
    defaultDrug: latestRegimen?.drug ?? DEFAULT_STEROID_DRUG,
  };
}
