import type { DateRange, LocalDate } from '../../date/types';
import type { OrganId } from '../../logging/entry/organs';
import type { Symptom } from '../../logging/entry/types';
import type { ParsedDose } from '../diary/createDoseCollector';
import type { ParsedDiary } from '../diary/parseDiary';
import type { SkippedGroup } from '../diary/SkippedRows';

export interface SymptomMatch {
  /** Null creates a custom symptom. */
  symptomId: string | null;
  /** Applied to the entries for which the file names no organ. */
  organIds: OrganId[];
}

/** By the symptom's name in the file. */
export type SymptomMatches = ReadonlyMap<string, SymptomMatch>;

/** A name of an earlier import that this file lacks, so that it may have been renamed. */
export interface FormerName {
  nameHash: string;
  match: SymptomMatch;
  /** Those of a sample of its entries within the file's dates. */
  severities: number[];
  /** For each name of the file, the number of these entries that it repeats at the same time. */
  agreementCounts: Uint8Array;
}

/** A symptom name of the file. */
export interface FileSymptom {
  name: string;
  nameHash: string;
  proposedMatch: SymptomMatch;
  /** The match of a former name whose ratings this one repeats, though too few of them to be sure. */
  possibleRename: (SymptomMatch & { symptomName: string }) | null;
}

/** A diary, and what earlier imports say about its names. */
export interface ImportAnalysis {
  diary: ParsedDiary;
  /** The journal's. */
  symptoms: Symptom[];
  /** In the order of `EntryIndex.names`. */
  fileSymptoms: FileSymptom[];
  formerNames: FormerName[];
}

/** What an import adds, or has added. It holds no reference to the file. */
export interface ImportSummary {
  entryCount: number;
  doseCount: number;
  existingRecordCount: number;
  /** Null if nothing is new. */
  range: DateRange | null;
  /** The number of new entries of each `ImportAnalysis.fileSymptoms`. */
  entryCountsByName: number[];
  skippedGroups: SkippedGroup[];
}

/** The records of a diary that the journal lacks. Entries are identified by their `EntryIndex` number. */
export interface ImportPlan {
  summary: ImportSummary;
  doses: (ParsedDose & { id: string })[];
  /** The occurrence index in each new entry's id, plus 1. It is 0 for any other entry. */
  occurrenceNumbers: Uint16Array;
  sleepQualities: Map<number, number>;
  /** 1 for a new entry whose row's note is already on another entry. */
  storedNoteFlags: Uint8Array;
}

export interface LatestImport {
  fileName: string;
  localDate: LocalDate;
  entryCount: number;
  doseCount: number;
}

export interface UndoResult {
  removedEntryCount: number;
  removedDoseCount: number;
  keptEntryCount: number;
  keptDoseCount: number;
  /** The symptoms and triggers that the import created, and that are now in use or edited. */
  keptNames: string[];
}
