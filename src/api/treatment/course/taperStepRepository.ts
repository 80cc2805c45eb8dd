import type { DateRange } from '../../../utils/date/types';
import type { StoredTaperStep, TaperStep } from '../../../utils/treatment/dose/types';
import type { SqlExecutor } from '../../database/Database';
import { insertRows } from '../../database/insertRows';
import type { SqlValue } from '../../platform/SqlDatabase';
import { REGIMEN_FIELDS, toRegimenColumns } from '../dose/doseRepository';

/** Dose records store this value, so its format must not change. */
const STEP_KEY = `printf('%s %s %.3f %.3f', step.start_date, drug, dose_mg, ifnull(alternate_dose_mg, dose_mg))`;

function selectSteps(executor: SqlExecutor, condition: string, parameters: SqlValue[]): Promise<StoredTaperStep[]> {
  return executor.queryRows(
    `SELECT course_id AS courseId, name AS courseName, step.start_date AS startDate, step.end_date AS endDate,
      ${REGIMEN_FIELDS}, ${STEP_KEY} AS key, updated_at AS planVersion
    FROM taper_step AS step JOIN treatment_course ON id = course_id
    WHERE ${condition} ORDER BY step.start_date, course_id`,
    parameters,
  );
}

/** Returns the steps, of any course, that overlap `range`, ordered by start date. */
export function listTaperSteps(executor: SqlExecutor, range: DateRange): Promise<StoredTaperStep[]> {
  return selectSteps(executor, 'step.end_date >= ? AND step.start_date <= ?', [range.startDate, range.endDate]);
}

export function listCourseSteps(executor: SqlExecutor, courseId: string): Promise<StoredTaperStep[]> {
  return selectSteps(executor, 'course_id = ?', [courseId]);
}

/** Steps have no `updated_at`, so the caller must also save the course, whose version they share. */
export async function replaceCourseSteps(
  transaction: SqlExecutor,
  courseId: string,
  steps: readonly TaperStep[],
): Promise<void> {
  await transaction.execute('DELETE FROM taper_step WHERE course_id = ?', [courseId]);
  await insertRows(
    transaction,
    'taper_step',
    steps.map(step => ({
      course_id: courseId,
      start_date: step.startDate,
      end_date: step.endDate,
      ...toRegimenColumns(step),
    })),
  );
}
