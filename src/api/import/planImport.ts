import { parseDiary } from '../../utils/import/parseDiary';
import type { ImportMapping, ImportPlan, ImportTable, ParsedDiary, ParsedRecord } from '../../utils/import/types';
import { processInBatches } from '../../utils/task/processInBatches';
import { createSubtask, type TaskOptions } from '../../utils/task/task';
import type { SqlExecutor } from '../database/Database';
import type { JournalContext } from '../JournalContext';

/** Returns those of `values` that occur in `column` of `table`. */
async function findStoredValues(
  executor: SqlExecutor,
  table: string,
  column: string,
  values: string[],
): Promise<Set<string>> {
  const rows = await executor.queryRows<{ value: string }>(
    `SELECT value FROM json_each(?) WHERE EXISTS (SELECT 1 FROM ${table} WHERE ${column} = value)`,
    [JSON.stringify(values)],
  );
  return new Set(rows.map(row => row.value));
}

/** Removes from `diary` the records that the journal has or once had, and the doses of days that have a dose. */
export async function excludeStoredRecords(
  executor: SqlExecutor,
  diary: ParsedDiary,
  task: TaskOptions,
): Promise<ImportPlan> {
  const skippedRows = [...diary.skippedRows];
  let existingRecordCount = 0;

  async function selectNewRecords<Value extends ParsedRecord>(
    table: string,
    records: Value[],
    subtask: TaskOptions,
  ): Promise<Value[]> {
    const newRecords: Value[] = [];
    await processInBatches(records, subtask, async batch => {
      const ids = batch.map(record => record.id);
      const existingIds = await findStoredValues(executor, table, 'id', ids);
      const deletedIds = await findStoredValues(executor, 'tombstone', 'id', ids);
      for (const record of batch) {
        if (existingIds.has(record.id)) existingRecordCount += 1;
        else if (deletedIds.has(record.id))
          skippedRows.push({ lineNumber: record.lineNumber, reason: 'You imported this before and then deleted it.' });
        else newRecords.push(record);
      }
    });
    return newRecords;
  }

  const entries = await selectNewRecords('symptom_entry', diary.entries, createSubtask(task, 0, 0.9));
  const newDoses = await selectNewRecords('steroid_dose', diary.doses, createSubtask(task, 0.9, 1));
  const datesWithDose = await findStoredValues(
    executor,
    'steroid_dose',
    'local_date',
    newDoses.map(dose => dose.time.localDate),
  );
  for (const { lineNumber, time } of newDoses) {
    if (datesWithDose.has(time.localDate))
      skippedRows.push({ lineNumber, reason: 'This day keeps the steroid dose that is already in your journal.' });
  }
  return {
    entries,
    doses: newDoses.filter(dose => !datesWithDose.has(dose.time.localDate)),
    skippedRows: skippedRows.sort((left, right) => left.lineNumber - right.lineNumber),
    existingRecordCount,
  };
}

/** Returns what importing `table` would add, without storing anything. */
export async function planImport(
  { clock, database }: JournalContext,
  table: ImportTable,
  mapping: ImportMapping,
  task: TaskOptions,
): Promise<ImportPlan> {
  const diary = await parseDiary(table, mapping, clock, createSubtask(task, 0, 0.8));
  return excludeStoredRecords(database, diary, createSubtask(task, 0.8, 1));
}
