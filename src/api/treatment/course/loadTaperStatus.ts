import { addDays, MAX_LOCAL_DATE } from '../../../utils/date/localDate';
import type { LocalDate } from '../../../utils/date/types';
import type { DoseContext } from '../../../utils/treatment/dose/doseContext';
import { listPlanChanges } from '../../../utils/treatment/taper/plannedDoses';
import type { CourseTaperStep } from '../../../utils/treatment/taper/types';
import { isCarriedAsPlanned } from '../../../utils/treatment/taper/unrecordedDays';
import type { SqlExecutor } from '../../database/Database';
import { loadDoseContext } from '../dose/loadDoseContext';
import { loadUnrecordedDays } from './loadUnrecordedDays';
import { listTaperSteps } from './taperStepRepository';

export interface TaperStatus extends DoseContext {
  /** The course of today's step, or else of the next change. */
  courseId: string;
  nextChange: CourseTaperStep | null;
  /** The last day that any plan covers. */
  lastDate: LocalDate;
  /** The number of earlier days of the plan that have no record and carry over another dose than was planned. */
  differingDayCount: number;
}

/** Returns null if no plan has a step on or after `today`. */
export async function loadTaperStatus(executor: SqlExecutor, today: LocalDate): Promise<TaperStatus | null> {
  const context = await loadDoseContext(executor, { localDate: today });
  const remainingSteps = await listTaperSteps(executor, { startDate: today, endDate: MAX_LOCAL_DATE });
  const nextChange = listPlanChanges(remainingSteps).find(step => step.startDate > today) ?? null;
  const courseId = (context.step ?? nextChange)?.courseId;
  if (!courseId) return null;
  const days = await loadUnrecordedDays(executor, courseId, addDays(today, -1));
  return {
    ...context,
    courseId,
    nextChange,
    lastDate: remainingSteps.at(-1)?.endDate ?? today,
    differingDayCount: days.filter(day => !isCarriedAsPlanned(day)).length,
  };
}
