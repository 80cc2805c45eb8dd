import { defineDateColumn, RECORD_COLUMNS } from './columns';

export const VISIT_SCHEMA = [
  `CREATE TABLE visit (
    ${RECORD_COLUMNS},
    ${defineDateColumn('local_date')} NOT NULL,
    specialty TEXT NOT NULL CHECK (specialty IN ('pulmonology', 'rheumatology', 'dermatology', 'ophthalmology',
      'cardiology', 'neurology', 'primary-care', 'other')),
    questions TEXT NOT NULL,
    notes TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX visit_by_date ON visit (local_date)',
];
