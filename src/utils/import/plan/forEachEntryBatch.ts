import type { RecordTime } from '../../date/types';
import type { OrganId } from '../../logging/entry/organs';
import type { TaskOptions } from '../../task/task';
import { toImportId } from './importIds';
import { toTimeNumber } from './matchOccurrences';
import type { FileSymptom, ImportAnalysis, ImportPlan } from './types';

/** Counts each entry, organ and trigger as 1, and notes by their length. */
const MAX_BATCH_WEIGHT = 500;
const NOTE_CHARACTERS_PER_WEIGHT = 500;

export interface PlannedEntry {
  id: string;
  time: RecordTime;
  fileSymptom: FileSymptom;
  severity: number;
  sleepQuality: number | null;
  organIds: OrganId[];
  triggerNames: string[];
  notes: string;
}

/** Reads the table again, and passes the new entries of `plan` to `handleBatch` in file order. */
export async function forEachEntryBatch(
  { diary: { table, readRow, entries }, fileSymptoms }: ImportAnalysis,
  { occurrenceNumbers, sleepQualities, storedNoteFlags }: ImportPlan,
  task: TaskOptions,
  handleBatch: (batch: PlannedEntry[]) => unknown,
): Promise<void> {
  const symptomsByName = new Map(fileSymptoms.map(symptom => [symptom.name, symptom]));
  const fullBatches: PlannedEntry[][] = [];
  let batch: PlannedEntry[] = [];
  let batchWeight = 0;
  let firstEntryIndex = 0;

  async function flushBatches(): Promise<void> {
    for (const fullBatch of fullBatches.splice(0)) await handleBatch(fullBatch);
  }

  await table.forEachRow(task, row => {
    while (entries.getLineNumber(firstEntryIndex) < row.lineNumber) firstEntryIndex += 1;
    if (entries.getLineNumber(firstEntryIndex) !== row.lineNumber) return undefined;
    const { rowTime, ratings, organIds, triggerNames, notes: rowNotes } = readRow(row);
    ratings.forEach(({ name, severity }, ratingIndex) => {
      const entryIndex = firstEntryIndex + ratingIndex;
      const occurrenceNumber = occurrenceNumbers[entryIndex];
      const fileSymptom = symptomsByName.get(name);
      if (!rowTime || !occurrenceNumber || !fileSymptom) return;
      const { time, sourceDate, sourceTime } = rowTime;
      const id = toImportId(sourceDate, toTimeNumber(sourceTime), fileSymptom.nameHash, occurrenceNumber - 1);
      const notes = ratingIndex === 0 && !storedNoteFlags[entryIndex] ? rowNotes : '';
      const sleepQuality = sleepQualities.get(entryIndex) ?? null;
      batch.push({ id, time, fileSymptom, severity, sleepQuality, organIds, triggerNames, notes });
      batchWeight += 1 + organIds.length + triggerNames.length + notes.length / NOTE_CHARACTERS_PER_WEIGHT;
      if (batchWeight < MAX_BATCH_WEIGHT) return;
      fullBatches.push(batch);
      batch = [];
      batchWeight = 0;
    });
    return fullBatches.length > 0 ? flushBatches() : undefined;
  });
  if (batch.length > 0) await handleBatch(batch);
}
