import { defineDateColumn, RECORD_COLUMNS, TIMED_RECORD_COLUMNS } from './columns';

export const MEDICATION_SCHEMA = [
  `CREATE TABLE medication (
    ${RECORD_COLUMNS},
    series_id TEXT NOT NULL,
    name TEXT NOT NULL CHECK (name <> ''),
    dose TEXT NOT NULL,
    frequency TEXT NOT NULL,
    schedule TEXT CHECK (schedule IS NULL OR json_valid(schedule)),
    ${defineDateColumn('start_date')} NOT NULL,
    ${defineDateColumn('stop_date')} CHECK (stop_date >= start_date)
  ) STRICT`,

  `CREATE TABLE medication_intake (
    ${TIMED_RECORD_COLUMNS},
    medication_id TEXT NOT NULL REFERENCES medication (id),
    status TEXT NOT NULL CHECK (status IN ('taken', 'skipped')),
    scheduled_time TEXT CHECK (scheduled_time GLOB '[0-2][0-9]:[0-5][0-9]')
  ) STRICT`,
  'CREATE INDEX medication_intake_by_time ON medication_intake (local_date, occurred_at, id)',
  'CREATE INDEX medication_intake_by_medication ON medication_intake (medication_id, status, local_date)',
];
