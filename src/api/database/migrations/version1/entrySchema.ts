import { SOURCE_COLUMN, TIMED_RECORD_COLUMNS } from './columns';

export const ENTRY_SCHEMA = [
  `CREATE TABLE symptom_entry (
    ${TIMED_RECORD_COLUMNS},
    symptom_id TEXT NOT NULL REFERENCES symptom (id),
    severity INTEGER NOT NULL CHECK (severity BETWEEN 0 AND 10),
    mmrc INTEGER CHECK (mmrc BETWEEN 0 AND 4),
    cough_character TEXT CHECK (cough_character IN ('dry', 'productive', 'paroxysmal')),
    lesion_type TEXT CHECK (lesion_type IN
      ('erythema-nodosum', 'lupus-pernio', 'papules', 'plaques', 'subcutaneous-nodules', 'scar-infiltration')),
    sleep_quality INTEGER CHECK (sleep_quality BETWEEN 1 AND 5),
    ${SOURCE_COLUMN},
    created_at INTEGER NOT NULL,
    notes TEXT NOT NULL DEFAULT ''
  ) STRICT`,
  // Each index covers its queries, so that charts never read the table's notes.
  'CREATE UNIQUE INDEX entry_by_time ON symptom_entry (local_date, occurred_at, id, severity)',
  'CREATE INDEX entry_by_symptom ON symptom_entry (symptom_id, local_date, occurred_at, id, severity)',
  'CREATE INDEX entry_mmrc_by_time ON symptom_entry (local_date, occurred_at, mmrc) WHERE mmrc IS NOT NULL',
  `CREATE INDEX entry_sleep_by_time ON symptom_entry (local_date, occurred_at, sleep_quality)
    WHERE sleep_quality IS NOT NULL`,

  // The entry's time and severity are repeated here, and kept equal by the foreign key, so that the organ filter
  // and the timeline read one index. An entry without organs has exactly one row, whose organ_id is NULL.
  `CREATE TABLE entry_organ (
    entry_id TEXT NOT NULL,
    organ_id TEXT REFERENCES organ (id),
    local_date TEXT NOT NULL,
    occurred_at INTEGER NOT NULL,
    severity INTEGER NOT NULL,
    UNIQUE (entry_id, organ_id),
    FOREIGN KEY (local_date, occurred_at, entry_id, severity)
      REFERENCES symptom_entry (local_date, occurred_at, id, severity) ON UPDATE CASCADE ON DELETE CASCADE
  ) STRICT`,
  'CREATE INDEX entry_organ_by_organ ON entry_organ (organ_id, local_date, occurred_at, entry_id, severity)',

  `CREATE TABLE entry_trigger (
    entry_id TEXT NOT NULL REFERENCES symptom_entry (id) ON DELETE CASCADE,
    trigger_id TEXT NOT NULL REFERENCES symptom_trigger (id),
    PRIMARY KEY (entry_id, trigger_id)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE photo (
    id TEXT NOT NULL PRIMARY KEY,
    entry_id TEXT NOT NULL REFERENCES symptom_entry (id) ON DELETE CASCADE,
    sort_index INTEGER NOT NULL CHECK (sort_index BETWEEN 0 AND 5),
    relative_path TEXT NOT NULL UNIQUE CHECK (relative_path GLOB 'photos/[^.]*' AND relative_path NOT GLOB '*/*/*'),
    width INTEGER NOT NULL CHECK (width BETWEEN 1 AND 1600),
    height INTEGER NOT NULL CHECK (height BETWEEN 1 AND 1600),
    taken_at INTEGER NOT NULL,
    UNIQUE (entry_id, sort_index)
  ) STRICT`,

  `CREATE TABLE entry_draft (
    entry_id TEXT NOT NULL PRIMARY KEY,
    content TEXT NOT NULL CHECK (json_valid(content)),
    updated_at INTEGER NOT NULL
  ) STRICT`,

  // The id derives from the date, so two phones that mark the same day merge to one row.
  `CREATE TABLE symptom_free_day (${TIMED_RECORD_COLUMNS}, CHECK (id = 'symptom-free-' || local_date)) STRICT`,
  'CREATE INDEX symptom_free_day_by_time ON symptom_free_day (local_date, occurred_at, id)',
];
