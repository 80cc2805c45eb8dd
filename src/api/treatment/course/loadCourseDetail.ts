import { addDays, getEarlierDate, MAX_LOCAL_DATE, MIN_LOCAL_DATE } from '../../../utils/date/localDate';
import { getToday } from '../../../utils/date/recordTime';
import type { TreatmentCourse } from '../../../utils/treatment/course/types';
import { carryOverDoses, MAX_CARRY_OVER_DAYS } from '../../../utils/treatment/dose/carryOver';
import { DEFAULT_STEROID_DRUG } from '../../../utils/treatment/dose/steroidDrugs';
import type { RegimenPeriod, TaperStep } from '../../../utils/treatment/dose/types';
import type { CourseTaperStep } from '../../../utils/treatment/taper/types';
import type { SqlExecutor } from '../../database/Database';
import { loadSteroidRecords } from '../dose/loadSteroidRecords';
import { courseRepository } from './courseRepository';
import { listTaperSteps } from './taperStepRepository';

export interface CourseDetail {
  course: TreatmentCourse;
  steps: TaperStep[];
  /** The steps of every other course, which this plan must not overlap. */
  otherSteps: CourseTaperStep[];
  /** The regular doses taken during the course and shortly before it. */
  recordedPeriods: RegimenPeriod[];
  /** The drug that a new plan starts with. */
  defaultDrug: string;
}

export async function loadCourseDetail(executor: SqlExecutor, courseId: string): Promise<CourseDetail | null> {
  const course = await courseRepository.getById(executor, courseId);
  if (!course) return null;
  const allSteps = await listTaperSteps(executor, { startDate: MIN_LOCAL_DATE, endDate: MAX_LOCAL_DATE });
  const steps = allSteps.filter(step => step.courseId === courseId);
  const today = getToday(executor.clock);
  const range = {
    startDate: addDays(getEarlierDate(course.startDate, today), -MAX_CARRY_OVER_DAYS),
    endDate: course.endDate !== null && course.endDate < today ? course.endDate : today,
  };
  const { runs } = carryOverDoses(await loadSteroidRecords(executor, range), range);
  const latestRegimen = steps.at(-1) ?? runs.at(-1);
  return {
    course,
    steps,
    otherSteps: allSteps.filter(step => step.courseId !== courseId),
    recordedPeriods: runs.filter(run => !run.isUnconfirmed && !run.isSingleDay),
    defaultDrug: latestRegimen?.drug ?? DEFAULT_STEROID_DRUG,
  };
}
