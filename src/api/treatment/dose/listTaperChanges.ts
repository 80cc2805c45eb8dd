import { addDays, MAX_LOCAL_DATE } from '../../../utils/date/localDate';
import type { LocalDate } from '../../../utils/date/types';
import { listPlanChanges } from '../../../utils/treatment/taper/plannedDoses';
import type { CourseTaperStep } from '../../../utils/treatment/taper/types';
import type { SqlExecutor } from '../../database/Database';
import { listTaperSteps } from '../course/taperStepRepository';

/** Returns the steps that change the planned dose on or after `firstDate`, ordered by start date. */
export async function listTaperChanges(executor: SqlExecutor, firstDate: LocalDate): Promise<CourseTaperStep[]> {
  const steps = await listTaperSteps(executor, { startDate: addDays(firstDate, -1), endDate: MAX_LOCAL_DATE });
  return listPlanChanges(steps).filter(step => step.startDate >= firstDate);
}
