export const WATCH_SCHEMA = [
  // A receipt outlives its entry, so that a repeated delivery cannot restore a deleted entry.
  'CREATE TABLE watch_receipt (uuid TEXT NOT NULL PRIMARY KEY) STRICT, WITHOUT ROWID',
  'CREATE TABLE rejected_watch_message (payload TEXT NOT NULL PRIMARY KEY, received_at INTEGER NOT NULL) STRICT',
];
