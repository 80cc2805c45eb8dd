import type { LocalDate } from '../../../utils/date/types';
import { getPlanRange } from '../../../utils/treatment/taper/planEdits';
import { listUnrecordedDays, type UnrecordedDay } from '../../../utils/treatment/taper/unrecordedDays';
import type { SqlExecutor } from '../../database/Database';
import { listRegimensAround } from '../dose/doseRepository';
import { listCourseSteps } from './taperStepRepository';

/** Returns the days of a course's plan, up to `lastDate`, that have no dose record, oldest first. */
export async function loadUnrecordedDays(
  executor: SqlExecutor,
  courseId: string,
  lastDate: LocalDate,
): Promise<UnrecordedDay[]> {
  const steps = await listCourseSteps(executor, courseId);
  const range = getPlanRange(steps);
  return range ? listUnrecordedDays(steps, await listRegimensAround(executor, range), lastDate) : [];
}
