import { defineDateColumn, RECORD_COLUMNS, SOURCE_COLUMN, TIMED_RECORD_COLUMNS } from './columns';

const REGIMEN_COLUMNS = `
  drug TEXT NOT NULL CHECK (drug <> ''),
  dose_mg REAL NOT NULL CHECK (dose_mg BETWEEN 0 AND 200),
  alternate_dose_mg REAL CHECK (alternate_dose_mg BETWEEN 0 AND 200)`;

export const DOSE_SCHEMA = [
  `CREATE TABLE steroid_dose (
    ${TIMED_RECORD_COLUMNS},
    ${REGIMEN_COLUMNS},
    confirmed_from_previous INTEGER NOT NULL CHECK (confirmed_from_previous IN (0, 1)),
    ${SOURCE_COLUMN}
  ) STRICT`,
  'CREATE INDEX steroid_dose_by_time ON steroid_dose (local_date, occurred_at, id)',

  `CREATE TABLE treatment_course (
    ${RECORD_COLUMNS},
    name TEXT NOT NULL CHECK (name <> ''),
    ${defineDateColumn('start_date')} NOT NULL,
    ${defineDateColumn('end_date')} CHECK (end_date >= start_date),
    taper_notes TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE taper_step (
    course_id TEXT NOT NULL REFERENCES treatment_course (id) ON DELETE CASCADE,
    ${defineDateColumn('start_date')} NOT NULL,
    ${defineDateColumn('end_date')} NOT NULL CHECK (end_date >= start_date),
    ${REGIMEN_COLUMNS},
    PRIMARY KEY (course_id, start_date)
  ) STRICT, WITHOUT ROWID`,
];
