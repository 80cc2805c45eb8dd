import { groupBy } from '../../utils/collection/groupBy';
import type { LocalDate } from '../../utils/date/types';
import { getDrugWords } from '../../utils/import/mapping/parseSteroidName';
import { getDatePrefix, hashName, parseImportId } from '../../utils/import/plan/importIds';
import { ImportPlanner, type StoredRecord } from '../../utils/import/plan/ImportPlanner';
import { hashNotes, NOTES_END_LENGTH } from '../../utils/import/plan/matchOccurrences';
import { mapNameHashes } from '../../utils/import/plan/symptomMatches';
import type { ImportAnalysis, ImportPlan, SymptomMatches } from '../../utils/import/plan/types';
import { createTimeSlicer } from '../../utils/import/timeSlices';
import { processInBatches } from '../../utils/task/processInBatches';
import { createSubtask, type TaskOptions } from '../../utils/task/task';
import { STEROID_DRUGS } from '../../utils/treatment/dose/steroidDrugs';
import type { SqlExecutor } from '../database/Database';
import { NAME_HASH_EXPRESSION } from './analyzeImport';

const ENTRIES_PER_QUERY = 500;

const CONTENT_COLUMNS = {
  symptom_entry: `severity AS value, sleep_quality, iif(length(notes) > ${2 * NOTES_END_LENGTH},
    substr(notes, 1, ${NOTES_END_LENGTH}) || substr(notes, -${NOTES_END_LENGTH}), notes) AS notes`,
  steroid_dose: `dose_mg AS value, NULL AS sleep_quality, '' AS notes`,
};

type StoredRow = Pick<StoredRecord, 'id' | 'value' | 'state'> & { sleep_quality: number | null; notes: string };

/** Returns, by source date, the imported records and tombstones of the given names. An undone import's are left out. */
async function loadStoredRecords(
  executor: SqlExecutor,
  table: keyof typeof CONTENT_COLUMNS,
  sourceDates: readonly LocalDate[],
  nameIndexesByHash: ReadonlyMap<string, number>,
): Promise<Map<LocalDate, StoredRecord[]>> {
  const condition = `stored.id BETWEEN prefix.value AND prefix.value || 'g'
    AND ${NAME_HASH_EXPRESSION} IN (SELECT value FROM json_each(?))`;
  const parameters = [JSON.stringify(sourceDates.map(getDatePrefix)), JSON.stringify([...nameIndexesByHash.keys()])];
  const rows = await executor.queryRows<StoredRow>(
    `SELECT stored.id, ${CONTENT_COLUMNS[table]}, iif(updated_at, 'edited', 'unedited') AS state
       FROM json_each(?) AS prefix CROSS JOIN ${table} AS stored ON ${condition}
     UNION ALL SELECT stored.id, NULL, NULL, '', 'deleted'
       FROM json_each(?) AS prefix CROSS JOIN tombstone AS stored ON ${condition} AND NOT is_undone_import`,
    [...parameters, ...parameters],
  );
  const records = rows.map(({ id, value, state, notes, sleep_quality: sleepQuality }) => {
    const { sourceDate, timeNumber, nameHash } = parseImportId(id);
    const nameIndex = nameIndexesByHash.get(nameHash) ?? 0;
    return {
      id,
      sourceDate,
      timeNumber,
      nameIndex,
      value,
      state,
      notesHash: hashNotes(notes),
      hasSleepQuality: sleepQuality !== null,
    };
  });
  return groupBy(records, record => record.sourceDate);
}

async function planEntries(
  executor: SqlExecutor,
  planner: ImportPlanner,
  analysis: ImportAnalysis,
  corrections: SymptomMatches,
  task: TaskOptions,
): Promise<void> {
  const { entries } = analysis.diary;
  const nameIndexesByHash = mapNameHashes(analysis, corrections);
  const { isExpired, yieldSlice } = createTimeSlicer(task);
  const sourceDates = entries.listSourceDates();
  const batchDates: LocalDate[] = [];
  let batchEntryCount = 0;
  for (const [index, sourceDate] of sourceDates.entries()) {
    batchDates.push(sourceDate);
    batchEntryCount += entries.countEntries(sourceDate);
    if (batchEntryCount < ENTRIES_PER_QUERY && index < sourceDates.length - 1) continue;
    const storedRecords = await loadStoredRecords(executor, 'symptom_entry', batchDates, nameIndexesByHash);
    for (const date of batchDates.splice(0)) {
      if (isExpired()) await yieldSlice(index / sourceDates.length);
      planner.planEntries(date, storedRecords.get(date) ?? []);
    }
    batchEntryCount = 0;
  }
}

async function planDoses(
  executor: SqlExecutor,
  planner: ImportPlanner,
  { diary }: ImportAnalysis,
  task: TaskOptions,
): Promise<void> {
  // A day has one dose, whichever drug an earlier import gave it.
  const drugs = [...STEROID_DRUGS, 'steroid', ...[...diary.uncertainSteroidNames.keys()].map(getDrugWords)];
  const nameIndexesByHash = new Map(drugs.map(drug => [hashName('dose', drug), 0]));
  await processInBatches([...groupBy(diary.doses, dose => dose.sourceDate)], task, async groups => {
    const storedRecords = await loadStoredRecords(
      executor,
      'steroid_dose',
      groups.map(([date]) => date),
      nameIndexesByHash,
    );
    const doseDays = await executor.queryRows<{ local_date: LocalDate }>(
      'SELECT DISTINCT local_date FROM steroid_dose WHERE local_date IN (SELECT value FROM json_each(?))',
      [JSON.stringify(groups.flatMap(([, doses]) => doses.map(dose => dose.localDate)))],
    );
    const datesWithDose = new Set(doseDays.map(row => row.local_date));
    for (const [date, doses] of groups) planner.planDoses(doses, storedRecords.get(date) ?? [], datesWithDose);
  });
}

/** Returns the records of `analysis` that the journal lacks and never had, except doses of days that have one. */
export async function planImport(
  executor: SqlExecutor,
  analysis: ImportAnalysis,
  corrections: SymptomMatches,
  task: TaskOptions,
): Promise<ImportPlan> {
  const planner = new ImportPlanner(analysis);
  await planEntries(executor, planner, analysis, corrections, createSubtask(task, 0, 0.9));
  await planDoses(executor, planner, analysis, createSubtask(task, 0.9, 1));
  return planner.getPlan();
}
