import type { CsvColumn } from './csvColumns';
import type { ScopeFactory } from './csvScopes';
import { CARE_DEFINITIONS } from './definitions/careDefinitions';
import { LOGGING_DEFINITIONS } from './definitions/loggingDefinitions';
import { MEDICATION_DEFINITIONS } from './definitions/medicationDefinitions';
import { STEROID_DEFINITIONS } from './definitions/steroidDefinitions';

export interface CsvDefinition {
  fileName: string;
  table: string;
  /** The tables whose rows appear as list columns. */
  joinTables?: readonly string[];
  getScope: ScopeFactory;
  /** By header, in file order. */
  columns: Record<string, CsvColumn>;
}

/**
 * One file per entity. docs/export-columns.md documents the columns.
 * A file precedes those that it refers to, so that a record saved during an export leaves no dangling id.
 */
export const CSV_DEFINITIONS: readonly CsvDefinition[] = [
  ...LOGGING_DEFINITIONS,
  ...STEROID_DEFINITIONS,
  ...MEDICATION_DEFINITIONS,
  ...CARE_DEFINITIONS,
];
