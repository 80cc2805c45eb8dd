import { defineDateColumn } from '../version1/columns';

const NEW_COLUMNS = [
  defineDateColumn('confirmed_until_date'),
  'is_single_day INTEGER NOT NULL DEFAULT 0 CHECK (is_single_day IN (0, 1))',
  'is_continuation_unknown INTEGER NOT NULL DEFAULT 0 CHECK (is_continuation_unknown IN (0, 1))',
  `slot_time TEXT CHECK (slot_time GLOB '[0-2][0-9]:[0-5][0-9]')`,
  `slot_status TEXT CHECK (slot_status IN ('taken', 'skipped')) CHECK ((slot_status IS NULL) = (slot_time IS NULL))`,
  'acknowledged_step_key TEXT',
  'acknowledged_plan_version INTEGER',
];

export const DOSE_CHANGES = [
  ...NEW_COLUMNS.map(column => `ALTER TABLE steroid_dose ADD COLUMN ${column}`),

  // A dose that was saved after the last edit of its day's plan was stated in knowledge of that plan.
  `UPDATE steroid_dose SET (acknowledged_step_key, acknowledged_plan_version) = (
    SELECT printf('%s %s %.3f %.3f', step.start_date, step.drug, step.dose_mg, ifnull(step.alternate_dose_mg, step.dose_mg)),
      course.updated_at
    FROM taper_step AS step JOIN treatment_course AS course ON course.id = step.course_id
    WHERE steroid_dose.local_date BETWEEN step.start_date AND step.end_date AND course.updated_at <= steroid_dose.updated_at
    ORDER BY step.start_date, step.course_id LIMIT 1)`,
];
