export const HISTORY_SCHEMA = [
  // Without it, listing the entries outside day logs would step over every rating of every day log.
  'CREATE INDEX standalone_entry_by_time ON symptom_entry (local_date, occurred_at, id) WHERE day_log_id IS NULL',
];
