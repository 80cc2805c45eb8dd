import { addDays } from '../../date/localDate';
import type { DateRange, LocalDate } from '../../date/types';
import { memoizeParser } from '../cellText';
import type { ParsedDose } from '../diary/createDoseCollector';
import type { IndexedEntry } from '../diary/EntryIndex';
import { SkippedRows } from '../diary/SkippedRows';
import { hashName, toImportId } from './importIds';
import { getNotesKey, matchOccurrences, type Occurrence, type StoredOccurrence } from './matchOccurrences';
import type { ImportAnalysis, ImportPlan } from './types';

export interface StoredRecord extends StoredOccurrence {
  id: string;
  hasSleepQuality: boolean;
}

const SKIP_REASONS = {
  deleted: 'You imported this before and then deleted it.',
  different: 'You imported this before with a different value or note, which stays. You can edit it in History.',
  dayHasDose: 'This day keeps the steroid dose that is already in your journal.',
  sleepHasNoEntry: 'You imported this day before without its sleep quality. You can add it in History.',
};

/** Builds an ImportPlan from one source date at a time, so that only that day's records are ever objects. */
export class ImportPlanner {
  private readonly analysis: ImportAnalysis;
  private readonly plan: ImportPlan;
  private readonly skippedRows = new SkippedRows();
  private readonly hashDrug = memoizeParser(drug => hashName('dose', drug));

  constructor(analysis: ImportAnalysis) {
    const { entryCount } = analysis.diary.entries;
    const entryCountsByName = analysis.fileSymptoms.map(() => 0);
    this.analysis = analysis;
    this.plan = {
      summary: {
        entryCount: 0,
        doseCount: 0,
        existingRecordCount: 0,
        range: null,
        entryCountsByName,
        skippedGroups: [],
      },
      doses: [],
      occurrenceNumbers: new Uint16Array(entryCount),
      sleepQualities: new Map(),
      storedNoteFlags: new Uint8Array(entryCount),
    };
  }

  planEntries(sourceDate: LocalDate, storedRecords: readonly StoredRecord[]): void {
    const { diary, fileSymptoms } = this.analysis;
    const { summary, occurrenceNumbers, storedNoteFlags } = this.plan;
    const newEntries = this.selectNewRecords(diary.entries.listEntries(sourceDate), storedRecords);
    const allocateOccurrence = createOccurrenceAllocator(sourceDate, storedRecords);
    const storedNotesKeys = new Set(storedRecords.map(getNotesKey));
    for (const entry of newEntries) {
      const { entryIndex, nameIndex, timeNumber, dayShift } = entry;
      occurrenceNumbers[entryIndex] = allocateOccurrence(timeNumber, fileSymptoms[nameIndex]?.nameHash ?? '') + 1;
      storedNoteFlags[entryIndex] = Number(storedNotesKeys.has(getNotesKey(entry)));
      summary.entryCountsByName[nameIndex] = (summary.entryCountsByName[nameIndex] ?? 0) + 1;
      summary.range = extendRange(summary.range, dayShift ? addDays(sourceDate, dayShift) : sourceDate);
    }
    summary.entryCount += newEntries.length;
    this.planSleepQuality(sourceDate, newEntries, storedRecords);
  }

  /** `doses` share their source date. `datesWithDose` are the journal's. */
  planDoses(
    doses: readonly [ParsedDose, ...ParsedDose[]],
    storedRecords: readonly StoredRecord[],
    datesWithDose: ReadonlySet<LocalDate>,
  ): void {
    const { summary } = this.plan;
    const allocateOccurrence = createOccurrenceAllocator(doses[0].sourceDate, storedRecords);
    const records = doses.map(dose => ({
      dose,
      lineNumber: dose.lineNumber,
      nameIndex: 0,
      timeNumber: 0,
      value: dose.doseMg,
      notesHash: 0,
    }));
    for (const { dose } of this.selectNewRecords(records, storedRecords)) {
      if (datesWithDose.has(dose.localDate)) {
        this.skippedRows.addRow(dose.lineNumber, SKIP_REASONS.dayHasDose);
        continue;
      }
      const nameHash = this.hashDrug(dose.drug);
      const id = toImportId(dose.sourceDate, 0, nameHash, allocateOccurrence(0, nameHash));
      summary.doseCount = this.plan.doses.push({ id, ...dose });
      summary.range = extendRange(summary.range, dose.localDate);
    }
  }

  getPlan(): ImportPlan {
    const skippedGroups = [...this.analysis.diary.skippedGroups, ...this.skippedRows.listGroups()];
    return { ...this.plan, summary: { ...this.plan.summary, skippedGroups } };
  }

  private selectNewRecords<Value extends Occurrence & { lineNumber: number }>(
    records: readonly Value[],
    storedRecords: readonly StoredRecord[],
  ): readonly Value[] {
    if (storedRecords.length === 0) return records;
    const statuses = matchOccurrences(records, storedRecords);
    return records.filter(({ lineNumber }, index) => {
      const status = statuses[index] ?? 'new';
      if (status === 'existing') this.plan.summary.existingRecordCount += 1;
      else if (status !== 'new') this.skippedRows.addRow(lineNumber, SKIP_REASONS[status]);
      return status === 'new';
    });
  }

  /** A day's sleep quality goes on its earliest new entry, unless an earlier import stored it. */
  private planSleepQuality(
    sourceDate: LocalDate,
    newEntries: readonly IndexedEntry[],
    storedRecords: readonly StoredRecord[],
  ): void {
    const { sleepRatings, entries } = this.analysis.diary;
    const rating = sleepRatings.get(sourceDate);
    if (!rating || storedRecords.some(({ hasSleepQuality }) => hasSleepQuality)) return;
    if (newEntries.length === 0) return this.skippedRows.addRow(rating.lineNumber, SKIP_REASONS.sleepHasNoEntry);
    const getSortKey = ({ timeNumber, nameIndex }: IndexedEntry): string =>
      `${10_000 + timeNumber}${entries.names[nameIndex]?.toLowerCase()}`;
    const { entryIndex } = newEntries.reduce((first, entry) => (getSortKey(entry) < getSortKey(first) ? entry : first));
    this.plan.sleepQualities.set(entryIndex, rating.sleepQuality);
  }
}

function extendRange(range: DateRange | null, date: LocalDate): DateRange {
  if (!range) return { startDate: date, endDate: date };
  if (date < range.startDate) return { ...range, startDate: date };
  return date > range.endDate ? { ...range, endDate: date } : range;
}

/** Returns a function that gives the next occurrence index whose id is not one of `storedRecords`. */
function createOccurrenceAllocator(
  sourceDate: LocalDate,
  storedRecords: readonly StoredRecord[],
): (timeNumber: number, nameHash: string) => number {
  const storedIds = new Set(storedRecords.map(({ id }) => id));
  const nextIndexes = new Map<string, number>();
  return (timeNumber, nameHash) => {
    const key = nameHash + timeNumber;
    let index = nextIndexes.get(key) ?? 0;
    while (storedIds.size > 0 && storedIds.has(toImportId(sourceDate, timeNumber, nameHash, index))) index += 1;
    nextIndexes.set(key, index + 1);
    return index;
  };
}
