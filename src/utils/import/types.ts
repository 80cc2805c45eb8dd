import type { LocalDate, RecordTime } from '../date/types';
import type { OrganId } from '../logging/entry/organs';
import type { ColumnRole } from './columnRoles';
import type { RatingScale } from './ratingScales';

export interface ImportRow {
  /** The 1-based line of the file on which the row starts. */
  lineNumber: number;
  cells: string[];
}

export interface ImportTable {
  headers: string[];
  /** The non-empty rows below the header. */
  rows: ImportRow[];
}

export type ImportLayout = 'bearable' | 'flaredown' | 'spreadsheet';

export type DateOrder = 'day-first' | 'month-first' | 'year-first';

/** How a table is read. Firn proposes it and the user can correct it. */
export interface ImportMapping {
  layout: ImportLayout;
  /** One role per header. */
  columnRoles: ColumnRole[];
  scale: RatingScale;
  /** The user's answer for dates such as 01/02/2026, or null to infer the order from the file. */
  dateOrder: DateOrder | null;
}

export interface ParsedRecord {
  id: string;
  lineNumber: number;
  time: RecordTime;
}

export interface ParsedEntry extends ParsedRecord {
  /** The first spelling of the name in the file. */
  symptomName: string;
  severity: number;
  organIds: OrganId[];
  triggerNames: string[];
  notes: string;
}

export interface ParsedDose extends ParsedRecord {
  drug: string;
  doseMg: number;
}

/** A row, or one value of a row, that is not imported. `reason` is user-facing. */
export interface SkippedRow {
  lineNumber: number;
  reason: string;
}

export interface ImportRecords {
  entries: ParsedEntry[];
  doses: ParsedDose[];
  skippedRows: SkippedRow[];
}

export interface ParsedDiary extends ImportRecords {
  /** Null if no date depends on the order. */
  dateOrder: DateOrder | null;
}

/** A diary reduced to the records that the journal lacks. */
export interface ImportPlan extends ImportRecords {
  diary: ParsedDiary;
  existingRecordCount: number;
}

export interface SymptomMatch {
  /** Null creates a custom symptom. */
  symptomId: string | null;
  /** Applied to the entries for which the file names no organ. */
  organIds: OrganId[];
}

/** The user's corrections, by `ParsedEntry.symptomName`. */
export type SymptomMatches = ReadonlyMap<string, SymptomMatch>;

export interface LatestImport {
  fileName: string;
  localDate: LocalDate;
  entryCount: number;
  doseCount: number;
}
