import { defineDateColumn, RECORD_COLUMNS } from '../version1/columns';

/** Each row of schema 1 becomes a period with the same id, and its `series_id` becomes the id of the medication. */
const PERIOD_STEPS = [
  `CREATE TABLE medication_period (
    ${RECORD_COLUMNS},
    medication_id TEXT NOT NULL REFERENCES medication (id) ON DELETE CASCADE,
    dose TEXT NOT NULL,
    frequency TEXT NOT NULL,
    schedule TEXT CHECK (schedule IS NULL OR json_valid(schedule)),
    ${defineDateColumn('start_date')} NOT NULL,
    ${defineDateColumn('end_date')} CHECK (end_date >= start_date),
    end_kind TEXT CHECK (end_kind IN ('changed', 'stopped')) CHECK ((end_kind IS NULL) = (end_date IS NULL)),
    end_reason TEXT NOT NULL,
    ${defineDateColumn('due_date')}
  ) STRICT`,
  'CREATE INDEX medication_period_by_medication ON medication_period (medication_id, start_date)',
  // Where rows overlap, the later one was in effect.
  `INSERT INTO medication_period
   SELECT id, updated_at, series_id, dose, frequency, schedule, start_date,
     iif(is_changed, max(start_date, last_free_date), stop_date),
     CASE WHEN is_changed THEN 'changed' WHEN stop_date IS NOT NULL THEN 'stopped' END, '', NULL
   FROM (
     SELECT *, ifnull(stop_date, last_free_date) >= last_free_date AS is_changed FROM (
       SELECT *, date(lead(start_date) OVER (PARTITION BY series_id ORDER BY start_date, id), '-1 day') AS last_free_date
       FROM medication))`,
];

/** Schema 1 stored only the time of a slot, and read an evening slot answered before 04:00 as the previous day's. */
const INTAKE_STEPS = [
  `ALTER TABLE medication_intake ADD COLUMN ${defineDateColumn('scheduled_date')}`,
  'ALTER TABLE medication_intake ADD COLUMN is_extra INTEGER NOT NULL DEFAULT 0 CHECK (is_extra IN (0, 1))',
  `UPDATE medication_intake SET medication_id = period.medication_id, scheduled_date = CASE
       WHEN scheduled_time >= '18:00' AND period.schedule ->> 'kind' IS NOT 'every-n-weeks'
         AND time(occurred_at / 1000 + utc_offset_minutes * 60, 'unixepoch') < '04:00' THEN date(local_date, '-1 day')
       WHEN scheduled_time IS NOT NULL THEN local_date END
   FROM medication_period AS period WHERE period.id = medication_intake.medication_id`,
  // A surplus intake keeps its exported scheduled_time. One from after midnight must not answer that day's slots.
  `UPDATE medication_intake SET scheduled_date = NULL, is_extra = scheduled_date <> local_date WHERE id IN (
     SELECT id FROM (
       SELECT id, row_number() OVER same_slot AS slot_rank FROM medication_intake WHERE scheduled_date IS NOT NULL
       WINDOW same_slot AS (PARTITION BY medication_id, scheduled_date, scheduled_time ORDER BY status DESC, occurred_at, id)
     ) WHERE slot_rank > 1)`,
  'CREATE INDEX medication_intake_by_slot ON medication_intake (scheduled_date, scheduled_time)',
];

const PARENT_STEPS = [
  `CREATE TABLE rebuilt_medication (
    ${RECORD_COLUMNS},
    name TEXT NOT NULL CHECK (name <> ''),
    ${defineDateColumn('start_date')} NOT NULL
  ) STRICT`,
  `INSERT INTO rebuilt_medication
   SELECT series_id, max(updated_at),
     (SELECT name FROM medication WHERE series_id = series.series_id ORDER BY updated_at DESC, id DESC LIMIT 1),
     min(start_date)
   FROM medication AS series GROUP BY series_id`,
  'DROP TABLE medication',
  'ALTER TABLE rebuilt_medication RENAME TO medication',
];

export const MEDICATION_PERIOD_STEPS = [...PERIOD_STEPS, ...INTAKE_STEPS, ...PARENT_STEPS];
