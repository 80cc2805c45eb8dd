import { defineDateColumn, TIMED_RECORD_COLUMNS } from '../version1/columns';

export const DAY_LOG_SCHEMA = [
  // The id derives from the date, so the logs that two phones hold for the same day merge to one row.
  `CREATE TABLE day_log (
    ${TIMED_RECORD_COLUMNS},
    activity_level TEXT CHECK (activity_level IN ('usual', 'reduced', 'missed-plans', 'in-bed')),
    sleep_quality INTEGER CHECK (sleep_quality BETWEEN 1 AND 5),
    notes TEXT NOT NULL DEFAULT '',
    CHECK (id = 'day-log-' || local_date)
  ) STRICT`,
  'CREATE INDEX day_log_by_time ON day_log (local_date, occurred_at, id, activity_level)',

  `ALTER TABLE symptom_entry
    ADD COLUMN day_log_id TEXT REFERENCES day_log (id) CHECK (day_log_id = 'day-log-' || local_date)`,
  'CREATE INDEX entry_by_day_log ON symptom_entry (day_log_id) WHERE day_log_id IS NOT NULL',
  `ALTER TABLE symptom_entry ADD COLUMN ${defineDateColumn('mmrc_chosen_date')}`,

  `CREATE TABLE form_draft (
    key TEXT NOT NULL PRIMARY KEY,
    content TEXT NOT NULL CHECK (json_valid(content)),
    updated_at INTEGER NOT NULL
  ) STRICT`,
];
