export const METADATA_SCHEMA = [
  `CREATE TABLE tombstone (
    id TEXT NOT NULL PRIMARY KEY,
    deleted_at INTEGER NOT NULL,
    is_undone_import INTEGER NOT NULL DEFAULT 0 CHECK (is_undone_import IN (0, 1))
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE journal_property (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL) STRICT, WITHOUT ROWID`,
];
