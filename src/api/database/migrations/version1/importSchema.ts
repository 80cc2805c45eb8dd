export const IMPORT_SCHEMA = [
  // The rows that the latest import added, for Undo.
  `CREATE TABLE imported_record (
    table_name TEXT NOT NULL,
    record_id TEXT NOT NULL,
    PRIMARY KEY (table_name, record_id)
  ) STRICT, WITHOUT ROWID`,
];
