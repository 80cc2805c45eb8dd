import { defineDateColumn, RECORD_COLUMNS } from '../version1/columns';
import { createBuiltInStatements } from './catalogSchema';

export const CARE_SCHEMA = [
  `CREATE TABLE health_event (
    ${RECORD_COLUMNS},
    kind TEXT NOT NULL CHECK (kind IN ('flare', 'hospital-stay', 'emergency-visit', 'infection', 'procedure', 'other')),
    title TEXT NOT NULL,
    date_precision TEXT NOT NULL CHECK (date_precision IN ('day', 'month', 'year')),
    ${defineDateColumn('start_date')} NOT NULL,
    ${defineDateColumn('end_date')} CHECK (end_date >= start_date),
    note TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX health_event_by_date ON health_event (start_date, id)',

  `CREATE TABLE profile_item (
    ${RECORD_COLUMNS},
    field TEXT NOT NULL CHECK (field IN ('name', 'birthDate', 'diagnosis', 'diagnosisYear', 'diagnosisBasis', 'organIds',
      'otherConditions', 'devices', 'allergies', 'careTeam', 'emergencyContacts')),
    sort_index INTEGER NOT NULL,
    value TEXT NOT NULL CHECK (value <> '' AND (field <> 'birthDate' OR value IS date(value)))
  ) STRICT`,
  `INSERT INTO profile_item (id, updated_at, field, sort_index, value)
    SELECT 'profile-name', 0, 'name', 0, value FROM journal_property WHERE key = 'report-name' AND value <> ''`,
  // A migration cannot remove a row, so the former copy of the name is blanked.
  `UPDATE journal_property SET value = '' WHERE key = 'report-name'`,

  ...createBuiltInStatements('test_measure', {
    temperature: 'Temperature',
    'systolic-pressure': 'Systolic pressure',
    'diastolic-pressure': 'Diastolic pressure',
    'eye-pressure': 'Eye pressure',
    alt: 'ALT',
    creatinine: 'Creatinine',
    'white-cell-count': 'White cell count',
    glucose: 'Glucose',
    'ejection-fraction': 'Ejection fraction',
  }),
  `ALTER TABLE test_result ADD COLUMN qualifier TEXT CHECK (qualifier IN ('<', '<=', '>', '>='))`,
  `ALTER TABLE visit ADD COLUMN local_time TEXT CHECK (local_time GLOB '[0-2][0-9]:[0-5][0-9]' AND local_time < '24')`,
  `ALTER TABLE visit ADD COLUMN clinician TEXT NOT NULL DEFAULT ''`,
];
