import { SOURCE_COLUMN, TIMED_RECORD_COLUMNS } from './columns';

export const FATIGUE_SCHEMA = [
  `CREATE TABLE fss_check_in (
    ${TIMED_RECORD_COLUMNS},
    items TEXT NOT NULL CHECK (items GLOB '[[][1-7],[1-7],[1-7],[1-7],[1-7],[1-7],[1-7],[1-7],[1-7]]'),
    total INTEGER NOT NULL CHECK (total BETWEEN 9 AND 63)
  ) STRICT`,
  'CREATE INDEX fss_check_in_by_time ON fss_check_in (local_date, occurred_at, id, total)',

  `CREATE TABLE fatigue_rating (
    ${TIMED_RECORD_COLUMNS},
    rating INTEGER NOT NULL CHECK (rating BETWEEN 1 AND 5),
    ${SOURCE_COLUMN}
  ) STRICT`,
  'CREATE INDEX fatigue_rating_by_time ON fatigue_rating (local_date, occurred_at, id, rating)',
];
