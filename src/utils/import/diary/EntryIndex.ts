import type { LocalDate } from '../../date/types';
import type { RowTime } from '../date/createTimeReader';
import { assertCountWithinLimit, MAX_IMPORT_ENTRIES_PER_DAY } from '../importLimits';
import { hashNotes, toTimeNumber } from '../plan/matchOccurrences';
import type { RowContent } from './createRowReader';

/** What an entry is compared by. */
export interface IndexedEntry {
  entryIndex: number;
  lineNumber: number;
  nameIndex: number;
  /** The source time as HHMM. */
  timeNumber: number;
  value: number;
  notesHash: number;
  /** The entry's local date minus its source date, in days. */
  dayShift: number;
}

/** A diary's entries in about 24 bytes each, where objects take 500. Entries are numbered in file order. */
export class EntryIndex {
  entryCount = 0;
  /** In order of first appearance. */
  readonly names: string[] = [];
  private readonly nameIndexesByName = new Map<string, number>();
  private readonly entryIndexesByDate = new Map<LocalDate, number[]>();
  private readonly lineNumbers: Int32Array;
  private readonly notesHashes: Int32Array;
  private readonly nameIndexes: Uint16Array;
  private readonly timeNumbers: Uint16Array;
  private readonly severities: Uint8Array;
  private readonly dayShifts: Int8Array;

  constructor(capacity: number) {
    this.lineNumbers = new Int32Array(capacity);
    this.notesHashes = new Int32Array(capacity);
    this.nameIndexes = new Uint16Array(capacity);
    this.timeNumbers = new Uint16Array(capacity);
    this.severities = new Uint8Array(capacity);
    this.dayShifts = new Int8Array(capacity);
  }

  addRow(lineNumber: number, { time, sourceDate, sourceTime }: RowTime, { ratings, notes }: RowContent): void {
    let entryIndexes = this.entryIndexesByDate.get(sourceDate);
    if (!entryIndexes) this.entryIndexesByDate.set(sourceDate, (entryIndexes = []));
    const notesHash = hashNotes(notes);
    const timeNumber = toTimeNumber(sourceTime);
    const dayShift = Number(time.localDate > sourceDate) - Number(time.localDate < sourceDate);
    for (const { name, severity } of ratings) {
      let nameIndex = this.nameIndexesByName.get(name);
      if (nameIndex === undefined) this.nameIndexesByName.set(name, (nameIndex = this.names.push(name) - 1));
      const index = this.entryCount++;
      entryIndexes.push(index);
      this.lineNumbers[index] = lineNumber;
      this.notesHashes[index] = notesHash;
      this.nameIndexes[index] = nameIndex;
      this.timeNumbers[index] = timeNumber;
      this.severities[index] = severity;
      this.dayShifts[index] = dayShift;
    }
    assertCountWithinLimit(entryIndexes.length, MAX_IMPORT_ENTRIES_PER_DAY, 'ratings on one day', 'Check its dates.');
  }

  listSourceDates(): LocalDate[] {
    return [...this.entryIndexesByDate.keys()];
  }

  countEntries(sourceDate: LocalDate): number {
    return this.entryIndexesByDate.get(sourceDate)?.length ?? 0;
  }

  /** Returns Infinity past the last entry. */
  getLineNumber(entryIndex: number): number {
    return this.lineNumbers[entryIndex] || Infinity;
  }

  listEntries(sourceDate: LocalDate): IndexedEntry[] {
    return (this.entryIndexesByDate.get(sourceDate) ?? []).map(entryIndex => ({
      entryIndex,
      lineNumber: this.lineNumbers[entryIndex] ?? 0,
      nameIndex: this.nameIndexes[entryIndex] ?? 0,
      timeNumber: this.timeNumbers[entryIndex] ?? 0,
      value: this.severities[entryIndex] ?? 0,
      notesHash: this.notesHashes[entryIndex] ?? 0,
      dayShift: this.dayShifts[entryIndex] ?? 0,
    }));
  }
}
