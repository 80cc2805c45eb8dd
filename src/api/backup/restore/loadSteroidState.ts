import type { RestoreSide } from '../../../utils/backup/types';
import { MAX_LOCAL_DATE, MIN_LOCAL_DATE } from '../../../utils/date/localDate';
import type { TreatmentCourse } from '../../../utils/treatment/course/types';
import { findRegularDose } from '../../../utils/treatment/dose/effectiveDoses';
import type { SteroidDose, StoredTaperStep } from '../../../utils/treatment/dose/types';
import type { SqlExecutor } from '../../database/Database';
import { listAllCourses } from '../../treatment/course/courseRepository';
import { listTaperSteps } from '../../treatment/course/taperStepRepository';
import { loadSteroidRecords } from '../../treatment/dose/loadSteroidRecords';
import type { Merge } from './Merge';

/** One side's steroid, as it is before records are copied. */
export interface SteroidState {
  dose: SteroidDose | null;
  coursesById: Map<string, TreatmentCourse>;
  steps: StoredTaperStep[];
}

export type SteroidStates = Record<RestoreSide, SteroidState>;

export async function loadLatestDose(executor: SqlExecutor, { today }: Merge): Promise<SteroidDose | null> {
  const { doses } = await loadSteroidRecords(executor, { startDate: today, endDate: MAX_LOCAL_DATE });
  return findRegularDose(doses, MAX_LOCAL_DATE);
}

export async function loadSteroidState(executor: SqlExecutor, merge: Merge): Promise<SteroidState> {
  return {
    dose: await loadLatestDose(executor, merge),
    coursesById: new Map((await listAllCourses(executor)).map(course => [course.id, course])),
    steps: await listTaperSteps(executor, { startDate: MIN_LOCAL_DATE, endDate: MAX_LOCAL_DATE }),
  };
}
