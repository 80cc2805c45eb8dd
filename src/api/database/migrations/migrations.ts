import type { SCHEMA_VERSION } from '../schemaInfo';
import { CATALOG_SCHEMA } from './version1/catalogSchema';
import { DOSE_SCHEMA } from './version1/doseSchema';
import { ENTRY_SCHEMA } from './version1/entrySchema';
import { FATIGUE_SCHEMA } from './version1/fatigueSchema';
import { IMPORT_SCHEMA } from './version1/importSchema';
import { MEDICATION_SCHEMA } from './version1/medicationSchema';
import { METADATA_SCHEMA } from './version1/metadataSchema';
import { TEST_RESULT_SCHEMA } from './version1/testResultSchema';
import { VISIT_SCHEMA } from './version1/visitSchema';
import { WATCH_SCHEMA } from './version1/watchSchema';
import { CARE_SCHEMA } from './version2/careSchema';
import { CATALOG_CHANGES } from './version2/catalogSchema';
import { DAY_LOG_SCHEMA } from './version2/dayLogSchema';
import { DOSE_CHANGES } from './version2/doseSchema';
import { HISTORY_SCHEMA } from './version2/historySchema';
import { IMPORT_CHANGES } from './version2/importSchema';
import { MEDICATION_PERIOD_STEPS } from './version2/medicationPeriods';

/** SQL statements, one per string. */
export type Migration = readonly string[];

/** The step at index N upgrades `user_version` N to N + 1. A released step never changes; append a new one. */
export const MIGRATIONS: readonly Migration[] = [
  [
    ...METADATA_SCHEMA,
    ...CATALOG_SCHEMA,
    ...ENTRY_SCHEMA,
    ...FATIGUE_SCHEMA,
    ...DOSE_SCHEMA,
    ...MEDICATION_SCHEMA,
    ...VISIT_SCHEMA,
    ...TEST_RESULT_SCHEMA,
    ...WATCH_SCHEMA,
    ...IMPORT_SCHEMA,
  ],
  [
    ...CATALOG_CHANGES,
    ...CARE_SCHEMA,
    ...DAY_LOG_SCHEMA,
    ...IMPORT_CHANGES,
    ...MEDICATION_PERIOD_STEPS,
    ...DOSE_CHANGES,
    ...HISTORY_SCHEMA,
  ],
] as const satisfies { length: typeof SCHEMA_VERSION };

/** By version, the tables whose rows that migration moves, each with the table in which they must be counted after it. */
export const MOVED_TABLES: Record<number, Record<string, string>> = { 2: { medication: 'medication_period' } };
