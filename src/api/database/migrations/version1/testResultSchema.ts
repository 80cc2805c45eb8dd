import { CATALOG_COLUMNS, createSeedStatement, defineDateColumn, RECORD_COLUMNS } from './columns';

const MEASURE_NAMES = [
  'FVC',
  'FEV1',
  'DLCO',
  'ACE',
  'Soluble IL-2 receptor',
  'Calcium',
  'Weight',
  '6-minute walk distance',
  'Oxygen saturation',
];

export const TEST_RESULT_SCHEMA = [
  `CREATE TABLE test_measure (${CATALOG_COLUMNS}) STRICT`,
  createSeedStatement('test_measure', MEASURE_NAMES),

  `CREATE TABLE test_result (
    ${RECORD_COLUMNS},
    ${defineDateColumn('local_date')} NOT NULL,
    measure_id TEXT NOT NULL REFERENCES test_measure (id),
    value REAL NOT NULL CHECK (value >= 0),
    unit TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX test_result_by_date ON test_result (local_date, id)',
  'CREATE INDEX test_result_by_measure ON test_result (measure_id, local_date, id)',
];
